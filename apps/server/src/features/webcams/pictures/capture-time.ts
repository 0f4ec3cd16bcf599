import { freshnessOf, WEBCAM_CLOCK_SKEW_MS } from '@weather/core';

export interface Evidence {
  modifiedAt: number | null;
  sentAt: number | null;
  /** The operator's own time. `null` if it could not be had; left out if the operator gives none. */
  reportedAt?: number | null;
}

/** A device whose clock was never set dates its files 1970, 1980 or 2000. */
const EARLIEST_REAL_TIME = Date.parse('2005-01-01');
const HEADER_PRECISION_MS = 1000;

export const believable = (time: number | null | undefined, now: number) =>
  time != null && time > EARLIEST_REAL_TIME && time <= now + WEBCAM_CLOCK_SKEW_MS ? time : null;

/** Last-Modified, unless it only repeats the time of our request, as a script's reply does. */
export function fileTimeOf({ modifiedAt, sentAt }: Evidence, now: number): number | null {
  const time = believable(modifiedAt, now);
  return time !== null && time < (sentAt ?? now) - HEADER_PRECISION_MS ? time : null;
}

/** The earliest time that anything gives for a picture, since a wrong "Live" is worse than a wrong "Stale". */
export function claimedTimeOf(evidence: Evidence, now: number): number | null {
  const fileTime = fileTimeOf(evidence, now);
  if (evidence.reportedAt === undefined) return fileTime;
  const reported = believable(evidence.reportedAt, now);
  if (reported !== null) return Math.min(reported, fileTime ?? reported);
  // Without the operator's word, an old file still proves an old picture, but a new one proves nothing.
  return freshnessOf(fileTime, now) === 'live' ? null : fileTime;
}
