import { sql } from 'kysely';
import type { Database } from '../database';
import type { Platform } from '../platform';
import { within } from '../within';

const QUERY_DEADLINE_MS = 1000;
/** Nobody waits for a probe, and each one that is given up keeps a connection. */
const PROBE_DEADLINE_MS = 15_000;

/** What the query gives, or `undefined` while the database is away. It never rejects. */
export type TryQuery = <Result extends object>(query: (db: Database) => Promise<Result>) => Promise<Result | undefined>;

/** For work that can do without the database. Only the query that finds it gone waits for it. */
export function createTryQuery({ db, log }: Pick<Platform, 'db' | 'log'>): TryQuery {
  let state: 'present' | 'away' | 'probing' = 'present';

  async function probe() {
    state = 'probing';
    const answer = await within(
      PROBE_DEADLINE_MS,
      sql`select from provider_cache, provider_quotas limit 0`.execute(db),
    );
    state = answer ? 'present' : 'away';
  }

  return async (query) => {
    if (state === 'away') void probe();
    if (state !== 'present') return undefined;
    const result = await within(QUERY_DEADLINE_MS, query(db));
    if (!result && state === 'present') {
      log.warn('The database does not answer, so this server caches and counts provider calls alone');
      void probe();
    }
    return result;
  };
}
