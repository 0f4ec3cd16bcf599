import { addDays, dateOf, HOUR, type LocalDate, type ScheduleKind, type Weekday, weekdayOf } from '@weather/core';
import { Temporal } from 'temporal-polyfill';
import { timeIn } from '../../../platform/zones';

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

/** After an outage, a summary up to this late still goes out. */
export const CATCH_UP_MS = 2 * HOUR;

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
  for (let date = dateOf(timeIn(timing.timezone, instant)); ; date = addDays(date, 1)) {
    if (!timing.weekdays.includes(weekdayOf(date)) || datesDone.includes(date)) continue;
    const at = instantOn(date, timing);
    if (at > instant) return { at, date };
  }
}

/** For a schedule whose time has come: the turn to deliver, unless all that it missed are too late, and the next. */
export function takeTurn(timing: Timing, dueAt: number, now: number): { due?: Turn; next: Turn } {
  const first = turnAfter(Math.max(dueAt, now - CATCH_UP_MS) - 1, timing);
  return first.at <= now ? { due: first, next: turnAfter(now, timing) } : { next: first };
}
