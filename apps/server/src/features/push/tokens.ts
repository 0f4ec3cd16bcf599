import type { PushTarget } from '@weather/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';

/** A token moves to the device that registers it, so that one phone never gets two owners' summaries. */
export const saveToken = (db: Database, deviceId: string, target: PushTarget, now: number) =>
  db.transaction().execute(async (trx) => {
    const row = { ...target, device_id: deviceId, updated_at: new Date(now) };
    const device = await trx
      .selectFrom('devices')
      .select('id')
      .where('id', '=', deviceId)
      .forUpdate()
      .executeTakeFirst();
    if (!device) return;
    await trx.deleteFrom('push_tokens').where('device_id', '=', deviceId).execute();
    await trx
      .insertInto('push_tokens')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });

interface DeadToken {
  token: string;
  since: number;
}

/** Keeps a token that was registered again after it died. A guest's device goes with its token. */
export async function dropDeadTokens(db: Database, dead: DeadToken[]): Promise<void> {
  if (dead.length === 0) return;
  await sql`
    with dropped as (
      delete from push_tokens
      using unnest(${dead.map(({ token }) => token)}::text[], ${dead.map(({ since }) => new Date(since))}::timestamptz[])
        as dead (token, since)
      where push_tokens.token = dead.token and updated_at <= dead.since
      returning device_id
    )
    delete from devices where id in (select device_id from dropped) and user_id is null
  `.execute(db);
}
