import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { preferencesEdited, preferencesReplaced } from '../preferences';
import { savedPlaceEdited } from '../saved-places';
import { signedIn, signedOut } from '../session';
import { stored } from '../stored';
import type { RootState } from '../types';

const ProgressSchema = v.object({
  /** Each is false from signing in until the guest's copy has met the account's. */
  hasJoinedSettings: v.boolean(),
  hasJoinedSchedules: v.boolean(),
  hasUnsentSettings: v.boolean(),
  unsentPlaceIds: v.array(v.string()),
  failuresInARow: v.number(),
});

const initialState: v.InferOutput<typeof ProgressSchema> = {
  hasJoinedSettings: false,
  hasJoinedSchedules: false,
  hasUnsentSettings: false,
  unsentPlaceIds: [],
  failuresInARow: 0,
};

/** What the server has yet to hear. It is stored, so that edits made offline outlive a restart. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    settingsSynced(progress, { payload }: PayloadAction<{ unsentPlaceIds: string[] }>) {
      progress.hasJoinedSettings = true;
      progress.unsentPlaceIds = payload.unsentPlaceIds;
    },
    schedulesJoined(progress) {
      progress.hasJoinedSchedules = true;
    },
    roundEnded(progress, { payload }: PayloadAction<{ succeeded: boolean }>) {
      progress.failuresInARow = payload.succeeded ? 0 : progress.failuresInARow + 1;
    },
  },
  extraReducers: (on) =>
    on
      .addCase(preferencesEdited, (progress) => {
        progress.hasUnsentSettings = true;
      })
      .addCase(preferencesReplaced, (progress) => {
        progress.hasUnsentSettings = false;
      })
      .addCase(savedPlaceEdited, ({ hasJoinedSettings, unsentPlaceIds }, { payload: { placeId } }) => {
        if (hasJoinedSettings && !unsentPlaceIds.includes(placeId)) unsentPlaceIds.push(placeId);
      })
      .addCase(signedIn, (progress, { payload }) => (payload.wasGuest ? initialState : progress))
      .addCase(signedOut, () => initialState),
});
export const { settingsSynced, schedulesJoined, roundEnded } = syncSlice.actions;
export const storedSync = stored(syncSlice, ProgressSchema);

export const selectIsJoiningSchedules = ({ session, sync }: RootState) =>
  session.account !== null && !sync.hasJoinedSchedules;
