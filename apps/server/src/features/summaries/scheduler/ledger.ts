import { type LocalDate, MINUTE, PushPlatformSchema } from '@weather/core';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import type { Carrier, ScheduleRow } from '../tables';

export const CARRIERS: Carrier[] = [...PushPlatformSchema.options, 'email'];

/** A delivery that its server has not settled by then is anyone's again. */
const LEASE_MS = 1.5 * MINUTE;

export type Delivery = Pick<ScheduleRow, 'user_id' | 'kind' | 'place_id' | 'lang' | 'units' | 'wind_unit' | 'clock'> & {
  schedule_id: string;
  local_date: LocalDate;
  recipient: string;
  due_at: number;
  failures: number;
  /** A push token or a mail address. `null` if it is gone, or the reader has since turned the channel off. */
  address: string | null;
  sandbox: boolean;
};

/** A delivery's row after an attempt. With no `try_at` it is over. */
export type Settlement = Pick<Delivery, 'schedule_id' | 'local_date' | 'recipient' | 'failures'> & {
  try_at?: number;
  sent_at?: number;
};

/**
 * A `limit` whose size PostgreSQL's planner cannot see. Its statistics lag behind a minute's rush of rows, so with
 * a plain one it would sort all that is waiting for each batch, instead of reading the start of the index.
 */
export const firstOfIndex = (count: number) => sql`limit (select ${count}::int)`;

export async function carriersWithWork(db: Database, now: number): Promise<Carrier[]> {
  const { rows } = await sql<{ name: Carrier }>`
    select name from unnest(${CARRIERS}::text[]) as name
    where (select min(try_at) from deliveries where carrier = name) <= ${new Date(now)}
  `.execute(db);
  return rows.map(({ name }) => name);
}

/** Takes the longest waiting deliveries, with their schedules and addresses as they stand now. */
export async function leaseDeliveries(db: Database, carrier: Carrier, most: number, now: number): Promise<Delivery[]> {
  const addresses =
    carrier === 'email'
      ? sql`select email, false from accounts where accounts.id = user_id and not email_bounced and 'email' = any (channels)`
      : sql`select token, sandbox from push_tokens where device_id = recipient and 'push' = any (channels)`;
  const { rows } = await sql<Delivery>`
    with leased as (
      update deliveries set try_at = ${new Date(now + LEASE_MS)}
      where ctid = any (array(
        select ctid from deliveries
        where carrier = ${carrier} and try_at <= ${new Date(now)}
        order by try_at ${firstOfIndex(most)}
        for no key update skip locked
      ))
      returning schedule_id, local_date, recipient, due_at, failures
    )
    select schedule_id, local_date::text, recipient, date_part('epoch', due_at) * 1000 as due_at, failures,
      user_id, kind, place_id, lang, units, wind_unit, clock, address, sandbox is true as sandbox
    from leased
    join schedules on schedules.id = schedule_id
    left join lateral (${addresses}) as reader (address, sandbox) on enabled
  `.execute(db);
  return rows;
}

/** One that another server has sent meanwhile stays sent. */
export async function settleDeliveries(db: Database, settlements: Settlement[]): Promise<void> {
  await sql`
    update deliveries
    set failures = settled.failures,
      try_at = to_timestamp(settled.try_at / 1000),
      sent_at = to_timestamp(settled.sent_at / 1000)
    from json_to_recordset(${JSON.stringify(settlements)})
      as settled (schedule_id bigint, local_date date, recipient uuid, failures smallint, try_at float8, sent_at float8)
    where (deliveries.schedule_id, deliveries.local_date, deliveries.recipient)
        = (settled.schedule_id, settled.local_date, settled.recipient)
      and deliveries.sent_at is null
  `.execute(db);
}
