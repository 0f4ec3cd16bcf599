import { DAY } from '@weather/core';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';

const LEDGER_KEPT_MS = 3 * DAY;
const IDLE_GUEST_KEPT_MS = 30 * DAY;

/** Each schedule keeps its last sent day, which is where `lastSentAt` comes from. */
export const trimLedger = (db: Database, now: number) =>
  sql`
    delete from deliveries old
    where due_at < ${new Date(now - LEDGER_KEPT_MS)}
      and (sent_at is null or exists (
        select from deliveries where schedule_id = old.schedule_id and local_date > old.local_date and sent_at is not null
      ))
  `.execute(db);

/** A device that gets pushes is never forgotten, however long its app stays shut. */
export const forgetIdleDevices = (db: Database, now: number) => {
  const idleSince = new Date(now - IDLE_GUEST_KEPT_MS);
  const hasToken = sql`exists (select from push_tokens where device_id = devices.id)`;
  return sql`
    delete from devices
    where (expires_at < ${new Date(now)} and not ${hasToken})
      or (user_id is null and signed_in_at < ${idleSince} and not exists (
        select from schedules where guest_id = devices.id and (updated_at >= ${idleSince} or (enabled and ${hasToken}))
      ))
  `.execute(db);
};
