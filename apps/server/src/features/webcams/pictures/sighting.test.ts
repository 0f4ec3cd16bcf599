import { freshnessOf, HOUR, MINUTE, WEBCAM_CLOCK_SKEW_MS } from '@weather/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimedTimeOf } from './capture-time';
import { nextSighting } from './sighting';

const START = Date.parse('2027-03-10T12:00:00Z');
const minute = (count) => START + count * MINUTE;

/** Each probe is `[minute, picture, minute of its Last-Modified]`. Without a picture, it failed. */
function stillAfter(probes) {
  let sighting;
  for (const [at, digest, modified] of probes) {
    const evidence = { modifiedAt: modified === null ? null : minute(modified), sentAt: minute(at) };
    sighting = nextSighting(sighting, digest ? { signature: { digest }, evidence } : undefined, minute(at));
  }
  return sighting.still;
}

test('a picture that we saw arrive keeps its first time, however often its file is written again', () => {
  const still = stillAfter([
    [0, 'a', -1],
    [5, 'b', 4],
    [10, 'b', 9],
    [25, 'b', 24],
  ]);
  expect(still.capturedAt).toBe(minute(4));
  expect(freshnessOf(still.capturedAt, minute(25))).toBe('recent');
});

test('a redated picture that was there before we looked has no known time', () => {
  expect(
    stillAfter([
      [0, 'a', -2],
      [1, 'a', -1],
    ]).capturedAt,
  ).toBeNull();
});

test('an old picture does not come back as new after an outage', () => {
  expect(stillAfter([[0, 'a', -1], [30], [60, 'a', 59]]).capturedAt).toBeNull();
});

test('a file written in the very second of our request is believed once its date has stood', () => {
  expect(stillAfter([[0, 'a', 0]]).capturedAt).toBeNull();
  expect(
    stillAfter([
      [0, 'a', 0],
      [1, 'a', 0],
    ]).capturedAt,
  ).toBe(START);
});

test.each([
  ["the operator's time, when the file is newer", -HOUR, -MINUTE, -HOUR],
  ["the file's time, when the operator's is newer", -MINUTE, -HOUR, -HOUR],
  ['nothing, when the operator is silent and the file is new', null, -MINUTE, null],
  ["the file's time, when the operator is silent and the file is old", null, -HOUR, -HOUR],
])('a picture is dated by %s', (_name, reported, modified, expected) => {
  const evidence = { reportedAt: reported && START + reported, modifiedAt: START + modified, sentAt: START };
  expect(claimedTimeOf(evidence, START)).toBe(expected && START + expected);
});

test('whatever a camera claims, its picture is never dated after we first saw it', () => {
  const step = fc.record({
    wait: fc.integer({ min: 1, max: 60 }),
    digest: fc.constantFrom('a', 'a', 'a', 'b', undefined),
    claimedAge: fc.option(fc.integer({ min: -10, max: 200 })),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      const probes = [[0, 'a', -1]];
      let [at, shown, shownSince] = [0, 'a', 0];
      for (const { wait, digest, claimedAge } of steps) {
        at += wait;
        probes.push([at, digest, claimedAge === null ? null : at - claimedAge]);
        if (digest && digest !== shown) [shown, shownSince] = [digest, at];
      }
      expect(stillAfter(probes).capturedAt ?? 0).toBeLessThanOrEqual(minute(shownSince) + WEBCAM_CLOCK_SKEW_MS);
    }),
  );
});
