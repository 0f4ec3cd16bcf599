import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Platform } from '../platform';
import type { Asker } from './asker';
import { ProviderOutage } from './errors';
import { createHealth } from './health';
import type { Quota, QuotaTerms } from './quota';

const MOST_WAITING = 500;
const LONGEST_WAIT_MS = 3000;

/** What a provider allows us. */
export interface ProviderTerms {
  name: string;
  /** Calls at a time, from each server. */
  concurrency: number;
  /** Providers whose quotas have one name share it. */
  quota: QuotaTerms;
  longestRestMs?: number;
}

export type CallOutcome = 'answered' | 'failed' | 'resting' | 'busy' | 'over_quota';

interface Needs extends Pick<Platform, 'now' | 'log'> {
  quota: Quota;
  count(outcome: CallOutcome): void;
}

/** Every call to a provider passes its gate, which keeps to its terms and spares it while it is failing. */
export function createGate(terms: ProviderTerms, { now, log, quota, count }: Needs) {
  const queue = new PQueue({ concurrency: terms.concurrency });
  const health = createHealth(now, terms.longestRestMs);
  const openCalls = new Map<Asker, number>();

  function countOpenCalls(asker: Asker, change: number): number {
    const open = (openCalls.get(asker) ?? 0) + change;
    if (open > 0) openCalls.set(asker, open);
    else openCalls.delete(asker);
    return open;
  }

  function holdBack(outcome: CallOutcome): never {
    count(outcome);
    throw new ProviderOutage(`The provider was not asked: ${outcome}`);
  }

  async function admit(cost: number, asker: Asker, latest: number): Promise<void> {
    if (health.isResting()) holdBack('resting');
    if (performance.now() > latest) holdBack('busy');
    const wait = await quota.spend(cost, asker);
    if (wait === 0) return;
    if (performance.now() + wait > latest) holdBack('over_quota');
    await sleep(wait);
    return admit(cost, asker, latest);
  }

  async function watch<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await work();
      health.succeeded();
      count('answered');
      return result;
    } catch (err) {
      health.failed(err);
      count('failed');
      log.warn({ provider: terms.name, err }, 'A provider failed');
      throw err;
    }
  }

  return {
    isHanging: health.isHanging,
    async call<Result>(asker: Asker, work: () => Promise<Result>, cost = 1): Promise<Result> {
      if (health.isResting()) holdBack('resting');
      if (queue.size >= MOST_WAITING) holdBack('busy');
      const latest = performance.now() + LONGEST_WAIT_MS;
      // Whoever asks for least goes first, so that nobody queues behind a sweep.
      const priority = -countOpenCalls(asker, 1);
      const turn = () => admit(cost, asker, latest).then(() => watch(work));
      return queue.add(turn, { priority }).finally(() => countOpenCalls(asker, -1));
    },
  };
}
export type Gate = ReturnType<typeof createGate>;
