import { pathFor } from '../apps/server/test/weather/towns';
import { atOnce, call, isOk, somewhereNew, statusOf } from './callers';
import { countBy, eventually, verify } from './verify';

const IN_FLIGHT = 4;
const PERSONAL = /@example\.com|2001:db8|52\.37|rain tomorrow|Bearer/;

export async function shutdown({ servers: [server], providers }) {
  Object.assign(providers, { calls: 0, delayMs: 2000 });
  const asking = atOnce(IN_FLIGHT, () => call(server, 'GET', pathFor('forecast', somewhereNew())));
  await eventually(10_000, () => providers.calls >= IN_FLIGHT, 10);
  const [exitCode, replies] = await Promise.all([server.stop('SIGTERM'), asking]);

  verify('requests that were waiting on a provider are finished', replies.every(isOk), countBy(replies, statusOf));
  verify('the server then ends cleanly', exitCode === 0, `exit code ${exitCode}`);
  const lines = server.output().trim().split('\n');
  verify('its whole log holds nothing personal', !lines.some((line) => PERSONAL.test(line)), `${lines.length} lines`);
}
