import { setTimeout as sleep } from 'node:timers/promises';
import { type App, buildApp, type Dependencies } from './app';
import { openDatabase } from './platform/database';
import { serveMetrics } from './platform/http/metrics-listener';
import { startJobs } from './platform/jobs';
import type { Log } from './platform/log';
import { keepMemoryLow } from './platform/memory';
import { prepareDatabase } from './platform/prepare-database';
import { explainListenFailure } from './platform/startup';
import { unlessLate } from './platform/within';
import type { Settings } from './settings';

const QUERY_DEADLINE_MS = 15_000;
const SHUTDOWN_DEADLINE_MS = 25_000;
/** New connections that the kernel holds for us. Past Node's 511, part of a burst would have to try again. */
const BACKLOG = 4096;

/** Node would print the error's message, which may be personal, and end over a rejection that the job runner drops. */
function logStrayErrors(log: Log) {
  process.on('unhandledRejection', (err) => log.error({ err }, 'A failure went unhandled'));
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'The server crashed');
    process.exit(1);
  });
}

function listen({ server, metrics }: App, { HOST, PORT, METRICS_HOST, METRICS_PORT }: Settings) {
  if (METRICS_PORT !== undefined) serveMetrics(server, metrics.registry, { host: METRICS_HOST, port: METRICS_PORT });
  return server.listen({ host: HOST, port: PORT, backlog: BACKLOG }).catch((error) => {
    throw explainListenFailure(error, PORT, 'PORT');
  });
}

/** Migrates, listens and runs the jobs until a signal comes, then finishes what is in flight and ends the process. */
export async function serve(dependencies: Omit<Dependencies, 'db'>, build = buildApp) {
  const { settings, log } = dependencies;
  await prepareDatabase(settings.DATABASE_URL, log);
  const { db, pool } = openDatabase(settings.DATABASE_URL, log, QUERY_DEADLINE_MS);
  const stopping = new AbortController();
  const app = await build({ ...dependencies, db, stopping: stopping.signal });

  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const address = await listen(app, settings);
  const jobs = await startJobs(pool, log, app.jobs);
  logStrayErrors(log);
  keepMemoryLow();
  log.info(`Listening on ${address}`);

  await signalled;
  log.info('Stopping');
  stopping.abort();
  await sleep(settings.DRAIN_SECONDS * 1000);
  const finished = await unlessLate(SHUTDOWN_DEADLINE_MS, Promise.allSettled([app.server.close(), jobs.stop()]));
  if (!finished) log.error('Some work did not finish in time');
  process.exit(finished ? 0 : 1);
}
