import { randomBytes } from 'node:crypto';
import { MINUTE } from '@weather/core';
import type { Platform } from '../../../platform/platform';

export const CHALLENGE_LIFE_MS = 5 * MINUTE;

/** `deviceId` is the device that is adding a passkey, or `null` for signing in. */
export const createPasskeyChallenges = ({ db, now }: Platform) => ({
  async create(deviceId: string | null): Promise<string> {
    const fresh = { challenge: randomBytes(32).toString('base64url'), expires_at: new Date(now() + CHALLENGE_LIFE_MS) };
    await db
      .insertInto('passkey_challenges')
      .values({ ...fresh, device_id: deviceId })
      .onConflict((conflict) => conflict.column('device_id').doUpdateSet(fresh))
      .execute();
    return fresh.challenge;
  },

  /** True once for each challenge, on whichever server. */
  async useUp(challenge: string, deviceId: string | null): Promise<boolean> {
    const { numDeletedRows } = await db
      .deleteFrom('passkey_challenges')
      .where('challenge', '=', challenge)
      .where('device_id', 'is not distinct from', deviceId)
      .where('expires_at', '>', new Date(now()))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  },
});
