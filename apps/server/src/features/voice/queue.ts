import PQueue from 'p-queue';
import { HttpError } from '../../platform/http/errors';

const WAITING_PER_WORKER = 12;
const RETRY_AFTER_SECONDS = 5;

/** A bounded line for the transcriber. Someone's first clip goes ahead of another caller's second. */
export function createClipQueue(concurrency: number) {
  const queue = new PQueue({ concurrency });
  const callersInLine: string[] = [];

  function refuseIfFull(): void {
    if (queue.size >= concurrency * WAITING_PER_WORKER)
      throw new HttpError(429, 'busy', 'Busy, try shortly.', RETRY_AFTER_SECONDS);
  }

  async function run<Result>(caller: string, signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
    refuseIfFull();
    const priority = -callersInLine.filter((other) => other === caller).length;
    callersInLine.push(caller);
    try {
      return await queue.add(work, { signal, priority });
    } finally {
      callersInLine.splice(callersInLine.indexOf(caller), 1);
    }
  }

  return { refuseIfFull, run };
}
