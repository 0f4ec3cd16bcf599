import { MINUTE } from '@weather/core';
import { expect, test } from 'vitest';
import { createLimiter, networkOf } from './limits';

test('a limiter forgets only the longest silent of very many callers', () => {
  const { spend } = createLimiter({ uses: 1, windowMs: MINUTE, now: () => 0 });
  spend('silent');
  for (let caller = 0; caller < 60_000; caller++) {
    spend(String(caller));
    spend('persistent');
  }
  expect([spend('silent'), spend('persistent')]).toEqual([0, 60]);
});

test('an IPv6 /64 is one caller, and so is an IPv4 address however it is written', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:DB8:0000:0001:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});
