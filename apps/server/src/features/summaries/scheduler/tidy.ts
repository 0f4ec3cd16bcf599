import { DAY } from '@weather/core';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../platform/database';

const LEDGER_KEPT_MS = 3 * DAY;
const IDLE_GUEST_KEPT_MS = 30 * DAY;
const SLICE_ROWS = 10_000;
const KEYS = { deliveries: 'schedule_id', devices: 'id' };

/** Walks a table along its key, so that no statement grows with the table. */
function deleteInSlices(db: Database, name: keyof typeof KEYS, condition: RawBuilder<unknown>) {
  const [table, key] = [sql.table(name), sql.ref(KEYS[name])];
  async function deleteAmong(rest: RawBuilder<unknown>): Promise<void> {
    const { rows } = await sql<{ key: string }>`
      select ${key} as key from ${table} where ${rest} order by ${key} offset ${SLICE_ROWS} limit 1
    `.execute(db);
    const [last] = rows;
    const slice = last ? sql`${rest} and ${key} <= ${last.key}` : rest;
    await sql`delete from ${table} where ${slice} and (${condition})`.execute(db);
    if (last) await deleteAmong(sql`${key} > ${last.key}`);
  }
  return deleteAmong(sql`true`);
}

/** Each schedule keeps its last sent day, which is where `lastSentAt` comes from. */
export function trimLedger(db: Database, now: number) {
  const hasLaterOne = sql`exists (
    select from deliveries later
    where later.schedule_id = deliveries.schedule_id and later.local_date > deliveries.local_date
      and later.sent_at is not null
  )`;
  const isOld = sql`due_at < ${new Date(now - LEDGER_KEPT_MS)}`;
  return deleteInSlices(db, 'deliveries', sql`${isOld} and (sent_at is null or ${hasLaterOne})`);
}

/** A device that gets pushes is never forgotten, however long its app stays shut. */
export function forgetIdleDevices(db: Database, now: number) {
  const idleSince = new Date(now - IDLE_GUEST_KEPT_MS);
  const hasToken = sql`exists (select from push_tokens where device_id = devices.id)`;
  const isLapsedSignIn = sql`expires_at < ${new Date(now)} and not ${hasToken}`;
  const isIdleGuest = sql`user_id is null and signed_in_at < ${idleSince} and not exists (
    select from schedules where guest_id = devices.id and (updated_at >= ${idleSince} or (enabled and ${hasToken}))
  )`;
  return deleteInSlices(db, 'devices', sql`(${isLapsedSignIn}) or (${isIdleGuest})`);
}
