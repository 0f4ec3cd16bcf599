import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  ClockStyleSchema,
  completeMeasures,
  LANGS,
  MY_LOCATION,
  PlaceIdSchema,
  stampAfter,
  timestamp,
  UnitsSchema,
  WindUnitSchema,
} from '@weather/core';
import * as v from 'valibot';
import { nowOf } from './clock';
import { stored } from './stored';
import type { AppThunk, RootState } from './types';

/** `null` until the user chooses. A damaged choice becomes unchosen, and the others stay. */
const choice = <Schema extends v.GenericSchema>(schema: Schema) => v.fallback(v.nullable(schema), null);

const PreferencesSchema = v.object({
  units: choice(UnitsSchema),
  windUnit: choice(WindUnitSchema),
  clock: choice(ClockStyleSchema),
  lang: choice(v.picklist(LANGS)),
  activePlaceId: choice(v.union([v.literal(MY_LOCATION), PlaceIdSchema])),
  updatedAt: choice(timestamp),
});
type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: v.getFallbacks(PreferencesSchema) as Preferences,
  reducers: {
    preferencesEdited: (_, { payload }: PayloadAction<Preferences>) => payload,
    preferencesReplaced: (_, { payload }: PayloadAction<Preferences>) => payload,
  },
});
export const { preferencesEdited, preferencesReplaced } = preferencesSlice.actions;
export const storedPreferences = stored(preferencesSlice, PreferencesSchema);

export const editPreferences =
  (changes: Partial<Omit<Preferences, 'updatedAt'>>): AppThunk =>
  (dispatch, getState) => {
    const { preferences } = getState();
    const updatedAt = stampAfter(
      preferences.updatedAt ? { updatedAt: preferences.updatedAt } : null,
      nowOf(getState()),
    );
    dispatch(preferencesEdited({ ...preferences, ...changes, updatedAt }));
  };

export const selectLang = ({ preferences, device }: RootState) => preferences.lang ?? device.lang;

export const selectMeasures = createSelector(
  [
    ({ preferences, device }: RootState) => preferences.units ?? device.units,
    ({ preferences }: RootState) => preferences.windUnit ?? undefined,
    ({ preferences, device }: RootState) => preferences.clock ?? device.clock,
  ],
  (units, windUnit, clock) => completeMeasures({ units, windUnit, clock }),
);
