import type { Generated } from 'kysely';

declare module '../tables' {
  interface Tables {
    provider_cache: {
      key: string;
      /** Gzipped JSON, or `null` while the first fetch is under way. */
      value: Buffer | null;
      fetched_at: Generated<Date>;
      fresh_until: Generated<Date>;
      kept_until: Date;
      /** Until then one server is fetching, and the others wait for it. */
      leased_until: Generated<Date>;
    };
    provider_quotas: { name: string; window_ms: number; ends_at: Date; used: number };
  }
}
