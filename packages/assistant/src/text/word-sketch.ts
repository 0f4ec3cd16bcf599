import { isUnspaced, type PlainText } from './normalise';

const BITS = 19;
/** A shorter entry counts only as a whole word, unless it is a prefix. */
const SHORTEST_STEM = 4;
const WORD_END = 1;
const MIX = 0x9e3779b1 | 0;

/** For the hash of each listed word, one bit for each language that lists it. A clash only adds a language. */
const table = new Int32Array(1 << BITS);
let languagesSeen = 0;

const extended = (hash: number, code: number) => Math.imul(hash ^ (hash >>> 15) ^ code, MIX);
const slotOf = (hash: number) => hash >>> (32 - BITS);

export const nextLanguageBit = () => 1 << (languagesSeen++ % 30);

export function sketchWord(word: string, isPrefix: boolean, languageBit: number) {
  let hash = 0;
  for (let index = 0; index < word.length; index++) hash = extended(hash, word.charCodeAt(index));
  const mayGoOn = isPrefix || word.length >= SHORTEST_STEM || isUnspaced(word.charCodeAt(0));
  const slot = slotOf(mayGoOn ? hash : extended(hash, WORD_END));
  table[slot] = (table[slot] as number) | languageBit;
}

/** The languages that may know this word or its stem, all in one pass. */
export function languagesKnowing({ codes }: PlainText, start: number, end: number): number {
  let hash = 0;
  let languages = 0;
  for (let position = start; position < end; position++) {
    hash = extended(hash, codes[position] as number);
    languages |= table[slotOf(hash)] as number;
  }
  return languages | (table[slotOf(extended(hash, WORD_END))] as number);
}
