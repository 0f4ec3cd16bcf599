import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { runEntry, StartupError } from '../apps/server/src/platform/startup';
import { run } from './run';

await runEntry(async () => {
  const [folder, ...filters] = process.argv.slice(2);
  if (!folder) throw new StartupError('Name the reference folder: npm run checks -- <folder> [check]');
  const guard = pathToFileURL(resolve(folder, 'tools/loopback-only.mjs'));
  await run('vitest', ['run', '--root', '.', '--config', 'checks/vitest.config.ts', ...filters], {
    env: { REFERENCE_FOLDER: resolve(folder), NODE_OPTIONS: `--import ${guard}` },
  });
});
