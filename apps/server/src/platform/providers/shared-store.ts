import type { Clock } from '../clock';
import type { Database } from '../database';
import { Packed } from '../packed';
import { Entry } from './entry';
import type { TryQuery } from './optional-database';

/** Long enough to wait out one source and ask the next. A killed server holds a place up no longer. */
export const LEASE_MS = 6000;
const MOST_ROWS = 300_000;
const NO_LEASE = new Date(0);

/** The cache's rows in PostgreSQL. While that is away, nothing is found and every claim succeeds. */
export const createSharedStore = (tryQuery: TryQuery, now: Clock) => ({
  async read<Value extends object>(key: string): Promise<Entry<Value> | undefined> {
    const rows = await tryQuery((db) => db.selectFrom('provider_cache').selectAll().where('key', '=', key).execute());
    const row = rows?.[0];
    if (!row?.value) return undefined;
    return new Entry(new Packed<Value>(row.value), row.fetched_at.getTime(), row.fresh_until.getTime());
  },

  /** Whether this server is the one to fetch. Not if another is at it, or has just done so. */
  async claim(key: string): Promise<boolean> {
    const time = new Date(now());
    const until = new Date(now() + LEASE_MS);
    const claimed = await tryQuery((db) =>
      db
        .insertInto('provider_cache')
        .values({ key, kept_until: until, leased_until: until })
        .onConflict((conflict) =>
          conflict
            .column('key')
            .doUpdateSet({ leased_until: until })
            .where('provider_cache.leased_until', '<=', time)
            .where('provider_cache.fresh_until', '<=', time),
        )
        .returning('key')
        .execute(),
    );
    return claimed?.length !== 0;
  },

  release: (key: string) =>
    tryQuery((db) => db.updateTable('provider_cache').set({ leased_until: NO_LEASE }).where('key', '=', key).execute()),

  write(key: string, { packed, fetchedAt, freshUntil }: Entry<object>, keepMs: number) {
    const row = {
      value: packed.gzipped,
      fetched_at: new Date(fetchedAt),
      fresh_until: new Date(freshUntil),
      kept_until: new Date(fetchedAt + keepMs),
      leased_until: NO_LEASE,
    };
    return tryQuery((db) =>
      db
        .insertInto('provider_cache')
        .values({ key, ...row })
        .onConflict((conflict) => conflict.column('key').doUpdateSet(row))
        .execute(),
    );
  },
});
export type SharedStore = ReturnType<typeof createSharedStore>;

/** Deletes what has expired and then, past the table's bound, what was fetched longest ago. */
export async function pruneSharedStore(db: Database, time: number, mostRows = MOST_ROWS) {
  await db.deleteFrom('provider_cache').where('kept_until', '<=', new Date(time)).execute();
  const oldest = db.selectFrom('provider_cache').select('key').orderBy('fetched_at', 'desc').offset(mostRows);
  await db.deleteFrom('provider_cache').where('key', 'in', oldest).execute();
}
