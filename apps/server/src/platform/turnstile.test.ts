import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTurnstile } from './turnstile';

test('a turnstile lets only so many through in each turn of the event loop', async () => {
  const pass = createTurnstile(4);
  let passed = 0;
  for (let waiting = 0; waiting < 10; waiting++) pass().then(() => passed++);

  const seen = [];
  while (passed < 10) seen.push(await nextTurn().then(() => passed));
  expect(seen.filter(Boolean)).toEqual([4, 8, 10]);
});
