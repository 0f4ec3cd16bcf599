import type { Passkey } from '@weather/core';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../../platform/database';
import { HttpError, notFound } from '../../../platform/http/errors';
import type { Tables } from '../../../platform/tables';
import { lockAccount } from '../account-rows';
import { providerNameOf } from './providers';

export type PasskeyRow = Selectable<Tables['passkeys']>;

const MOST_PASSKEYS = 20;

const unknownPasskey = () => new HttpError(400, 'unknown_passkey', 'This passkey belongs to no account.');
const passkeyExists = () => new HttpError(409, 'passkey_exists', 'This passkey has been added already.');
const tooMany = () => new HttpError(409, 'too_many_passkeys', `An account holds at most ${MOST_PASSKEYS} passkeys.`);
const lastMethod = () => new HttpError(409, 'last_sign_in_method', 'The last way to sign in cannot be removed.');

export const toPasskey = (row: PasskeyRow): Passkey => ({
  id: row.id,
  userId: row.user_id,
  providerName: providerNameOf(row.aaguid),
  createdAt: row.created_at.toISOString(),
});

export const passkeysOf = (db: Database, userId: string) =>
  db.selectFrom('passkeys').selectAll().where('user_id', '=', userId).orderBy('created_at').execute();

export const findPasskey = (db: Database, credentialId: string) =>
  db
    .selectFrom('passkeys')
    .selectAll()
    .where('credential_id', '=', credentialId)
    .executeTakeFirstOrThrow(unknownPasskey);

/** Refuses a passkey that was removed while its answer was being checked. */
export const recordUse = (db: Database, id: string, counter: number) =>
  db
    .updateTable('passkeys')
    .set({ counter })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(unknownPasskey);

export const addPasskey = (db: Database, passkey: Insertable<Tables['passkeys']>) =>
  db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, passkey.user_id);
    const held = await passkeysOf(transaction, passkey.user_id);
    if (held.length >= MOST_PASSKEYS) throw tooMany();
    return transaction
      .insertInto('passkeys')
      .values(passkey)
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(passkeyExists);
  });

export const removePasskey = (db: Database, userId: string, id: string, { sendsEmail }: { sendsEmail: boolean }) =>
  db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    const held = await passkeysOf(transaction, userId);
    if (!held.some((passkey) => passkey.id === id)) throw notFound('This account has no such passkey.');
    const canUseEmail = sendsEmail && !account.email_bounced;
    if (held.length === 1 && !canUseEmail) throw lastMethod();
    await transaction.deleteFrom('passkeys').where('id', '=', id).execute();
  });
