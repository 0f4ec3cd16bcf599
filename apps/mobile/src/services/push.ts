import type { PushPlatform, PushTarget } from '@weather/core';

export type PushPermission = 'granted' | 'denied' | 'unasked';

export interface Push {
  /** `undefined` where there is no push at all, as in some browsers. */
  platform: PushPlatform | undefined;
  permission(): Promise<PushPermission>;
  /** Browsers ask only in direct answer to a press. */
  requestPermission(): Promise<PushPermission>;
  /** Says nothing about the permission. It may reject, and offline it may never settle. */
  target(webPushKey: string | null): Promise<PushTarget>;
  /** Each returns what stops it. */
  watchToken(onChange: () => void): () => void;
  /** Also reports the tap that started the app. */
  watchTaps(onTap: (data: unknown) => void): () => void;
  /** Left out where an app cannot open its own permissions, as in a browser. */
  openSettings?(): void;
}
