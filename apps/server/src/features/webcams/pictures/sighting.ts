import { DAY, freshnessOf, MINUTE, WEBCAM_CLOCK_SKEW_MS, WEBCAM_LIVE_MS } from '@weather/core';
import type { Operator } from '../camera';
import { claimedTimeOf, type Evidence } from './capture-time';

export interface Signature {
  /** SHA-256, in hex. */
  digest: string;
  size: number;
  type: string;
}

/** One picture, and what its probes so far have shown. */
export interface Still extends Signature {
  capturedAt: number | null;
  firstSeenAt: number;
  firstModifiedAt: number | null;
  /** We saw it replace another picture, so it was new when we first saw it. */
  seenArriving: boolean;
  /** The same bytes have come back under a later time. */
  redated: boolean;
}

/** A camera's latest probe. The last picture is remembered through failures, so that it never comes back as new. */
export interface Sighting {
  probedAt: number;
  answered: boolean;
  still?: Still;
}

/** A `stopped` camera's last picture is shown only where no camera works. */
export type Health = 'working' | 'stopped' | 'dead';

/** The servers of one operator may each have written their copy at a slightly different time. */
const COPIES_DIFFER_BY_MS = 30_000;
const USUAL_INTERVAL_MS = 10 * MINUTE;
const INTERVALS_UNTIL_FROZEN = 3;
const WORTH_SHOWING_MS = 7 * DAY;

/** Bytes that we have seen before cannot have been taken since, whatever their new date says. */
function seenAgain(still: Still, { modifiedAt }: Evidence, claimed: number | null): Still {
  const rewritten = modifiedAt !== null && modifiedAt > (still.firstModifiedAt ?? modifiedAt) + COPIES_DIFFER_BY_MS;
  const impossible = claimed !== null && claimed > still.firstSeenAt + WEBCAM_CLOCK_SKEW_MS;
  if (still.redated || rewritten || impossible)
    return { ...still, redated: true, capturedAt: still.seenArriving ? still.capturedAt : null };
  return { ...still, capturedAt: claimed ?? still.capturedAt };
}

export function nextSighting(
  previous: Sighting | undefined,
  reply: { signature: Signature; evidence: Evidence } | undefined,
  now: number,
): Sighting {
  if (!reply) return { probedAt: now, answered: false, still: previous?.still };
  const { signature, evidence } = reply;
  const claimed = claimedTimeOf(evidence, now);
  if (previous?.still?.digest === signature.digest)
    return { probedAt: now, answered: true, still: seenAgain(previous.still, evidence, claimed) };

  const seenArriving = previous?.answered === true && now - previous.probedAt < WEBCAM_LIVE_MS;
  const history = { firstSeenAt: now, firstModifiedAt: evidence.modifiedAt, seenArriving, redated: false };
  return { probedAt: now, answered: true, still: { ...signature, ...history, capturedAt: claimed } };
}

export function healthOf(still: Still, { intervalMs = USUAL_INTERVAL_MS }: Operator, now: number): Health {
  if (now - (still.capturedAt ?? still.firstSeenAt) > WORTH_SHOWING_MS) return 'dead';
  const unchanging = now - still.firstSeenAt > INTERVALS_UNTIL_FROZEN * intervalMs;
  const frozen = unchanging || (still.redated && !still.seenArriving);
  return frozen || freshnessOf(still.capturedAt, now) === 'stale' ? 'stopped' : 'working';
}
