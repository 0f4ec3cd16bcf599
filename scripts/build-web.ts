import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildServiceWorker } from './build-service-worker';
import { MOBILE, QUIET_EXPO, run } from './run';

/** Babel and React make much short-lived garbage, which a larger nursery collects less often. */
export const FEWER_COLLECTIONS = { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64` };

export const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };

/** Shrinking takes most of the time, on one core, and Metro caches none of it. */
export async function exportWeb(folder: string, { shrink = true } = {}): Promise<void> {
  // The source maps tell the service worker's build which scripts belong to which language.
  const options = ['--platform', 'web', '--source-maps', '--output-dir', folder];
  await run('expo', ['export', ...options, ...(shrink ? [] : ['--no-minify'])], {
    cwd: MOBILE,
    env: { ...QUIET_EXPO, ...FEWER_COLLECTIONS, ...(shrink && TREE_SHAKING) },
  });
  await buildServiceWorker(folder);
}

/** Compresses each text file once, so that the server never has to. */
export async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|html|json|svg)$/.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    }),
  );
}
