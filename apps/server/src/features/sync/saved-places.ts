import { MAX_PLACE_RECORDS, type PlaceRecord, winningEdit } from '@weather/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';

const inListOrder = (records: PlaceRecord[]) =>
  records.toSorted((a, b) => a.rank - b.rank || (a.placeId < b.placeId ? -1 : 1));

/** Removals included. PostgreSQL writes the JSON, since the driver takes far longer over rows and their dates. */
export async function readPlaces(db: Database, userId: string): Promise<PlaceRecord[]> {
  const { rows } = await sql<{ records: PlaceRecord[] | null }>`
    select json_agg(record) as records from (
      select place_id as "placeId", rank, removed,
        to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
      from saved_places where user_id = ${userId}
    ) record
  `.execute(db);
  return inListOrder(rows[0]?.records ?? []);
}

const writePlaces = (db: Database, userId: string, records: PlaceRecord[]) =>
  sql`
    insert into saved_places (user_id, place_id, rank, removed, updated_at)
    select ${userId}, * from json_to_recordset(${JSON.stringify(records)})
      as record ("placeId" text, rank float8, removed boolean, "updatedAt" timestamptz)
    on conflict (user_id, place_id)
    do update set rank = excluded.rank, removed = excluded.removed, updated_at = excluded.updated_at
  `.execute(db);

const deletePlaces = (db: Database, userId: string, placeIds: string[]) =>
  db.deleteFrom('saved_places').where('user_id', '=', userId).where('place_id', 'in', placeIds).execute();

/** The oldest removals make room. A saved place is never dropped. */
function withinLimit(records: PlaceRecord[]): PlaceRecord[] {
  const saved = records.filter((record) => !record.removed);
  if (saved.length > MAX_PLACE_RECORDS)
    throw new HttpError(409, 'too_many_places', `An account holds at most ${MAX_PLACE_RECORDS} places.`);
  const removals = records.filter((record) => record.removed);
  removals.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  return [...saved, ...removals].slice(0, MAX_PLACE_RECORDS);
}

/** Gives the records that now stand. */
export async function mergePlaces(transaction: Database, userId: string, edits: PlaceRecord[], time: number) {
  const before = new Map((await readPlaces(transaction, userId)).map((record) => [record.placeId, record]));
  const merged = new Map(before);
  for (const edit of edits) {
    const winner = winningEdit(merged.get(edit.placeId), edit, time);
    if (winner) merged.set(edit.placeId, winner);
  }

  const kept = withinLimit([...merged.values()]);
  const keptIds = new Set(kept.map(({ placeId }) => placeId));
  const droppedIds = [...before.keys()].filter((placeId) => !keptIds.has(placeId));
  const changed = kept.filter((record) => record !== before.get(record.placeId));
  if (droppedIds.length > 0) await deletePlaces(transaction, userId, droppedIds);
  if (changed.length > 0) await writePlaces(transaction, userId, changed);
  return inListOrder(kept);
}
