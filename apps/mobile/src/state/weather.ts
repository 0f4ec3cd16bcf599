import type { Position } from '@weather/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { refreshRequested } from './events';
import type { Failure } from './failure';
import { useAppDispatch, useAppSelector } from './hooks';
import { ensureReport, refreshReport } from './weather-cache';
import { CHECK_AGE_EVERY_MS, REPORT_KINDS, type ReportKind, type Reports, reportKey } from './weather-reports';

export interface Saved<Report> {
  /** The saved copy, whatever its age. */
  data: Report | undefined;
  isRefreshing: boolean;
  failure: Failure | undefined;
  /** The copy cannot pass as current: the device is offline, or the refresh failed or brought old weather. */
  isOutdated: boolean;
  refresh(): Promise<void>;
}

/** Checks the report's age on mounting, opening, reconnecting and correcting the clock, and then each minute. */
function useRenewal(kind: ReportKind, place: Position | undefined): void {
  const dispatch = useAppDispatch();
  const { isInFront, isOnline } = useAppSelector((state) => state.device);
  const clock = useAppSelector((state) => state.clock);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of network or clock is a reason to check again.
  useEffect(() => {
    if (!place || !isInFront) return;
    const check = () => void dispatch(ensureReport(kind, place));
    check();
    const timer = setInterval(check, CHECK_AGE_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, kind, place, isInFront, isOnline, clock]);
}

function useSaved<Kind extends ReportKind>(kind: Kind, place: Position | undefined): Saved<Reports[Kind]> {
  const dispatch = useAppDispatch();
  const entry = useAppSelector((state) => place && state.weather[reportKey(kind, place)]);
  const isOnline = useAppSelector((state) => state.device.isOnline);
  useRenewal(kind, place);

  const refresh = useCallback(async () => {
    if (place) await dispatch(refreshReport(kind, place));
  }, [dispatch, kind, place]);

  return useMemo(() => {
    const { data, failure, isRefreshing = false, arrivedOld = false } = entry ?? {};
    const isOutdated = data !== undefined && (!isOnline || failure !== undefined || arrivedOld);
    return { data: data as Reports[Kind] | undefined, isRefreshing, failure, isOutdated, refresh };
  }, [entry, isOnline, refresh]);
}

export const useForecast = (place: Position | undefined) => useSaved('forecast', place);
export const useWarnings = (place: Position | undefined) => useSaved('warnings', place);
export const useAir = (place: Position | undefined) => useSaved('air', place);
export const useNowcast = (place: Position | undefined) => useSaved('nowcast', place);

/** Pull to refresh. It ends with the forecast, so that a slow side report never holds the spinner. */
export function useRefresh(place: Position) {
  const dispatch = useAppDispatch();
  const [isRefreshing, setRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setRefreshing(true);
    dispatch(refreshRequested());
    for (const kind of REPORT_KINDS) if (kind !== 'forecast') void dispatch(refreshReport(kind, place));
    await dispatch(refreshReport('forecast', place));
    setRefreshing(false);
  }, [dispatch, place]);

  return { isRefreshing, refresh };
}
