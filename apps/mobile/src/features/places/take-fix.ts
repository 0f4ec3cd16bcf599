import type { Fix, Locator } from '../../services/location';

const NEW_FIX_DEADLINE_MS = 10_000;
const LAST_FIX_DEADLINE_MS = 2000;

function within(deadlineMs: number, attempt: Promise<Fix | undefined>): Promise<Fix | undefined> {
  return new Promise((resolve) => {
    const giveUp = () => resolve(undefined);
    const timer = setTimeout(giveUp, deadlineMs);
    attempt.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}

/** A new position or, failing that, the system's last. The deadlines are ours because some phones never answer. */
export const takeFix = async (locator: Locator) =>
  (await within(NEW_FIX_DEADLINE_MS, locator.current())) ?? within(LAST_FIX_DEADLINE_MS, locator.lastKnown());
