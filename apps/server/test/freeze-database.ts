// Freezes the database of this release: npx tsx apps/server/test/freeze-database.ts v1
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addPasskey, createAuthenticator } from './authenticator';
import { codeIn, signIn } from './sign-in';
import { summariesOn, TOWN_IDS } from './summaries';
import { startTestApp, TEST_SECRET } from './test-app';

const EDITED_AT = '2027-06-14T04:00:00.000Z';
const FROZEN_AT = '2027-06-14T05:00:00.000Z';

const folder = join(import.meta.dirname, 'frozen', process.argv[2]);
const app = await startTestApp({ time: EDITED_AT });
const summaries = summariesOn(app);
const post = async (path, options?) => (await app.request('POST', path, options)).json();

async function fillAccount(user, authenticator) {
  const updatedAt = EDITED_AT;
  const settings = { units: 'imperial', windUnit: 'kn', clock: '12h', lang: 'es', activePlaceId: TOWN_IDS.lisbon };
  const places = [
    { placeId: TOWN_IDS.lisbon, rank: 0.5, removed: false, updatedAt },
    { placeId: TOWN_IDS.newYork, rank: 2, removed: true, updatedAt },
  ];
  await addPasskey(app, user.token, authenticator);
  await post('/account/sync', { token: user.token, body: { settings: { ...settings, updatedAt }, places } });
  await summaries.withPush(user, { platform: 'ios', pushToken: 'a0'.repeat(32) });
  await summaries.save(user, { channels: ['push', 'email'], weekdays: [0, 1], lang: 'es', windUnit: 'kn' });
  await summaries.save(user, { kind: 'tomorrow', localTime: '20:30', enabled: false });
}

/** Gives what users hold outside the database. It has to go on working too. */
async function fill() {
  const authenticator = createAuthenticator();
  const user = await signIn(app, 'ada@example.com');
  await fillAccount(user, authenticator);
  const guest = await summaries.subscribedGuest({ placeId: TOWN_IDS.berlin }, { pushToken: 'guest-push-token' });
  await summaries.tickAt(FROZEN_AT);

  const { challengeId } = await post('/auth/email/start', { body: { email: user.email } });
  const [summary, codeMail] = app.adapters.mailer.sent;
  return {
    token: user.token,
    userId: user.userId,
    guestToken: guest.token,
    mailedCode: { challengeId, code: codeIn(codeMail) },
    passkeyAnswer: authenticator.get(await post('/auth/passkey/start')),
    unsubscribePath: /\/unsubscribe\/\S+/.exec(summary.text)[0],
  };
}

function dump() {
  const options = ['--inserts', '--no-owner', '--no-privileges', app.database.url];
  // Lines that start with a backslash are for psql, and are no SQL.
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(/^\\.*\n/gm, '');
}

const writeOnce = (name, text) => writeFileSync(join(folder, name), text, { flag: 'wx' });

try {
  const held = { frozenAt: FROZEN_AT, appSecret: TEST_SECRET, ...(await fill()) };
  mkdirSync(folder, { recursive: true });
  writeOnce('database.sql', dump());
  writeOnce('held-by-users.json', `${JSON.stringify(held, null, 2)}\n`);
} finally {
  await app.close();
}
