import { DAY, MINUTE } from '@weather/core';
import type { Clock } from '../clock';
import { ProviderRefusal, ProviderTimeout } from './errors';

const FAILURES_BEFORE_REST = 3;
const SHORTEST_REST_MS = 2000;
const TOO_MANY_REQUESTS = 429;

/** How long a 429 or a 503 asks to be left alone. */
function restAskedBy(error: unknown, time: number): number {
  if (!(error instanceof ProviderRefusal) || ![TOO_MANY_REQUESTS, 503].includes(error.status)) return 0;
  const header = error.retryAfter ?? '';
  const asked = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - time;
  if (asked > 0) return Math.min(asked, DAY);
  return error.status === TOO_MANY_REQUESTS ? SHORTEST_REST_MS : 0;
}

/** A provider that keeps failing is left alone for as long as it has been failing, up to `longestRestMs`. */
export function createHealth(now: Clock, longestRestMs = MINUTE) {
  let streak: { failures: number; since: number } | undefined;
  let restsUntil = 0;
  let hanging = false;

  function succeeded() {
    streak = undefined;
    hanging = false;
  }

  function failed(error: unknown) {
    if (error instanceof ProviderRefusal && error.isAboutThePlace) return succeeded();
    const time = now();
    hanging = error instanceof ProviderTimeout;
    streak ??= { failures: 0, since: time };
    streak.failures++;
    const backOff = streak.failures < FAILURES_BEFORE_REST ? 0 : Math.max(SHORTEST_REST_MS, time - streak.since);
    const rest = Math.max(Math.min(backOff, longestRestMs), restAskedBy(error, time));
    if (rest > 0) restsUntil = Math.max(restsUntil, time + rest);
  }

  return { succeeded, failed, isResting: () => now() < restsUntil, isHanging: () => hanging };
}
