import { DAY } from '@weather/core';
import type { Jobs } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { within } from '../../platform/within';
import type { WarningSource } from './source';

const POLLED_FOR_MS = DAY;
/** After this the next feed is begun, so that one slow country does not make the others late. */
const TURN_MS = 5000;

type Renew = (source: WarningSource, feed: string) => Promise<unknown>;

/** Keeps a large feed fresh for a day after someone has had to wait for it. */
export function createPolling({ db, now, log }: Platform, sources: WarningSource[], renew: Renew) {
  function begin(source: WarningSource, feed: string) {
    const asked = { asked_at: new Date(now()) };
    db.insertInto('warning_feeds')
      .values({ source: source.terms.name, feed, ...asked })
      .onConflict((conflict) => conflict.columns(['source', 'feed']).doUpdateSet(asked))
      .execute()
      .catch((err) => log.warn({ err }, 'A warning feed could not be listed for polling'));
  }

  async function poll() {
    await db
      .deleteFrom('warning_feeds')
      .where('asked_at', '<', new Date(now() - POLLED_FOR_MS))
      .execute();
    for (const row of await db.selectFrom('warning_feeds').selectAll().orderBy('feed').execute()) {
      const source = sources.find(({ terms }) => terms.name === row.source);
      if (source) await within(TURN_MS, renew(source, row.feed));
    }
  }

  const jobs: Jobs = {
    tasks: { poll_warning_feeds: poll },
    cron: [
      { task: 'poll_warning_feeds', match: '*/5 * * * *', options: { maxAttempts: 1, jobKey: 'poll_warning_feeds' } },
    ],
  };
  return { begin, jobs };
}
