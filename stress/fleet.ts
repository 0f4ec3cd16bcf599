import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../apps/server/src/platform/database';
import { createLog } from '../apps/server/src/platform/log';
import { createTestDatabase } from '../apps/server/test/database';
import { startGateways } from '../apps/server/test/gateways';
import { LOOPBACK_CA } from '../apps/server/test/gateways/loopback-tls';
import { startProductionServer } from '../apps/server/test/production-server';
import { startDatabaseRelay, startRelay } from '../apps/server/test/relay';
import { startSmtp } from '../apps/server/test/smtp';
import { startProviders } from '../bench/forecast/providers';

/** Two production servers with their default limits, on a database of their own. All that they call is on loopback. */
export async function startFleet() {
  const database = await createTestDatabase();
  const [providers, smtp, gateways] = await Promise.all([startProviders(), startSmtp(), startGateways()]);
  const databaseRelay = await startDatabaseRelay(database.url);
  const smtpRelay = await startRelay({ host: '127.0.0.1', port: smtp.port });
  const folder = await mkdtemp(join(tmpdir(), 'weather-'));
  const env = {
    ...providers.env,
    ...gateways.env,
    DATABASE_URL: databaseRelay.url,
    SMTP_URL: `smtp://${smtpRelay.host}`,
    // The free plan's day without its minute, whose end would decide which source an outage meets.
    OPEN_METEO_CALLS_PER_DAY: '9600',
    TRUST_PROXY: '127.0.0.1',
    NODE_EXTRA_CA_CERTS: join(folder, 'loopback.pem'),
  };
  await writeFile(env.NODE_EXTRA_CA_CERTS, LOOPBACK_CA);
  const servers = await Promise.all([startProductionServer(env), startProductionServer(env)]);
  const { pool } = openDatabase(database.url, createLog('silent'));
  const services = { providers, smtp, gateways, databaseRelay, smtpRelay };

  async function close() {
    await Promise.all([pool.end(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await Promise.all(Object.values(services).map((service) => service.close()));
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  }
  return { servers, pool, ...services, close };
}
