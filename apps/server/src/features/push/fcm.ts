import { MINUTE, type PushMessage, SUMMARY_CHANNEL_ID } from '@weather/core';
import { request } from 'undici';
import * as v from 'valibot';
import type { Clock } from '../../platform/clock';
import { retryAfterMs } from '../../platform/retry-after';
import { createGoogleAccess } from './google-access';
import { createGatewayAgent, failureOf, type Reply } from './http-gateway';
import { type Gateway, PUSH_LIFE_SECONDS, type PushOutcome, SENT } from './push-sender';
import type { ServiceAccount } from './settings';

interface FcmOptions {
  account: ServiceAccount;
  url: string;
  now: Clock;
  ca?: string;
}

const DetailSchema = v.object({
  errorCode: v.optional(v.string()),
  fieldViolations: v.optional(v.array(v.object({ field: v.optional(v.string()) })), []),
});
const RefusalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ error: v.object({ message: v.optional(v.string(), ''), details: v.array(DetailSchema) }) }),
);

function refusalOf(reply: Reply, body: string, now: number): PushOutcome {
  const parsed = v.safeParse(RefusalSchema, body);
  const { message, details } = parsed.success ? parsed.output.error : { message: '', details: [] };
  const code = details.find((detail) => detail.errorCode)?.errorCode;
  // A 400 may as well mean a bad payload, so it counts against the token only if it names it.
  const namesToken =
    /not a valid FCM registration token/i.test(message) ||
    details.some((detail) => detail.fieldViolations.some(({ field }) => field === 'message.token'));
  if (code === 'UNREGISTERED' || (reply.statusCode === 400 && namesToken)) return { status: 'dead_token' };
  if (reply.statusCode !== 429) return failureOf(reply, now, code);
  const wait = retryAfterMs(reply.headers['retry-after'], now) ?? MINUTE;
  return { status: 'transient', reason: 'QUOTA_EXCEEDED', retryAfterMs: wait };
}

const payloadOf = (token: string, { notification, data, collapseId: tag }: PushMessage) => ({
  message: {
    token,
    notification,
    // With the app in front it is expo-notifications that draws the push, and it reads the tag from here.
    data: { ...data, tag },
    android: { priority: 'HIGH', ttl: `${PUSH_LIFE_SECONDS}s`, notification: { channelId: SUMMARY_CHANNEL_ID, tag } },
  },
});

export function createFcmGateway({ account, url, now, ca }: FcmOptions): Gateway {
  const dispatcher = createGatewayAgent(ca);
  const googleAccess = createGoogleAccess(account, dispatcher, now);
  const sendUrl = new URL(`${url}/v1/projects/${account.project_id}/messages:send`);

  return {
    accepts: (token) => !token.includes(' '),
    async send({ token }, message) {
      const access = await googleAccess.get();
      if ('refusal' in access) return access.refusal;
      const reply = await request(sendUrl, {
        dispatcher,
        method: 'POST',
        headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
        body: JSON.stringify(payloadOf(token, message)),
      });
      const body = await reply.body.text();
      if (reply.statusCode === 401) googleAccess.distrust(access);
      return reply.statusCode === 200 ? SENT : refusalOf(reply, body, now());
    },
    close: () => dispatcher.close(),
  };
}
