import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, HOUR, toLocalTime } from '../time';
import { dateOfRow, endOf, placeTime, rowAt, rowsBetween, rowsOn, startOf } from './rows';

const first = Date.parse('2027-01-10T00:00Z');
const KATHMANDU = 345;

function rowsOf(lengths, offsetMinutes) {
  let end = first;
  return lengths.map((hours) => {
    end += hours * HOUR;
    return { time: toLocalTime(end - hours * HOUR, offsetMinutes), hours };
  });
}
const anyRows = fc
  .tuple(fc.array(fc.constantFrom(1, 6), { maxLength: 30, size: 'max' }), fc.integer({ min: -48, max: 56 }))
  .map(([lengths, quarters]) => rowsOf(lengths, quarters * 15));

test('every row belongs to exactly one day', () => {
  const dates = Array.from({ length: 11 }, (_, days) => addDays('2027-01-09', days));
  fc.assert(fc.property(anyRows, (rows) => void expect(dates.flatMap((date) => rowsOn(rows, date))).toEqual(rows)));
});

test('the row at an instant is the one that spans it', () => {
  fc.assert(
    fc.property(anyRows, fc.integer({ min: -2, max: 200 }), (rows, halfHours) => {
      const instant = first + (halfHours * HOUR) / 2;
      expect(rowAt(rows, instant)).toBe(rows.find((row) => startOf(row) <= instant && instant < endOf(row)));
    }),
  );
});

test('in Kathmandu the day turns between 23:45 and 00:45, and 3 pm takes the nearest sample', () => {
  const rows = rowsOf(Array(24).fill(1), KATHMANDU);
  expect(rows.slice(18, 20).map(dateOfRow)).toEqual(['2027-01-10', '2027-01-11']);
  const three = Date.parse('2027-01-10T15:00+05:45');
  expect(rowsBetween(rows, three, three + 1)).toEqual([{ time: '2027-01-10T14:45:00+05:45', hours: 1 }]);
});

test('a six-hour row counts for the day that holds most of it', () => {
  expect(dateOfRow({ time: '2027-01-10T19:00:00+01:00', hours: 6 })).toBe('2027-01-10');
  expect(dateOfRow({ time: '2027-01-10T23:00:00+11:00', hours: 6 })).toBe('2027-01-11');
});

test("the place's clock follows the rows across a clock change", () => {
  const rows = ['2027-10-31T02:00:00+02:00', '2027-10-31T02:00:00+01:00'].map((time) => ({ time, hours: 1 }));
  expect(placeTime(rows, Date.parse('2027-10-31T00:30Z'))).toBe('2027-10-31T02:30:00+02:00');
  expect(placeTime(rows, Date.parse('2027-10-31T01:30Z'))).toBe('2027-10-31T02:30:00+01:00');
});
