import concurrently from 'concurrently';
import { onDatabaseServer } from '../apps/server/dev/databases';
import { runEntry, StartupError } from '../apps/server/src/platform/startup';
import { FEWER_COLLECTIONS } from './build-web';
import { findChromium } from './chromium';
import { MOBILE, ROOT } from './run';

const SUITES = [
  { name: 'packages and server', command: 'vitest run' },
  { name: 'screens', command: 'jest', cwd: MOBILE, env: FEWER_COLLECTIONS },
  { name: 'flows', command: 'tsx scripts/test-flows.ts' },
];

await runEntry(async () => {
  findChromium();
  await onDatabaseServer((client) => client.query('select 1'));

  // Side by side, since on a small machine each keeps only one core busy.
  await concurrently(SUITES, { cwd: ROOT, group: true, timings: true }).result.catch(() => {
    throw new StartupError('Tests failed. The table above says in which suite.');
  });
});
