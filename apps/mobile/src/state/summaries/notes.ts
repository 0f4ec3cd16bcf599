import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { NamedPlaceSchema } from '../places';
import { signedOut } from '../session';
import { stored } from '../stored';

const NotesSchema = v.object({
  /** The town that the schedules name. */
  town: v.fallback(v.nullable(NamedPlaceSchema), null),
  /** The measures as they last were. Only a change is passed on, or two devices with their own would never settle. */
  measuresKey: v.fallback(v.nullable(v.string()), null),
  hasAskedTraveller: v.fallback(v.boolean(), false),
  hasOfferedPush: v.fallback(v.boolean(), false),
});
type Notes = v.InferOutput<typeof NotesSchema>;

const initialState = v.parse(NotesSchema, {});

/** What only this device needs to remember about its summaries. */
export const summaryNotesSlice = createSlice({
  name: 'summaryNotes',
  initialState,
  reducers: {
    noted(notes, { payload }: PayloadAction<Partial<Notes>>) {
      Object.assign(notes, payload);
    },
  },
  extraReducers: (on) => on.addCase(signedOut, (notes, { payload }) => (payload.wasGuest ? notes : initialState)),
});
export const { noted } = summaryNotesSlice.actions;
export const storedSummaryNotes = stored(summaryNotesSlice, NotesSchema);
