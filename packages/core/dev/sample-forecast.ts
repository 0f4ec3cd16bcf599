import {
  buildDays,
  type Credit,
  currentFromRow,
  dateOf,
  FORECAST_DAYS,
  type ForecastSnapshot,
  HOUR,
  type Hour,
  type LocalDate,
  MINUTE,
  type Place,
  rowAt,
  toLocalTime,
} from '../src';
import { SAMPLE_SUN_HOURS, sampleHour } from './sample-hours';

/** The screen shows every credit, so this is what labels made-up weather. */
export const SAMPLE_CREDIT: Credit = { name: 'Sample data', url: null, licence: null, licenceUrl: null };

export const AMSTERDAM: Place = {
  id: '2759794',
  name: 'Amsterdam',
  region: 'North Holland',
  country: 'Netherlands',
  countryCode: 'NL',
  lat: 52.374,
  lon: 4.8897,
  timezone: 'Europe/Amsterdam',
  source: 'search',
};

interface Options {
  now: number;
  place?: Place;
  offsetMinutes?: number;
  /** Changes the row of that day (0 is today) and hour. */
  change?: (day: number, hour: number) => Partial<Hour> | undefined;
}

export function sampleForecast({ now, place = AMSTERDAM, offsetMinutes = 60, change }: Options): ForecastSnapshot {
  const today = dateOf(toLocalTime(now, offsetMinutes));
  const timeOn = (date: LocalDate, hour: number) =>
    toLocalTime(Date.parse(date) - offsetMinutes * MINUTE + hour * HOUR, offsetMinutes);
  const hourly = Array.from({ length: FORECAST_DAYS * 24 }, (_, index) => ({
    ...sampleHour(timeOn(today, index), today),
    ...change?.(Math.floor(index / 24), index % 24),
  }));
  const sunOn = (date: LocalDate) => ({
    sunrise: timeOn(date, SAMPLE_SUN_HOURS.rise),
    sunset: timeOn(date, SAMPLE_SUN_HOURS.set),
    polar: null,
  });
  return {
    placeId: place.id,
    fetchedAt: new Date(now).toISOString(),
    timezone: place.timezone,
    altitudeM: 13,
    source: 'sample',
    credit: SAMPLE_CREDIT,
    current: currentFromRow(rowAt(hourly, now) as Hour),
    daily: buildDays(hourly, sunOn, now),
    hourly,
  };
}
