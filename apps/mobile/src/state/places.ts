import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LANGS, PlaceSchema } from '@weather/core';
import * as v from 'valibot';
import { soundItems, stored } from './stored';

/** A place, and the language that its names are in. */
export const NamedPlaceSchema = v.object({ place: PlaceSchema, lang: v.picklist(LANGS) });
export type NamedPlace = v.InferOutput<typeof NamedPlaceSchema>;

const HereSchema = v.object({ ...NamedPlaceSchema.entries, isApproximate: v.boolean() });
type Here = v.InferOutput<typeof HereSchema>;

const PlacesSchema = v.object({
  /** The saved towns and the last few that were opened, the latest first. */
  towns: v.fallback(soundItems(NamedPlaceSchema), []),
  /** Where the device last was. It is never synced. */
  here: v.fallback(v.nullable(HereSchema), null),
  /** The user has dismissed the note on approximate location. */
  acceptsApproximate: v.fallback(v.boolean(), false),
});

const initialState: v.InferOutput<typeof PlacesSchema> = { towns: [], here: null, acceptsApproximate: false };

/** What the ids in the preferences and the saved places stand for. */
export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    townsChanged(places, { payload }: PayloadAction<NamedPlace[]>) {
      places.towns = payload;
    },
    hereChanged(places, { payload }: PayloadAction<Here>) {
      places.here = payload;
    },
    approximateAccepted(places) {
      places.acceptsApproximate = true;
    },
  },
});
export const { townsChanged, hereChanged, approximateAccepted } = placesSlice.actions;
export const storedPlaces = stored(placesSlice, PlacesSchema);
