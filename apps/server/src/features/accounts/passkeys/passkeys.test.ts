import { MINUTE } from '@weather/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPasskey, createAuthenticator } from '../../../../test/authenticator';
import { outcomeOf, signIn, tally } from '../../../../test/sign-in';
import { startTestApp } from '../../../../test/test-app';
import { setEmailBounced } from '../bounces';

const FINGERPRINT = `FB:EF:FF${':00'.repeat(29)}`;
const ANDROID_ORIGIN = `android:apk-key-hash:--__${'A'.repeat(39)}`;
const env = {
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  IOS_BUNDLE_ID: 'org.example.weather',
  ANDROID_PACKAGE: 'org.example.weather',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
};

let app;
let twin;

beforeAll(async () => {
  app = await startTestApp({ time: '2027-01-11T12:00:00Z', env });
  twin = await startTestApp({ beside: app });
});
afterAll(async () => {
  await twin.close();
  await app.close();
});

const challenge = async () => (await app.request('POST', '/auth/passkey/start')).json();
const verify = (credential, on = app) => on.request('POST', '/auth/passkey/verify', { body: { credential } });
const remove = (token, id, on = app) => on.request('DELETE', `/account/passkeys/${id}`, { token });

async function ownerOfPasskey(aaguid?) {
  const owner = await signIn(app);
  const authenticator = createAuthenticator(aaguid);
  const { id } = (await addPasskey(app, owner.token, authenticator)).json();
  return { ...owner, authenticator, id };
}

test('a passkey signs in with no address given, and is listed with its provider and creation time', async () => {
  const { userId, authenticator, id } = await ownerOfPasskey('d548826e-79b4-db40-a3d8-11116f7e8349');
  const { token, ...signedIn } = (await verify(authenticator.get(await challenge()))).json();
  expect(signedIn).toMatchObject({ account: { userId }, hasPasskey: true });
  expect((await app.request('GET', '/account/passkeys', { token })).json()).toEqual([
    { id, userId, providerName: 'Bitwarden', createdAt: new Date(app.clock.now()).toISOString() },
  ]);
});

test.each([
  [ANDROID_ORIGIN, 'ok'],
  ['https://localhost', 'ok'],
  [`android:apk-key-hash:${'B'.repeat(43)}`, 'passkey_refused'],
  ['https://localhost.example', 'passkey_refused'],
])('adding and using a passkey from %s is %s', async (origin, outcome) => {
  const { token, authenticator } = await ownerOfPasskey();
  expect(outcomeOf(await addPasskey(app, token, createAuthenticator(), { origin }))).toBe(outcome);
  expect(outcomeOf(await verify(authenticator.get(await challenge(), { origin })))).toBe(outcome);
});

test('the user must have been verified', async () => {
  const { token, authenticator } = await ownerOfPasskey();
  expect(outcomeOf(await addPasskey(app, token, createAuthenticator(), { verified: false }))).toBe('passkey_refused');
  expect(outcomeOf(await verify(authenticator.get(await challenge(), { verified: false })))).toBe('passkey_refused');
});

test('an attestation that was not asked for is not read', async () => {
  const { token } = await signIn(app);
  expect(outcomeOf(await addPasskey(app, token, createAuthenticator(), { format: 'android-key' }))).toBe('ok');
});

test("another key's signature is refused", async () => {
  const { authenticator } = await ownerOfPasskey();
  const options = await challenge();
  const { response } = createAuthenticator().get(options);
  expect(outcomeOf(await verify({ ...authenticator.get(options), response }))).toBe('passkey_refused');
});

test('a challenge works once, across two servers', async () => {
  const answer = (await ownerOfPasskey()).authenticator.get(await challenge());
  const replays = Array.from({ length: 10 }, (_, index) => verify(answer, index % 2 ? app : twin));
  expect(await tally(replays)).toEqual({ ok: 1, passkey_refused: 9 });
});

test('a challenge lasts five minutes, and one for signing in adds no passkey', async () => {
  const { token, authenticator } = await ownerOfPasskey();
  const credential = createAuthenticator().create({ ...(await challenge()), rp: { id: 'localhost' }, user: {} });
  const added = await app.request('POST', '/account/passkeys', { token, body: { credential } });
  expect(outcomeOf(added)).toBe('passkey_refused');

  const options = await challenge();
  app.clock.advance(5 * MINUTE);
  expect(outcomeOf(await verify(authenticator.get(options)))).toBe('passkey_refused');
});

test("one account cannot take over another's passkey", async () => {
  const { authenticator } = await ownerOfPasskey();
  expect(outcomeOf(await addPasskey(app, (await signIn(app)).token, authenticator))).toBe('passkey_exists');
});

test('a removed passkey no longer signs in', async () => {
  const { token, id, authenticator } = await ownerOfPasskey();
  expect(outcomeOf(await remove(token, id))).toBe('ok');
  expect(outcomeOf(await verify(authenticator.get(await challenge())))).toBe('unknown_passkey');
});

test('once the address has bounced the last passkey stays, even if two are removed at once', async () => {
  const { token, userId, id } = await ownerOfPasskey();
  const second = (await addPasskey(app, token)).json();
  await setEmailBounced(app.db, userId, true);
  expect(await tally([remove(token, id), remove(token, second.id, twin)])).toEqual({ ok: 1, last_sign_in_method: 1 });
});

test('the well-known files name the apps of the settings, or none', async () => {
  const file = async (on, name) => (await on.request('GET', `/.well-known/${name}`)).json();
  const apps = ['A1B2C3D4E5.org.example.weather'];
  expect(await file(app, 'apple-app-site-association')).toMatchObject({
    applinks: { details: [{ appIDs: apps }] },
    webcredentials: { apps },
  });
  expect(await file(app, 'assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.weather',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
  expect((await file(twin, 'apple-app-site-association')).webcredentials.apps).toEqual([]);
  expect(await file(twin, 'assetlinks.json')).toEqual([]);
});
