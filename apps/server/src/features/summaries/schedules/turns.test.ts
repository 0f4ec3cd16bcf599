import { addDays, dateOf, EVERY_WEEKDAY, HOUR, MINUTE, twoDigits, weekdayOf } from '@weather/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startOfDayIn, timeIn } from '../../../platform/zones';
import { CATCH_UP_MS, takeTurn, turnAfter } from './turns';

// Each time is one that its zone skips or repeats, where the zone changes its clocks at all.
test.each([
  ['Europe/Berlin', '02:30', ['2027-03-28T03:30']],
  ['America/St_Johns', '01:30', []],
  ['America/Santiago', '00:00', ['2027-09-05T01:00']],
  ['America/Nuuk', '23:30', ['2027-03-27T22:30']],
  ['Australia/Lord_Howe', '02:15', ['2027-10-03T02:45']],
  ['Pacific/Chatham', '03:00', ['2027-09-26T04:00']],
  ['Asia/Kathmandu', '23:59', []],
  ['Pacific/Kiritimati', '00:00', []],
])('a year of ticks in %s gives one turn a day at %s', (timezone, localTime, movedByTheClocks) => {
  const timing = { timezone, localTime, weekdays: EVERY_WEEKDAY };
  const [start, end] = ['2027-01-01', '2028-01-01'].map((date) => startOfDayIn(timezone, date));
  const times = [];
  let nextAt = turnAfter(start - 1, timing).at;
  for (let now = start; now < end; now += MINUTE) {
    if (nextAt > now) continue;
    const { due, next } = takeTurn(timing, nextAt, now);
    if (due) times.push(timeIn(timezone, now).slice(0, 16));
    nextAt = next.at;
  }
  expect(times.map(dateOf)).toEqual(Array.from({ length: 365 }, (_, day) => addDays('2027-01-01', day)));
  expect(times.filter((time) => !time.endsWith(localTime))).toEqual(movedByTheClocks);
});

test('after any outage, a turn is recent and on a chosen weekday, and the next is on a later date', () => {
  const timings = fc.record({
    timezone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    localTime: fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.map(twoDigits).join(':')),
    weekdays: fc.subarray([...EVERY_WEEKDAY], { minLength: 1 }),
  });
  const outages = fc.oneof(fc.nat(3 * HOUR), fc.nat(300 * HOUR));
  fc.assert(
    fc.property(timings, fc.nat(365 * 24), outages, (timing, hour, outage) => {
      const first = turnAfter(Date.parse('2027-01-01') + hour * HOUR, timing);
      const now = first.at + outage;
      const { due, next } = takeTurn(timing, first.at, now);
      if (outage <= CATCH_UP_MS) expect(due).toEqual(first);
      if (due) expect(now - due.at).toBeLessThanOrEqual(CATCH_UP_MS);
      expect(next.at).toBeGreaterThan(now);
      expect(next.date > (due ?? first).date).toBe(true);
      expect(timing.weekdays).toContain(weekdayOf(dateOf(timeIn(timing.timezone, next.at))));
    }),
  );
});
