import { dateOf, type ForecastSnapshot, type Formatter, placeTime, todayAt } from '@weather/core';

/** When a forecast was fetched, on the place's clock like every other time. It has a date unless that was today. */
export function fetchTimeOf({ hourly, fetchedAt }: ForecastSnapshot, now: number, format: Formatter) {
  const fetched = placeTime(hourly, Date.parse(fetchedAt));
  const isToday = dateOf(fetched) === todayAt(hourly, now);
  return { time: format.time(fetched), date: isToday ? undefined : format.date(dateOf(fetched)) };
}
