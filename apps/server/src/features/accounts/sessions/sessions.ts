import { DAY, MINUTE } from '@weather/core';
import type { Database } from '../../../platform/database';
import type { AccountCaller, Caller } from '../../../platform/http/api';
import { HttpError } from '../../../platform/http/errors';
import type { Platform } from '../../../platform/platform';
import { createTokens } from './tokens';

const IDLE_LIFE_MS = 90 * DAY;
const WHOLE_LIFE_MS = 365 * DAY;
const RECENT_SIGN_IN_MS = 15 * MINUTE;
const MOST_DEVICES = 30;

const expiryOf = (signedInAt: number, time: number) =>
  new Date(Math.min(time + IDLE_LIFE_MS, signedInAt + WHOLE_LIFE_MS));

/** Picks the row of the very sign-in that a token was made for. */
const rowOf = ({ deviceId, signedInAt }: Caller) => ({ id: deviceId, signed_in_at: new Date(signedInAt) });

async function unlessEnded(db: Database, caller: Caller | undefined): Promise<Caller | undefined> {
  if (!caller) return undefined;
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where(({ and }) => and(rowOf(caller)))
    .executeTakeFirst();
  return device && caller;
}

const deleteDevice = (db: Database, caller: Caller) =>
  db
    .deleteFrom('devices')
    .where(({ and }) => and(rowOf(caller)))
    .execute();

async function makeRoomForDevice(db: Database, userId: string) {
  const longestUnused = db
    .selectFrom('devices')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('expires_at', 'desc')
    .offset(MOST_DEVICES - 1);
  await db.deleteFrom('devices').where('id', 'in', longestUnused).execute();
}

/** A session is a row of `devices`. Deleting the row ends its tokens and unlinks its push token. */
export function createSessions({ db, now, appSecret }: Pick<Platform, 'db' | 'now' | 'appSecret'>) {
  const tokens = createTokens({ appSecret, now });

  /** Someone who confirms who they are keeps their row, and so their push token. A guest's row goes. */
  async function deviceToKeep(transaction: Database, userId: string, replaces: string | undefined) {
    const previous = replaces && (await unlessEnded(transaction, await tokens.readEvenIfExpired(replaces)));
    if (!previous) return undefined;
    if (previous.userId === userId) return previous.deviceId;
    if (previous.userId) throw new HttpError(409, 'other_account', 'This device is signed in to another account.');
    await deleteDevice(transaction, previous);
    return undefined;
  }

  return {
    authenticate: async (token: string) => unlessEnded(db, await tokens.read(token)),

    /** `replaces` is the token that the device held until now. */
    async open(transaction: Database, userId: string, replaces?: string): Promise<string> {
      const keptId = await deviceToKeep(transaction, userId, replaces);
      if (!keptId) await makeRoomForDevice(transaction, userId);
      const signedInAt = now();
      const times = { signed_in_at: new Date(signedInAt), expires_at: expiryOf(signedInAt, signedInAt) };
      const { id } = await transaction
        .insertInto('devices')
        .values({ id: keptId, user_id: userId, ...times })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(times))
        .returning('id')
        .executeTakeFirstOrThrow();
      return tokens.sign({ deviceId: id, userId, signedInAt }, times.expires_at);
    },

    /** A guest could not sign in again, so the token lasts as long as its row. */
    async openForGuest(): Promise<string> {
      const signedInAt = now();
      const { id } = await db
        .insertInto('devices')
        .values({ signed_in_at: new Date(signedInAt) })
        .returning('id')
        .executeTakeFirstOrThrow();
      return tokens.sign({ deviceId: id, userId: null, signedInAt });
    },

    async renew(caller: AccountCaller): Promise<string> {
      const expiresAt = expiryOf(caller.signedInAt, now());
      await db.updateTable('devices').set({ expires_at: expiresAt }).where('id', '=', caller.deviceId).execute();
      return tokens.sign(caller, expiresAt);
    },

    async end(token: string) {
      const caller = await tokens.readEvenIfExpired(token);
      if (caller) await deleteDevice(db, caller);
    },

    async endOthers({ userId, deviceId }: AccountCaller) {
      await db.deleteFrom('devices').where('user_id', '=', userId).where('id', '!=', deviceId).execute();
    },

    requireRecentSignIn({ signedInAt }: Caller) {
      if (now() - signedInAt > RECENT_SIGN_IN_MS)
        throw new HttpError(403, 'recent_sign_in_required', 'Sign in again to do this.');
    },
  };
}
export type Sessions = ReturnType<typeof createSessions>;
