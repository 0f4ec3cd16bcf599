import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Gives a function to await before each piece of bulk work, which lets `perTurn` through in each turn of the event
 * loop. Node takes up only one new connection in a turn, so long turns keep callers waiting many times their length.
 */
export function createTurnstile(perTurn: number) {
  let turn = Promise.resolve();
  let passed = 0;
  return () => {
    if (passed++ % perTurn === 0) turn = turn.then(() => nextTurn());
    return turn;
  };
}
