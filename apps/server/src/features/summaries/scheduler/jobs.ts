import type { JobHelpers } from 'graphile-worker';
import type { Jobs } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import type { Courier } from '../courier';
import type { SummaryNeeds } from '../needs';
import type { Carrier } from '../tables';
import type { Writer } from '../writer';
import { enterDueSchedules } from './due-schedules';
import { fetchAhead } from './fetch-ahead';
import { createLane } from './lane';
import { CARRIERS, carriersWithWork } from './ledger';
import { forgetIdleDevices, trimLedger } from './tidy';

export const TICK = 'summaries-tick';
export const FETCH_AHEAD = 'summaries-fetch-ahead';
export const TIDY = 'summaries-tidy';
const sendTask = (carrier: Carrier) => `summaries-send-${carrier}`;

/**
 * Each job does one batch and queues the next, which any server may take. The jobs only wake servers up:
 * what is still to do stands in the tables, so the next tick picks up whatever a lost job left.
 */
export function createSchedulerJobs(platform: Platform, needs: SummaryNeeds, writer: Writer, courier: Courier): Jobs {
  const { db, now, metrics } = platform;
  const attempts = metrics.counter('summary_attempts', 'Attempts at delivering a summary', ['carrier', 'outcome']);
  const lanes = CARRIERS.map((carrier) => ({
    carrier,
    ...createLane(platform, { writer, courier, attempts }, carrier),
  }));
  const queueSend = ({ addJob }: JobHelpers, carrier: Carrier) => addJob(sendTask(carrier), {}, { flags: [carrier] });

  const tasks: Jobs['tasks'] = {
    async [TICK](_payload, helpers) {
      await enterDueSchedules(db, now(), () => helpers.addJob(TICK, {}));
      for (const carrier of await carriersWithWork(db, now())) await queueSend(helpers, carrier);
    },
    [FETCH_AHEAD]: (_payload, { abortSignal }) => fetchAhead(platform, needs, abortSignal),
    async [TIDY]() {
      await trimLedger(db, now());
      await forgetIdleDevices(db, now());
    },
  };
  for (const { carrier, sendBatch } of lanes)
    tasks[sendTask(carrier)] = (_payload, helpers) => sendBatch(() => queueSend(helpers, carrier), helpers.abortSignal);

  return {
    tasks,
    cron: [
      { task: TICK, match: '* * * * *' },
      { task: FETCH_AHEAD, match: '* * * * *' },
      { task: TIDY, match: '23 2 * * *' },
    ],
    refusedFlags: () => lanes.filter((lane) => lane.isBusy()).map((lane) => lane.carrier),
  };
}
