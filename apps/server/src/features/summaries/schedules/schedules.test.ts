import { DAY, MINUTE, NotificationScheduleSchema } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { scatteredTowns } from '../../../../test/many-schedules';
import { createGuest, signIn } from '../../../../test/sign-in';
import { scheduleEdit, summariesOn, TOWN_IDS } from '../../../../test/summaries';
import { startTestApp } from '../../../../test/test-app';

const MONDAY_NOON = Date.parse('2027-06-14T12:00+02:00');
const stamp = (fromNow) => new Date(MONDAY_NOON + fromNow).toISOString();

const app = await startTestApp({ env: { ADDRESS_MISSES_PER_HOUR: '3' } });
const { save, schedulesOf, startOver } = summariesOn(app);
beforeEach(() => startOver(MONDAY_NOON));
afterAll(() => app.close());

test("a guest's schedule takes its place's zone, and is that device's alone", async () => {
  const [guest, stranger] = [await createGuest(app), await createGuest(app)];
  const saved = (await save(guest, { placeId: TOWN_IDS.newYork })).json();
  expect(v.parse(NotificationScheduleSchema, saved)).toMatchObject({
    userId: null,
    deviceId: guest.deviceId,
    kind: 'today',
    timezone: 'America/New_York',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    lastSentAt: null,
    nextAt: '2027-06-14T07:00:00-04:00',
  });
  expect(await schedulesOf(guest)).toEqual([saved]);
  expect(await schedulesOf(stranger)).toEqual([]);
});

test("acceptance 11: a time changed on one device stands on the account's other", async () => {
  const deviceA = await signIn(app);
  const deviceB = await signIn(app, deviceA.email);
  await save(deviceB, { kind: 'tomorrow', localTime: '20:00' });
  await save(deviceA, { kind: 'tomorrow', localTime: '20:30' });
  expect(await schedulesOf(deviceB)).toMatchObject([{ kind: 'tomorrow', localTime: '20:30' }]);
});

test('of edits that arrive at once, the latest stands, as one schedule', async () => {
  const user = await signIn(app);
  const edits = [3, 1, 7, 5, 2].map((age) => ({ localTime: `0${age}:00`, updatedAt: stamp(-age * MINUTE) }));
  const replies = await Promise.all(edits.map((edit) => save(user, edit)));
  expect(replies.map((reply) => reply.statusCode)).toEqual(Array(5).fill(200));
  expect(await schedulesOf(user)).toMatchObject([{ localTime: '01:00' }]);
  expect((await save(user, edits[0])).json().localTime).toBe('01:00');
});

test('a stamp from the future counts as now', async () => {
  expect((await save(await signIn(app), { updatedAt: stamp(DAY) })).json().updatedAt).toBe(stamp(0));
});

test.each([' 7:05 ', '٠٧:٠٥', '０７：０５'])('the time "%s" is 07:05', async (localTime) => {
  expect((await save(await createGuest(app), { localTime })).json().localTime).toBe('07:05');
});

test.each([
  [{ localTime: '24:00' }, 400, 'localTime'],
  [{ localTime: 700 }, 400, 'localTime'],
  [{ kind: 'weekly' }, 400, 'kind'],
  [{ placeId: 'Amsterdam' }, 400, 'placeId'],
  [{ placeId: '1' }, 400, 'placeId'],
  [{ channels: ['sms'] }, 400, 'channels'],
  [{ channels: [] }, 400, 'channels'],
  [{ weekdays: [] }, 400, 'weekdays'],
  [{ updatedAt: 'today' }, 400, 'updatedAt'],
  [{ channels: ['push', 'email'] }, 403, 'email'],
])("a guest's %o is refused by name, and the saved schedule stays", async (bad, status, name) => {
  const guest = await createGuest(app);
  const saved = (await save(guest)).json();
  const refusal = await save(guest, { localTime: '09:00', ...bad });
  expect([refusal.statusCode, refusal.json().error.message]).toEqual([status, expect.stringContaining(name)]);
  expect(await schedulesOf(guest)).toEqual([saved]);
});

test('a preview gives the next delivery and its text, with no token', async () => {
  const body = scheduleEdit(MONDAY_NOON, { localTime: '20:30', weekdays: [2] });
  const { nextAt, notification } = (await app.request('POST', '/summaries/tomorrow/preview', { body })).json();
  expect(nextAt).toBe('2027-06-16T20:30:00+02:00');
  expect(notification.title).toBe('Thursday in Amsterdam');
});

test('one network cannot point its schedules at town after town, though it may use those in use', async () => {
  app.clock.advance(DAY);
  const guest = await createGuest(app);
  const towns = scatteredTowns(4);
  const statuses = [];
  for (const { id } of [...towns, towns[0]]) statuses.push((await save(guest, { placeId: id })).statusCode);
  expect(statuses).toEqual([200, 200, 200, 429, 200]);
});
