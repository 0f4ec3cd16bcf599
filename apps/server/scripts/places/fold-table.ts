import { writeFile } from 'node:fs/promises';
import type { Chinese } from './chinese';

const FILE = new URL('../../../../packages/core/src/text/simplified-pairs.ts', import.meta.url);
const PAIRS_PER_LINE = 28;
const GB2312 = { firstRow: 0xb0, lastRow: 0xf7, firstCell: 0xa1, lastCell: 0xfe };

/** The 6,763 characters of everyday Simplified Chinese. */
function commonCharacters(): Set<string> {
  const bytes: number[] = [];
  for (let row = GB2312.firstRow; row <= GB2312.lastRow; row++) {
    for (let cell = GB2312.firstCell; cell <= GB2312.lastCell; cell++) bytes.push(row, cell);
  }
  return new Set(new TextDecoder('gb2312').decode(Uint8Array.from(bytes)));
}

/** Writes the table by which core's `fold` simplifies. The phone loads it, so rare characters are left out. */
export async function writeFoldTable({ simplified }: Chinese): Promise<void> {
  const common = commonCharacters();
  const pairs = [...simplified].filter(([, to]) => common.has(to) && !simplified.has(to));
  const lines =
    pairs
      .flat()
      .join('')
      .match(new RegExp(`.{1,${2 * PAIRS_PER_LINE}}`, 'g')) ?? [];
  const source = [
    '// Written by `npm run places` from TSCharacters.txt of OpenCC (https://github.com/BYVoid/OpenCC),',
    '// by Carbo Kuo and contributors, under the Apache License 2.0.',
    '',
    '/** Each Traditional character is followed by its Simplified form. */',
    'export const SIMPLIFIED_PAIRS = `',
    ...lines,
    '`;',
    '',
  ];
  await writeFile(FILE, source.join('\n'));
}
