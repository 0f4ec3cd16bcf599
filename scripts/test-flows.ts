import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runEntry } from '../apps/server/src/platform/startup';
import { exportWeb } from './build-web';
import { ROOT, run } from './run';

const BUILD_FOLDER = join(ROOT, '.cache/test-build');

await runEntry(async () => {
  await rm(BUILD_FOLDER, { recursive: true, force: true });
  await exportWeb(join(BUILD_FOLDER, 'web'), { shrink: false });
  await run('playwright', ['test', ...process.argv.slice(2)], { env: { BUILD_FOLDER } });
});
