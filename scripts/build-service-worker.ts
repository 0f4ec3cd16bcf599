import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { LANGS } from '@weather/core';
import { build } from 'esbuild';
import { MOBILE } from './run';

const NOT_FOR_THE_PAGE = /\.map$|^(metadata\.json|service-worker\.js)$/;
const HASH_IN_NAME = /[0-9a-f]{32}/;
const LANGUAGE_FOLDER = new RegExp(`packages/languages/src/(${LANGS.join('|')})/`);

/** The language of a script that holds none of the app's code and one language's data. */
async function languageOf(script: string): Promise<string | undefined> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${script}.map`, 'utf8'));
  const [lang, ...others] = new Set(sources.flatMap((source) => LANGUAGE_FOLDER.exec(source)?.[1] ?? []));
  return others.length === 0 && !sources.some((source) => source.includes('apps/mobile/')) ? lang : undefined;
}

async function describe(folder: string, name: string) {
  const path = join(folder, name);
  const hash = createHash('sha256').update(await readFile(path));
  return {
    url: `/${name}`,
    revision: HASH_IN_NAME.test(name) ? null : hash.digest('base64url'),
    lang: name.endsWith('.js') ? await languageOf(path) : undefined,
  };
}

/** The worker lists the release's files, so any change to them makes browsers install it anew. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const names = entries
    .filter((entry) => entry.isFile() && !NOT_FOR_THE_PAGE.test(entry.name))
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
  const files = await Promise.all(names.sort().map((name) => describe(folder, name)));
  await build({
    entryPoints: [join(MOBILE, 'service-worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(files) },
  });
}
