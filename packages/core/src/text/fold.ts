import { toAsciiDigits } from './digits';
import { toSimplified } from './simplified';

/** Letters that people type in a plainer form, and that no Unicode decomposition reaches. */
const PLAINER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
  // Hindi's chandrabindu is typed as an anusvara, and the vowel of English loans as a plain long a.
  '\u0901': '\u0902',
  '\u0949': '\u093e',
  ऑ: 'आ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ٱ: 'ا',
};

// Latin, Greek and Cyrillic accents; Arabic marks and tatweel; the Devanagari nukta; variation
// selectors; apostrophes; invisible formatting. Hindi vowel signs and kana voicing carry meaning.
const IGNORED = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640|\u0670|\u093c|[\ufe00-\ufe0f]|['’‘`´ʻʼʾʿ]|\p{Cf}/gu;
const SEPARATOR = /[^\p{L}\p{N}\p{M}]/gu;

const folded = new Map<string, string>();
const MOST_REMEMBERED = 20_000;

/** What one code point becomes: no letter, one or several, or a space if it parts words. */
export function foldCharacter(character: string): string {
  let plain = folded.get(character);
  if (plain === undefined) {
    const bare = character.replace(IGNORED, '').normalize('NFKD').toLowerCase().replace(IGNORED, '');
    plain = Array.from(toAsciiDigits(bare), (letter) => PLAINER[letter] ?? toSimplified(letter))
      .join('')
      .replace(SEPARATOR, ' ')
      .normalize('NFC');
    if (folded.size < MOST_REMEMBERED) folded.set(character, plain);
  }
  return plain;
}

/** The form in which names and questions are compared: lower-case plain words, parted by single spaces. */
export const fold = (text: string) =>
  Array.from(text.normalize('NFC'), foldCharacter).join('').normalize('NFC').replace(/ +/g, ' ').trim();
