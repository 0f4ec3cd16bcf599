import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import server from '../apps/server/package.json';
import root from '../package.json';
import { lockfileFor } from './production-lock';
import { ROOT } from './run';

const SERVER = join(ROOT, 'apps/server');

const { name, version, engines } = root;
const scripts = { start: 'exec node server/main.js', 'import-webcams': 'node server/import-webcams.js' };
const dependencies = Object.fromEntries(
  Object.entries(server.dependencies).filter(([library]) => !library.startsWith('@weather/')),
);
export const manifest = { name, version, private: true, type: 'module', engines, scripts, dependencies };

const writeJson = (path: string, value: object) => writeFile(path, `${JSON.stringify(value, null, 2)}\n`);

/** Our own packages are bundled in. The libraries stay outside, named in the folder's own package.json. */
export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: [join(SERVER, 'src/main.ts'), join(SERVER, 'src/import-webcams.ts')],
    outdir: join(folder, 'server'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
  });
  await cp(join(SERVER, 'data'), join(folder, 'data'), { recursive: true });
  await writeJson(join(folder, 'package.json'), manifest);
  await writeJson(join(folder, 'package-lock.json'), await lockfileFor(manifest));
}
