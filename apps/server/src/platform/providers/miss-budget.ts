import { DAY, HOUR } from '@weather/core';
import type { Clock } from '../clock';
import { createGuard } from '../limits';
import { type Asker, SUMMARIES } from './asker';

/** With an hourly budget alone, a patient caller could spend a provider's whole day. */
const FULL_HOURS_A_DAY = 4;

/** Gives a function that counts one cache miss, and throws a 429 once the asker has had too many. */
export function createMissBudget(perHour: number, now: Clock) {
  const spendHourly = createGuard({ uses: perHour, windowMs: HOUR, now });
  const spendDaily = createGuard({ uses: perHour * FULL_HOURS_A_DAY, windowMs: DAY, now });
  return (asker: Asker) => {
    if (asker === SUMMARIES) return;
    spendHourly(asker);
    spendDaily(asker);
  };
}
