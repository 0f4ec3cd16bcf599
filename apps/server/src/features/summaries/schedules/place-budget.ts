import { HOUR } from '@weather/core';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../platform/clock';
import { createGuard } from '../../../platform/limits';

const MOST_REMEMBERED_PLACES = 20_000;

/** Each scheduled place costs some of the quota kept for summaries, so a network may bring in only so many an hour. */
export function createPlaceBudget(placesAnHour: number, now: Clock) {
  const spend = createGuard({ uses: placesAnHour, windowMs: HOUR, now });
  const admitted = new LRUCache<string, true>({ max: MOST_REMEMBERED_PLACES });
  return function admitPlace(placeId: string, network: string): void {
    if (admitted.get(placeId)) return;
    spend(network);
    admitted.set(placeId, true);
  };
}
