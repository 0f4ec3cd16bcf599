import type { Position } from '@weather/core';

export type LocationPermission = 'granted' | 'denied' | 'unasked';

export interface Fix extends Position {
  isApproximate: boolean;
}

export interface Locator {
  permission(): Promise<LocationPermission>;
  /** Asks for precise location, if the system still lets us ask. */
  requestPermission(): Promise<LocationPermission>;
  /** May reject, and on some phones never settles. */
  current(): Promise<Fix>;
  lastKnown(): Promise<Fix | undefined>;
  /** Left out where an app cannot open its own permissions, as in a browser. */
  openSettings?(): void;
}
