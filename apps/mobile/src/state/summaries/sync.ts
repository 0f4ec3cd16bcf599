import { type NotificationSchedule, routes } from '@weather/core';
import { shallowEqual } from 'react-redux';
import { selectLang, selectMeasures } from '../preferences';
import { send } from '../send';
import { selectHeldToken } from '../session';
import { schedulesJoined, selectIsJoiningSchedules } from '../sync/progress';
import { ensureDeviceToken } from '../sync/tokens';
import type { AppThunk, RootState } from '../types';
import { noted } from './notes';
import { registerPush } from './push';
import {
  asHeard,
  asUnsent,
  editSchedule,
  leadingSchedule,
  scheduleDropped,
  scheduleOf,
  scheduleSet,
  schedulesReplaced,
  selectWantsPush,
} from './schedules';

type Step = AppThunk<Promise<void>>;

/** At first sign-in the account's schedules win, and only an account with none takes the guest's. */
const takeSchedules =
  (standing: NotificationSchedule[]): AppThunk =>
  (dispatch, getState) => {
    const { schedules } = getState();
    const isJoining = selectIsJoiningSchedules(getState());
    const broughtAlong = standing.length === 0 ? schedules.map(asUnsent) : [];
    const unsent = isJoining ? broughtAlong : schedules.filter(({ isUnsent }) => isUnsent);
    dispatch(schedulesReplaced([...unsent, ...standing.filter(({ kind }) => !scheduleOf(unsent, kind)).map(asHeard)]));
    if (isJoining) dispatch(schedulesJoined());
  };

/** The server merges. An edit that it refuses is dropped, and the next round brings back what stands. */
const sendEdits = (): Step => async (dispatch, getState) => {
  const unsent = getState().schedules.filter(({ isUnsent }) => isUnsent);
  await Promise.all(
    unsent.map(async (schedule) => {
      const { kind, isUnsent, nextAt, ...body } = schedule;
      const { data: standing, error } = await dispatch(send(routes.saveSchedule, { params: { kind }, body }));
      const isStillTheLatest = getState().schedules.includes(schedule);
      if (isStillTheLatest && standing) dispatch(scheduleSet(asHeard(standing)));
      if (isStillTheLatest && error?.kind === 'refused') dispatch(scheduleDropped(kind));
      if (error) throw error;
    }),
  );
};

export const selectMeasuresKey = (state: RootState) => Object.values(selectMeasures(state)).join();

/** A change of units reaches the summaries too. */
const followMeasures = (): AppThunk => (dispatch, getState) => {
  const { schedules, summaryNotes } = getState();
  const measures = selectMeasures(getState());
  const measuresKey = selectMeasuresKey(getState());
  if (measuresKey === summaryNotes.measuresKey) return;
  dispatch(noted({ measuresKey }));
  if (summaryNotes.measuresKey === null) return;
  for (const schedule of schedules) {
    const edit = { ...schedule, ...measures };
    if (!shallowEqual(edit, schedule)) dispatch(editSchedule(edit));
  }
};

const fetchTown = (): Step => async (dispatch, getState) => {
  const id = leadingSchedule(getState().schedules)?.placeId;
  const lang = selectLang(getState());
  const { town } = getState().summaryNotes;
  if (!id || (town?.place.id === id && town.lang === lang && !town.place.near)) return;
  const { data: place } = await dispatch(send(routes.placeById, { params: { id }, query: { lang } }));
  if (place) dispatch(noted({ town: { place, lang } }));
};

/** One round's work for the summaries. Throws a `Failure`. */
export const syncSchedules = (): Step => async (dispatch, getState) => {
  if (getState().schedules.some(({ enabled }) => enabled)) await dispatch(ensureDeviceToken());
  const holder = selectHeldToken(getState());
  if (!holder) return;
  const { data: standing, error } = await dispatch(send(routes.schedules, {}));
  if (error) throw error;
  if (holder !== selectHeldToken(getState())) return;

  dispatch(takeSchedules(standing));
  await dispatch(sendEdits());
  // Only on what now stands, or new units would bring back a schedule that was stopped elsewhere.
  dispatch(followMeasures());
  await Promise.all([
    dispatch(sendEdits()),
    dispatch(fetchTown()),
    selectWantsPush(getState()) && dispatch(registerPush()),
  ]);
};
