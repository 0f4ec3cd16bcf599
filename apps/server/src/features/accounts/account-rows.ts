import type { Account } from '@weather/core';
import type { Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import { unauthorised } from '../../platform/http/errors';
import type { Tables } from '../../platform/tables';

export type AccountRow = Selectable<Tables['accounts']>;

export const toAccount = (row: AccountRow): Account => ({
  userId: row.id,
  email: row.email,
  createdAt: row.created_at.toISOString(),
  emailBounced: row.email_bounced,
});

const selectAccount = (db: Database, userId: string) => db.selectFrom('accounts').selectAll().where('id', '=', userId);

/** An account that was deleted since its token was checked gets the same answer as an ended token. */
export const readAccount = (db: Database, userId: string) =>
  selectAccount(db, userId).executeTakeFirstOrThrow(unauthorised);

/** Makes changes to one account take turns, until the transaction ends. */
export const lockAccount = (transaction: Database, userId: string) =>
  selectAccount(transaction, userId).forNoKeyUpdate().executeTakeFirstOrThrow(unauthorised);

/** Created if there is none. A bounce stays flagged, so that the owner sees why their summaries stopped. */
export const accountOfVerifiedAddress = (db: Database, email: string, time: number) =>
  db
    .insertInto('accounts')
    .values({ email, created_at: new Date(time) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();

/** All else that an account holds cascades from its row. Codes are tied to the address alone. */
export const deleteAccount = (db: Database, userId: string) =>
  db.transaction().execute(async (transaction) => {
    const { email } = await readAccount(transaction, userId);
    await transaction.deleteFrom('email_challenges').where('email', '=', email).execute();
    await transaction.deleteFrom('accounts').where('id', '=', userId).execute();
  });
