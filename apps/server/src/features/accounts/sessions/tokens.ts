import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../../../platform/http/api';
import type { Platform } from '../../../platform/platform';
import { deriveKey } from '../../../platform/secrets';

const ALGORITHM = 'HS256';
const TYPE = 'at+jwt';
const AUDIENCE = 'weather-api';

interface Claims {
  /** The device's row, without which the token is worthless. */
  sid: string;
  /** In milliseconds. It must match the row's, so that signing in again ends the tokens from before. */
  signed_in_at: number;
}

export function createTokens({ appSecret, now }: Pick<Platform, 'appSecret' | 'now'>) {
  const secret = deriveKey(appSecret, 'session tokens');
  const key = subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);

  async function readAsOf(time: number, token: string): Promise<Caller | undefined> {
    try {
      const checks = { algorithms: [ALGORITHM], typ: TYPE, audience: AUDIENCE, currentDate: new Date(time) };
      const { payload } = await jwtVerify<Claims>(token, await key, checks);
      return { deviceId: payload.sid, userId: payload.sub ?? null, signedInAt: payload.signed_in_at };
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    async sign({ deviceId, userId, signedInAt }: Caller, expiresAt?: Date): Promise<string> {
      const token = new SignJWT({ sid: deviceId, signed_in_at: signedInAt } satisfies Claims)
        .setProtectedHeader({ alg: ALGORITHM, typ: TYPE })
        .setAudience(AUDIENCE)
        .setIssuedAt(new Date(now()));
      if (userId) token.setSubject(userId);
      if (expiresAt) token.setExpirationTime(expiresAt);
      return token.sign(await key);
    },
    read: (token: string) => readAsOf(now(), token),
    /** Only for ending a sign-in. */
    readEvenIfExpired: (token: string) => readAsOf(0, token),
  };
}
