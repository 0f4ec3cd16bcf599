import type { Script } from '@weather/languages/assistant/lexicon';
import type { PlainText } from './normalise';

const RANGES: [script: Script, first: number, last: number][] = [
  ['latin', 0x61, 0x7a],
  ['latin', 0xc0, 0x2af],
  ['cyrillic', 0x400, 0x52f],
  ['arabic', 0x600, 0x77f],
  ['devanagari', 0x900, 0x97f],
  ['kana', 0x3005, 0x30ff],
  ['han', 0x3400, 0x9fff],
  ['hangul', 0xac00, 0xd7af],
  ['hangul', 0x1100, 0x11ff],
];
const FIRST_OTHER_LETTER = 0x370;

export type ScriptCounts = ReadonlyMap<Script | 'other', number>;
const NO_LETTERS: ScriptCounts = new Map();
const LATIN_ONLY: ScriptCounts = new Map([['latin', 1]]);

function scriptOf(code: number): Script | 'other' | undefined {
  for (const range of RANGES) if (code >= range[1] && code <= range[2]) return range[0];
  return code >= FIRST_OTHER_LETTER ? 'other' : undefined;
}

/** How many letters of each script the text holds. Of Latin ones, only whether it holds any matters. */
export function countScripts({ plain, typed, origins }: PlainText): ScriptCounts {
  if (/^[ -~]*$/.test(plain)) return /[a-z]/.test(plain) ? LATIN_ONLY : NO_LETTERS;
  const counts = new Map<Script | 'other', number>();
  const count = (script: Script | 'other') => counts.set(script, (counts.get(script) ?? 0) + 1);
  for (let index = 0; index < plain.length; index++) {
    const script = scriptOf(plain.charCodeAt(index));
    if (script) count(script);
    // Folding writes Traditional characters as Simplified ones.
    if (script === 'han' && plain[index] !== typed[origins[index] as number]) count('traditional');
  }
  return counts;
}
