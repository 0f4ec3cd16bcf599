import { HOUR, type PushMessage, type PushPlatform, type PushTarget } from '@weather/core';

/** How long a gateway holds a push for a phone that is offline. Old weather is of no use. */
export const PUSH_LIFE_SECONDS = (6 * HOUR) / 1000;
export const GATEWAY_DEADLINE_MS = 15_000;

export type PushOutcome =
  | { status: 'sent' }
  /** `since` is when the gateway found the token dead, if it says. */
  | { status: 'dead_token'; since?: number }
  | { status: 'transient'; reason: string; retryAfterMs?: number }
  /** A fault of ours or of the configuration: the token stays, and trying again would not help. */
  | { status: 'fault'; reason: string };

/** One platform's way to a device. */
export interface Gateway {
  /** Whether the token has a form that can safely be sent to. */
  accepts(token: string): boolean;
  /** Rejects when the gateway cannot be reached. */
  send(target: PushTarget, message: PushMessage): Promise<PushOutcome>;
  close(): Promise<unknown>;
}

export interface PushSender {
  platforms: PushPlatform[];
  /** The VAPID public key with which a browser subscribes. */
  webPushKey: string;
  accepts(target: PushTarget): boolean;
  /** Never rejects. */
  send(target: PushTarget, message: PushMessage): Promise<PushOutcome>;
  close(): Promise<unknown>;
}

export const SENT: PushOutcome = { status: 'sent' };
