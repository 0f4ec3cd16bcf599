import { randomBytes } from 'node:crypto';
import { TICK } from '../src/features/summaries/scheduler/jobs';
import { createGuest } from './sign-in';

export const TOWN_IDS = { amsterdam: '2759794', berlin: '2950159', lisbon: '2267057', newYork: '5128581' };

export const scheduleEdit = (now, changes?) => ({
  enabled: true,
  localTime: '07:00',
  channels: ['push'],
  placeId: TOWN_IDS.amsterdam,
  lang: 'en',
  units: 'metric',
  updatedAt: new Date(now).toISOString(),
  ...changes,
});

/** What tests of summaries do to a test app. */
export function summariesOn(app) {
  function save({ token }, { kind = 'today', ...changes } = {}) {
    // Stamped just ahead, so that it is the latest edit though the clock stands still.
    return app.request('PUT', `/schedules/${kind}`, { token, body: scheduleEdit(app.clock.now() + 1, changes) });
  }

  /** Gives the device with its `pushToken`, and `pushes()` for what the fake sender was handed for it. */
  async function withPush(device, { platform = 'android', pushToken = randomBytes(16).toString('hex') } = {}) {
    const response = await app.request('PUT', '/push-token', {
      token: device.token,
      body: { platform, token: pushToken },
    });
    if (response.statusCode !== 204) throw new Error(response.body);
    const pushes = () => app.adapters.pushSender.handed.filter(({ target }) => target.token === pushToken);
    return { ...device, pushToken, pushes };
  }

  return {
    save,
    withPush,
    schedulesOf: async ({ token }) => (await app.request('GET', '/schedules', { token })).json(),
    async subscribedGuest(changes?, push?) {
      const guest = await withPush(await createGuest(app), push);
      await save(guest, changes);
      return guest;
    },
    async tickAt(...times) {
      for (const time of times) {
        app.clock.set(time);
        await app.runJobs(TICK);
      }
    },
    /** Leaves no reader from an earlier test. */
    async startOver(time) {
      await app.pool.query('delete from accounts; delete from devices');
      app.clock.set(time);
    },
  };
}
