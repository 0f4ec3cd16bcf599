import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { runEntry } from '../apps/server/src/platform/startup';
import { buildServer } from './build-server';
import { exportWeb, precompress } from './build-web';
import { ROOT } from './run';

await runEntry(async () => {
  const folder = join(ROOT, 'dist');
  await rm(folder, { recursive: true, force: true });
  await buildServer(folder);
  await exportWeb(join(folder, 'web'));
  await precompress(join(folder, 'web'));
});
