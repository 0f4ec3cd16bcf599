import { ChannelSchema, stampAfter } from '@weather/core';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import type { AccountCaller } from '../../../platform/http/api';
import { setEmailBounced } from '../../accounts';
import { saveSchedule, schedulesOf, toSchedule } from '../schedules/store';

/** `stampAfter` in SQL: later than the version that it changes, so that every device takes it. */
const stamp = (now: number) => sql`greatest(${new Date(now)}::timestamptz, updated_at + interval '1 millisecond')`;

/** Takes email off an account's schedules. One that had no other channel is turned off. */
export async function stopEmail(db: Database, userId: string, now: number, byBounce = false): Promise<void> {
  await sql`
    update schedules
    set channels = case when 'push' = any (channels) then '{push}' else channels end,
      next_at = case when 'push' = any (channels) then next_at end,
      enabled = enabled and 'push' = any (channels),
      stopped_by_bounce = ${byBounce} and (stopped_by_bounce or enabled or 'push' = any (channels)),
      updated_at = ${stamp(now)}
    where user_id = ${userId} and 'email' = any (channels)
  `.execute(db);
}

export const stopEmailAfterBounce = (db: Database, userId: string, now: number) =>
  db.transaction().execute(async (trx) => {
    await setEmailBounced(trx, userId, true);
    await stopEmail(trx, userId, now, true);
  });

/** Undoes what a bounce did. */
export async function resumeEmail(db: Database, caller: AccountCaller, now: number): Promise<void> {
  const stopped = await schedulesOf(db, caller).where('stopped_by_bounce', '=', true).execute();
  for (const schedule of stopped.map(toSchedule)) {
    const restored = schedule.channels.includes('push') ? { channels: [...ChannelSchema.options] } : { enabled: true };
    await saveSchedule(db, caller, { ...schedule, ...restored, updatedAt: stampAfter(schedule, now) }, now);
  }
  await db.updateTable('schedules').set({ stopped_by_bounce: false }).where('user_id', '=', caller.userId).execute();
  await setEmailBounced(db, caller.userId, false);
}
