import { setImmediate as nextTurn } from 'node:timers/promises';

/** A burst has all of this room. */
export const MOST_WAITING = 1500;
/** A line that has not emptied for `afterMs` is no burst. It keeps what it can serve in `waitMs`, or `fewest`. */
const OVERLOAD = { afterMs: 5000, waitMs: 2000, fewest: 200 };
const LONGEST_WAIT_MS = 15_000;
const SHORTEST_STINT_MS = 1;
const LONGEST_INTAKE_MS = 50;

interface Waiter {
  start(isInTime: boolean): void;
  joinedAt: number;
}

/** By then the request that was last started has done what it can without waiting. */
const settled = () => new Promise((resolve) => process.nextTick(resolve));

/**
 * Requests wait here and are started in short stints. Left alone, they would wait unseen in the kernel, where Node
 * takes up one new connection for each turn of its loop: nobody could be refused, and no probe would get through.
 */
export function createWaitingLine(now = () => performance.now()) {
  const waiting: Waiter[] = [];
  let busySince: number | undefined;
  let served = 0;
  let hasNewConnection = false;

  async function takeInRequests(endsAt: number) {
    do {
      hasNewConnection = false;
      await nextTurn();
    } while (hasNewConnection && now() < endsAt);
  }

  async function startRequests(endsAt: number) {
    for (let time = now(); waiting.length > 0 && time < endsAt; time = now()) {
      const { start, joinedAt } = waiting.shift() as Waiter;
      const isInTime = time - joinedAt < LONGEST_WAIT_MS;
      if (isInTime) served++;
      start(isInTime);
      await settled();
    }
  }

  async function move() {
    busySince = now();
    served = 0;
    try {
      while (waiting.length > 0) {
        const pausedAt = now();
        await takeInRequests(pausedAt + LONGEST_INTAKE_MS);
        // For as long again, so that refusing never takes more than half of the server's time.
        await startRequests(now() + Math.max(SHORTEST_STINT_MS, now() - pausedAt));
      }
    } finally {
      busySince = undefined;
    }
  }

  function isFull(): boolean {
    if (busySince === undefined || waiting.length < OVERLOAD.fewest) return false;
    const busyMs = now() - busySince;
    const expectedWaitMs = (waiting.length * busyMs) / served;
    return waiting.length >= MOST_WAITING || (busyMs > OVERLOAD.afterMs && expectedWaitMs > OVERLOAD.waitMs);
  }

  return {
    isFull,
    noteConnection() {
      hasNewConnection = true;
    },
    join(start: Waiter['start']) {
      waiting.push({ start, joinedAt: now() });
      if (busySince === undefined) void move();
    },
  };
}
