import { HOUR, MINUTE } from '@weather/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startGateways } from '../../../test/gateways';
import { apnsRefusal } from '../../../test/gateways/apns';
import { fcmRefusal } from '../../../test/gateways/fcm';
import { pemKeyPair } from '../../../test/gateways/loopback-tls';
import { createTestClock, TEST_SECRET } from '../../../test/test-app';
import { createLog } from '../../platform/log';
import { readSettings } from '../../settings';

const notification = { title: 'الثلاثاء في Amsterdam', body: 'Cloudy, 10° to 15°. Take an "umbrella".' };
const data = { placeId: '2759794', kind: 'today', date: '2027-06-15' };
const message = { notification, data, lang: 'ar', collapseId: '2759794-2027-06-15' };

const clock = createTestClock('2027-06-15T05:00Z');
const senders = [];
let gateways;
let sender;

function senderWith(env?) {
  const required = { DATABASE_URL: 'postgres://localhost', PUBLIC_URL: 'http://localhost', APP_SECRET: TEST_SECRET };
  const settings = readSettings({ ...required, ...gateways.env, ...env });
  senders.push(gateways.adapters({ settings, log: createLog('silent'), now: clock.now }).pushSender);
  return senders.at(-1);
}

beforeAll(async () => {
  gateways = await startGateways(clock.now);
  sender = senderWith();
});
afterAll(async () => {
  await Promise.all(senders.map((made) => made.close()));
  await gateways.close();
});

describe('APNs', () => {
  const target = { platform: 'ios', token: 'ab12'.repeat(20), sandbox: false };

  test('signs a push, and puts its data where expo-notifications reads it', async () => {
    expect(await sender.send(target, message)).toEqual({ status: 'sent' });
    const { payload, ...push } = gateways.ios.pushes.at(-1);
    expect(push).toMatchObject({ token: target.token, collapseId: message.collapseId, lifeSeconds: 21_600 });
    expect(payload).toEqual({ aps: { alert: notification, sound: 'default' }, body: data });
  });

  test("sends a development build's push to the sandbox", async () => {
    await sender.send({ ...target, token: 'dead00', sandbox: true }, message);
    expect(gateways.ios.sandbox.pushes.map(({ token }) => token)).toEqual(['dead00']);
  });

  test.each([
    [410, 'Unregistered', 'dead_token'],
    [410, 'ExpiredToken', 'dead_token'],
    [400, 'BadDeviceToken', 'dead_token'],
    [400, 'BadTopic', 'fault'],
    [403, 'Forbidden', 'fault'],
    [404, 'BadPath', 'fault'],
    [405, 'MethodNotAllowed', 'fault'],
    [413, 'PayloadTooLarge', 'fault'],
    [400, 'IdleTimeout', 'transient'],
    [429, 'TooManyRequests', 'transient'],
    [429, 'TooManyProviderTokenUpdates', 'transient'],
    [500, 'InternalServerError', 'transient'],
    [503, 'ServiceUnavailable', 'transient'],
  ])('takes %i %s as %s, and does not repeat the push itself', async (code, reason, status) => {
    const before = gateways.ios.pushes.length;
    gateways.ios.replyWith(apnsRefusal(code, reason));
    expect(await sender.send(target, message)).toMatchObject({ status });
    expect(gateways.ios.pushes).toHaveLength(before + 1);
  });

  test('says since when a token is dead', async () => {
    gateways.ios.replyWith(apnsRefusal(410, 'Unregistered', { timestamp: 1_800_000_000_000 }));
    expect(await sender.send(target, message)).toEqual({ status: 'dead_token', since: 1_800_000_000_000 });
  });

  test('sends once more with a new JWT when the old one has expired', async () => {
    gateways.ios.replyWith(apnsRefusal(403, 'ExpiredProviderToken'));
    expect(await sender.send(target, message)).toEqual({ status: 'sent' });
    const [first, second] = gateways.ios.pushes.slice(-2);
    expect(second.headers.authorization).not.toBe(first.headers.authorization);
  });

  test.each([
    ['key', { APNS_KEY: pemKeyPair('ec', { namedCurve: 'P-256' }).privateKey }, 'InvalidProviderToken'],
    ['bundle id', { IOS_BUNDLE_ID: 'com.example.other' }, 'DeviceTokenNotForTopic'],
  ])('takes a wrong %s for our own fault', async (_name, env, reason) => {
    expect(await senderWith(env).send(target, message)).toEqual({ status: 'fault', reason });
  });

  test('takes its key on one line, and refuses half its settings', () => {
    expect(senderWith({ APNS_KEY: gateways.env.APNS_KEY.replaceAll('\n', '\\n') }).platforms).toContain('ios');
    expect(() => senderWith({ APPLE_TEAM_ID: '' })).toThrow('APPLE_TEAM_ID');
    expect(() => senderWith({ APNS_KEY: 'AuthKey.p8' })).toThrow('APNS_KEY must be an EC private key');
  });
});

describe('FCM', () => {
  const target = { platform: 'android', token: 'fcm:APA91-token', sandbox: false };

  test('sends with a granted token, on our channel, with the tag in both places', async () => {
    expect(await sender.send(target, message)).toEqual({ status: 'sent' });
    const tag = message.collapseId;
    expect(gateways.android.pushes.at(-1).payload).toEqual({
      token: target.token,
      notification,
      data: { ...data, tag },
      android: { priority: 'HIGH', ttl: '21600s', notification: { channelId: 'summaries', tag } },
    });
  });

  test('renews its access once for all the pushes that wait for it', async () => {
    const before = gateways.android.grants.size;
    clock.advance(HOUR);
    const outcomes = await Promise.all(Array.from({ length: 5 }, () => sender.send(target, message)));
    expect(outcomes).toEqual(Array(5).fill({ status: 'sent' }));
    expect(gateways.android.grants.size).toBe(before + 1);
  });

  const badToken = { message: 'The registration token is not a valid FCM registration token' };
  const wait = { headers: { 'retry-after': '120' } };
  test.each([
    ['UNREGISTERED', fcmRefusal(404, 'UNREGISTERED'), { status: 'dead_token' }],
    ['a bare 404', { status: 404 }, { status: 'fault' }],
    ['a 400 that names the token', fcmRefusal(400, 'INVALID_ARGUMENT', badToken), { status: 'dead_token' }],
    [
      "a 400 for the token's field",
      fcmRefusal(400, 'INVALID_ARGUMENT', { field: 'message.token' }),
      { status: 'dead_token' },
    ],
    ['a 400 for the payload', fcmRefusal(400, 'INVALID_ARGUMENT', { field: 'message.data' }), { status: 'fault' }],
    ['SENDER_ID_MISMATCH', fcmRefusal(403, 'SENDER_ID_MISMATCH'), { status: 'fault' }],
    ['a 401', fcmRefusal(401, 'THIRD_PARTY_AUTH_ERROR'), { status: 'fault' }],
    ['QUOTA_EXCEEDED', fcmRefusal(429, 'QUOTA_EXCEEDED'), { status: 'transient', retryAfterMs: MINUTE }],
    ['INTERNAL', fcmRefusal(500, 'INTERNAL'), { status: 'transient' }],
    ['UNAVAILABLE', fcmRefusal(503, 'UNAVAILABLE', wait), { status: 'transient', retryAfterMs: 2 * MINUTE }],
  ])('reads %s', async (_name, reply, outcome) => {
    gateways.android.replyWith(reply);
    expect(await sender.send(target, message)).toMatchObject(outcome);
  });

  test.each([
    [{ client_email: 'stranger@example.com' }, 'OAuth 400'],
    [{ project_id: 'another' }, 'HTTP 404'],
  ])('takes the wrong account %o for our own fault', async (wrong, reason) => {
    const FCM_SERVICE_ACCOUNT = JSON.stringify({ ...gateways.android.account, ...wrong });
    expect(await senderWith({ FCM_SERVICE_ACCOUNT }).send(target, message)).toEqual({ status: 'fault', reason });
  });
});

describe('Web Push', () => {
  const subscribed = () => ({ platform: 'web', token: gateways.web.subscribe(sender.webPushKey), sandbox: false });

  test('is the one platform that needs no set-up', () => {
    expect(senderWith({ APNS_KEY: '', APNS_KEY_ID: '', FCM_SERVICE_ACCOUNT: '' }).platforms).toEqual(['web']);
  });

  test('encrypts a push for the browser, from any server with the same secret, day after day', async () => {
    const target = subscribed();
    const other = senderWith();
    await other.send(target, message);
    clock.advance(24 * HOUR);
    expect(await other.send(target, message)).toEqual({ status: 'sent' });
    const [first, second] = gateways.web.pushes.slice(-2);
    expect(JSON.parse(second.decrypt())).toEqual(message);
    expect(second.headers).toMatchObject({ ttl: '21600', topic: first.headers.topic });
  });

  test.each([
    [404, { status: 'dead_token' }],
    [410, { status: 'dead_token' }],
    [413, { status: 'fault' }],
    [302, { status: 'fault' }],
    [429, { status: 'transient', retryAfterMs: 3 * MINUTE }],
    [503, { status: 'transient' }],
  ])('reads %i', async (status, outcome) => {
    gateways.web.replyWith({ status, headers: { 'retry-after': new Date(clock.now() + 3 * MINUTE).toUTCString() } });
    expect(await sender.send(subscribed(), message)).toMatchObject(outcome);
  });

  test('takes a changed secret for our own fault', async () => {
    const outcome = await senderWith({ APP_SECRET: `another ${TEST_SECRET}` }).send(subscribed(), message);
    expect(outcome).toEqual({ status: 'fault', reason: 'HTTP 401' });
  });

  test.each([
    ['https://fcm.googleapis.com/fcm/send/abc', true],
    ['https://wns2-par02p.notify.windows.com/w/?token=abc', true],
    ['http://fcm.googleapis.com/fcm/send/abc', false],
    ['https://fcm.googleapis.com:8443/abc', false],
    ['https://fcm.googleapis.com.example.com/abc', false],
    ['https://fcm.googleapis.com@example.com/abc', false],
    ['https://example.com/.push.apple.com', false],
    ['not an address', false],
  ])('by default, takes %s for a push service: %s', (endpoint, isAccepted) => {
    const token = JSON.stringify({ ...JSON.parse(subscribed().token), endpoint });
    expect(senderWith({ WEB_PUSH_ORIGINS: '' }).accepts({ platform: 'web', token })).toBe(isAccepted);
  });

  test('refuses a key that nothing could be encrypted for', () => {
    const { endpoint, keys } = JSON.parse(subscribed().token);
    const token = JSON.stringify({ endpoint, keys: { ...keys, p256dh: Buffer.alloc(65, 4).toString('base64url') } });
    expect(sender.accepts({ platform: 'web', token })).toBe(false);
  });
});

test.each(['ios', 'android', 'web'])('a dropped connection to the %s gateway passes', async (platform) => {
  const target = { platform, token: platform === 'web' ? gateways.web.subscribe(sender.webPushKey) : 'ab12' };
  gateways[platform].replyWith('cut');
  expect(await sender.send(target, message)).toMatchObject({ status: 'transient' });
  expect(await sender.send(target, message)).toEqual({ status: 'sent' });
});
