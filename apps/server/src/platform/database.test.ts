import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createStandIns } from '../../dev/stand-ins';
import { createTestDatabase } from '../../test/database';
import { startDatabaseRelay } from '../../test/relay';
import { outcomeOf } from '../../test/sign-in';
import { startTestApp } from '../../test/test-app';
import { buildApp } from '../app';
import { isDatabaseAway, openDatabase } from './database';
import { startJobs } from './jobs';
import { createLog } from './log';
import { prepareDatabase } from './prepare-database';

const DEADLINE_MS = 500;
const PATIENCE = { timeout: 30_000 };
const log = createLog('silent');

let app;

beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

async function openThroughRelay(deadlineMs?) {
  const relay = await startDatabaseRelay(app.database.url);
  const { db, pool } = openDatabase(relay.url, log, deadlineMs);
  onTestFinished(() => Promise.all([relay.close(), pool.end()]));
  return { relay, db, pool };
}

test('three servers can prepare one empty database at once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await expect(Promise.all([1, 2, 3].map(() => prepareDatabase(database.url, log)))).resolves.toHaveLength(3);
});

test('a connection that has gone silent is given up, and the next query gets a new one', async () => {
  const { relay, db } = await openThroughRelay(DEADLINE_MS);
  await vi.waitFor(() => sql`select 1`.execute(db), PATIENCE);
  relay.silence();
  await expect(sql`select 1`.execute(db)).rejects.toSatisfy(isDatabaseAway);
  relay.restore();
  await vi.waitFor(() => sql`select 1`.execute(db), PATIENCE);
});

test.each(['silence', 'cut'])('a transaction that meets %s counts as an outage, and loses its locks', async (fault) => {
  const { relay, db } = await openThroughRelay(DEADLINE_MS);
  const stranded = db.transaction().execute(async (transaction) => {
    await sql`lock table accounts`.execute(transaction);
    relay[fault]();
  });
  await expect(stranded).rejects.toSatisfy(isDatabaseAway);
  expect(await app.db.selectFrom('accounts').selectAll().execute()).toEqual([]);
});

test('the job runner works again after its connections were cut', async () => {
  const { relay, pool } = await openThroughRelay();
  const task = vi.fn();
  const runner = await startJobs(pool, log, [{ tasks: { task } }]);
  relay.cut();
  await new Promise((resolve) => runner.events.once('worker:getJob:error', resolve));
  await app.pool.query("select graphile_worker.add_job('task')");
  relay.restore();

  await vi.waitUntil(async () => (await app.pool.query('select from graphile_worker.jobs')).rowCount === 0, PATIENCE);
  expect(task).toHaveBeenCalledOnce();
  await runner.stop();
});

test('a job that has failed for good is forgotten', async () => {
  const runner = await startJobs(app.pool, log, [{ tasks: { doomed: () => Promise.reject(new Error()) } }]);
  const countJobs = async (where) => (await app.pool.query(`select from graphile_worker.jobs where ${where}`)).rowCount;
  await runner.addJob('doomed', {}, { maxAttempts: 1 });
  await vi.waitUntil(() => countJobs('last_error is not null'), PATIENCE);
  await runner.addJob('forget-failed-jobs');
  await expect.poll(() => countJobs('true'), PATIENCE).toBe(0);
  await runner.stop();
});

test('a server stays ready without its database, and stops being so once it is asked to stop', async () => {
  const { relay, db } = await openThroughRelay();
  const stopping = new AbortController();
  const { settings } = app;
  const { server } = await buildApp({ settings, db, log, stopping: stopping.signal, ...createStandIns(Date.now) });
  const readiness = async () => (await server.inject('/ready')).json().status;

  relay.cut();
  expect(await readiness()).toBe('degraded');
  expect(outcomeOf(await server.inject('/forecast?lat=52.37&lon=4.89'))).toBe('ok');
  expect(outcomeOf(await server.inject({ method: 'POST', url: '/auth/guest' }))).toBe('unavailable');
  relay.restore();
  await expect.poll(readiness, PATIENCE).toBe('ok');

  stopping.abort();
  const replies = await Promise.all(['/ready', '/health', '/capabilities'].map((url) => server.inject(url)));
  expect(replies.map(outcomeOf)).toEqual(['stopping', 'ok', 'ok']);
});
