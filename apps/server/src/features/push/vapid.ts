import { createECDH, createPrivateKey } from 'node:crypto';
import { HOUR } from '@weather/core';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../platform/clock';
import { deriveKey } from '../../platform/secrets';

const JWT_LIFE_MS = 12 * HOUR;
const MOST_PUSH_SERVICES = 500;

/** Every server derives the same pair from `APP_SECRET`, so Web Push needs no set-up. */
function deriveKeyPair(appSecret: string) {
  const secret = deriveKey(appSecret, 'web push');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const [d, x, y] = [secret, point.subarray(1, 33), point.subarray(33)].map((part) => part.toString('base64url'));
  const privateKey = createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
  return { privateKey, publicKey: point.toString('base64url') };
}

/** How this server proves itself to browsers' push services (RFC 8292). */
export function createVapid({ appSecret, publicUrl, now }: { appSecret: string; publicUrl: string; now: Clock }) {
  const { privateKey, publicKey } = deriveKeyPair(appSecret);
  const contact = publicUrl.startsWith('https:') ? publicUrl : `mailto:postmaster@${new URL(publicUrl).hostname}`;

  async function sign(origin: string) {
    const jwt = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', typ: 'JWT' })
      .setAudience(origin)
      .setSubject(contact)
      .setExpirationTime(new Date(now() + JWT_LIFE_MS))
      .sign(privateKey);
    return `vapid t=${jwt}, k=${publicKey}`;
  }
  const signed = new LRUCache<string, Promise<string>, string>({
    max: MOST_PUSH_SERVICES,
    memoMethod: (_key, _stale, { context: origin }) => sign(origin),
  });

  return {
    publicKey,
    /** Signed once an hour for each service, which is as often as Apple's allows. */
    authorizationFor: (origin: string) => signed.memo(`${origin} ${Math.floor(now() / HOUR)}`, { context: origin }),
  };
}
export type Vapid = ReturnType<typeof createVapid>;
