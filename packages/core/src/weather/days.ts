import { type Current, type Day, FORECAST_DAYS, type ForecastSnapshot, type Hour, type Sun } from '../schemas/forecast';
import { addDays, dateOf, HOUR, hourOf, type LocalDate, MINUTE } from '../time';
import { placeTime, rowAt, rowsAhead, rowsOn } from './rows';
import { summarise } from './summarise';
import { beaufortOf } from './wind';

const FORECAST_FRESH_MS = 30 * MINUTE;

/** The high and low are the whole day's. Every other figure is that of the hours still ahead. */
function buildDay(hourly: readonly Hour[], date: LocalDate, sun: Sun, now: number): Day {
  const rows = rowsOn(hourly, date);
  const ahead = rowsAhead(rows, now);
  const { feelsMaxC, feelsMinC, cloudMean, ...figures } = summarise(ahead.length > 0 ? ahead : rows.slice(-1));
  const { maxC, minC } = ahead.length === rows.length ? figures : summarise(rows);
  const start = rows[0]?.time;
  const partial = start !== undefined && rows[0] === hourly[0] && dateOf(start) === date && hourOf(start) > 0;
  return { date, ...figures, maxC, minC, partial, sunrise: sun.sunrise, sunset: sun.sunset, polar: sun.polar };
}

export const todayAt = (hourly: readonly Hour[], now: number): LocalDate => dateOf(placeTime(hourly, now));

/** The seven days from the place's today, for any source's rows. */
export function buildDays(hourly: readonly Hour[], sunOn: (date: LocalDate) => Sun, now: number): Day[] {
  const today = todayAt(hourly, now);
  return Array.from({ length: FORECAST_DAYS }, (_, index) => {
    const date = addDays(today, index);
    return buildDay(hourly, date, sunOn(date), now);
  });
}

/** A snapshot's days as they stand now: past days are gone, and today has moved on. */
export function weekAt({ daily, hourly }: ForecastSnapshot, now: number): Day[] {
  const today = todayAt(hourly, now);
  return daily
    .filter((day) => day.date >= today)
    .slice(0, FORECAST_DAYS)
    .map((day) => (day.date === today ? buildDay(hourly, today, day, now) : day));
}

export const ageOf = ({ fetchedAt }: { fetchedAt: string }, now: number) => now - Date.parse(fetchedAt);

export function currentFromRow(row: Hour): Current {
  const { time, hours, precipProb, precipMm, snowCm, maxC, minC, ...conditions } = row;
  return { ...conditions, beaufort: beaufortOf(row.windKmh) };
}

/** After an hour, "now" comes from the running row. `undefined` once the snapshot has run out. */
export function currentAt(snapshot: ForecastSnapshot, now: number): Current | undefined {
  if (ageOf(snapshot, now) <= HOUR) return snapshot.current;
  const row = rowAt(snapshot.hourly, now);
  return row && currentFromRow(row);
}

export const isStale = (snapshot: ForecastSnapshot, now: number) =>
  ageOf(snapshot, now) > FORECAST_FRESH_MS || snapshot.daily[0]?.date !== todayAt(snapshot.hourly, now);
