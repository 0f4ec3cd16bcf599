import { runMigrations } from 'graphile-worker';
import { buildApp, type Dependencies } from './app';
import { explainConnectFailure, migrate, openDatabase } from './platform/database';
import { jobLogger, startJobs } from './platform/jobs';
import { explainListenFailure } from './platform/startup';

const SHUTDOWN_DEADLINE_MS = 25_000;

/** Migrates, listens and runs the jobs until a signal comes, then finishes what is in flight. */
export async function serve(dependencies: Omit<Dependencies, 'db'>, build = buildApp) {
  const { settings, log } = dependencies;
  const { db, pool } = openDatabase(settings.DATABASE_URL, log);
  await pool.query('select 1').catch((error) => {
    throw explainConnectFailure(error, settings.DATABASE_URL);
  });
  await runMigrations({ pgPool: pool, logger: jobLogger(log) });
  await migrate(db);

  const app = await build({ ...dependencies, db });
  const address = await app.server.listen({ host: settings.HOST, port: settings.PORT }).catch((error) => {
    throw explainListenFailure(error, settings.PORT, 'PORT');
  });
  const jobs = await startJobs(pool, log, app.jobs);
  log.info(`Listening on ${address}`);

  let stopping = false;
  async function stop() {
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
    await Promise.allSettled([app.server.close(), jobs.stop()]);
    await pool.end();
    process.exit(0);
  }
  process.on('SIGTERM', stop).on('SIGINT', stop);
}
