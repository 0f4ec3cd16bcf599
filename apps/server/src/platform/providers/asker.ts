import type { Position } from '@weather/core';

/** The scheduler, which has no miss budget and may use the share of each quota that is kept for it. */
export const SUMMARIES = Symbol('summaries');

/** Who pays for a cache miss: a caller's `network`, or the scheduler. */
export type Asker = string | typeof SUMMARIES;

/** How long an answer or a summary waits for data that it can do without. */
export const EXTRAS_WAIT_MS = 300;

/** What a weather feature offers the others. The value is shared, so it must not be changed. */
export interface Reports<Report> {
  /** Rejects with a 429 once the asker's miss budget is spent, and with a 503 if there is nothing to give. */
  at(position: Position, asker: Asker): Promise<Report>;
  /** What this server already holds, even if it is due for renewal. For a caller who cannot wait for `at`. */
  lastKnown(position: Position): Report | undefined;
}
