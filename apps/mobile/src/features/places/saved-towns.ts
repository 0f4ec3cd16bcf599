import { createSelector } from '@reduxjs/toolkit';
import type { Place } from '@weather/core';
import { townsChanged } from '../../state/places';
import { editSavedPlace, MAX_SAVED_PLACES, selectSavedPlaces } from '../../state/saved-places';
import type { AppThunk, RootState } from '../../state/types';
import { ensureReport } from '../../state/weather-cache';
import { rememberTown } from './towns';

const selectTowns = (state: RootState) => state.places.towns;

export const selectSavedTowns = createSelector([selectSavedPlaces, selectTowns], (saved, towns) =>
  saved.flatMap(({ placeId }) => towns.find(({ place }) => place.id === placeId)?.place ?? []),
);

export const selectRecentTowns = createSelector([selectSavedTowns, selectTowns], (saved, towns) =>
  towns.map(({ place }) => place).filter((place) => !saved.includes(place)),
);

export const selectRecordOf = (state: RootState, { id }: Place) =>
  selectSavedPlaces(state).find(({ placeId }) => placeId === id);

/** At the end of the list, unless a rank is given. Says whether there was room. */
export const saveTown =
  (place: Place, rank?: number): AppThunk<boolean> =>
  (dispatch, getState) => {
    const saved = selectSavedPlaces(getState());
    if (saved.length >= MAX_SAVED_PLACES) return false;
    dispatch(editSavedPlace({ placeId: place.id, rank: rank ?? (saved.at(-1)?.rank ?? 0) + 1, removed: false }));
    dispatch(rememberTown(place));
    void dispatch(ensureReport('forecast', place));
    return true;
  };

/** Gives what undoes it. */
export const removeTown =
  (place: Place): AppThunk<() => void> =>
  (dispatch, getState) => {
    const record = selectRecordOf(getState(), place);
    if (record) dispatch(editSavedPlace({ ...record, removed: true }));
    // Otherwise it would stay on screen, among the recent ones.
    if (getState().preferences.activePlaceId !== place.id)
      dispatch(townsChanged(selectTowns(getState()).filter((town) => town.place.id !== place.id)));
    return () => dispatch(saveTown(place, record?.rank));
  };

/** Only the moved town is edited, so that another device's changes to the others survive. */
export const moveTown =
  ({ id }: Place, step: -1 | 1): AppThunk =>
  (dispatch, getState) => {
    const saved = selectSavedPlaces(getState());
    const inOrder = step === 1 ? saved : [...saved].reverse();
    const [passed, ...beyond] = inOrder.slice(inOrder.findIndex(({ placeId }) => placeId === id) + 1);
    if (!passed) return;
    // Two devices may have given out the same rank, and nothing fits between those.
    const next = beyond.find(({ rank }) => rank !== passed.rank);
    const rank = next ? (passed.rank + next.rank) / 2 : passed.rank + step;
    dispatch(editSavedPlace({ placeId: id, rank, removed: false }));
  };
