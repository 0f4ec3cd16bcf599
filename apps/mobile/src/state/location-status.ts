import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from './failure';

/** `lost`: the device gave no position. A failure's kind: the server could not name the position. */
export type LocationProblem = 'denied' | 'unasked' | 'lost' | Failure['kind'];

const initialState: { isLocating: boolean; problem?: LocationProblem } = { isLocating: false };

export const locationStatusSlice = createSlice({
  name: 'locationStatus',
  initialState,
  reducers: {
    locatingStarted: (status) => ({ ...status, isLocating: true }),
    locatingEnded: (_, { payload: problem }: PayloadAction<LocationProblem | undefined>) => ({
      isLocating: false,
      problem,
    }),
  },
});
export const { locatingStarted, locatingEnded } = locationStatusSlice.actions;
