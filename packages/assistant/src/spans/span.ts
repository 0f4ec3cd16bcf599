import {
  addDays,
  type Day,
  dateOf,
  endOf,
  type Hour,
  hoursIn,
  type LocalDate,
  rowAt,
  rowsAhead,
  rowsBetween,
  rowsOn,
  type Summary,
  startOf,
  summarise,
} from '@weather/core';
import { atMoment, onDay, onDays, type TimeName } from '../facts/fact';
import { type Calendar, instantAt, localTimeAt } from './calendar';
import { isNight } from './hours';

/** A stretch of one place's forecast, with the name that a reply gives it. */
export interface Span {
  shape: 'now' | 'point' | 'hours' | 'day' | 'days';
  name: TimeName;
  from: number;
  to: number;
  dates: LocalDate[];
  rows: Hour[];
  figures: Summary;
  /** Each day of a span of several. */
  days?: Span[];
  /** More was asked for than the forecast covers. */
  isClipped?: boolean;
}

/** The hours from the first row's start to the last one's end. */
export function hoursOf(rows: readonly Hour[], calendar: Calendar): TimeName | undefined {
  const [first] = rows;
  const last = rows.at(-1);
  return first && last && { as: 'between', from: first.time, to: localTimeAt(calendar, endOf(last)) };
}

export const longest = (spells: Hour[][]): Hour[] =>
  spells.reduce((best, spell) => (hoursIn(spell) > hoursIn(best) ? spell : best), []);

/** The current conditions, as the screen's card shows them. */
export function nowSpan(calendar: Calendar): Span | undefined {
  const { now, current, hourly, today } = calendar;
  if (!current) return undefined;
  const {
    time = localTimeAt(calendar, now),
    precipProb = null,
    precipMm = null,
    snowCm = null,
  } = rowAt(hourly, now) ?? {};
  const rows = [{ ...current, time, hours: 1, precipProb, precipMm, snowCm }];
  return { shape: 'now', name: { as: 'now' }, from: now, to: now + 1, dates: [today], rows, figures: summarise(rows) };
}

/** A row of several hours cannot tell of one of them, so it is named whole. */
export function pointSpan(calendar: Calendar, instant: number): Span {
  const time = localTimeAt(calendar, instant);
  const row = rowAt(calendar.hourly, instant);
  const rows = row ? [row] : [];
  const name = row && row.hours > 1 ? onDay(dateOf(row.time), hoursOf(rows, calendar) as TimeName) : atMoment(time);
  return {
    shape: 'point',
    name,
    from: instant,
    to: instant + 1,
    dates: [dateOf(time)],
    rows,
    figures: summarise(rows),
  };
}

/** What is still ahead of those hours. */
export function hoursSpan(calendar: Calendar, start: number, to: number, name: TimeName, dates: LocalDate[]): Span {
  const running = rowAt(calendar.hourly, calendar.now);
  const from = Math.max(start, calendar.now);
  const rows = rowsBetween(calendar.hourly, running && start <= calendar.now ? startOf(running) : from, to);
  const figures = summarise(rows);
  // A summer night starts in daylight, but is not to be called sunny.
  const isDay = figures.isDay && !(name.as === 'part' && isNight(name.part));
  return { shape: 'hours', name, from, to, dates, rows, figures: { ...figures, isDay } };
}

/** Its figures are those of the day's column on screen. */
export function daySpan(calendar: Calendar, day: Day): Span {
  const { date, partial } = day;
  const rows = rowsAhead(rowsOn(calendar.hourly, date), calendar.now);
  const figures: Record<string, unknown> = summarise(rows);
  for (const key in figures) figures[key] = day[key as keyof Day] ?? figures[key];
  return {
    shape: 'day',
    name: partial ? { as: 'restOfToday' } : onDays(date),
    from: Math.max(calendar.now, instantAt(calendar, date, 0)),
    to: instantAt(calendar, addDays(date, 1), 0),
    dates: [date],
    rows,
    figures: figures as Summary,
  };
}

const knownOf = (days: Span[], key: 'maxC' | 'minC') => days.flatMap(({ figures }) => figures[key] ?? []);

export function daysSpan(days: [Span, ...Span[]], name: TimeName): Span {
  const rows = days.flatMap((day) => day.rows);
  const [highs, lows] = [knownOf(days, 'maxC'), knownOf(days, 'minC')];
  const extremes = highs.length > 0 && lows.length > 0 && { maxC: Math.max(...highs), minC: Math.min(...lows) };
  const { to } = days.at(-1) as Span;
  return {
    shape: 'days',
    name,
    from: days[0].from,
    to,
    dates: days.flatMap((day) => day.dates),
    rows,
    figures: { ...summarise(rows), ...extremes },
    days,
  };
}
