import { type SyncedSettings, winningEdit } from '@weather/core';
import type { Database } from '../../platform/database';

export async function readSettings(db: Database, userId: string): Promise<SyncedSettings | null> {
  const row = await db.selectFrom('synced_settings').selectAll().where('user_id', '=', userId).executeTakeFirst();
  if (!row) return null;
  return {
    units: row.units,
    windUnit: row.wind_unit,
    clock: row.clock,
    lang: row.lang,
    activePlaceId: row.active_place_id,
    updatedAt: row.updated_at.toISOString(),
  };
}

export async function mergeSettings(transaction: Database, userId: string, edit: SyncedSettings, time: number) {
  const winner = winningEdit(await readSettings(transaction, userId), edit, time);
  if (!winner) return;
  const columns = {
    units: winner.units,
    wind_unit: winner.windUnit,
    clock: winner.clock,
    lang: winner.lang,
    active_place_id: winner.activePlaceId,
    updated_at: new Date(winner.updatedAt),
  };
  await transaction
    .insertInto('synced_settings')
    .values({ user_id: userId, ...columns })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(columns))
    .execute();
}
