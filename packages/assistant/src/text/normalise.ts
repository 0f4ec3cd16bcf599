import { foldCharacter } from '@weather/core/fold';

/** A question in the form in which it is matched, with the way back to what was typed. */
export interface PlainText {
  typed: string;
  /** Folded words parted by single spaces. Numbers keep their inner punctuation: 7:30, 12/3. */
  plain: string;
  /** Its characters, which are quicker to read from here. */
  codes: number[];
  /** For each character of `plain`, and for its end, the index in `typed`. */
  origins: number[];
  /** For each position in `plain`, whether a word may start or end there. */
  edges: boolean[];
}

export const SPACE = 32;
const NUMBER_JOINERS: Record<string, string> = {
  ':': ':',
  '：': ':',
  '.': '.',
  '．': '.',
  '/': '/',
  '／': '/',
  '-': '-',
  '–': '-',
  '~': '-',
  '～': '-',
};
const SIGNS: Record<string, string> = { '°': ' ° ', '℃': ' ° c ', '℉': ' ° f ', '%': ' % ', '％': ' % ', '٪': ' % ' };

export const isDigit = (code: number) => code >= 48 && code <= 57;
const isNumeric = (code: number) => code >= 45 && code <= 58;

/** Kana and Han characters, which are written without spaces. */
export const isUnspaced = (code: number) => code >= 0x3005 && code <= 0x9fff;
export const isHangul = (code: number) => code >= 0xac00 && code <= 0xd7af;

/** The weight of one letter of an alphabet. It keeps all weights whole numbers, which take no memory of their own. */
export const LETTER = 20;
const SYLLABLE = 50;

/** How much a character says. */
export const weightOf = (code: number) => (isUnspaced(code) || isHangul(code) ? SYLLABLE : LETTER);

const plainOf = (character: string) => SIGNS[character] ?? foldCharacter(character);
const PLAIN_ASCII = Array.from({ length: 128 }, (_, code) => plainOf(String.fromCharCode(code)));

const isPlainAlready = (code: number) => code === SPACE || (code >= 0x61 && code <= 0x7a);
const MAY_COMPOSE = /[\u0300-\uffff]/;

function isEdge(before: number, after: number): boolean {
  if (before === SPACE || after === SPACE || isUnspaced(before) || isUnspaced(after)) return true;
  return isNumeric(before) !== isNumeric(after);
}

/** What the character there becomes, after the plain one `last`. */
function lettersAt(typed: string, index: number, last: number): string {
  const code = typed.codePointAt(index) as number;
  const joiner = isDigit(last) && NUMBER_JOINERS[typed.charAt(index)];
  if (joiner && isDigit(foldCharacter(typed.charAt(index + 1)).charCodeAt(0))) return joiner;
  return code < PLAIN_ASCII.length ? (PLAIN_ASCII[code] as string) : plainOf(String.fromCodePoint(code));
}

export function normalise(text: string): PlainText {
  const typed = MAY_COMPOSE.test(text) ? text.normalize('NFC') : text;
  // Sized ahead, since growing them would take as long as filling them.
  const codes = new Array<number>(typed.length);
  const origins = new Array<number>(typed.length + 1);
  const edges = new Array<boolean>(typed.length + 1);
  let length = 0;
  let last = SPACE;

  for (let index = 0; index < typed.length; index++) {
    const code = typed.charCodeAt(index);
    const letters = isPlainAlready(code) ? undefined : lettersAt(typed, index, last);
    for (let at = 0; at < (letters?.length ?? 1); at++) {
      const next = letters ? letters.charCodeAt(at) : code;
      if (next === SPACE && last === SPACE) continue;
      codes[length] = next;
      origins[length] = index;
      edges[length++] = isEdge(last, next);
      last = next;
    }
    if (letters !== undefined && (typed.codePointAt(index) as number) > 0xffff) index++;
  }
  origins[length] = typed.length;
  edges[length] = true;
  if (last === SPACE && length > 0) length--;
  if (codes.length !== length) codes.length = length;

  return { typed, plain: String.fromCharCode(...codes), codes, origins, edges };
}

/** Where the word that holds this position ends. */
export function wordEnd({ edges }: PlainText, position: number): number {
  let end = position + 1;
  while (edges[end] === false) end++;
  return end;
}

/** What was typed for a stretch of the plain text. */
export const typedBetween = ({ typed, origins }: PlainText, start: number, end: number) =>
  typed.slice(origins[start], origins[end]);

export function hasCapitalAt({ typed, origins }: PlainText, position: number): boolean {
  const letter = typed.charAt(origins[position] as number);
  return letter !== letter.toLowerCase();
}
