import { sql } from 'kysely';
import type { Clock } from '../clock';
import { type Asker, SUMMARIES } from './asker';
import type { TryQuery } from './optional-database';

/** The rest is kept for summaries. */
const CALLERS_SHARE = 0.8;

export interface QuotaTerms {
  name: string;
  /** Windows follow the UTC clock, as providers' own do. */
  limits: { calls: number; windowMs: number }[];
}

/** Counts calls for all servers together. While the database is away, each counts on from what it last saw. */
export function createQuota({ name, limits }: QuotaTerms, tryQuery: TryQuery, now: Clock) {
  const windows = limits.map((limit) => ({ ...limit, endsAt: 0, used: 0 }));

  function openWindows(time: number) {
    for (const window of windows.filter(({ endsAt }) => endsAt <= time)) {
      window.endsAt = time - (time % window.windowMs) + window.windowMs;
      window.used = 0;
    }
  }

  const addToShared = (cost: number) =>
    tryQuery((db) =>
      db
        .insertInto('provider_quotas')
        .values(
          windows.map(({ windowMs, endsAt }) => ({ name, window_ms: windowMs, ends_at: new Date(endsAt), used: cost })),
        )
        .onConflict((conflict) =>
          conflict.columns(['name', 'window_ms']).doUpdateSet({
            used: sql`excluded.used + case when provider_quotas.ends_at < excluded.ends_at then 0 else provider_quotas.used end`,
            ends_at: sql`greatest(provider_quotas.ends_at, excluded.ends_at)`,
          }),
        )
        .returning(['window_ms', 'used'])
        .execute(),
    );

  return {
    /** Counts a call of that cost. Gives 0 if it is allowed, else the milliseconds until it may be. */
    async spend(cost: number, asker: Asker): Promise<number> {
      if (windows.length === 0) return 0;
      const time = now();
      const share = asker === SUMMARIES ? 1 : CALLERS_SHARE;
      openWindows(time);

      // Checked before counting, or refused callers would eat the summaries' share.
      const spent = windows.findLast(({ used, calls }) => used + cost > calls * share);
      if (spent) return spent.endsAt - time;
      for (const window of windows) window.used += cost;

      const shared = await addToShared(cost);
      let wait = 0;
      for (const window of windows) {
        const usedByAll = shared?.find((row) => row.window_ms === window.windowMs)?.used ?? 0;
        window.used = Math.max(window.used, usedByAll);
        if (usedByAll > window.calls * share) wait = window.endsAt - time;
      }
      return wait;
    },
  };
}
export type Quota = ReturnType<typeof createQuota>;
