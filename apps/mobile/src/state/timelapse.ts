import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Webcam } from '@weather/core';

/** The webcam whose timelapse was tapped. It is no route parameter, so no link can load another site's player. */
export const timelapseSlice = createSlice({
  name: 'timelapse',
  initialState: null as Webcam | null,
  reducers: { timelapseChosen: (_, { payload }: PayloadAction<Webcam>) => payload },
});
export const { timelapseChosen } = timelapseSlice.actions;
