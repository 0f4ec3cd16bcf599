import { DAY, MINUTE } from '@weather/core';
import type { Clock } from '../clock';
import { retryAfterMs } from '../retry-after';
import { isAboutThePlace, ProviderRefusal, ProviderTimeout } from './errors';

const FAILURES_BEFORE_REST = 10;
const RESTING_SHARE = 0.1;
const SHORTEST_REST_MS = 2000;
const TOO_MANY_REQUESTS = 429;

/** How long a 429 or a 503 asks to be left alone. */
function restAskedBy(error: unknown, time: number): number {
  if (!(error instanceof ProviderRefusal) || ![TOO_MANY_REQUESTS, 503].includes(error.status)) return 0;
  const asked = retryAfterMs(error.retryAfter, time);
  if (asked) return Math.min(asked, DAY);
  return error.status === TOO_MANY_REQUESTS ? SHORTEST_REST_MS : 0;
}

/** A provider that keeps failing is left alone for a tenth of the time that it has done so, up to `longestRestMs`. */
export function createHealth(now: Clock, longestRestMs = MINUTE) {
  let streak: { failures: number; since: number } | undefined;
  let restsUntil = 0;
  let hanging = false;

  function succeeded() {
    streak = undefined;
    hanging = false;
  }

  function failed(error: unknown) {
    if (isAboutThePlace(error)) return succeeded();
    const time = now();
    hanging = error instanceof ProviderTimeout;
    streak ??= { failures: 0, since: time };
    streak.failures++;
    const backOff =
      streak.failures < FAILURES_BEFORE_REST ? 0 : Math.max(SHORTEST_REST_MS, (time - streak.since) * RESTING_SHARE);
    const rest = Math.max(Math.min(backOff, longestRestMs), restAskedBy(error, time));
    if (rest > 0) restsUntil = Math.max(restsUntil, time + rest);
  }

  return { succeeded, failed, isResting: () => now() < restsUntil, isHanging: () => hanging };
}
