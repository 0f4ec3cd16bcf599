import { DAY, MINUTE } from '@weather/core';
import { beforeEach, expect, test } from 'vitest';
import { ProviderRefusal, ProviderTimeout } from './errors';
import { createGate } from './gate';

let time;
let gate;
const outcomeOf = (work) => gate.call('someone', work).catch((error) => error.message);
const fail = (error) => outcomeOf(() => Promise.reject(error));
const isAsked = async () => (await outcomeOf(async () => 'answered')) === 'answered';

beforeEach(() => {
  time = Date.parse('2027-05-03T10:00Z');
  gate = createGate(
    { name: 'provider', concurrency: 1 },
    { now: () => time, log: { warn() {} }, count() {}, quota: { spend: async () => 0 } },
  );
});

test('one call goes ahead of a sweep that came before it', async () => {
  const served = [];
  await Promise.all(
    [...Array(20).fill('sweeper'), 'neighbour'].map((asker) => gate.call(asker, async () => served.push(asker))),
  );
  expect(served.indexOf('neighbour')).toBe(1);
});

test('past 500 waiting calls, more are refused', async () => {
  const outcomes = await Promise.all(Array.from({ length: 502 }, () => outcomeOf(async () => 'answered')));
  expect([outcomes[0], outcomes[501]]).toEqual(['answered', 'The provider was not asked: busy']);
});

test('a provider counts as hanging from one timeout until its next answer', async () => {
  await fail(new ProviderTimeout());
  expect(gate.isHanging()).toBe(true);
  expect(await isAsked()).toBe(true);
  expect(gate.isHanging()).toBe(false);
});

test.each([
  [0, 2000],
  [90_000, 9000],
  [9 * DAY, MINUTE],
])('after ten failures in %d ms, it is tried again %d ms later', async (failingFor, rest) => {
  for (let count = 0; count < 10; count++) {
    time += failingFor / 9;
    await fail(new ProviderRefusal(500));
  }
  time += rest - 1;
  expect(await isAsked()).toBe(false);
  time += 1;
  expect(await isAsked()).toBe(true);
});

test.each([
  ['Mon, 03 May 2027 10:30:00 GMT', 30 * MINUTE],
  ['999999999', DAY],
  ['soon', 2000],
])('a Retry-After of "%s" gives it a rest of %d ms', async (header, rest) => {
  await fail(new ProviderRefusal(429, header));
  time += rest - 1;
  expect(await isAsked()).toBe(false);
  time += 1;
  expect(await isAsked()).toBe(true);
});
