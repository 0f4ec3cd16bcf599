import {
  dateOf,
  type LocalDate,
  type LocalTime,
  offsetMinutesOf,
  type Place,
  placeTime,
  toLocalTime,
  type Warning,
} from '@weather/core';
import { useNow } from '../../state/clock';
import { useFormatter, usePhrases } from '../../state/language';
import { useForecast } from '../../state/weather';

/** Writes a warning's times on the place's clock. With no forecast to give that, the issuer's offset stands. */
export function useWarningTimes(place: Place) {
  const { warnings: phrases } = usePhrases();
  const format = useFormatter();
  const hourly = useForecast(place).data?.hourly;
  const now = useNow();

  const onPlaceClock = (time: string) => (hourly?.length ? placeTime(hourly, Date.parse(time)) : time);

  /** The date is left out where it is the one that the reader has in mind. */
  const written = (time: LocalTime, impliedDate?: LocalDate) =>
    dateOf(time) === impliedDate
      ? format.time(time)
      : phrases.dateAndTime(format.date(dateOf(time)), format.time(time));

  function periodOf({ startsAt, endsAt }: Warning): string {
    const start = onPlaceClock(startsAt);
    const end = endsAt && onPlaceClock(endsAt);
    const today = dateOf(toLocalTime(now, offsetMinutesOf(start)));
    if (Date.parse(start) <= now) return end ? phrases.until(written(end, today)) : phrases.untilFurtherNotice;
    return end ? `${written(start, today)} – ${written(end, dateOf(start))}` : phrases.from(written(start, today));
  }

  return { periodOf, issueTimeOf: ({ issuedAt }: Warning) => issuedAt && written(onPlaceClock(issuedAt)) };
}
