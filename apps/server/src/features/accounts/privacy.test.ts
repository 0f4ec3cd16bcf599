import { DAY, MINUTE, routes } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addPasskey, createAuthenticator } from '../../../test/authenticator';
import { codeIn, createGuest, newAddress, outcomeOf, signIn } from '../../../test/sign-in';
import { startSmtp, withSmtp } from '../../../test/smtp';
import { startTestApp } from '../../../test/test-app';

const LONDON = '2643743';
const guardedRoutes = Object.entries(routes).filter(([, { access }]) => access !== 'anonymous');

let smtp;
let app;
beforeAll(async () => {
  smtp = await startSmtp();
  app = await startTestApp(withSmtp(smtp, { time: '2027-01-11T12:00:00Z' }));
});
afterAll(async () => {
  await app.close();
  await smtp.close();
});

/** Every row of every table as text, the job queue's included. */
async function allRows() {
  const tables = await app.pool.query(
    `select format('select %L || t::text as row from %I.%I t', tablename, schemaname, tablename) as query
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const { rows } = await app.pool.query(tables.rows.map(({ query }) => query).join(' union all '));
  return rows.map(({ row }) => row);
}

/** A valid body for each route that takes one. */
function bodiesFor({ deviceId }, placeId) {
  const updatedAt = new Date(app.clock.now()).toISOString();
  const measures = { units: 'metric', windUnit: 'kn', clock: '24h', lang: 'en', updatedAt };
  return {
    sync: {
      settings: { ...measures, activePlaceId: placeId },
      places: [{ placeId, rank: 1, removed: false, updatedAt }],
    },
    saveSchedule: { ...measures, enabled: true, localTime: '07:00', channels: ['push'], placeId },
    savePushToken: { platform: 'android', token: deviceId },
    addPasskey: { credential: createAuthenticator().create({ challenge: 'none', rp: { id: 'localhost' }, user: {} }) },
  };
}

function call({ method, path }, token, body?, passkeyId = crypto.randomUUID()) {
  return app.request(method, path.replace(':kind', 'today').replace(':id', passkeyId), { token, body });
}

/** Stores all that an account, or a guest's device, can hold. */
async function furnish(device) {
  const bodies = bodiesFor(device, AMSTERDAM.id);
  for (const name of ['savePushToken', 'saveSchedule', ...(device.userId ? ['sync'] : [])])
    expect(outcomeOf(await call(routes[name], device.token, bodies[name]))).toBe('ok');
  return { ...device, passkeyId: device.userId && (await addPasskey(app, device.token)).json().id };
}

async function signInByMail(email) {
  const { challengeId } = (await call(routes.startEmailSignIn, null, { email, lang: 'en' })).json();
  const code = codeIn(smtp.mails.at(-1));
  const { token } = (await call(routes.verifyEmailSignIn, null, { challengeId, code })).json();
  const { sub: userId, sid: deviceId } = decodeJwt(token);
  return { email, code, token, userId, deviceId };
}

describe('every route that is not anonymous', () => {
  test('refuses a missing, expired, re-signed, unsigned or ended token', async () => {
    const expired = (await signIn(app)).token;
    app.clock.advance(90 * DAY);
    const [{ token: good }, { token: ended }] = [await signIn(app), await signIn(app)];
    await call(routes.signOut, null, { token: ended });
    const claims = decodeJwt(good);
    const resigned = await new SignJWT(claims)
      .setProtectedHeader(decodeProtectedHeader(good))
      .sign(Buffer.alloc(32, 1));
    const tokens = { missing: undefined, expired, resigned, unsigned: new UnsecuredJWT(claims).encode(), ended };

    for (const [name, route] of guardedRoutes) {
      for (const [kind, token] of Object.entries(tokens))
        expect((await call(route, token)).statusCode, `${name} with a token that is ${kind}`).toBe(401);
    }
  });

  test("neither reads nor changes another account's or device's rows", async () => {
    const others = [await furnish(await signIn(app)), await furnish(await createGuest(app))];
    const [{ email, userId, passkeyId }] = others;
    const theirs = new RegExp([email, userId, passkeyId, ...others.map(({ deviceId }) => deviceId)].join('|'));
    const theirRows = async () => (await allRows()).filter((row) => theirs.test(row)).sort();
    const before = await theirRows();
    app.clock.advance(MINUTE);

    const deletionLast = [...guardedRoutes.filter(([name]) => name !== 'deleteAccount'), ['', routes.deleteAccount]];
    for (const caller of [await signIn(app), await createGuest(app)]) {
      for (const [name, route] of deletionLast) {
        const response = await call(route, caller.token, bodiesFor(caller, LONDON)[name], passkeyId);
        expect(outcomeOf(response), name).not.toMatch(/invalid_request|unauthorised|internal/);
        expect(response.body, name).not.toMatch(theirs);
        expect(response.body, name).not.toContain(AMSTERDAM.id);
        if (!caller.userId && !route.access) expect(outcomeOf(response), name).toBe('account_required');
      }
    }
    expect(before.length).toBeGreaterThanOrEqual(10);
    expect(await theirRows()).toEqual(before);
  });
});

test('acceptance 12: a deleted account leaves no trace, and its address starts afresh', async () => {
  const { email, userId, deviceId, token } = await furnish(await signInByMail(newAddress()));
  const tablet = await signIn(app, email);
  await call(routes.sendSummaryNow, token);
  app.clock.advance(MINUTE);
  await call(routes.startEmailSignIn, null, { email });
  const trace = new RegExp([email, userId, deviceId].join('|'));

  expect(outcomeOf(await call(routes.deleteAccount, token))).toBe('ok');
  expect((await allRows()).filter((row) => trace.test(row))).toEqual([]);
  for (const ended of [token, tablet.token]) expect(outcomeOf(await call(routes.account, ended))).toBe('unauthorised');

  app.clock.advance(MINUTE);
  const again = await signInByMail(email);
  expect(again.userId).not.toBe(userId);
  expect((await call(routes.sync, again.token, {})).json()).toEqual({ settings: null, places: [] });
  expect((await call(routes.schedules, again.token)).json()).toEqual([]);
  expect((await call(routes.passkeys, again.token)).json()).toEqual([]);
});

test('the log of a whole visit, failures included, holds nothing personal', async () => {
  const email = newAddress();
  const refusals = [{ code: 554, message: `5.7.1 <${email}>: Relay access denied` }];
  smtp.refuse(() => refusals.shift());
  await call(routes.startEmailSignIn, null, { email });
  const { code, token, userId } = await furnish(await signInByMail(email));

  for (const path of ['/forecast', '/places/nearest', '/webcams/nearest'])
    expect(outcomeOf(await app.request('GET', `${path}?lat=52.37&lon=4.89`))).toBe('ok');
  const question = { text: 'Will it rain on my wedding?', history: [], units: 'metric', lang: 'en', place: AMSTERDAM };
  const chat = { body: { ...question, forecast: sampleForecast({ now: app.clock.now() }) } };
  const headers = { 'x-chat-id': crypto.randomUUID() };
  expect(outcomeOf(await app.request('POST', '/chat', { ...chat, headers }))).toBe('ok');

  // PostgreSQL quotes the row in this error.
  await app.pool.query('create table blocker (email text references accounts (email))');
  await app.pool.query('insert into blocker values ($1)', [email]);
  expect(outcomeOf(await call(routes.deleteAccount, token))).toBe('internal');
  await app.pool.query('drop table blocker');
  expect(outcomeOf(await call(routes.deleteAccount, token))).toBe('ok');

  const log = app.logged.join('').replace(/"time":\d+/g, '');
  expect(log).toMatch(/A mail was not sent.*A request failed/s);
  for (const secret of [email, userId, code, token, 'wedding', '52.37', '4.89', '127.0.0.1'])
    expect(log).not.toContain(secret);
});
