import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { databaseUrl } from '../apps/server/dev/databases';
import { openDatabase } from '../apps/server/src/platform/database';
import { createLog } from '../apps/server/src/platform/log';
import { createTestDatabase } from '../apps/server/test/database';
import { freePort, startLoopback } from '../apps/server/test/loopback';
import { startProductionServer } from '../apps/server/test/production-server';

let database;
let busy;
let servers;

const start = (env?) => startProductionServer({ DATABASE_URL: database.url, ...env });
const statusOf = async (server, path) => (await fetch(server.url + path)).status;
const refusalToStart = (env) =>
  start({ LOG_LEVEL: 'warn', ...env }).then(
    (server) => server.stop(),
    (error) => error.message.trim().split('\n'),
  );

beforeAll(async () => {
  [database, busy] = await Promise.all([createTestDatabase(), startLoopback()]);
  servers = await Promise.all([start(), start(), start({ DRAIN_SECONDS: '5' })]);
});
afterAll(async () => {
  await Promise.all([busy.close(), ...servers.map((server) => server.stop())]);
  await database.drop();
});

test('three servers that start at once on an empty database all come up', async () => {
  expect(await Promise.all(servers.map((server) => statusOf(server, '/ready')))).toEqual([200, 200, 200]);
});

test.each(['SMTP_URL', 'TRANSCRIBER_URL', 'APNS_KEY', 'FCM_SERVICE_ACCOUNT', 'WINDY_API_KEY'])(
  'that %s is unset is logged once',
  (setting) => expect(servers[0].output().match(new RegExp(setting, 'g'))).toHaveLength(1),
);

test('after SIGTERM a server says that it is not ready, answers on while it drains, and ends cleanly', async () => {
  const stopped = servers[2].stop('SIGTERM');
  await expect.poll(() => statusOf(servers[2], '/ready'), { timeout: 4000 }).toBe(503);
  expect(await statusOf(servers[2], '/places/2759794')).toBe(200);
  expect(await stopped).toBe(0);
});

test.each([
  ['no PostgreSQL', async () => ({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/a` }), 'does not answer'],
  ['no such database', () => ({ DATABASE_URL: databaseUrl(`${database.name}_absent`) }), 'does not exist'],
  ['a missing setting', () => ({ APP_SECRET: '' }), 'APP_SECRET must be set'],
  ['a bad setting', () => ({ PORT: 'eighty' }), 'PORT must be a whole number'],
  ['https with no word on proxies', () => ({ PUBLIC_URL: 'https://localhost' }), 'set TRUST_PROXY'],
  ['a busy port', () => ({ PORT: String(busy.port) }), 'set PORT to a free port'],
  ['a busy port for metrics', () => ({ METRICS_PORT: String(busy.port) }), 'set METRICS_PORT to a free port'],
  ['a busy port for bounces', () => ({ BOUNCE_SMTP_PORT: String(busy.port) }), 'set BOUNCE_SMTP_PORT to a free port'],
  ['a missing list of webcams', () => ({ WEBCAM_LIST: 'absent.jsonl' }), 'WEBCAM_LIST'],
])('%s stops the start with one line', async (_fault, envOf, advice) => {
  expect(await refusalToStart(await envOf())).toEqual([expect.stringContaining(advice)]);
});

test('so does a database that a newer release has migrated', async () => {
  const { pool } = openDatabase(database.url, createLog('silent'));
  onTestFinished(() => pool.end());
  await pool.query("insert into kysely_migration values ('999-later', '2100-01-01T00:00:00.000Z')");
  expect(await refusalToStart({})).toEqual([expect.stringContaining('newer release')]);
});
