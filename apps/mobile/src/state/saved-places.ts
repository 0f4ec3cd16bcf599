import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_PLACE_RECORDS, type PlaceRecord, PlaceRecordSchema, stampAfter } from '@weather/core';
import { nowOf } from './clock';
import { soundItems, stored } from './stored';
import type { AppThunk, RootState } from './types';

export const MAX_SAVED_PLACES = 20;

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: [] as PlaceRecord[],
  reducers: {
    savedPlaceEdited(records, { payload }: PayloadAction<PlaceRecord>) {
      const oldestRemoval = records.length >= MAX_PLACE_RECORDS && records.find(({ removed }) => removed);
      return [...records.filter((record) => record !== oldestRemoval && record.placeId !== payload.placeId), payload];
    },
    savedPlacesReplaced: (_, { payload }: PayloadAction<PlaceRecord[]>) => payload,
  },
});
export const { savedPlaceEdited, savedPlacesReplaced } = savedPlacesSlice.actions;
export const storedSavedPlaces = stored(savedPlacesSlice, soundItems(PlaceRecordSchema));

export const editSavedPlace =
  (edit: Omit<PlaceRecord, 'updatedAt'>): AppThunk =>
  (dispatch, getState) => {
    const previous = getState().savedPlaces.find(({ placeId }) => placeId === edit.placeId);
    dispatch(savedPlaceEdited({ ...edit, updatedAt: stampAfter(previous, nowOf(getState())) }));
  };

/** In the user's order. Ids settle a tie, so that every device shows the same. */
export const selectSavedPlaces = createSelector([(state: RootState) => state.savedPlaces], (records) =>
  records.filter(({ removed }) => !removed).sort((a, b) => a.rank - b.rank || Number(a.placeId) - Number(b.placeId)),
);
