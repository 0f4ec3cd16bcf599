import { CODE_RESEND_MS, DAY, HOUR, MINUTE } from '@weather/core';

/** After its free uses, each further use doubles the wait, up to the longest. */
interface WaitRule {
  freeUses: number;
  shortestMs: number;
  longestMs: number;
}

/**
 * `everyone` counts all who name an address, and `caller` one network or known device among them.
 * A caller's waits start sooner and grow longer, so one stranger cannot keep everyone waiting.
 */
export const WAIT_RULES = {
  send: {
    everyone: { freeUses: 10, shortestMs: CODE_RESEND_MS, longestMs: HOUR },
    caller: { freeUses: 5, shortestMs: CODE_RESEND_MS, longestMs: DAY },
  },
  /** All the other spellings of one mailbox, together. */
  sendToAlias: {
    everyone: { freeUses: 25, shortestMs: 0, longestMs: HOUR },
    caller: { freeUses: 20, shortestMs: 0, longestMs: DAY },
  },
  guess: {
    everyone: { freeUses: 16, shortestMs: 0, longestMs: HOUR },
    caller: { freeUses: 11, shortestMs: 0, longestMs: DAY },
  },
} satisfies Record<string, Record<'everyone' | 'caller', WaitRule>>;

/** Longer than any wait, or sitting one out would clear the count. */
export const COUNT_KEPT_MS = 2 * DAY;

const FIRST_WAIT_MS = 2 * MINUTE;

export function waitAfter(uses: number, { freeUses, shortestMs, longestMs }: WaitRule): number {
  if (uses < freeUses) return shortestMs;
  return Math.min(FIRST_WAIT_MS * 2 ** (uses - freeUses), longestMs);
}
