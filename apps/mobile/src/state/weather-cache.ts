import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Position, routes } from '@weather/core';
import type { Result } from '../services/http';
import { atPosition } from './api';
import { nowOf } from './clock';
import type { Failure } from './failure';
import { send } from './send';
import { readStored, writeStored } from './stored';
import type { AppThunk } from './types';
import { needsRenewing, REPORT_KINDS, type Report, type ReportKind, removeReports, reportKey } from './weather-reports';

interface Entry {
  data?: Report;
  isRefreshing?: boolean;
  /** How the last refresh failed. */
  failure?: Failure;
  /** The last refresh brought a report that was already old. */
  arrivedOld?: boolean;
}

export const weatherSlice = createSlice({
  name: 'weather',
  initialState: {} as Record<string, Entry>,
  reducers: {
    restored(entries, { payload: { key, data } }: PayloadAction<{ key: string; data?: Report }>) {
      entries[key] ??= { data };
    },
    changed(entries, { payload: { key, ...changes } }: PayloadAction<Entry & { key: string }>) {
      entries[key] = { ...entries[key], ...changes };
    },
    narrowed(entries, { payload: kept }: PayloadAction<string[]>) {
      for (const key of Object.keys(entries)) if (!kept.includes(key)) delete entries[key];
    },
  },
});
const { restored, changed, narrowed } = weatherSlice.actions;

const restoreReport =
  (kind: ReportKind, position: Position): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const key = reportKey(kind, position);
    if (getState().weather[key]) return;
    dispatch(restored({ key, data: await readStored(storage, key, routes[kind].response) }));
  };

export const restoreWeather =
  (position: Position): AppThunk<Promise<unknown>> =>
  (dispatch) =>
    Promise.all(REPORT_KINDS.map((kind) => dispatch(restoreReport(kind, position))));

export const fetchReport = (kind: ReportKind, position: Position): AppThunk<Promise<Result<Report>>> =>
  send(routes[kind], { query: atPosition(position) });

/** `underWay` is a fetch that began before the place was known. */
export const refreshReport =
  (kind: ReportKind, position: Position, underWay?: Promise<Result<Report>>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const key = reportKey(kind, position);
    dispatch(changed({ key, isRefreshing: true }));
    const { data, error: failure } = await (underWay ?? dispatch(fetchReport(kind, position)));
    const arrival = data && { data, arrivedOld: needsRenewing(kind, data, nowOf(getState())) };
    dispatch(changed({ key, ...arrival, failure, isRefreshing: false }));
    if (data) await writeStored(storage, key, data);
  };

/** Brings out the saved copy, and refreshes it if it is missing or old, or the last refresh failed. */
export const ensureReport =
  (kind: ReportKind, position: Position): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(restoreReport(kind, position));
    const { data, isRefreshing, failure } = getState().weather[reportKey(kind, position)] ?? {};
    const isDue = !data || failure || needsRenewing(kind, data, nowOf(getState()));
    if (isDue && !isRefreshing) await dispatch(refreshReport(kind, position));
  };

/** Weather is kept only for the places that the app remembers, which bounds it. */
export const forgetOtherWeather =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { storage }) => {
    const { here, towns } = getState().places;
    const remembered = here ? [here, ...towns] : towns;
    const kept = remembered.flatMap(({ place }) => REPORT_KINDS.map((kind) => reportKey(kind, place)));
    dispatch(narrowed(kept));
    return removeReports(storage, (key) => !kept.includes(key));
  };
