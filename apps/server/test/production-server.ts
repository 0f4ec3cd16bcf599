import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { freePort } from './loopback';
import { TEST_SECRET } from './test-app';

const built = process.env.BUILD_FOLDER ?? resolve(import.meta.dirname, '../../../dist');

/** Every outside address, to be pointed at a closed loopback port unless the caller serves it. */
const OUTSIDE_ADDRESSES = [
  'OPEN_METEO_URL',
  'OPEN_METEO_AIR_URL',
  'MET_NORWAY_URL',
  'NWS_URL',
  'ENVIRONMENT_CANADA_URL',
  'METEOALARM_URL',
  'METEOALARM_REGIONS_URL',
  'METEOALARM_ALIASES_URL',
];

/** Runs what `npm run build` made as a process of its own. `env` needs a `DATABASE_URL`. */
export async function startProductionServer(env) {
  const [port, closedPort] = await Promise.all([freePort(), freePort()]);
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, [resolve(built, 'server/main.js')], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      NODE_OPTIONS: process.env.NODE_OPTIONS,
      ...Object.fromEntries(OUTSIDE_ADDRESSES.map((name) => [name, `http://127.0.0.1:${closedPort}`])),
      WEBCAM_OPERATORS: 'none',
      PORT: String(port),
      PUBLIC_URL: url,
      APP_SECRET: TEST_SECRET,
      ...env,
    },
  });
  const exited = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  exited.then(() => process.off('exit', killChild));

  let output = '';
  await new Promise((listening, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (String(chunk).includes('Listening on')) listening();
      });
    }
    exited.then(() => failed(new Error(`The server did not start: ${output}`)));
  });
  return {
    url,
    port,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return code;
    },
  };
}
