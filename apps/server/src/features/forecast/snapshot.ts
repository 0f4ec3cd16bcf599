import {
  addDays,
  beaufortOf,
  buildDays,
  type Current,
  CurrentSchema,
  credibleCode,
  dateOf,
  daysBetween,
  FORECAST_DAYS,
  type ForecastSnapshot,
  HOUR,
  type Hour,
  type LocalDate,
  rowAt,
} from '@weather/core';
import * as v from 'valibot';
import type { Entry } from '../../platform/providers/entry';
import type { Edition } from '../../platform/providers/reports';
import { startOfDayIn, timeIn } from '../../platform/zones';
import type { Point } from '../places';
import type { SavedForecast } from './fetch-forecast';
import type { SourceForecast, SourceRow } from './source';
import { isSunUp, sunOn } from './sun';

/** Six-hour rows seldom end at midnight, so a day that lacks no more than this still counts as whole. */
const DAY_END_SLACK_MS = 3 * HOUR;

const endOf = ({ start, hours }: SourceRow) => start + hours * HOUR;

const withCredibleCode = (row: Hour): Hour => ({ ...row, weatherCode: credibleCode(row) });

const toHour = (point: Point, { start, ...figures }: SourceRow) =>
  withCredibleCode({
    time: timeIn(point.timezone, start),
    isDay: isSunUp(point, start + (figures.hours * HOUR) / 2),
    ...figures,
  });

/** The first date that is not shown: the eighth, or the one in which the rows run out. */
function dateAfterLast(rows: SourceRow[], zone: string, today: LocalDate): LocalDate {
  const runsOutOn = dateOf(timeIn(zone, Math.max(0, ...rows.map(endOf)) + DAY_END_SLACK_MS));
  return addDays(today, Math.min(FORECAST_DAYS, daysBetween(today, runsOutOn)));
}

function currentOf(point: Point, hourly: Hour[], reported: SourceForecast['current'], instant: number): Current {
  const row = rowAt(hourly, instant) ?? rowAt(hourly, instant + HOUR);
  const known = Object.fromEntries(Object.entries(reported).filter(([, figure]) => figure !== null));
  const current = v.parse(CurrentSchema, row ? withCredibleCode({ ...row, ...known }) : known);
  return { ...current, isDay: isSunUp(point, instant), beaufort: beaufortOf(current.windKmh) };
}

/** A saved forecast from the place's today on. `undefined` once it no longer covers today. */
export function snapshotOf(
  { value, fetchedAt }: Entry<SavedForecast>,
  point: Point,
  now: number,
): Edition<ForecastSnapshot> | undefined {
  const { timezone } = point;
  const today = dateOf(timeIn(timezone, now));
  const endDate = dateAfterLast(value.rows, timezone, today);
  if (endDate <= today) return undefined;
  const from = startOfDayIn(timezone, today);
  const to = startOfDayIn(timezone, endDate);
  const hourly = value.rows.filter((row) => endOf(row) > from && row.start < to).map((row) => toHour(point, row));

  // For its first hour a forecast is shown as of its fetch, so that every server sends the same bytes.
  const isRecent = now < fetchedAt + HOUR;
  const asOf = isRecent ? Math.max(fetchedAt, from) : now;
  const nextChange = isRecent ? fetchedAt + HOUR : now - (now % HOUR) + HOUR;
  return {
    until: Math.min(nextChange, startOfDayIn(timezone, addDays(today, 1))),
    report: {
      placeId: point.placeId,
      fetchedAt: new Date(fetchedAt).toISOString(),
      timezone,
      altitudeM: point.elevation ?? value.altitudeM,
      source: value.source,
      credit: value.credit,
      current: currentOf(point, hourly, isRecent ? value.current : {}, asOf),
      daily: buildDays(hourly, (date) => sunOn(point, date), asOf).filter((day) => day.date < endDate),
      hourly,
    },
  };
}
