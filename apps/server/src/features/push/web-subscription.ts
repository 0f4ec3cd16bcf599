import { ECDH } from 'node:crypto';
import * as v from 'valibot';

const AUTH_SECRET_BYTES = 16;
const PUBLIC_KEY_BYTES = 65;

const bytes = (count: number) =>
  v.pipe(
    v.string(),
    v.check((text) => Buffer.from(text, 'base64url').length === count),
  );

const SubscriptionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    endpoint: v.pipe(
      v.string(),
      v.url(),
      v.transform((text) => new URL(text)),
    ),
    keys: v.object({ p256dh: bytes(PUBLIC_KEY_BYTES), auth: bytes(AUTH_SECRET_BYTES) }),
  }),
);

/** In a listed origin, `*` stands for any subdomain. */
function matchesOrigin(origin: string, listed: string): boolean {
  const [start = '', end] = listed.split('*');
  return end === undefined ? origin === listed : origin.startsWith(start) && origin.endsWith(end);
}

/** The endpoint comes from the browser, so only one at a listed push service is ever called. */
export function readSubscription(token: string, origins: string[]) {
  const { success, output } = v.safeParse(SubscriptionSchema, token);
  return success && origins.some((listed) => matchesOrigin(output.endpoint.origin, listed)) ? output : undefined;
}

export function isOnCurve(publicKey: string): boolean {
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}
