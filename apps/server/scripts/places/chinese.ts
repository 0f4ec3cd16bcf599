import { join } from 'node:path';
import { readRows } from './rows';

type Table = Map<string, string>;

/** OpenCC's first choice for these suits prose. In names they stay: 馬德里, 台北, 塔什干. */
const SAME_IN_NAMES = '里干台托于范朴斗岳游郁咸涂余姜后丑征占采';

const convert = (text: string, table: Table) => Array.from(text, (sign) => table.get(sign) ?? sign).join('');

/** Conversions between ways of writing Chinese characters, from OpenCC's dictionaries in a folder. */
export async function readChinese(folder: string) {
  async function readTable(name: string): Promise<Table> {
    const rows = await readRows(join(folder, `${name}.txt`));
    return new Map(rows.map(([from = '', choices = '']) => [from, choices.replace(/ .*/, '')]));
  }
  const simplified = await readTable('TSCharacters');
  const traditional = await readTable('STCharacters');
  const taiwanese = await readTable('TWVariants');
  const unJapanese = new Map([...(await readTable('JPVariants'))].map(([chinese, japanese]) => [japanese, chinese]));
  for (const sign of SAME_IN_NAMES) traditional.delete(sign);
  // Few fonts have the characters beyond the Basic Multilingual Plane.
  for (const [from, to] of simplified) if (from === to || (from + to).length > 2) simplified.delete(from);

  return {
    simplified,
    toSimplified: (text: string) => convert(text, simplified),
    toTraditional: (text: string) => convert(convert(text, traditional), taiwanese),
    fromJapanese: (text: string) => convert(text, unJapanese),
  };
}
export type Chinese = Awaited<ReturnType<typeof readChinese>>;
