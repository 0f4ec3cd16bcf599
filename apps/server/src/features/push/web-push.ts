import { createHash } from 'node:crypto';
import { request } from 'undici';
import { encrypt } from 'web-push';
import type { Clock } from '../../platform/clock';
import { createGatewayAgent, failureOf } from './http-gateway';
import { type Gateway, PUSH_LIFE_SECONDS, SENT } from './push-sender';
import type { Vapid } from './vapid';
import { isOnCurve, readSubscription } from './web-subscription';

interface WebPushOptions {
  vapid: Vapid;
  /** The push services that may be called. */
  origins: string[];
  now: Clock;
  ca?: string;
}

const ENCODING = 'aes128gcm';
const MOST_TOPIC_CHARACTERS = 32;

const topicOf = (collapseId: string) =>
  createHash('sha256').update(collapseId).digest('base64url').slice(0, MOST_TOPIC_CHARACTERS);

export function createWebPushGateway({ vapid, origins, now, ca }: WebPushOptions): Gateway {
  const dispatcher = createGatewayAgent(ca);
  return {
    accepts(token) {
      const subscription = readSubscription(token, origins);
      return subscription !== undefined && isOnCurve(subscription.keys.p256dh);
    },
    async send({ token }, message) {
      const subscription = readSubscription(token, origins);
      if (!subscription) return { status: 'fault', reason: 'not in WEB_PUSH_ORIGINS' };
      const { endpoint, keys } = subscription;
      const reply = await request(endpoint, {
        dispatcher,
        method: 'POST',
        headers: {
          authorization: await vapid.authorizationFor(endpoint.origin),
          'content-encoding': ENCODING,
          'content-type': 'application/octet-stream',
          ttl: String(PUSH_LIFE_SECONDS),
          // The service sees this header, so the browser's secret keeps the place out of it.
          topic: topicOf(keys.auth + message.collapseId),
          urgency: 'high',
        },
        body: encrypt(keys.p256dh, keys.auth, JSON.stringify(message), ENCODING).cipherText,
      });
      await reply.body.dump();
      if (reply.statusCode < 300) return SENT;
      return reply.statusCode === 404 || reply.statusCode === 410 ? { status: 'dead_token' } : failureOf(reply, now());
    },
    close: () => dispatcher.close(),
  };
}
