import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type NotificationSchedule,
  orNull,
  type ScheduleEdit,
  ScheduleEditSchema,
  type ScheduleKind,
  ScheduleKindSchema,
  stampAfter,
  timestamp,
} from '@weather/core';
import * as v from 'valibot';
import { nowOf } from '../clock';
import { signedOut } from '../session';
import { soundItems, stored } from '../stored';
import type { AppThunk, RootState } from '../types';

const ScheduleSchema = v.object({
  ...ScheduleEditSchema.entries,
  kind: ScheduleKindSchema,
  nextAt: orNull(timestamp),
  isUnsent: v.optional(v.boolean(), false),
});
export type Schedule = v.InferOutput<typeof ScheduleSchema>;

export const asHeard = (standing: NotificationSchedule) => v.parse(ScheduleSchema, standing);
export const asUnsent = (schedule: Omit<Schedule, 'nextAt' | 'isUnsent'>): Schedule => ({
  ...schedule,
  nextAt: null,
  isUnsent: true,
});

const without = (schedules: Schedule[], kind: ScheduleKind) => schedules.filter((other) => other.kind !== kind);

/** This device's copy, with at most one of each kind. */
export const schedulesSlice = createSlice({
  name: 'schedules',
  initialState: [] as Schedule[],
  reducers: {
    scheduleSet: (schedules, { payload }: PayloadAction<Schedule>) => [...without(schedules, payload.kind), payload],
    scheduleDropped: (schedules, { payload }: PayloadAction<ScheduleKind>) => without(schedules, payload),
    schedulesReplaced: (_, { payload }: PayloadAction<Schedule[]>) => payload,
  },
  // A guest whom the server has forgotten still wants the summaries, so they are sent again.
  extraReducers: (on) =>
    on.addCase(signedOut, (schedules, { payload }) => (payload.wasGuest ? schedules.map(asUnsent) : [])),
});
export const { scheduleSet, scheduleDropped, schedulesReplaced } = schedulesSlice.actions;
export const storedSchedules = stored(schedulesSlice, soundItems(ScheduleSchema));

export const scheduleOf = (schedules: Schedule[], kind: ScheduleKind) =>
  schedules.find((schedule) => schedule.kind === kind);

/** The app gives both kinds one place, language and choice of channels. Should they differ, these are the ones shown. */
export const leadingSchedule = (schedules: Schedule[]): Schedule | undefined =>
  [...schedules].sort(
    (a, b) => Number(b.enabled) - Number(a.enabled) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  )[0];

export const selectWantsPush = ({ schedules }: RootState) =>
  schedules.some(({ enabled, channels }) => enabled && channels.includes('push'));

export const editSchedule =
  (edit: Omit<ScheduleEdit, 'updatedAt'> & { kind: ScheduleKind }): AppThunk =>
  (dispatch, getState) => {
    const updatedAt = stampAfter(scheduleOf(getState().schedules, edit.kind), nowOf(getState()));
    dispatch(scheduleSet(asUnsent({ ...edit, updatedAt })));
  };
