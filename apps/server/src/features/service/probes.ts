import { routes } from '@weather/core';
import { sql } from 'kysely';
import { HttpError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { createSingleFlight } from '../../platform/single-flight';
import { within } from '../../platform/within';

/** Inside the second after which Kubernetes, by default, takes a probe to have failed. */
const DATABASE_WAIT_MS = 700;

/**
 * A server without its database stays ready. All servers lose it together, so a load balancer that took them out
 * would also end forecasts, places and chat, which do not need it.
 */
export function handleProbes({ api, db, metrics }: Platform, stopping?: AbortSignal) {
  const checks = createSingleFlight<boolean>();
  const reachesDatabase = () =>
    checks.run('database', async () => (await within(DATABASE_WAIT_MS, sql`select 1`.execute(db))) !== undefined);
  metrics.gauge('database_up', 'Whether the database answers', async () => Number(await reachesDatabase()));

  api.handle(routes.health, () => ({ status: 'ok' as const }));
  api.handle(routes.ready, async () => {
    if (stopping?.aborted) throw new HttpError(503, 'stopping', 'This server is stopping.');
    return { status: (await reachesDatabase()) ? 'ok' : 'degraded' } as const;
  });
}
