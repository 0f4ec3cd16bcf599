import { DAY, HOUR } from '@weather/core';
import type { Clock } from '../clock';
import { rateLimited } from '../http/errors';
import { createLimiter } from '../limits';
import { type Asker, SUMMARIES } from './asker';

/** With an hourly budget alone, a patient caller could spend a provider's whole day. */
const FULL_HOURS_A_DAY = 4;

/** Gives a function that counts one cache miss, and throws a 429 once the asker has had too many. */
export function createMissBudget(perHour: number, now: Clock) {
  const hourly = createLimiter({ uses: perHour, windowMs: HOUR, now });
  const daily = createLimiter({ uses: perHour * FULL_HOURS_A_DAY, windowMs: DAY, now });
  return (asker: Asker) => {
    const wait = asker !== SUMMARIES && (hourly.spend(asker) || daily.spend(asker));
    if (wait) throw rateLimited(wait);
  };
}
