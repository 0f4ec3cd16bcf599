import type { Jobs } from '../jobs';
import type { Platform } from '../platform';
import { type CallOutcome, createGate, type Gate, type ProviderTerms } from './gate';
import { createMissBudget } from './miss-budget';
import { createTryQuery } from './optional-database';
import { createQuota } from './quota';
import { createSharedStore, pruneSharedStore } from './shared-store';
import { createShelf, type ShelfOptions } from './shelf';

/** What stands between the features and their providers: one cache, and a gate for each provider. */
export function createProviders(platform: Platform, missesPerHour: number) {
  const { db, now, log, metrics } = platform;
  const tryQuery = createTryQuery(platform);
  const store = createSharedStore(tryQuery, now);
  const calls = metrics.counter('provider_calls', 'Calls to providers, made or held back', ['provider', 'outcome']);
  const gates = new Map<string, Gate>();

  function openGate(terms: ProviderTerms): Gate {
    const count = (outcome: CallOutcome) => calls.inc({ provider: terms.name, outcome });
    const gate = createGate(terms, { now, log, count, quota: createQuota(terms.quota, tryQuery, now) });
    gates.set(terms.name, gate);
    return gate;
  }

  const jobs: Jobs = {
    tasks: { prune_provider_cache: () => pruneSharedStore(db, now()) },
    cron: [
      {
        task: 'prune_provider_cache',
        match: '7,37 * * * *',
        options: { maxAttempts: 1, jobKey: 'prune_provider_cache' },
      },
    ],
  };

  return {
    jobs,
    gateOf: (terms: ProviderTerms) => gates.get(terms.name) ?? openGate(terms),
    /** Each shelf has a miss budget of its own, so that looking up warnings never costs anyone a forecast. */
    openShelf: <Value extends object>(options: ShelfOptions) =>
      createShelf<Value>(options, { store, now, chargeMiss: createMissBudget(missesPerHour, now) }),
  };
}
export type Providers = ReturnType<typeof createProviders>;
