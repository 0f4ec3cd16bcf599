import { DAY } from '@weather/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../../../platform/platform';
import { createTryQuery } from '../../../platform/providers/optional-database';
import { createPictureCache, type Picture } from './picture-fetcher';
import type { Sighting } from './sighting';

const MOST_SIGHTINGS = 5000;
const MOST_BYTES_IN_MEMORY = 8 * 1024 * 1024;
const KEPT_MS = 2 * DAY;

/**
 * Each camera's latest probe and picture. They are kept in PostgreSQL too, so that all servers show the same picture
 * under the same time, and let a camera rest together. While it is away, memory alone serves.
 */
export function createSightingStore(platform: Platform) {
  const { db, now } = platform;
  const tryQuery = createTryQuery(platform);
  const sightings = new LRUCache<string, Sighting>({ max: MOST_SIGHTINGS });
  const pictures = createPictureCache(MOST_BYTES_IN_MEMORY);
  const rowOf = (id: string) => db.selectFrom('webcam_sightings').where('camera_id', '=', id);

  async function latest(id: string): Promise<Sighting | undefined> {
    const [row] = (await tryQuery(() => rowOf(id).select('sighting').execute())) ?? [];
    if (row && row.sighting.probedAt > (sightings.get(id)?.probedAt ?? 0)) sightings.set(id, row.sighting);
    return sightings.get(id);
  }

  async function save(id: string, sighting: Sighting, picture?: Picture) {
    if (picture) pictures.set(`${sighting.still?.digest} ${id}`, picture);
    const row = { camera_id: id, probed_at: new Date(sighting.probedAt), sighting, bytes: picture?.body ?? null };
    const write = db
      .insertInto('webcam_sightings')
      .values(row)
      .onConflict((conflict) =>
        conflict.column('camera_id').doUpdateSet(({ ref }) => ({ ...row, bytes: ref('excluded.bytes') })),
      );
    await tryQuery(() => write.execute());
    sightings.set(id, sighting);
  }

  async function picture(id: string, digest: string): Promise<Picture | undefined> {
    const key = `${digest} ${id}`;
    if (pictures.has(key)) return pictures.get(key);
    const read = rowOf(id).select(['sighting', 'bytes']).where(sql`sighting->'still'->>'digest'`, '=', digest);
    const [row] = (await tryQuery(() => read.execute())) ?? [];
    if (row?.bytes && row.sighting.still) pictures.set(key, { body: row.bytes, type: row.sighting.still.type });
    return pictures.get(key);
  }

  async function forgetOld() {
    const limit = new Date(now() - KEPT_MS);
    await db.deleteFrom('webcam_sightings').where('probed_at', '<', limit).execute();
  }

  return { inMemory: (id: string) => sightings.get(id), latest, save, picture, forgetOld };
}
