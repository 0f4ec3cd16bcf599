import { DAY, HOUR, MINUTE } from '@weather/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { onDatabaseServer } from '../../../dev/databases';
import { refuse, startProviderApp } from '../../../test/weather/provider-app';
import { LONDON, PARIS, TOKYO } from '../../../test/weather/towns';
import { SUMMARIES } from './asker';
import { pruneSharedStore } from './shared-store';

const MISSES_PER_HOUR = 3;
const SWEEPER = { remoteAddress: '203.0.113.9' };

let app;
let other;
let swept = 0;
const somewhereNew = () => ({ lat: -50, lon: ++swept / 10 });
const askAsSomeoneNew = (server, position = somewhereNew()) =>
  server.ask('forecast', position, { remoteAddress: `198.51.100.${++swept % 250}` });
const savedKeys = async () => (await app.db.selectFrom('provider_cache').select('key').execute()).map((row) => row.key);

beforeAll(async () => {
  const env = { OPEN_METEO_CALLS_PER_DAY: '20', ADDRESS_MISSES_PER_HOUR: String(MISSES_PER_HOUR) };
  app = await startProviderApp({ time: '2027-01-01', env });
  other = await app.startAnother();
});
afterAll(async () => {
  await other.close();
  await app.close();
});
beforeEach(() => app.startAfresh());

describe('two servers', () => {
  test('make one provider call for simultaneous requests, and send the same bytes', async () => {
    const replies = await Promise.all(
      [app, other].flatMap((server) => Array.from({ length: 50 }, () => server.ask('forecast', LONDON))),
    );
    expect(new Set(replies.map((reply) => `${reply.statusCode} ${reply.headers.etag}`)).size).toBe(1);
    expect(replies[0].statusCode).toBe(200);
    expect(app.requestsTo('openMeteo')).toHaveLength(1);
  });

  test("serve each other's last forecast when the providers fail", async () => {
    const { fetchedAt } = await app.read('forecast', LONDON);
    app.clock.advance(DAY);
    Object.assign(app.answers, { openMeteo: refuse(500), metNorway: refuse(500) });
    expect((await other.read('forecast', LONDON)).fetchedAt).toBe(fetchedAt);
  });

  test('share a quota, of which a fifth is kept for summaries, and have a new one the next day', async () => {
    const sources = [];
    for (const server of [app, other, app, other, app, other, app, other, other, other]) {
      sources.push((await askAsSomeoneNew(server)).json().source);
    }
    expect(sources).toEqual([...Array(8).fill('open-meteo'), 'met-norway', 'met-norway']);

    const forSummary = async () => (await app.features.forecasts.at(somewhereNew(), SUMMARIES)).source;
    expect([await forSummary(), await forSummary(), await forSummary()]).toEqual([
      'open-meteo',
      'open-meteo',
      'met-norway',
    ]);
    app.clock.advance(DAY);
    expect((await askAsSomeoneNew(other)).json().source).toBe('open-meteo');
  });
});

describe('a caller who sweeps coordinates', () => {
  async function sweep(places) {
    const replies = await Promise.all(
      Array.from({ length: places }, () => app.ask('forecast', somewhereNew(), SWEEPER)),
    );
    return replies.filter((reply) => reply.statusCode === 200).length;
  }

  test('soon gets cached places only, while others get any', async () => {
    await app.ask('forecast', PARIS);
    app.clock.advance(HOUR);
    await app.ask('forecast', LONDON);
    expect(await sweep(30)).toBe(MISSES_PER_HOUR);

    const refused = await app.ask('forecast', TOKYO, SWEEPER);
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '3600']);
    for (const cached of [LONDON, PARIS]) expect((await app.ask('forecast', cached, SWEEPER)).statusCode).toBe(200);
    expect(app.requestsTo('openMeteo')).toHaveLength(2 + MISSES_PER_HOUR);

    const [, neighbour] = await Promise.all([app.ask('forecast', TOKYO, SWEEPER), askAsSomeoneNew(app, TOKYO)]);
    expect(neighbour.json().source).toBe('open-meteo');
  });

  test('gains nothing by going on all day', async () => {
    const served = [];
    for (let hour = 0; hour < 6; hour++) {
      served.push(await sweep(5));
      app.clock.advance(HOUR);
    }
    expect(served).toEqual([3, 3, 3, 3, 0, 0]);
  });
});

describe('a caller who keeps asking while a provider', () => {
  const statusOf = async (route, position) => (await app.ask(route, position, SWEEPER)).statusCode;

  test.each(['forecast', 'air'])('is down gets the %s as soon as it is back', async (route) => {
    Object.assign(app.answers, { openMeteo: refuse(500), metNorway: refuse(500), air: refuse(500) });
    for (let count = 0; count <= MISSES_PER_HOUR; count++) expect(await statusOf(route, LONDON)).toBe(503);
    app.heal();
    expect([await statusOf(route, LONDON), await statusOf(route, PARIS)]).toEqual([200, 200]);
  });

  test('has nothing for the place costs it one call in five minutes', async () => {
    app.answers.air = refuse(404);
    for (let count = 0; count <= MISSES_PER_HOUR; count++) expect(await statusOf('air', LONDON)).toBe(503);
    expect(app.requestsTo('air')).toHaveLength(1);
    app.heal();
    app.clock.advance(5 * MINUTE);
    expect(await statusOf('air', LONDON)).toBe(200);
  });
});

test('pruning drops what has expired, and then the oldest rows past the bound', async () => {
  for (const town of [PARIS, TOKYO, LONDON]) {
    await app.ask('forecast', town);
    app.clock.advance(3 * DAY);
  }
  await app.runJobs('prune_provider_cache');
  expect(await savedKeys()).toHaveLength(2);
  await pruneSharedStore(app.db, app.clock.now(), 1);
  expect(await savedKeys()).toEqual([expect.stringMatching(/^forecast:51\./)]);
});

describe('forecasts go on, and are shared again afterwards, while the database', () => {
  async function expectAnswersUntil(restore) {
    try {
      for (const town of [LONDON, PARIS, LONDON]) expect((await app.read('forecast', town)).daily).toHaveLength(7);
      expect(app.requestsTo('openMeteo')).toHaveLength(2);
    } finally {
      await restore();
    }
    await vi.waitFor(async () => {
      app.clock.advance(HOUR);
      const { lat, lon } = somewhereNew();
      await askAsSomeoneNew(app, { lat, lon });
      expect(await savedKeys()).toContain(`forecast:${lat},${lon}`);
    }, 20_000);
  }

  test('hangs', async () => {
    const blocker = await other.pool.connect();
    await blocker.query('begin; lock table provider_cache');
    await expectAnswersUntil(() => blocker.query('rollback').finally(() => blocker.release()));
  });

  test('is away', async () => {
    const { name } = app.database;
    await onDatabaseServer(async (admin) => {
      await admin.query(`alter database ${name} allow_connections false`);
      await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [name]);
    });
    await expectAnswersUntil(() =>
      onDatabaseServer((admin) => admin.query(`alter database ${name} allow_connections true`)),
    );
  });
});
