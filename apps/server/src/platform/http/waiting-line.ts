import { setImmediate as nextTurn } from 'node:timers/promises';

export const MOST_WAITING = 1500;
const SHORTEST_STINT_MS = 1;

/** By then the request that was last started has done what it can without waiting. */
const settled = () => new Promise((resolve) => process.nextTick(resolve));

/**
 * Requests wait here and are started in short stints. Left alone, they would wait unseen in the kernel, where Node
 * takes up one new connection for each turn of its loop: nobody could be refused, and no probe would get through.
 */
export function createWaitingLine() {
  const waiting: (() => void)[] = [];
  let isMoving = false;

  async function serveStint() {
    const pausedAt = performance.now();
    await nextTurn();
    const resumedAt = performance.now();
    // As long as the pause, so that refusing never takes more than half of the server's time.
    const endsAt = resumedAt + Math.max(SHORTEST_STINT_MS, resumedAt - pausedAt);
    do {
      waiting.shift()?.();
      await settled();
    } while (waiting.length > 0 && performance.now() < endsAt);
  }

  async function move() {
    isMoving = true;
    try {
      while (waiting.length > 0) await serveStint();
    } finally {
      isMoving = false;
    }
  }

  return {
    isFull: () => waiting.length >= MOST_WAITING,
    join(start: () => void) {
      waiting.push(start);
      if (!isMoving) void move();
    },
  };
}
