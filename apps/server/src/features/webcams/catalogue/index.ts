import { MINUTE } from '@weather/core';
import type { Platform } from '../../../platform/platform';
import { type Camera, type Cameras, cameraOf, type OpenOperator } from '../camera';
import type { WebcamSources } from '../sources';
import { indexCameras } from './camera-index';

const RECHECK_MS = MINUTE;

/** Every camera that we know, held in memory and brought up to date after any server's import. */
export function createCatalogue({ api, db, now, log }: Platform, { operators, bundled, listed }: WebcamSources) {
  let cameras = indexCameras([...bundled, ...listed]);
  let version: string | undefined;
  let checkedAt = Number.NEGATIVE_INFINITY;
  let checking = Promise.resolve();

  /** An operator's bundled cameras serve until its catalogue has been imported. */
  async function camerasOf(operator: OpenOperator): Promise<Camera[]> {
    const rows = await db
      .selectFrom('webcams')
      .select(['key', 'title', 'lat', 'lon', 'image_url as imageUrl'])
      .where('operator', '=', operator.slug)
      .orderBy('key')
      .execute();
    if (rows.length === 0) return bundled.filter((camera) => camera.operator === operator);
    return rows.map((row) => cameraOf(operator, row));
  }

  async function reload() {
    const latest = JSON.stringify(await db.selectFrom('webcam_imports').selectAll().orderBy('operator').execute());
    if (latest === version) return;
    const imported = [];
    for (const operator of operators) imported.push(await camerasOf(operator));
    cameras = indexCameras([...imported.flat(), ...listed]);
    version = latest;
  }

  /** Only the first callers wait for the database. While it is away, the cameras in memory serve. */
  async function current(): Promise<Cameras> {
    if (now() - checkedAt >= RECHECK_MS) {
      checkedAt = now();
      checking = reload().catch((err) => log.warn({ err }, 'The webcam catalogue could not be read'));
    }
    if (version === undefined) await checking;
    return cameras;
  }

  api.server.addHook('onListen', async () => void (await current()));
  return { current, reload };
}
