import {
  type Current,
  currentAt,
  type Day,
  dateOfRow,
  type ForecastSnapshot,
  type Hour,
  type LocalDate,
  MINUTE,
  offsetMinutesOf,
  placeTime,
  todayAt,
  type Weekday,
  weekAt,
} from '@weather/core';

/** One place's days and hours as they stand now. */
export interface Calendar {
  now: number;
  fetchedAt: number;
  source: string | undefined;
  today: LocalDate;
  /** The days that the screen shows. */
  days: Day[];
  hourly: readonly Hour[];
  current: Current | undefined;
  /** The first of the two days off. */
  weekendStart: Weekday;
}

const THURSDAY_AND_FRIDAY = ['AF', 'IR', 'SO'];
const FRIDAY_AND_SATURDAY = 'BD BH DJ DZ EG IL IQ JO KW LY MV OM PS QA SA SD SY YE'.split(' ');

function weekendStartIn(countryCode = ''): Weekday {
  if (THURSDAY_AND_FRIDAY.includes(countryCode)) return 3;
  return FRIDAY_AND_SATURDAY.includes(countryCode) ? 4 : 5;
}

export function calendarOf(forecast: ForecastSnapshot, now: number, countryCode?: string): Calendar {
  const { hourly, daily } = forecast;
  const today = todayAt(hourly, now);
  // A caller may send days without their hours, and today then cannot be rebuilt from them.
  const hasToday = hourly[0] !== undefined && dateOfRow(hourly[0]) <= today;
  const days = weekAt(forecast, now).map((day) =>
    hasToday ? day : (daily.find(({ date }) => date === day.date) ?? day),
  );
  return {
    now,
    fetchedAt: Date.parse(forecast.fetchedAt),
    source: forecast.credit?.name,
    today,
    days,
    hourly,
    current: currentAt(forecast, now),
    weekendStart: weekendStartIn(countryCode),
  };
}

export const localTimeAt = ({ hourly }: Calendar, instant: number) => placeTime(hourly, instant);

/** When the place's clock shows so many minutes past the start of that date. */
export function instantAt(calendar: Calendar, date: LocalDate, minutes: number): number {
  const wallClock = Date.parse(date) + minutes * MINUTE;
  const offsetAt = (instant: number) => offsetMinutesOf(localTimeAt(calendar, instant)) * MINUTE;
  const [first, last] = [calendar.hourly[0], calendar.hourly.at(-1)].map((row) =>
    row ? offsetMinutesOf(row.time) * MINUTE : 0,
  );
  return wallClock - (first === last ? (first ?? 0) : offsetAt(wallClock - offsetAt(wallClock)));
}
