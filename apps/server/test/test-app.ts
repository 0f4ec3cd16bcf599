import { runOnce } from 'graphile-worker';
import { createStandIns } from '../dev/stand-ins';
import { buildApp } from '../src/app';
import { openDatabase } from '../src/platform/database';
import { jobLogger } from '../src/platform/jobs';
import { createLog } from '../src/platform/log';
import { prepareDatabase } from '../src/platform/prepare-database';
import { readSettings } from '../src/settings';
import { createTestDatabase } from './database';

export const TEST_SECRET = 'a secret that only the tests use, 0123456789';

/** Runs with the real clock until it is set, and stands still from then on. */
export function createTestClock(start?) {
  let fixed = start === undefined ? undefined : new Date(start).getTime();
  const now = () => fixed ?? Date.now();
  const set = (time) => {
    fixed = new Date(time).getTime();
  };
  return { now, set, advance: (ms) => set(now() + ms) };
}

/**
 * The whole server on a database of its own, with the dev stand-ins unless `adapters` replaces them.
 * `adapters` may be a function of `{ settings, log, now }`. `beside` shares another's database and clock.
 */
export async function startTestApp({ time, env, adapters, beside, webRoot } = {}) {
  const database = beside?.database ?? (await createTestDatabase());
  const clock = beside?.clock ?? createTestClock(time);
  const settings = readSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://localhost:3000',
    APP_SECRET: TEST_SECRET,
    ...env,
  });
  const logged = [];
  const log = createLog('debug', { write: (line) => logged.push(line) });
  await prepareDatabase(database.url, log);
  const { db, pool } = openDatabase(database.url, log);
  const queue = { pgPool: pool, logger: jobLogger(log), noHandleSignals: true };

  const replaced = typeof adapters === 'function' ? await adapters({ settings, log, now: clock.now }) : adapters;
  const handedIn = { ...createStandIns(clock.now), ...replaced };
  const app = await buildApp({ settings, db, log, webRoot, ...handedIn });
  // The app sets its clock by this header.
  app.server.addHook('onRequest', async (_request, reply) => {
    reply.header('date', new Date(clock.now()).toUTCString());
  });
  const tasks = Object.assign({}, ...app.jobs.map((jobs) => jobs.tasks));

  return {
    ...app,
    adapters: handedIn,
    settings,
    database,
    db,
    pool,
    clock,
    logged,
    request: (method, url, { token, body, headers, ...rest } = {}) =>
      app.server.inject({
        method,
        url,
        payload: body,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        ...rest,
      }),
    /** Queues the task, if one is named, and works until the queue holds nothing that is due. */
    async runJobs(task?) {
      if (task) await pool.query('select graphile_worker.add_job($1)', [task]);
      await runOnce(queue, tasks);
    },
    async close() {
      await app.server.close();
      handedIn.mailer?.close();
      await pool.end();
      if (!beside) await database.drop();
    },
  };
}
