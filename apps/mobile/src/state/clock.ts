import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE } from '@weather/core';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useAppSelector } from './hooks';
import { stored } from './stored';
import type { RootState } from './types';

/** The Date header has whole seconds and takes time to arrive, so a smaller gap says nothing. */
const TOLERANCE_MS = 10_000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockCompared(clock, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - clock.offsetMs) > TOLERANCE_MS) clock.offsetMs = offsetMs;
    },
  },
});
export const { clockCompared } = clockSlice.actions;
export const storedClock = stored(clockSlice, v.object({ offsetMs: v.pipe(v.number(), v.safeInteger()) }));

/** The time by the server's clock, whatever the device's says. */
export const nowOf = (state: RootState) => Date.now() + state.clock.offsetMs;

/** The server's time, renewed at each step while the app is in front. */
export function useNow(stepMs = MINUTE): number {
  const offsetMs = useAppSelector((state) => state.clock.offsetMs);
  const isInFront = useAppSelector((state) => state.device.isInFront);
  const [now, setNow] = useState(() => Date.now() + offsetMs);

  useEffect(() => {
    if (!isInFront) return;
    const read = () => Date.now() + offsetMs;
    // Catches up after a pause or a correction, without drawing twice on mounting.
    setNow((shown) => (Math.abs(read() - shown) > Math.min(stepMs, TOLERANCE_MS) ? read() : shown));
    const timer = setInterval(() => setNow(read()), stepMs);
    return () => clearInterval(timer);
  }, [offsetMs, isInFront, stepMs]);

  return now;
}
