import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** A path inside the reference folder that `npm run checks` was given. */
export const referencePath = (...parts) => resolve(process.env.REFERENCE_FOLDER, ...parts);

export const readReferenceJson = (...parts) => JSON.parse(readFileSync(referencePath(...parts), 'utf8'));

/** Serves the recorded providers on loopback. */
export async function startReplay() {
  const tool = await import(pathToFileURL(referencePath('tools/replay-weather.mjs')).href);
  return tool.startReplay();
}
