import { DAY, routes } from '@weather/core';
import type { Jobs } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { lockAccount } from '../accounts';
import { mergePlaces, readPlaces } from './saved-places';
import { mergeSettings, readSettings } from './synced-settings';

const FORGET_REMOVALS = 'forget_removed_places';
/** As long as a device can stay signed in without being heard from. */
const REMOVAL_KEPT_MS = 90 * DAY;

export function createSync({ api, db, now }: Platform) {
  api.handle(routes.sync, async ({ caller: { userId }, body }) => {
    if (!body.settings && body.places.length === 0) {
      const [settings, places] = await Promise.all([readSettings(db, userId), readPlaces(db, userId)]);
      return { settings, places };
    }
    return db.transaction().execute(async (transaction) => {
      await lockAccount(transaction, userId);
      if (body.settings) await mergeSettings(transaction, userId, body.settings, now());
      const places = await mergePlaces(transaction, userId, body.places, now());
      return { settings: await readSettings(transaction, userId), places };
    });
  });

  async function forgetRemovals() {
    await db
      .deleteFrom('saved_places')
      .where('removed', '=', true)
      .where('updated_at', '<', new Date(now() - REMOVAL_KEPT_MS))
      .execute();
  }

  const jobs: Jobs = {
    tasks: { [FORGET_REMOVALS]: forgetRemovals },
    cron: [{ task: FORGET_REMOVALS, match: '23 3 * * *' }],
  };
  return { jobs };
}
