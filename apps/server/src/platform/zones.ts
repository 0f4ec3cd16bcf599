import { type LocalDate, type LocalTime, toLocalTime } from '@weather/core';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

const NANOSECONDS_PER_MINUTE = 60e9;

/** Every place in a zone asks for the same hours, and each takes the library some work. */
const labels = new LRUCache<string, LocalTime>({ max: 10_000 });

/** An instant on a zone's wall clock, with the offset that the zone has at that instant. */
export function timeIn(zone: string, instant: number): LocalTime {
  const key = `${zone} ${instant}`;
  const known = labels.get(key);
  if (known) return known;
  const { offsetNanoseconds } = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);
  const label = toLocalTime(instant, offsetNanoseconds / NANOSECONDS_PER_MINUTE);
  labels.set(key, label);
  return label;
}

export const startOfDayIn = (zone: string, date: LocalDate) =>
  Temporal.PlainDate.from(date).toZonedDateTime(zone).epochMilliseconds;
