import { setTimeout as sleep } from 'node:timers/promises';
import { constants } from 'node:zlib';
import { MINUTE } from '@weather/core';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock';
import { Packed } from '../packed';
import { createSingleFlight } from '../single-flight';
import { unlessLate } from '../within';
import type { Asker } from './asker';
import { Entry } from './entry';
import { isAboutThePlace, isOutage, ProviderTimeout } from './errors';
import { LEASE_MS, type SharedStore } from './shared-store';

const POLL_MS = 50;
const PATIENCE_MS = 10_000;
/** How long a provider is believed when it says that it has nothing for a place. */
const REFUSAL_STANDS_MS = 5 * MINUTE;

export interface ShelfOptions {
  /** Change it along with the values' shape, so that a new release does not read an old one's. */
  name: string;
  /** How long a value may stand in when no new one can be had. */
  keepMs: number;
  /** Values held in this server's memory. */
  most: number;
  /** How long a caller waits for a fetch, which goes on without them. */
  patienceMs?: number;
}

export interface Fetched<Value> {
  /** Anything that survives JSON. */
  value: Value;
  freshForMs: number;
}
type Fetch<Value extends object> = (previous: Entry<Value> | undefined) => Promise<Fetched<Value>>;

interface Needs {
  store: SharedStore;
  now: Clock;
  chargeMiss(asker: Asker): void;
}

/** One kind of value in the cache: from memory, else the database, else one fetch for all callers and servers. */
export function createShelf<Value extends object>(options: ShelfOptions, { store, now, chargeMiss }: Needs) {
  const { name, keepMs, most, patienceMs = PATIENCE_MS } = options;
  const memory = new LRUCache<string, Entry<Value>>({ max: most });
  const failures = new LRUCache<string, { error: unknown; at: number }>({ max: most });
  const reads = createSingleFlight<void>();
  const fetches = createSingleFlight<Entry<Value>>();
  const rowKey = (key: string) => `${name}:${key}`;

  function fresh(key: string) {
    const entry = memory.get(key);
    return entry && now() < entry.freshUntil ? entry : undefined;
  }

  function lastGood(key: string) {
    const entry = memory.get(key);
    return entry && now() < entry.fetchedAt + keepMs ? entry : undefined;
  }

  async function readShared(key: string) {
    const shared = await store.read<Value>(rowKey(key));
    if (shared && shared.fetchedAt > (memory.get(key)?.fetchedAt ?? 0)) memory.set(key, shared);
  }

  /** `undefined` when it falls to this server to fetch. */
  async function fetchedByAnother(key: string) {
    for (let waited = 0; waited < LEASE_MS && !(await store.claim(rowKey(key))); waited += POLL_MS) {
      await sleep(POLL_MS);
      await readShared(key);
      if (fresh(key)) break;
    }
    return fresh(key);
  }

  async function fetchHere(key: string, fetch: Fetch<Value>) {
    try {
      const { value, freshForMs } = await fetch(lastGood(key));
      const entry = new Entry(Packed.of(value, constants.Z_BEST_SPEED), now(), now() + freshForMs);
      memory.set(key, entry);
      failures.delete(key);
      await store.write(rowKey(key), entry, keepMs);
      return entry;
    } catch (error) {
      failures.set(key, { error, at: now() });
      await store.release(rowKey(key));
      throw error;
    }
  }

  /** Trying again in an outage costs no further miss, or callers would stay locked out after it. */
  function admitFetch(key: string, asker: Asker) {
    const failure = failures.get(key);
    if (failure && isAboutThePlace(failure.error) && now() < failure.at + REFUSAL_STANDS_MS) throw failure.error;
    if (!isOutage(failure?.error)) chargeMiss(asker);
  }

  async function refresh(key: string, asker: Asker, fetch: Fetch<Value>) {
    try {
      if (!fetches.has(key)) admitFetch(key, asker);
      const flight = fetches.run(key, async () => (await fetchedByAnother(key)) ?? fetchHere(key, fetch));
      const entry = await unlessLate(patienceMs, flight);
      if (!entry) throw new ProviderTimeout('The fetch is still under way');
      return entry;
    } catch (error) {
      const entry = lastGood(key);
      if (entry) return entry;
      throw error;
    }
  }

  return {
    most,
    /** These two look in this server's memory alone. */
    fresh,
    lastGood,
    /** Fetches whether or not the value is still fresh, for a job that keeps it so. */
    renew: (key: string, fetch: Fetch<Value>) => fetches.run(key, () => fetchHere(key, fetch)),
    async get(key: string, asker: Asker, fetch: Fetch<Value>): Promise<Entry<Value>> {
      if (!fresh(key) && !fetches.has(key)) await reads.run(key, () => readShared(key));
      return fresh(key) ?? refresh(key, asker, fetch);
    },
  };
}
export type Shelf<Value extends object> = ReturnType<typeof createShelf<Value>>;
