import type { Warning } from '@weather/core';
import type { ProviderTerms } from '../../platform/providers/gate';
import type { Point } from '../places';
import type { Outline } from './outlines';

export interface Area {
  name: string | null;
  /** Keys into the bulletin's `outlines`. With none, only the name can place it. */
  outlines: string[];
}

/** A warning whose times may have any offset. With no `areas`, it applies wherever its feed does. */
export type IssuedWarning = Warning & { areas?: Area[] };

/** What one feed holds. */
export interface Bulletin {
  warnings: IssuedWarning[];
  /** False if some of the feed could not be read or placed, so that silence proves nothing. */
  complete: boolean;
  outlines?: Record<string, Outline>;
  /** The outlines are all of the issuer's regions, so a point outside them cannot be matched. */
  tiled?: boolean;
}

export interface FetchContext {
  now: number;
  /** Loads reference data once a month for all servers. */
  remember<Value extends object>(name: string, load: () => Promise<Value>): Promise<Value>;
}

export interface WarningSource {
  terms: ProviderTerms;
  freshForMs: number;
  /** Its feeds are too large to wait for, so a job renews those in use. */
  polled?: boolean;
  /** Names the feed with the point's warnings, be it the point's own or its country's. */
  feedAt(point: Point): string | undefined;
  fetch(feed: string, context: FetchContext): Promise<Bulletin>;
}
