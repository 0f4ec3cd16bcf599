import { createPrivateKey } from 'node:crypto';
import { HOUR, MINUTE } from '@weather/core';
import { SignJWT } from 'jose';
import { type Dispatcher, request } from 'undici';
import * as v from 'valibot';
import type { Clock } from '../../platform/clock';
import { createSingleFlight } from '../../platform/single-flight';
import { failureOf } from './http-gateway';
import type { PushOutcome } from './push-sender';
import type { ServiceAccount } from './settings';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEW_EARLY_MS = 5 * MINUTE;
/** Long enough that a batch of pushes asks once, and over before the first retry. */
const REFUSAL_STANDS_MS = 20_000;

const GrantSchema = v.object({ access_token: v.string(), expires_in: v.number() });

type Access = { until: number } & ({ token: string } | { refusal: PushOutcome });

/** Trades a service account's signature for an OAuth token, which all sends share until it is nearly over. */
export function createGoogleAccess(account: ServiceAccount, dispatcher: Dispatcher, now: Clock) {
  const key = createPrivateKey(account.private_key);
  const grants = createSingleFlight<Access>();
  let held: Access | undefined;

  async function ask(): Promise<Access> {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(new Date(now()))
      .setExpirationTime(new Date(now() + HOUR))
      .sign(key);
    const reply = await request(account.token_uri, {
      dispatcher,
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: String(new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion })),
    });
    if (reply.statusCode !== 200) {
      await reply.body.dump();
      return { refusal: failureOf(reply, now(), `OAuth ${reply.statusCode}`), until: now() + REFUSAL_STANDS_MS };
    }
    const grant = v.parse(GrantSchema, await reply.body.json());
    return { token: grant.access_token, until: now() + grant.expires_in * 1000 - RENEW_EARLY_MS };
  }

  return {
    async get(): Promise<Access> {
      if (held && held.until > now()) return held;
      held = await grants.run('token', ask);
      return held;
    },
    /** For a token that was refused: it is soon replaced, but not once for every push. */
    distrust(access: Access) {
      access.until = Math.min(access.until, now() + REFUSAL_STANDS_MS);
    },
  };
}
