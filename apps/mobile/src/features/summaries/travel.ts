import { distanceKm, type Place } from '@weather/core';
import { selectLang } from '../../state/preferences';
import { noted } from '../../state/summaries/notes';
import { editSchedule, leadingSchedule, type Schedule } from '../../state/summaries/schedules';
import { syncNow } from '../../state/sync/sync-now';
import type { AppThunk, RootState } from '../../state/types';

/** Beyond any commute. */
const FAR_KM = 200;

export function selectSummaryTown({ schedules, summaryNotes: { town } }: RootState): Place | undefined {
  return town?.place.id === leadingSchedule(schedules)?.placeId ? town?.place : undefined;
}

/** `undefined` while either place is unknown. */
export function selectIsFarAway({ places: { here }, summaryNotes: { town } }: RootState): boolean | undefined {
  return here && town ? distanceKm(here.place, town.place) > FAR_KM : undefined;
}

/** Whoever chooses a distant town means it, and is not asked about it. */
export const noteTown =
  (place: Place): AppThunk =>
  (dispatch, getState) => {
    dispatch(noted({ town: { place, lang: selectLang(getState()) } }));
    dispatch(noted({ hasAskedTraveller: selectIsFarAway(getState()) === true }));
  };

export const editEverySchedule =
  (changes: Partial<Schedule>): AppThunk =>
  (dispatch, getState) => {
    for (const schedule of getState().schedules) dispatch(editSchedule({ ...schedule, ...changes }));
    void dispatch(syncNow());
  };
