import { expect, test, vi } from 'vitest';
import { createWaitingLine } from './waiting-line';

/** On a clock of its own, `atOnce` requests arrive, and `perAnswer` more with each answer in the first minute. */
async function simulate({ costMs, atOnce, perAnswer = 0 }) {
  let time = 0;
  let open = 0;
  const line = createWaitingLine(() => time);
  const outcome = { waits: [], refused: 0, late: 0 };

  function serve(arrivedAt) {
    outcome.waits.push(time - arrivedAt);
    time += costMs;
    if (time < 60_000) Array.from({ length: perAnswer }, arrive);
  }

  function arrive() {
    if (line.isFull()) return outcome.refused++;
    const arrivedAt = time;
    open++;
    line.join((isInTime) => {
      open--;
      if (isInTime) serve(arrivedAt);
      else outcome.late++;
    });
  }

  Array.from({ length: atOnce }, arrive);
  await vi.waitUntil(() => open === 0, { timeout: 30_000, interval: 5 });
  return outcome;
}

test('a burst is served in order, on a slow machine too', async () => {
  const waits = Array.from({ length: 1000 }, (_, place) => place * 10);
  expect(await simulate({ costMs: 10, atOnce: 1000 })).toEqual({ waits, refused: 0, late: 0 });
});

test('a server that is merely kept busy refuses nobody', async () => {
  expect(await simulate({ costMs: 50, atOnce: 200, perAnswer: 1 })).toMatchObject({ refused: 0, late: 0 });
});

test('at ten times the load most are refused at once, and the rest come to wait two seconds', async () => {
  const { waits, refused } = await simulate({ costMs: 5, atOnce: 1, perAnswer: 10 });
  expect(refused / waits.length).toBeCloseTo(9, 0);
  expect(waits.at(-1)).toBeCloseTo(2000, -2);
});

test('a request whose caller will have given up is not started', async () => {
  expect(await simulate({ costMs: 1000, atOnce: 20 })).toMatchObject({ late: 5 });
});
