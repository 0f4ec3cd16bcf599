import { type LocalDate, type LocalTime, toLocalTime } from '@weather/core';
import { Temporal } from 'temporal-polyfill';

const NANOSECONDS_PER_MINUTE = 60e9;

/** An instant on a zone's wall clock, with the offset that the zone has at that instant. */
export function timeIn(zone: string, instant: number): LocalTime {
  const { offsetNanoseconds } = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);
  return toLocalTime(instant, offsetNanoseconds / NANOSECONDS_PER_MINUTE);
}

export const startOfDayIn = (zone: string, date: LocalDate) =>
  Temporal.PlainDate.from(date).toZonedDateTime(zone).epochMilliseconds;
