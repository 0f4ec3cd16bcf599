import { HOUR } from '@weather/core';
import { sql } from 'kysely';
import type { Jobs } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import type { OpenOperator } from '../camera';
import type { WebcamSources } from '../sources';
import { importCatalogue } from './import-catalogue';

const TASK = 'import_webcams';
/** Just under a day, so that a good import is repeated at the same hour tomorrow. */
const DUE_AFTER_MS = 20 * HOUR;

/** Imports each catalogue daily. It runs more often, and when a server starts, to catch up on those that failed. */
export function createImportJob(
  { api, db, now, log }: Platform,
  sources: WebcamSources,
  done: () => Promise<void>,
): Jobs {
  async function isDue({ slug, importedOnce }: OpenOperator) {
    const last = await db
      .selectFrom('webcam_imports')
      .select('imported_at')
      .where('operator', '=', slug)
      .executeTakeFirst();
    return !last || (!importedOnce && now() - last.imported_at.getTime() > DUE_AFTER_MS);
  }

  async function importDue(signal: AbortSignal) {
    for (const operator of sources.operators) {
      if (signal.aborted || !(await isDue(operator))) continue;
      await importCatalogue(operator, { db, now: now(), sources, signal }).then(
        (cameras) => log.info({ operator: operator.slug, cameras }, 'Webcams were imported'),
        (err) => log.warn({ operator: operator.slug, err }, 'A webcam import failed, and the old rows stand'),
      );
    }
    await done();
  }

  if (sources.operators.length > 0) {
    api.server.addHook('onListen', async () => {
      await sql`select graphile_worker.add_job(${TASK}, job_key => ${TASK})`.execute(db);
    });
  }

  return {
    tasks: { [TASK]: (_payload, { abortSignal }) => importDue(abortSignal) },
    cron: [{ task: TASK, match: '17 */6 * * *' }],
  };
}
