import { randomBytes, timingSafeEqual } from 'node:crypto';
import { deriveKey, keyedHash } from '../../../platform/secrets';

/**
 * OWASP's "device cookies": proof that a device once signed in to an address. It opens nothing, and only
 * earns limits of its own. Checking one reads no table, so it cannot show whether an account exists.
 */
export function createDeviceProofs(appSecret: string) {
  const key = deriveKey(appSecret, 'device proofs');
  return {
    issue(email: string): string {
      const name = randomBytes(16).toString('base64url');
      return `${name}.${keyedHash(key, email, name).toString('base64url')}`;
    },
    /** The device's random name, if the proof is ours and is for this address. */
    knownDevice(email: string, proof = ''): string | null {
      const [name = '', signature = ''] = proof.split('.');
      const given = Buffer.from(signature, 'base64url');
      const expected = keyedHash(key, email, name);
      return given.length === expected.length && timingSafeEqual(given, expected) ? name : null;
    },
  };
}
export type DeviceProofs = ReturnType<typeof createDeviceProofs>;
