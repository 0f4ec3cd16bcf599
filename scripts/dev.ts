import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import * as v from 'valibot';
import { ensureDatabase } from '../apps/server/dev/databases';
import { portSetting } from '../apps/server/src/platform/setting-types';
import { explainListenFailure, parseSettings, runEntry } from '../apps/server/src/platform/startup';
import { MOBILE, QUIET_EXPO, ROOT } from './run';

const PortsSchema = v.object({
  PORT: v.optional(portSetting, '3000'),
  APP_PORT: v.optional(portSetting, '8081'),
  INBOX_PORT: v.optional(portSetting, '1080'),
  INBOX_SMTP_PORT: v.optional(portSetting, '1025'),
});

async function requireFreePort(setting: string, port: number) {
  const probe = createServer().listen(port, 'localhost');
  await once(probe, 'listening').catch((error) => {
    throw explainListenFailure(error, port, setting);
  });
  await once(probe.close(), 'close');
}

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

await runEntry(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { lan: { type: 'boolean' } } });
  const [entry] = positionals;
  const ports = parseSettings(PortsSchema, process.env);
  for (const [setting, port] of Object.entries(ports)) await requireFreePort(setting, port);

  const serverSettings = {
    ...ports,
    DATABASE_URL: await ensureDatabase('weather_dev'),
    PUBLIC_URL: `http://localhost:${ports.APP_PORT}`,
    APP_SECRET: 'a secret that only the dev server uses',
    HOST: values.lan ? '0.0.0.0' : '127.0.0.1',
  };
  console.log(`
  App              ${serverSettings.PUBLIC_URL}
  Server           http://localhost:${ports.PORT}
  Mail and pushes  http://localhost:${ports.INBOX_PORT}
  Expo Go          ${values.lan ? `exp://${lanAddress()}:${ports.APP_PORT}` : 'start with "-- --lan" to reach it from a phone'}
`);

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `tsx watch --clear-screen=false apps/server/dev/${entry}.ts`,
        cwd: ROOT,
        env: serverSettings,
      },
      {
        name: 'app',
        command: `expo start dev --port ${ports.APP_PORT} ${values.lan ? '--lan' : '--localhost'}`,
        cwd: MOBILE,
        env: { ...QUIET_EXPO, EXPO_PUBLIC_API_PORT: ports.PORT },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  // Whichever of the two ended first has already said why.
  await result.catch(() => process.exit(1));
});
