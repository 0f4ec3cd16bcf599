import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from './time';
import { freshnessOf, webcamStatusOf } from './webcam-freshness';

const NOW = Date.parse('2027-03-10T12:00:00Z');

test.each([
  ['a minute ahead of our clock', -MINUTE, 'live', 'live'],
  ['an hour ahead of our clock', -HOUR, 'unknown', 'stale'],
  ['just under 15 minutes old', 15 * MINUTE - 1, 'live', 'live'],
  ['15 minutes old', 15 * MINUTE, 'recent', 'stale'],
  ['two hours old', 2 * HOUR, 'recent', 'stale'],
  ['just over two hours old', 2 * HOUR + 1, 'stale', 'stale'],
  ['over a day old', DAY + 1, 'stale', 'offline'],
])('labels a picture that is %s', (_name, age, freshness, status) => {
  expect(freshnessOf(NOW - age, NOW)).toBe(freshness);
  expect(webcamStatusOf(NOW - age, NOW)).toBe(status);
});

test('an undated picture is never live', () => {
  expect(freshnessOf(null, NOW)).toBe('unknown');
  expect(webcamStatusOf(null, NOW)).toBe('stale');
});
