import apn from '@parse/node-apn';
import type { PushMessage } from '@weather/core';
import type { Clock } from '../../platform/clock';
import { GATEWAY_DEADLINE_MS, type Gateway, PUSH_LIFE_SECONDS, type PushOutcome, SENT } from './push-sender';

interface ApnsOptions {
  credentials: apn.ProviderToken;
  bundleId: string;
  url: string;
  sandboxUrl: string;
  now: Clock;
  ca?: string;
}

const EXPIRED_JWT = 'ExpiredProviderToken';
const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

/** The library reports this one reason as an error, having made a new JWT. */
const hasExpiredJwt = (failure?: apn.ResponseFailure) => failure?.error?.message === EXPIRED_JWT;

function outcomeOf(failure: apn.ResponseFailure): PushOutcome {
  if (hasExpiredJwt(failure)) return { status: 'fault', reason: EXPIRED_JWT };
  if (!failure.response) return { status: 'transient', reason: 'no reply' };
  const { reason, timestamp } = failure.response;
  if (DEAD_TOKEN_REASONS.includes(reason)) return { status: 'dead_token', since: Number(timestamp) || undefined };
  const isTransient = reason === 'IdleTimeout' || failure.status === 429 || Number(failure.status) >= 500;
  return { status: isTransient ? 'transient' : 'fault', reason };
}

export function createApnsGateway({ credentials, bundleId, url, sandboxUrl, now, ca }: ApnsOptions): Gateway {
  function providerAt(origin: string) {
    const { hostname, port } = new URL(origin);
    return new apn.Provider({
      token: credentials,
      address: hostname,
      port: Number(port || 443),
      ca: ca ? [ca] : undefined,
      requestTimeout: GATEWAY_DEADLINE_MS,
      // The scheduler retries, minutes apart.
      connectionRetryLimit: 0,
    });
  }
  const production = providerAt(url);
  const development = providerAt(sandboxUrl);

  const notificationOf = ({ notification, data, collapseId }: PushMessage) =>
    new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      collapseId,
      expiry: Math.floor(now() / 1000) + PUSH_LIFE_SECONDS,
      // On iOS, expo-notifications hands a tap only what stands under `body`.
      rawPayload: { aps: { alert: notification, sound: 'default' }, body: data },
    });

  return {
    accepts: (token) => /^[0-9a-f]+$/i.test(token),
    async send({ token, sandbox }, message) {
      const provider = sandbox ? development : production;
      const attempt = async () => (await provider.send(notificationOf(message), token)).failed[0];
      const first = await attempt();
      const failure = hasExpiredJwt(first) ? await attempt() : first;
      return failure ? outcomeOf(failure) : SENT;
    },
    close: () => Promise.all([production.shutdown(), development.shutdown()]),
  };
}
