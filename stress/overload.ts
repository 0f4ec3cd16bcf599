import { CHAT_LIMITS } from '@weather/core';
import { median, residentMegabytes } from '../bench/support/measure';
import { atOnce, call, isOk, QUESTION, slowestOf, statusOf } from './callers';
import { flood } from './flood';
import { countBy, verify } from './verify';

const FLOOD_SECONDS = 30;
const QUICK_MS = 1000;
const LEVEL = 1.15;

/** The longest conversation that chat takes, since one machine cannot send ten times the cheaper requests. */
const LONG_TURN = 'Will it be warmer and less windy on Saturday morning than on Sunday evening? '.repeat(6);
const CHAT = {
  path: '/chat',
  body: Buffer.from(
    JSON.stringify({ ...QUESTION, history: Array(CHAT_LIMITS.history).fill({ role: 'user', text: LONG_TURN }) }),
  ),
};

async function capacityOf(server) {
  const { replies, seconds } = await flood(server, { ...CHAT, perSecond: 1e6, seconds: 4, mostConnections: 64 });
  return Math.round(replies.filter(isOk).length / seconds);
}

async function floodWhileWatching(server, perSecond) {
  const [megabytes, probes] = [[], []];
  const watch = setInterval(() => {
    megabytes.push(Math.round(residentMegabytes(server.pid)));
    probes.push(call(server, 'GET', '/health'));
  }, 1000);
  const result = await flood(server, { ...CHAT, perSecond, seconds: FLOOD_SECONDS, mostConnections: 3000 });
  clearInterval(watch);
  return { ...result, megabytes, probes: await Promise.all(probes) };
}

const medianMsOf = (replies) => Math.round(median(replies.map(({ ms }) => ms)));

export async function overload({ servers: [server] }) {
  const burst = await atOnce(1000, () => call(server, 'POST', '/chat', { body: QUESTION }));
  verify('1,000 simultaneous questions are all answered', burst.every(isOk), countBy(burst, statusOf));

  const capacity = await capacityOf(server);
  const { replies, unanswered, seconds, megabytes, probes } = await floodWhileWatching(server, capacity * 10);
  const answered = replies.filter(isOk);
  const refused = replies.filter(({ status, saysWhen }) => [429, 503].includes(status) && saysWhen);
  console.log(`  It carries ${capacity} a second, and was sent ${Math.round(replies.length / FLOOD_SECONDS)}.`);

  verify(
    'each request is answered, or refused with Retry-After',
    unanswered === 0 && answered.length + refused.length === replies.length,
    { ...countBy(replies, statusOf), unanswered },
  );
  verify('refusals are quick', medianMsOf(refused) < QUICK_MS, `median ${medianMsOf(refused)} ms`);
  const goodRate = Math.round(answered.length / seconds);
  verify('it goes on working', goodRate > capacity / 4, `${goodRate} a second, median ${medianMsOf(answered)} ms`);
  verify(
    '/health is answered',
    probes.every(isOk),
    `median ${medianMsOf(probes)} ms, slowest ${slowestOf(probes).ms} ms`,
  );
  const half = FLOOD_SECONDS / 2;
  const [early, late] = [megabytes.slice(0, half), megabytes.slice(half)].map((part) => Math.max(...part));
  verify(
    'memory stays level',
    late <= early * LEVEL,
    `at most ${early} MB in the first half, ${late} MB in the second`,
  );
  verify('afterwards it answers at once', isOk(await call(server, 'POST', '/chat', { body: QUESTION })));
}
