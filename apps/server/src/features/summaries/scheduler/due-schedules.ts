import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { type Timing, takeTurn } from '../schedules/turns';
import { firstOfIndex } from './ledger';

const BATCH_SIZE = 3000;
const MAILBOX = '00000000-0000-0000-0000-000000000000';

/** Schedules that share their timing, and so their next turn. */
type Group = Timing & { nextAt: Date; ids: string[] };

async function lockDue(trx: Database, now: number): Promise<Group[]> {
  const { rows } = await sql<Group>`
    select timezone, local_time as "localTime", weekdays, next_at as "nextAt", array_agg(id) as ids
    from (
      select id, timezone, local_time, weekdays, next_at from schedules
      where next_at <= ${new Date(now)}
      order by next_at, place_id ${firstOfIndex(BATCH_SIZE)}
      for no key update skip locked
    ) due
    group by timezone, local_time, weekdays, next_at
  `.execute(trx);
  return rows;
}

function moveOn(trx: Database, groups: Group[], now: number) {
  const moves = groups.map((group) => {
    const { due, next } = takeTurn(group, group.nextAt.getTime(), now);
    return { ids: group.ids, next_at: new Date(next.at), due_at: due && new Date(due.at), local_date: due?.date };
  });
  return sql`
    with moved as (
      update schedules set next_at = move.next_at
      from json_to_recordset(${JSON.stringify(moves)})
        as move (ids bigint[], next_at timestamptz, due_at timestamptz, local_date date)
      where schedules.id = any (move.ids)
      returning schedules.id, user_id, guest_id, channels, due_at, local_date
    )
    insert into deliveries (schedule_id, local_date, recipient, carrier, due_at, try_at)
    select moved.id, local_date, recipient, carrier, due_at, due_at
    from moved, lateral (
      select device_id as recipient, platform as carrier from push_tokens
      where 'push' = any (channels) and guest_id is not null and device_id = guest_id
      union all
      select device_id, platform from devices join push_tokens on device_id = devices.id
      where 'push' = any (channels) and moved.user_id is not null and devices.user_id = moved.user_id
      union all
      select ${MAILBOX}::uuid, 'email' where 'email' = any (channels)
    ) recipients
    where due_at is not null
    on conflict do nothing
  `.execute(trx);
}

/**
 * Enters one batch of due schedules in the ledger and moves them on to their next turn, in one transaction.
 * `onMore` is called as soon as the batch is known to be full, so that another server can take the next.
 */
export const enterDueSchedules = (db: Database, now: number, onMore: () => Promise<unknown>) =>
  db.transaction().execute(async (trx) => {
    const groups = await lockDue(trx, now);
    if (groups.length === 0) return;
    if (groups.reduce((count, { ids }) => count + ids.length, 0) === BATCH_SIZE) await onMore();
    await moveOn(trx, groups, now);
  });

/** The places with a summary coming up, the soonest first. A guest with no push token is not counted. */
export async function placesDueSoon(db: Database, now: number, withinMs: number) {
  const { rows } = await sql<{ placeId: string; dueAt: Date }>`
    select place_id as "placeId", min(next_at) as "dueAt"
    from (
      select distinct next_at, place_id from schedules
      where next_at > ${new Date(now)} and next_at <= ${new Date(now + withinMs)}
    ) coming, lateral (
      select from schedules left join push_tokens on device_id = guest_id
      where (next_at, place_id) = (coming.next_at, coming.place_id) and (user_id is not null or token is not null)
      limit 1
    ) reader
    group by place_id order by "dueAt"
  `.execute(db);
  return rows;
}
