import type { Adapters } from '../src/adapters';
import type { Clock } from '../src/platform/clock';

/** Adapters that need no key and no internet, for the dev server and the tests. */
export function createStandIns(now: Clock) {
  return { now } satisfies Adapters;
}
