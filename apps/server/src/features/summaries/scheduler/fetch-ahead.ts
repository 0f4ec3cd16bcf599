import { DEFAULT_LANG, MINUTE } from '@weather/core';
import PQueue from 'p-queue';
import type { Platform } from '../../../platform/platform';
import { SUMMARIES } from '../../../platform/providers/asker';
import type { SummaryNeeds } from '../needs';
import { placesDueSoon } from './due-schedules';

const FETCHES_AT_ONCE = 6;
/** The next minute's job goes on where this one stopped. */
const WORKS_FOR_MS = 50_000;

/** Each is fetched late enough to be still fresh at the delivery, so that it is fetched once. */
const LEAD_MS = { forecasts: 15 * MINUTE, air: 15 * MINUTE, warnings: 2 * MINUTE };

/** Fills the caches for the coming summaries, so that their own minute is spent on sending. */
export async function fetchAhead({ db, now }: Platform, needs: SummaryNeeds, stopping: AbortSignal): Promise<void> {
  const start = now();
  const coming = await placesDueSoon(db, start, LEAD_MS.forecasts);

  // A queue each, so that one provider's trouble does not slow the others. A failure is met again at sending.
  function fetchAll(source: keyof typeof LEAD_MS) {
    const queue = new PQueue({ concurrency: FETCHES_AT_ONCE });
    async function fetchOne(placeId: string) {
      const place = needs.places.byId(placeId, DEFAULT_LANG);
      if (place && now() - start < WORKS_FOR_MS && !stopping.aborted) await needs[source].at(place, SUMMARIES);
    }
    const near = coming.filter(({ dueAt }) => dueAt.getTime() <= start + LEAD_MS[source]);
    return Promise.allSettled(near.map(({ placeId }) => queue.add(() => fetchOne(placeId))));
  }
  await Promise.all([fetchAll('forecasts'), fetchAll('air'), fetchAll('warnings')]);
}
