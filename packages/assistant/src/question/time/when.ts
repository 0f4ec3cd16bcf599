import type { DayPart, PartHours } from '@weather/languages/assistant/concepts';
import type { Question } from '../question';

/** `week` counts calendar weeks from this one. Without it, the coming weekday or weekend is meant. */
export type Days =
  | { kind: 'ahead'; first: number; count: number }
  | { kind: 'weekday'; weekday: number; count?: number; week?: number; notToday?: boolean }
  | { kind: 'weekend' | 'workweek'; week?: number; notToday?: boolean }
  | { kind: 'week'; week: number }
  | { kind: 'month'; month?: number; monthsAhead?: number }
  | { kind: 'easter'; daysAfter: number }
  | CalendarDate
  | { kind: 'outOfRange' };

export interface CalendarDate {
  kind: 'date';
  day: number;
  month?: number;
  monthsAhead?: number;
  year?: number;
  /** Written in figures alone, so the day may be the month. */
  maySwap?: boolean;
}

export interface Clock {
  /** From midnight, as said: "quarter to one" is 45. */
  minutes: number;
  /** `day` is a time on the 24-hour clock. Left out, either half of the day may be meant. */
  half?: 'am' | 'pm' | 'day';
  /** It was first said of today, and keeps the half that it had then. */
  isFromToday?: boolean;
}

/** A time as it was said. It is placed on the calendar only once the place is known. */
export interface When {
  days?: Days;
  /** "the day after" */
  daysLater?: number;
  part?: DayPart;
  /** The hours that the asker's language gives the parts of the day. */
  partHours?: PartHours;
  clock?: Clock;
  moment?: 'now' | 'soon' | 'later';
  /** Only a tense said so, or a word such as "all day". */
  isImplied?: boolean;
  /** Minutes from now: a point if both are the same. */
  ahead?: { from: number; to: number };
  /** "three days", with nothing to say from when. */
  isLength?: boolean;
  /** "on Friday for three days" */
  lasting?: number;
  /** "an hour later": from the time spoken of, if there is one. */
  minutesLater?: number;
  /** The time that the answer to this question singled out. */
  chosenBy?: Question;
  /** It only says where a span starts. */
  onwards?: boolean;
  until?: When;
}

export const dayAhead = (first: number): Days => ({ kind: 'ahead', first, count: 1 });
export const namesHours = (when: When | undefined) => (when?.part ?? when?.clock) !== undefined;
export const hasHours = (when: When) => namesHours(when) || namesHours(when.until);
export const isOneDay = ({ days, until, lasting }: When) =>
  !days ||
  (!until?.days &&
    !lasting &&
    (days.kind === 'ahead' || days.kind === 'weekday'
      ? (days.count ?? 1) === 1
      : ['date', 'easter'].includes(days.kind)));
export const OUT_OF_RANGE: When = { days: { kind: 'outOfRange' } };
export const THIS_WEEK: When = { days: { kind: 'week', week: 0 } };
