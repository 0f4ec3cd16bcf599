import { importCatalogue } from './features/webcams/catalogue/import-catalogue';
import { realWebcamSources } from './features/webcams/sources';
import { openDatabase } from './platform/database';
import { createLog } from './platform/log';
import { prepareDatabase } from './platform/prepare-database';
import { userAgentOf } from './platform/providers/settings';
import { runEntry } from './platform/startup';
import { readSettings } from './settings';

// Imports the catalogues now: those of the operators named as arguments, or else of WEBCAM_OPERATORS.
await runEntry(async () => {
  const WEBCAM_OPERATORS = process.argv.slice(2).join() || process.env.WEBCAM_OPERATORS;
  const settings = readSettings({ ...process.env, WEBCAM_OPERATORS });
  const log = createLog('warn');
  const sources = realWebcamSources(settings, userAgentOf(settings), log);
  await prepareDatabase(settings.DATABASE_URL, log);
  const { db, pool } = openDatabase(settings.DATABASE_URL, log);

  for (const operator of sources.operators) {
    try {
      console.log(`${operator.slug}: ${await importCatalogue(operator, { db, now: Date.now(), sources })} cameras`);
    } catch (error) {
      console.error(`${operator.slug}: failed, and the old rows stand. ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  await pool.end();
});
