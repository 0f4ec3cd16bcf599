import { MINUTE } from '@weather/core';
import { TICK } from '../apps/server/src/features/summaries/scheduler/jobs';
import { scatteredTowns, storeManySchedules } from '../apps/server/test/many-schedules';
import { eventually, verify } from './verify';

const READERS = 6000;
const CARRIERS = ['email', ...Array(10).fill('ios'), ...Array(9).fill('android')];
const PUSH_READERS = READERS * (1 - 1 / CARRIERS.length);
const READER_ADDRESS = /^\d+@/;

/** The reader of each summary that has arrived. */
const arrivals = ({ gateways, smtp }) => [
  ...[...gateways.ios.pushes, ...gateways.android.pushes].map(({ token }) => token),
  ...smtp.mails.map(({ envelope }) => envelope.to[0]).filter((address) => READER_ADDRESS.test(address)),
];

/** Makes the summaries due, and brings the minute's tick forward. Later ticks are the servers' own. */
export async function startSummaryRush(fleet) {
  const dueAt = Math.floor(Date.now() / MINUTE) * MINUTE;
  await storeManySchedules(fleet.pool, { count: READERS, towns: scatteredTowns(10), dueAt, carriers: CARRIERS });
  await fleet.pool.query('select graphile_worker.add_job($1)', [TICK]);
  return {
    reaches: (share) => eventually(MINUTE, () => arrivals(fleet).length >= READERS * share, 5),
    isUnderWay: () => arrivals(fleet).length > 0 && arrivals(fleet).length < PUSH_READERS,
  };
}

/** What the killed server held comes free when its lease ends, and goes out at the tick after that. */
export async function allSummariesArrive(fleet) {
  const reached = () => new Set(arrivals(fleet)).size;
  const allArrived = await eventually(4 * MINUTE, () => reached() === READERS);
  verify(
    'no summary is lost',
    allArrived,
    `${reached()} of ${READERS}, ${arrivals(fleet).length - reached()} sent twice`,
  );
}
