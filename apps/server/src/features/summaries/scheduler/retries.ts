import { DAY, MINUTE } from '@weather/core';
import type { SendOutcome } from '../courier';
import type { Delivery, Settlement } from './ledger';

/** Why a delivery was not offered to its carrier. */
export interface Skip {
  status: 'unwanted' | 'too_late' | 'no_forecast' | 'handed_back';
}

/** Three retries, the last of them ten minutes after the first try. */
const RETRY_WAITS_MS = [1 * MINUTE, 3 * MINUTE, 6 * MINUTE];

/** Ticks come on the minute, so a time just past one would wait for the next. */
const tickNear = (instant: number) => Math.round(instant / MINUTE) * MINUTE;

function retryAt(failures: number, now: number, retryAfterMs = 0): number | undefined {
  const wait = RETRY_WAITS_MS[failures];
  return wait && Math.max(tickNear(now + wait), now + Math.min(retryAfterMs, DAY));
}

/** What becomes of a delivery after an attempt. */
export function settlementOf(delivery: Delivery, outcome: SendOutcome | Skip, now: number): Settlement {
  const { schedule_id, local_date, recipient, failures } = delivery;
  const over = { schedule_id, local_date, recipient, failures };
  switch (outcome.status) {
    case 'sent':
      return { ...over, sent_at: now };
    case 'transient':
      return { ...over, failures: failures + 1, try_at: retryAt(failures, now, outcome.retryAfterMs) };
    case 'no_forecast':
    case 'relay_down':
      return { ...over, try_at: tickNear(now + MINUTE) };
    case 'handed_back':
      return { ...over, try_at: delivery.due_at };
    default:
      return over;
  }
}
