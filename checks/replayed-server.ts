import { createTestDatabase } from '../apps/server/test/database';
import { startProductionServer } from '../apps/server/test/production-server';
import { startReplay } from './reference';

/** The production server on a database of its own, asking the recorded providers. `faults` makes those fail. */
export async function startReplayedServer(env?) {
  const [replay, database] = await Promise.all([startReplay(), createTestDatabase()]);
  const server = await startProductionServer({ ...replay.env, DATABASE_URL: database.url, ...env });
  return {
    ...server,
    faults: replay.faults,
    async stop() {
      replay.close();
      await server.stop();
      await database.drop();
    },
  };
}
