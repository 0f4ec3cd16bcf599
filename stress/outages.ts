import { MINUTE } from '@weather/core';
import { EVERY_PROVIDER } from '../bench/forecast/providers';
import { isOk, slowestOf, statusOf } from './callers';
import { startMixedLoad } from './mixed-load';
import { startSummaryRush } from './summaries';
import { countBy, eventually, verify } from './verify';

const NEEDS_DATABASE = ['signIn', 'savePlace', 'saveSchedule'];

/** All is answered but the `affected` kinds, which get a 503. Some must, or the fault was never felt. */
async function verifyAnswers(claim, promised, affected = []) {
  const replies = await Promise.all(promised);
  const failed = replies.filter((reply) => !isOk(reply));
  const spared = replies.filter(({ kind }) => !affected.includes(kind));
  const slowest = slowestOf(spared);
  const wasFelt = affected.every((kind) => failed.some((reply) => reply.kind === kind));
  verify(claim, wasFelt && spared.every(isOk) && failed.every(({ status }) => status === 503), {
    answered: replies.length - failed.length,
    slowest: `${slowest.kind} ${slowest.ms} ms`,
    ...countBy(failed, ({ kind, status }) => `${kind} ${status}`),
  });
}

async function verifyRecovery(claim, load) {
  const since = Date.now();
  const recovered = await eventually(2 * MINUTE, async () => (await Promise.all(await load.during(2))).every(isOk));
  verify(claim, recovered, `within ${Math.ceil((Date.now() - since) / 1000)} s`);
}

async function providerOutages({ providers }, load) {
  providers.hanging = ['forecast'];
  await verifyAnswers('with the first source hanging, all is answered', await load.during(6));
  Object.assign(providers, { hanging: [], failing: EVERY_PROVIDER });
  await verifyAnswers('with every provider failing, all but new places is', await load.during(4), ['newForecast']);
  providers.failing = [];
  await verifyRecovery('new places are answered again', load);
}

async function databaseOutages(fleet, load) {
  const { servers, databaseRelay, smtpRelay } = fleet;
  const rush = await startSummaryRush(fleet);
  await rush.reaches(0.1);
  await servers.pop().stop('SIGKILL');
  await rush.reaches(0.2);
  databaseRelay.cut();
  verify('a server is killed and the connections are cut amid a rush of summaries', rush.isUnderWay());

  const keepAnswering = 'forecasts, places and chat keep answering';
  await verifyAnswers(`with the database cut off, ${keepAnswering}`, await load.during(12), NEEDS_DATABASE);
  databaseRelay.restore();
  smtpRelay.restore();
  await verifyRecovery('everything recovers with no restart', load);

  databaseRelay.silence();
  await verifyAnswers(`with the database silent, ${keepAnswering}`, await load.during(8), NEEDS_DATABASE);
  databaseRelay.restore();
  await verifyRecovery('everything recovers with no restart', load);
}

export async function outages(fleet) {
  const load = await startMixedLoad(fleet);
  await verifyAnswers('with nothing wrong, all is answered', await load.during(3));
  await providerOutages(fleet, load);
  fleet.smtpRelay.cut();
  await verifyAnswers('with SMTP down, all but mailing a code is answered', await load.during(4), ['signIn']);
  await databaseOutages(fleet, load);

  const statuses = countBy(await load.stop(), statusOf);
  verify('no request met a 500 or hung', !statuses[500] && !statuses.hung, statuses);
  let kept = 0;
  for (const isKeptBy of load.acknowledged) if (await isKeptBy(fleet.servers[0])) kept++;
  verify(
    'no acknowledged write is lost',
    kept === load.acknowledged.length,
    `${kept} of ${load.acknowledged.length} kept`,
  );
}
