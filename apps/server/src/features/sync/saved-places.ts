import { MAX_PLACE_RECORDS, type PlaceRecord, winningEdit } from '@weather/core';
import type { Database } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';

/** In the list's order, removals included. */
export async function readPlaces(db: Database, userId: string): Promise<PlaceRecord[]> {
  const rows = await db
    .selectFrom('saved_places')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('rank')
    .orderBy('place_id')
    .execute();
  return rows.map(({ place_id, rank, removed, updated_at }) => ({
    placeId: place_id,
    rank,
    removed,
    updatedAt: updated_at.toISOString(),
  }));
}

/** The oldest removals make room. A saved place is never dropped. */
function withinLimit(records: PlaceRecord[]): PlaceRecord[] {
  const saved = records.filter((record) => !record.removed);
  if (saved.length > MAX_PLACE_RECORDS)
    throw new HttpError(409, 'too_many_places', `An account holds at most ${MAX_PLACE_RECORDS} places.`);
  const removals = records.filter((record) => record.removed);
  removals.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  return [...saved, ...removals].slice(0, MAX_PLACE_RECORDS);
}

export async function mergePlaces(transaction: Database, userId: string, edits: PlaceRecord[], time: number) {
  const standing = new Map((await readPlaces(transaction, userId)).map((record) => [record.placeId, record]));
  for (const edit of edits) {
    const winner = winningEdit(standing.get(edit.placeId), edit, time);
    if (winner) standing.set(edit.placeId, winner);
  }
  const rows = withinLimit([...standing.values()]).map(({ placeId, rank, removed, updatedAt }) => ({
    user_id: userId,
    place_id: placeId,
    rank,
    removed,
    updated_at: new Date(updatedAt),
  }));
  await transaction.deleteFrom('saved_places').where('user_id', '=', userId).execute();
  await transaction.insertInto('saved_places').values(rows).execute();
}
