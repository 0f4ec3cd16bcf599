import { addDays, type LocalDate, type LocalTime, type ScheduleKind, type Weekday, weekdayOf } from '@weather/core';
import { Temporal } from 'temporal-polyfill';

export interface Timing {
  localTime: string;
  weekdays: readonly Weekday[];
  timezone: string;
}

/** One day's delivery of a schedule. */
export interface Turn {
  at: number;
  date: LocalDate;
}

const inZone = (instant: number, timezone: string) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone);

export const dateAt = (instant: number, timezone: string): LocalDate =>
  inZone(instant, timezone).toPlainDate().toString();

export const timeAt = (instant: number, timezone: string): LocalTime =>
  inZone(instant, timezone).toString({ timeZoneName: 'never', smallestUnit: 'second' });

export const describedDate = (kind: ScheduleKind, deliveredOn: LocalDate) =>
  kind === 'today' ? deliveredOn : addDays(deliveredOn, 1);

/** A time that comes twice is taken the first time. One that is skipped moves with the clock, within its day. */
function instantOn(date: LocalDate, { localTime, timezone }: Timing): number {
  const wallClock = Temporal.PlainDateTime.from(`${date}T${localTime}`);
  const usual = wallClock.toZonedDateTime(timezone);
  const onItsDay =
    usual.day === wallClock.day ? usual : wallClock.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  return onItsDay.epochMilliseconds;
}

/** The first turn after an instant, on a date that has not had one. */
export function turnAfter(instant: number, timing: Timing, datesDone: readonly LocalDate[] = []): Turn {
  for (let date = dateAt(instant, timing.timezone); ; date = addDays(date, 1)) {
    if (!timing.weekdays.includes(weekdayOf(date)) || datesDone.includes(date)) continue;
    const at = instantOn(date, timing);
    if (at > instant) return { at, date };
  }
}
