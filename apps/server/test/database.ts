import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../dev/databases';

/** An empty database of its own. */
export async function createTestDatabase() {
  const name = `weather_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
