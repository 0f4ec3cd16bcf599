import { DAY, MINUTE } from '@weather/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addPasskey } from '../../../../test/authenticator';
import { codeIn, createGuest, newAddress, outcomeOf, signIn } from '../../../../test/sign-in';
import { startTestApp } from '../../../../test/test-app';

let app;
beforeAll(async () => {
  app = await startTestApp({ time: '2027-01-11T12:00:00Z' });
});
afterAll(() => app.close());

const standingOf = async (token) => outcomeOf(await app.request('GET', '/account', { token }));
const signOut = (token) => app.request('POST', '/auth/sign-out', { body: { token } });
const renew = async (token) => (await app.request('POST', '/auth/renew', { token })).json().token;

async function signInAgain(email, replaces) {
  const { challengeId } = (await app.request('POST', '/auth/email/start', { body: { email } })).json();
  const code = codeIn(app.adapters.mailer.sent.at(-1));
  return app.request('POST', '/auth/email/verify', { body: { challengeId, code, replaces } });
}

async function withPushToken(device) {
  await app.request('PUT', '/push-token', {
    token: device.token,
    body: { platform: 'android', token: device.deviceId },
  });
  expect(await getsPushes(device)).toBe(true);
  return device;
}

const getsPushes = async ({ deviceId }) =>
  (await app.pool.query('select from push_tokens where token = $1', [deviceId])).rowCount > 0;

test("signing out ends that device's tokens and pushes, and no other's", async () => {
  const phone = await withPushToken(await signIn(app));
  const tablet = await withPushToken(await signIn(app, phone.email));
  app.clock.advance(DAY);
  await signOut(await renew(phone.token));
  expect([await standingOf(phone.token), await getsPushes(phone)]).toEqual(['unauthorised', false]);
  expect([await standingOf(tablet.token), await getsPushes(tablet)]).toEqual(['ok', true]);
});

test('an unused token expires after 90 days, yet can still stop its pushes', async () => {
  const phone = await withPushToken(await signIn(app));
  app.clock.advance(90 * DAY);
  expect([await standingOf(phone.token), await getsPushes(phone)]).toEqual(['unauthorised', true]);
  await signOut(phone.token);
  expect(await getsPushes(phone)).toBe(false);
});

test('renewing keeps a sign-in going for a year and no longer', async () => {
  let { token } = await signIn(app);
  for (let day = 0; day < 364; day += 52) {
    app.clock.advance(52 * DAY);
    token = await renew(token);
  }
  expect(await standingOf(token)).toBe('ok');
  app.clock.advance(DAY);
  expect(await standingOf(token)).toBe('unauthorised');
});

test("signing in ends the guest's device, and with it the guest's pushes", async () => {
  const guest = await withPushToken(await createGuest(app));
  expect(await standingOf(guest.token)).toBe('account_required');
  await signInAgain(newAddress(), guest.token);
  expect([await standingOf(guest.token), await getsPushes(guest)]).toEqual(['unauthorised', false]);
});

test('weighty changes need a recent sign-in, which replaces the token and keeps the pushes', async () => {
  const phone = await withPushToken(await signIn(app));
  const tablet = await signIn(app, phone.email);
  const { id } = (await addPasskey(app, phone.token)).json();
  const changes = [
    ['POST', '/account/passkeys/start'],
    ['DELETE', `/account/passkeys/${id}`],
    ['DELETE', '/account/other-devices'],
  ];
  app.clock.advance(16 * MINUTE);
  const renewed = await renew(phone.token);
  for (const change of [...changes, ['DELETE', '/account']])
    expect(outcomeOf(await app.request(...change, { token: renewed }))).toBe('recent_sign_in_required');

  const { token } = (await signInAgain(phone.email, renewed)).json();
  for (const change of changes) expect(outcomeOf(await app.request(...change, { token }))).toBe('ok');
  expect(await Promise.all([token, renewed, tablet.token].map(standingOf))).toEqual([
    'ok',
    'unauthorised',
    'unauthorised',
  ]);
  expect(await getsPushes(phone)).toBe(true);
});

test('confirming who you are cannot switch to another account', async () => {
  const { token } = await signIn(app);
  expect(outcomeOf(await signInAgain(newAddress(), token))).toBe('other_account');
  expect(await standingOf(token)).toBe('ok');
});

test('the 31st device signs out the one that was used longest ago', async () => {
  const first = await signIn(app);
  const { email } = first;
  app.clock.advance(MINUTE);
  const second = await signIn(app, email);
  app.clock.advance(MINUTE);
  await renew(first.token);
  for (let devices = 2; devices < 31; devices++) await signIn(app, email);
  expect([await standingOf(first.token), await standingOf(second.token)]).toEqual(['ok', 'unauthorised']);
});

test('one network can create 300 guest devices in an hour, and more where its address limit is raised', async () => {
  const roomy = await startTestApp({ beside: app, env: { ADDRESS_LIMIT_PER_MINUTE: '1220' } });
  const replies = await Promise.all(Array.from({ length: 306 }, () => roomy.request('POST', '/auth/guest')));
  await roomy.close();
  expect(replies.map(outcomeOf).sort()).toEqual([...Array(305).fill('ok'), 'rate_limited']);
});
