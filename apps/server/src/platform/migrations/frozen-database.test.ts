import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/database';
import held from '../../../test/frozen/v1/held-by-users.json';
import { summariesOn, TOWN_IDS } from '../../../test/summaries';
import { createTestClock, startTestApp } from '../../../test/test-app';

const DUMP = new URL('../../../test/frozen/v1/database.sql', import.meta.url);
const EDITED_AT = '2027-06-14T04:00:00.000Z';

describe('a database in format version 1', () => {
  const { token, userId } = held;
  let database;
  let app;
  const answerTo = async (method, path, options?) => (await app.request(method, path, options)).json();

  beforeAll(async () => {
    database = await createTestDatabase();
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(await readFile(DUMP, 'utf8'));
    await client.end();
    const beside = { database, clock: createTestClock(held.frozenAt) };
    app = await startTestApp({ beside, env: { APP_SECRET: held.appSecret } });
  });
  afterAll(async () => {
    await app.close();
    await database.drop();
  });

  test('opens the account, its settings and its places to the token of that time', async () => {
    expect(await answerTo('GET', '/account', { token })).toMatchObject({ userId, email: 'ada@example.com' });
    expect(await answerTo('POST', '/account/sync', { token, body: {} })).toMatchObject({
      settings: { units: 'imperial', windUnit: 'kn', clock: '12h', lang: 'es', activePlaceId: TOWN_IDS.lisbon },
      places: [
        { placeId: TOWN_IDS.lisbon, rank: 0.5, removed: false, updatedAt: EDITED_AT },
        { placeId: TOWN_IDS.newYork, rank: 2, removed: true, updatedAt: EDITED_AT },
      ],
    });
  });

  test.each([
    ['its passkey', '/auth/passkey/verify', { credential: held.passkeyAnswer }],
    ['a code that was under way', '/auth/email/verify', held.mailedCode],
  ])('signs the account in with %s', async (_, path, body) => {
    expect(await answerTo('POST', path, { body })).toMatchObject({ account: { userId }, hasPasskey: true });
  });

  test('serves a forecast where its cache holds one', async () => {
    const { daily } = await answerTo('GET', '/forecast?lat=52.37&lon=4.89');
    expect(daily[0].date).toBe('2027-06-14');
  });

  test("repeats no summary, sends the next day's, and honours an old unsubscribe link", async () => {
    const { schedulesOf, tickAt } = summariesOn(app);
    const { pushSender, mailer } = app.adapters;
    const recipients = () => [
      ...pushSender.handed.map(({ target }) => target.token),
      ...mailer.sent.map(({ to }) => to),
    ];
    expect(await schedulesOf({ token: held.guestToken })).toMatchObject([{ placeId: TOWN_IDS.berlin, enabled: true }]);
    expect(await schedulesOf({ token })).toMatchObject([
      { kind: 'today', localTime: '07:00', weekdays: [0, 1], lang: 'es', windUnit: 'kn', lastSentAt: held.frozenAt },
      { kind: 'tomorrow', localTime: '20:30', enabled: false },
    ]);

    await tickAt('2027-06-14T07:10+02:00');
    expect(recipients()).toEqual([]);
    await tickAt('2027-06-15T07:00+02:00');
    expect(recipients().sort()).toEqual(['a0'.repeat(32), 'ada@example.com', 'guest-push-token']);

    await app.request('POST', held.unsubscribePath);
    expect((await schedulesOf({ token }))[0].channels).toEqual(['push']);
  });
});
