import type { Webcam } from './schemas/webcam';
import { DAY, HOUR, MINUTE } from './time';

export const WEBCAM_LIVE_MS = 15 * MINUTE;
const WEBCAM_RECENT_MS = 2 * HOUR;
/** Clocks differ a little. A picture from further ahead than this is wrongly dated. */
export const WEBCAM_CLOCK_SKEW_MS = 2 * MINUTE;

type Freshness = 'live' | 'recent' | 'stale' | 'unknown';

export function freshnessOf(capturedAt: number | null, now: number): Freshness {
  if (capturedAt === null || capturedAt > now + WEBCAM_CLOCK_SKEW_MS) return 'unknown';
  const age = now - capturedAt;
  if (age < WEBCAM_LIVE_MS) return 'live';
  return age <= WEBCAM_RECENT_MS ? 'recent' : 'stale';
}

/** Only a picture known to be new is `live`. A camera that has sent nothing for a day is `offline`. */
export function webcamStatusOf(capturedAt: number | null, now: number): Webcam['status'] {
  if (capturedAt !== null && now - capturedAt > DAY) return 'offline';
  return freshnessOf(capturedAt, now) === 'live' ? 'live' : 'stale';
}
