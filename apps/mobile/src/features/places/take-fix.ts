import type { Fix, Locator } from '../../services/location';
import { within } from '../../services/within';

const NEW_FIX_DEADLINE_MS = 10_000;
const LAST_FIX_DEADLINE_MS = 2000;

const fixWithin = (deadlineMs: number, attempt: Promise<Fix | undefined>) =>
  within(deadlineMs, attempt).catch(() => undefined);

/** A new position or, failing that, the system's last. The deadlines are ours because some phones never answer. */
export const takeFix = async (locator: Locator) =>
  (await fixWithin(NEW_FIX_DEADLINE_MS, locator.current())) ?? fixWithin(LAST_FIX_DEADLINE_MS, locator.lastKnown());
