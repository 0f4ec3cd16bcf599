import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { matchLang } from '@weather/core';

const ENDING = '.jsonl.gz';

/** The folder's sets that are in one of our languages, each with its rows of that split. */
export function readSets(folder, { split, lang: onlyLang }) {
  const files = existsSync(folder) ? readdirSync(folder).filter((file) => file.endsWith(ENDING)) : [];
  return files.flatMap((file) => {
    const name = file.slice(0, -ENDING.length);
    const lang = matchLang(name.split('.').at(-1));
    if (!lang || (onlyLang && lang !== matchLang(onlyLang))) return [];
    const lines = gunzipSync(readFileSync(join(folder, file)))
      .toString()
      .split('\n')
      .filter(Boolean);
    const rows = lines.map((line) => JSON.parse(line)).filter((row) => row.split === split);
    return rows.length > 0 ? [{ name, lang, rows }] : [];
  });
}
