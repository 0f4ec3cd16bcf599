import { timingSafeEqual } from 'node:crypto';
import { deriveKey, keyedHash } from '../../../platform/secrets';

/** Short enough that a bounce address fits the 64 characters of a mailbox's name. */
const MAC_BYTES = 10;
const SIGNED_ID = /^([0-9a-f-]{36})\.([0-9a-f]{20})$/;

/** An account's id in a form that only we can make. It survives mail systems that change an address's case. */
export function signedIds(appSecret: string, purpose: 'bounce' | 'unsubscribe') {
  const key = deriveKey(appSecret, purpose);
  const macOf = (userId: string) => keyedHash(key, userId).subarray(0, MAC_BYTES);
  return {
    sign: (userId: string) => `${userId}.${macOf(userId).toString('hex')}`,
    read(signed: string): string | undefined {
      const [, userId, mac] = SIGNED_ID.exec(signed.toLowerCase()) ?? [];
      return userId && mac && timingSafeEqual(macOf(userId), Buffer.from(mac, 'hex')) ? userId : undefined;
    },
  };
}
