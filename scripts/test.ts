import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { onDatabaseServer } from '../apps/server/dev/databases';
import { runEntry } from '../apps/server/src/platform/startup';
import { exportWeb } from './build-web';
import { findChromium } from './chromium';
import { MOBILE, ROOT, run } from './run';

const BUILD_FOLDER = join(ROOT, '.cache/test-build');

await runEntry(async () => {
  findChromium();
  await onDatabaseServer((client) => client.query('select 1'));

  await run('vitest', ['run']);
  await run('jest', [], { cwd: MOBILE });
  await rm(BUILD_FOLDER, { recursive: true, force: true });
  await exportWeb(join(BUILD_FOLDER, 'web'));
  await run('playwright', ['test'], { env: { BUILD_FOLDER } });
});
