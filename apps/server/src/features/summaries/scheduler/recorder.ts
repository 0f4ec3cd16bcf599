import { setTimeout } from 'node:timers/promises';

const GATHER_MS = 20;
const TRIES = 8;
const PAUSE_MS = 1000;

/**
 * Writes results down as they come, all that have gathered in one go, so that a crash repeats
 * only the sends of its last moment. A failed write is tried again, since its loss would repeat them too.
 */
export function createRecorder<Result>(write: (results: Result[]) => Promise<void>, onLost: (error: unknown) => void) {
  const waiting: Result[] = [];
  let written = Promise.resolve();

  async function insist(results: Result[], triesLeft: number): Promise<void> {
    try {
      await write(results);
    } catch (error) {
      if (triesLeft === 1) return onLost(error);
      await setTimeout(PAUSE_MS);
      await insist(results, triesLeft - 1);
    }
  }

  async function writeWaiting() {
    await setTimeout(GATHER_MS);
    await insist(waiting.splice(0), TRIES);
  }

  return {
    add(result: Result) {
      if (waiting.push(result) === 1) written = written.then(writeWaiting);
    },
    finished: () => written,
  };
}
