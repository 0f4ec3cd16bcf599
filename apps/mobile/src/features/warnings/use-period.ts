import {
  dateOf,
  daysBetween,
  FORECAST_DAYS,
  offsetMinutesOf,
  type Place,
  placeTime,
  toLocalTime,
  type Warning,
} from '@weather/core';
import { useNow } from '../../state/clock';
import { useFormatter, usePhrases } from '../../state/language';
import { useForecast } from '../../state/weather';

/** Says when a warning is in force, on the place's clock. With no forecast to give that, the issuer's offset stands. */
export function usePeriod(place: Place): (warning: Warning) => string {
  const { warnings: phrases } = usePhrases();
  const format = useFormatter();
  const hourly = useForecast(place).data?.hourly;
  const now = useNow();

  function dayAndTime(timestamp: string): string {
    const time = hourly?.length ? placeTime(hourly, Date.parse(timestamp)) : timestamp;
    const date = dateOf(time);
    const isThisWeek = daysBetween(dateOf(toLocalTime(now, offsetMinutesOf(time))), date) < FORECAST_DAYS;
    return `${isThisWeek ? format.shortWeekday(date) : format.date(date)} ${format.time(time)}`;
  }

  return ({ startsAt, endsAt }) => {
    const hasBegun = Date.parse(startsAt) <= now;
    if (hasBegun) return endsAt ? phrases.until(dayAndTime(endsAt)) : phrases.untilFurtherNotice;
    return endsAt ? `${dayAndTime(startsAt)} – ${dayAndTime(endsAt)}` : phrases.from(dayAndTime(startsAt));
  };
}
