import { addDays, DAY, MINUTE } from '@weather/core';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createGuest, signIn } from '../../../../test/sign-in';
import { summariesOn, TOWN_IDS } from '../../../../test/summaries';
import { startTestApp } from '../../../../test/test-app';
import { FETCH_AHEAD, TICK, TIDY } from './jobs';

const app = await startTestApp();
const { save, schedulesOf, subscribedGuest, withPush, tickAt, startOver } = summariesOn(app);
const { pushSender, airSource } = app.adapters;
const [forecastSource] = app.adapters.forecastSources;
const [warningSource] = app.adapters.warningSources;
const second = await startTestApp({ beside: app, adapters: { pushSender } });

// Each test has a summer week of its own, so that it meets no forecast cached by another.
const mondays = ['2023-04-03', '2024-04-01', '2025-04-07', '2026-04-06'].flatMap((first) =>
  Array.from({ length: 12 }, (_, index) => addDays(first, index * 14)),
);
const [MON, TUE, WED] = [0, 1, 2];
let monday;
const day = (weekday) => addDays(monday, weekday);
const at = (weekday, time) => Date.parse(`${day(weekday)}T${time}+02:00`);
const datesFor = (device) => device.pushes().map(({ data }) => data.date);
const statusFor = async ({ token }) => (await app.request('GET', '/schedules', { token })).statusCode;

beforeEach(async () => {
  monday = mondays.shift();
  await startOver(at(MON, '06:00'));
  for (const source of [forecastSource, warningSource, airSource]) source.reset();
  pushSender.reply = () => ({ status: 'sent' });
});
afterAll(async () => {
  await second.close();
  await app.close();
});

describe('timing', () => {
  test("acceptance 8: a guest's summary for 07:00 is pushed at 07:00, about today", async () => {
    const guest = await subscribedGuest();
    await tickAt(at(MON, '06:59'));
    expect(guest.pushes()).toEqual([]);
    await tickAt(at(MON, '07:00'), at(MON, '07:01'));
    expect(guest.pushes()).toMatchObject([
      {
        notification: { title: 'Monday in Amsterdam', body: expect.stringMatching(/11°.*19°.*force 5/) },
        data: { placeId: TOWN_IDS.amsterdam, kind: 'today', date: day(MON) },
      },
    ]);
    expect(await schedulesOf(guest)).toMatchObject([
      { lastSentAt: new Date(at(MON, '07:00')).toISOString(), nextAt: `${day(TUE)}T07:00:00+02:00` },
    ]);
  });

  test('a schedule keeps to its weekdays, and one that is off sends nothing', async () => {
    const onTuesdays = await subscribedGuest({ weekdays: [TUE] });
    const off = await subscribedGuest({ enabled: false });
    await tickAt(at(MON, '07:00'), at(TUE, '07:00'), at(WED, '07:00'));
    expect([datesFor(onTuesdays), datesFor(off)]).toEqual([[day(TUE)], []]);
  });

  test('moving the time after a delivery gives no second one that day', async () => {
    const guest = await subscribedGuest();
    await tickAt(at(MON, '07:00'));
    expect((await save(guest, { localTime: '08:00' })).json().nextAt).toBe(`${day(TUE)}T08:00:00+02:00`);
  });

  test('an edit just before a late tick keeps the turn, in the new units', async () => {
    const guest = await subscribedGuest();
    app.clock.set(at(MON, '07:00:20'));
    await save(guest, { units: 'imperial', lang: 'es' });
    await tickAt(at(MON, '07:01'));
    expect(guest.pushes()).toMatchObject([
      { notification: { title: expect.stringMatching(/lunes/i), body: expect.stringContaining('66°') } },
    ]);
  });

  test('an outage across midnight still describes the right day, and skips a day that is over', async () => {
    const tomorrow = await subscribedGuest({ kind: 'tomorrow', localTime: '23:58' });
    const today = await subscribedGuest({ localTime: '23:58' });
    await tickAt(at(TUE, '00:03'), at(TUE, '23:58'));
    expect(tomorrow.pushes().map(({ notification }) => notification.title)).toEqual([
      'Tuesday in Amsterdam',
      'Wednesday in Amsterdam',
    ]);
    expect(datesFor(today)).toEqual([day(TUE)]);
  });

  test('after a long outage only what is at most two hours late goes out', async () => {
    const [early, late] = [await subscribedGuest(), await subscribedGuest({ localTime: '07:01' })];
    await tickAt(at(TUE, '09:01'), at(WED, '07:01'));
    expect([datesFor(early), datesFor(late)]).toEqual([[day(WED)], [day(TUE), day(WED)]]);
  });

  test("the morning's summary replaces last night's about the same day", async () => {
    const guest = await subscribedGuest({ weekdays: [TUE] });
    await save(guest, { kind: 'tomorrow', localTime: '20:00' });
    await tickAt(at(MON, '20:00'), at(TUE, '07:00'), at(TUE, '20:00'));
    const [night, morning, nextNight] = guest.pushes();
    expect([night.notification.title, night.collapseId]).toEqual(['Tuesday in Amsterdam', morning.collapseId]);
    expect(nextNight.collapseId).not.toBe(morning.collapseId);
  });

  test('"Send one now" is limited, and leaves the day its own summary', async () => {
    const guest = await subscribedGuest();
    const sendNow = () => app.request('POST', '/schedules/today/send', { token: guest.token });
    for (let count = 0; count < 5; count++) expect((await sendNow()).json()).toEqual({ sentBy: ['push'] });
    expect(await sendNow()).toMatchObject({ statusCode: 429, headers: { 'retry-after': '3600' } });
    await tickAt(at(MON, '07:00'));
    expect(guest.pushes()).toHaveLength(6);
    expect(guest.pushes().at(-1).collapseId).not.toBe(guest.pushes()[0].collapseId);
  });
});

describe('the weather', () => {
  const bodyAtSeven = async (guest) => tickAt(at(MON, '07:00')).then(() => guest.pushes()[0].notification.body);

  test("a dry day's summary says nothing of tomorrow's rain", async () => {
    const dry = { precipProb: 0, precipMm: 0, weatherCode: 2 };
    forecastSource.change = (days, hour) => (days === 1 && hour === 15 ? { precipProb: 90, precipMm: 4 } : dry);
    const body = await bodyAtSeven(await subscribedGuest());
    expect(body).toMatch(/dry/i);
    expect(body).not.toMatch(/90%|15:00|umbrella/);
  });

  test('an official warning comes first, and bad air is mentioned', async () => {
    warningSource.warnings = [{ kind: 'wind' }];
    airSource.index = 110;
    expect(await bodyAtSeven(await subscribedGuest())).toMatch(/^Wind warning.*\bair\b/i);
  });

  test('a summary goes out without warnings and air that hang', async () => {
    warningSource.fault = airSource.fault = 'hang';
    expect(await bodyAtSeven(await subscribedGuest({ placeId: TOWN_IDS.berlin }))).toContain('19°');
  });

  test('a warning that is known stays in the summary while its feed is slow', async () => {
    warningSource.warnings = [{ kind: 'wind' }];
    await app.request('GET', '/warnings?lat=40.71&lon=-74.01');
    warningSource.fault = 'hang';
    const guest = await subscribedGuest({ placeId: TOWN_IDS.newYork, localTime: '01:00' });
    expect(await bodyAtSeven(guest)).toMatch(/^Wind warning/);
  });

  test("each place's forecast is fetched once, ahead of time", async () => {
    const changes = [{}, { lang: 'zh' }, { placeId: TOWN_IDS.lisbon, localTime: '06:00' }];
    const guests = await Promise.all(changes.map((change) => subscribedGuest(change)));
    // With no token, nobody would read it.
    await save(await createGuest(app), { placeId: TOWN_IDS.berlin });
    for (const [time, calls] of [
      ['06:30', 0],
      ['06:45', 2],
      ['06:59', 2],
    ]) {
      app.clock.set(at(MON, time));
      await app.runJobs(FETCH_AHEAD);
      expect(forecastSource.calls).toBe(calls);
    }
    await tickAt(at(MON, '07:00'));
    expect(guests.flatMap(datesFor)).toHaveLength(3);
    expect(forecastSource.calls).toBe(2);
  });

  test('warnings are fetched ahead once, and are still fresh at the delivery', async () => {
    const guest = await subscribedGuest();
    for (const time of ['06:55:03', '06:56:02', '06:57:01', '06:58', '06:59']) {
      app.clock.set(at(MON, time));
      await app.runJobs(FETCH_AHEAD);
    }
    expect(warningSource.calls).toBe(1);
    await bodyAtSeven(guest);
    expect(warningSource.calls).toBe(1);
  });

  test('with the providers down, the last forecast that covers the day serves', async () => {
    const guest = await subscribedGuest();
    await tickAt(at(MON, '07:00'));
    forecastSource.fault = 'fail';
    await tickAt(at(TUE, '07:00'));
    expect(guest.pushes()[1].notification).toEqual({
      title: 'Tuesday in Amsterdam',
      body: expect.stringContaining('80%'),
    });
  });

  test('with no forecast at all, nothing is sent until there is one', async () => {
    const guest = await subscribedGuest();
    forecastSource.fault = 'fail';
    await tickAt(at(MON, '07:00'), at(MON, '07:20'));
    expect(guest.pushes()).toEqual([]);
    forecastSource.reset();
    await tickAt(at(MON, '07:21'));
    expect(datesFor(guest)).toEqual([day(MON)]);
  });
});

describe('failures', () => {
  async function minutesTried(outcome) {
    const minutes = [];
    pushSender.reply = () => {
      minutes.push((app.clock.now() - at(MON, '07:00')) / MINUTE);
      return outcome;
    };
    await tickAt(...[0, 1, 2, 3, 4, 5, 9, 10, 11, 30].map((minute) => at(MON, '07:00') + minute * MINUTE));
    return minutes;
  }

  test('a passing failure is retried three times over ten minutes, then waits for the next day', async () => {
    const guest = await subscribedGuest();
    expect(await minutesTried({ status: 'transient', reason: '503' })).toEqual([0, 1, 4, 10]);
    await tickAt(at(TUE, '07:00'));
    expect(datesFor(guest).at(-1)).toBe(day(TUE));
  });

  test("a gateway's own wait is obeyed", async () => {
    await subscribedGuest();
    expect(await minutesTried({ status: 'transient', reason: '429', retryAfterMs: 5 * MINUTE })).toEqual([
      0, 5, 10, 30,
    ]);
  });

  test('a fault of ours is logged, not retried, and costs no token', async () => {
    const guest = await subscribedGuest();
    expect(await minutesTried({ status: 'fault', reason: 'BadTopic' })).toEqual([0]);
    await tickAt(at(TUE, '07:00'));
    expect(datesFor(guest)).toEqual([day(MON), day(TUE)]);
    expect(app.logged.join()).toContain('BadTopic');
    expect(app.logged.join()).not.toContain(guest.pushToken);
  });

  test('a retry is dropped once its schedule is turned off', async () => {
    const guest = await subscribedGuest();
    pushSender.reply = () => ({ status: 'transient', reason: '503' });
    await tickAt(at(MON, '07:00'));
    await save(guest, { enabled: false });
    await tickAt(at(MON, '07:01'));
    expect(guest.pushes()).toHaveLength(1);
  });

  test('another server repeats only what a stalled one had in flight, under the same collapse id', async () => {
    const [stalled, served] = [await subscribedGuest(), await subscribedGuest()];
    let release;
    pushSender.reply = ({ target }) =>
      target.token === stalled.pushToken && !release
        ? new Promise((resolve) => (release = resolve))
        : { status: 'sent' };
    const stalledTick = tickAt(at(MON, '07:00'));
    await vi.waitUntil(async () => (await schedulesOf(served))[0].lastSentAt, { timeout: 30_000 });

    for (const [time, count] of [
      ['07:01', 1],
      ['07:02', 2],
    ]) {
      app.clock.set(at(MON, time));
      await second.runJobs(TICK);
      expect(stalled.pushes()).toHaveLength(count);
    }
    release({ status: 'transient', reason: 'late' });
    await stalledTick;
    await tickAt(at(MON, '07:10'));
    expect(stalled.pushes().map(({ collapseId }) => collapseId)).toEqual(Array(2).fill(served.pushes()[0].collapseId));
    expect(served.pushes()).toHaveLength(1);
  });
});

describe('devices', () => {
  test('a changed token replaces the old one, and a token moves to the device that registers it', async () => {
    const before = await subscribedGuest();
    const after = await withPush(before);
    await subscribedGuest({ kind: 'tomorrow' }, { pushToken: before.pushToken });
    await withPush(await createGuest(app), { pushToken: before.pushToken });
    await tickAt(at(MON, '07:00'));
    expect([datesFor(before), datesFor(after)]).toEqual([[], [day(MON)]]);
  });

  test("a dead token is deleted, and takes a guest's device with it, but not an account's", async () => {
    const guest = await subscribedGuest();
    const user = await withPush(await signIn(app));
    await save(user);
    pushSender.reply = () => ({ status: 'dead_token' });
    await tickAt(at(MON, '07:00'), at(TUE, '07:00'));
    expect([datesFor(guest), datesFor(user)]).toEqual([[day(MON)], [day(MON)]]);
    expect([await statusFor(guest), await statusFor(user)]).toEqual([401, 200]);
  });

  test('a token registered again since it died is kept', async () => {
    const guest = await subscribedGuest();
    pushSender.reply = () => ({ status: 'dead_token', since: at(MON, '05:00') });
    await tickAt(at(MON, '07:00'), at(TUE, '07:00'));
    expect(guest.pushes()).toHaveLength(2);
  });

  test('an idle guest is forgotten after 30 days, and someone who only reads the push never is', async () => {
    const idle = [await createGuest(app), await subscribedGuest({ enabled: false })];
    const readers = [await subscribedGuest(), await withPush(await signIn(app))];
    await save(readers[1]);
    for (const [days, status] of [
      [29, 200],
      [31, 401],
      [364, 401],
    ]) {
      await tickAt(at(MON, '07:00') + days * DAY);
      await app.runJobs(TIDY);
      expect(await Promise.all(idle.map(statusFor))).toEqual([status, status]);
    }
    expect((await app.pool.query('select from deliveries')).rowCount).toBe(readers.length);
    await tickAt(app.clock.now() + DAY);
    expect(readers.map((reader) => reader.pushes().length)).toEqual([4, 4]);
  });

  test('tidying gets through more devices than one statement takes', async () => {
    await app.pool.query("insert into devices (signed_in_at) select '2020-01-01' from generate_series(1, 10010)");
    const { deviceId } = await createGuest(app);
    await app.runJobs(TIDY);
    expect((await app.pool.query('select id from devices')).rows).toEqual([{ id: deviceId }]);
  });
});

test.each([
  ['never comes', '2027-03-28'],
  ['comes twice', '2027-10-31'],
])('two servers ticking together deliver once to each recipient when 02:30 %s', async (_case, date) => {
  await startOver(`${addDays(date, -1)}T22:00Z`);
  const phone = await withPush(await signIn(app), { platform: 'ios' });
  const browser = await withPush(await signIn(app, phone.email), { platform: 'web' });
  await save(phone, { localTime: '02:30', channels: ['push', 'email'] });
  for (const time of ['00:00', '00:30', '01:00', '01:30', '02:00', '02:30']) {
    app.clock.set(`${date}T${time}Z`);
    await Promise.all([app.runJobs(TICK), second.runJobs(TICK)]);
  }
  const mails = [app, second].flatMap(({ adapters }) => adapters.mailer.sent.filter(({ to }) => to === phone.email));
  expect([datesFor(phone), datesFor(browser), mails.length]).toEqual([[date], [date], 1]);
});
