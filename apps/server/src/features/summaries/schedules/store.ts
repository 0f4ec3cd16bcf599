import {
  type LocalDate,
  type NotificationSchedule,
  type ScheduleEdit,
  type ScheduleKind,
  winningEdit,
} from '@weather/core';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import type { Caller } from '../../../platform/http/api';
import { unauthorised } from '../../../platform/http/errors';
import { timeIn } from '../../../platform/zones';
import type { ScheduleRow } from '../tables';
import { turnAfter } from './turns';

type ZonedEdit = ScheduleEdit & { kind: ScheduleKind; timezone: string };
type StoredSchedule = ScheduleRow & { last_sent_at: Date | null; dates_done: LocalDate[] };

export const schedulesOf = (db: Database, { userId, deviceId }: Caller) =>
  db
    .selectFrom('schedules')
    .where(userId ? 'user_id' : 'guest_id', '=', userId ?? deviceId)
    .selectAll()
    .select([
      sql<Date | null>`(select max(sent_at) from deliveries where schedule_id = id)`.as('last_sent_at'),
      sql<LocalDate[]>`array(select local_date::text from deliveries where schedule_id = id)`.as('dates_done'),
    ])
    .orderBy('kind');

export const toSchedule = (row: StoredSchedule): NotificationSchedule => ({
  id: row.id,
  userId: row.user_id,
  deviceId: row.edited_on,
  kind: row.kind,
  enabled: row.enabled,
  localTime: row.local_time,
  weekdays: row.weekdays,
  timezone: row.timezone,
  channels: row.channels,
  placeId: row.place_id,
  lang: row.lang,
  units: row.units,
  windUnit: row.wind_unit ?? undefined,
  clock: row.clock ?? undefined,
  updatedAt: row.updated_at.toISOString(),
  lastSentAt: row.last_sent_at?.toISOString() ?? null,
  nextAt: row.next_at && timeIn(row.timezone, row.next_at.getTime()),
});

/** A turn that is due but not yet taken survives an edit. A date that has had its turn gets no second. */
function nextAfterEdit(edit: ZonedEdit, standing: StoredSchedule | undefined, now: number): Date | null {
  if (!edit.enabled) return null;
  const from = standing?.next_at ? Math.min(now, standing.next_at.getTime() - 1) : now;
  return new Date(turnAfter(from, edit, standing?.dates_done).at);
}

const toColumns = (edit: ZonedEdit) => ({
  kind: edit.kind,
  enabled: edit.enabled,
  local_time: edit.localTime,
  weekdays: edit.weekdays,
  timezone: edit.timezone,
  channels: edit.channels,
  place_id: edit.placeId,
  lang: edit.lang,
  units: edit.units,
  wind_unit: edit.windUnit ?? null,
  clock: edit.clock ?? null,
  updated_at: new Date(edit.updatedAt),
});

/** The owner is locked, since a first edit has no schedule to lock yet. Gives the column that names them. */
async function lockOwner(trx: Database, { userId, deviceId }: Caller) {
  const table = sql.table(userId ? 'accounts' : 'devices');
  const { rows } = await sql`select from ${table} where id = ${userId ?? deviceId} for no key update`.execute(trx);
  if (rows.length === 0) throw unauthorised();
  return userId ? { user_id: userId } : { guest_id: deviceId };
}

/** Gives the schedule that stands afterwards, which is the old one if the edit was older. */
export const saveSchedule = (db: Database, caller: Caller, edit: ZonedEdit, now: number) =>
  db.transaction().execute(async (trx) => {
    const owner = await lockOwner(trx, caller);
    const schedule = schedulesOf(trx, caller).where('kind', '=', edit.kind);
    const standing = await schedule.forNoKeyUpdate().executeTakeFirst();
    const winner = winningEdit(standing && { updatedAt: standing.updated_at.toISOString() }, edit, now);
    if (winner) {
      const row = { ...toColumns(winner), edited_on: caller.deviceId, next_at: nextAfterEdit(winner, standing, now) };
      if (standing) await trx.updateTable('schedules').set(row).where('id', '=', standing.id).execute();
      else
        await trx
          .insertInto('schedules')
          .values({ ...row, ...owner })
          .execute();
    }
    return toSchedule(await schedule.executeTakeFirstOrThrow());
  });
