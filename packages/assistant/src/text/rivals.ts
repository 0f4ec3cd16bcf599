import { isUnspaced, type PlainText, SPACE, wordEnd } from './normalise';
import { isUnexplained, type Token } from './token';
import { languagesKnowing } from './word-sketch';

export const TELLING_WORD_LETTERS = 2;
/** A text of fewer words is tried in every language that knows one of them. */
const FEWEST_TELLING_WORDS = 3;
const LONGEST_UNSPACED_WORD = 4;

/** The share of a word that a reading leaves open: all if it lacks it, half if it doubts it or pieces it together. */
function loosenessOf(token: Token, { codes }: PlainText): number {
  if (isUnexplained(token)) return 1;
  const { subject, loan } = token.senses;
  return subject?.weak || loan || (token.end < codes.length && codes[token.end] !== SPACE) ? 0.5 : 0;
}

function languagesAt(text: PlainText, start: number, end: number): number {
  const isWord = !isUnspaced(text.codes[start] as number);
  return languagesKnowing(text, start, isWord ? end : Math.min(start + LONGEST_UNSPACED_WORD, text.codes.length));
}

/**
 * The bits of the languages that may explain more than these tokens do, which spares most scans. The loose words that
 * such a language knows must outweigh the firm ones that it lacks.
 */
export function rivalsOf(tokens: Token[], text: PlainText, ownBit: number): number {
  const isShort = tokens.length < FEWEST_TELLING_WORDS;
  let rivals = 0;
  for (const token of tokens)
    if (text.edges[token.start] && (isShort || loosenessOf(token, text) > 0))
      rivals |= languagesAt(text, token.start, wordEnd(text, token.start)) & ~ownBit;
  if (isShort || rivals === 0) return rivals;

  const words: { languages: number; gain: number; loss: number }[] = [];
  for (const token of tokens) {
    const looseness = loosenessOf(token, text);
    for (let start = token.start; start < token.end && text.edges[start];) {
      const end = wordEnd(text, start);
      const open = Math.ceil((end - start) * looseness);
      const loss = Math.max(0, end - start - open - 1);
      words.push({ languages: languagesAt(text, start, end), gain: open && open + TELLING_WORD_LETTERS, loss });
      start = end + 1;
    }
  }
  for (let left = rivals; left !== 0; left &= left - 1) {
    const bit = left & -left;
    let lead = 0;
    for (const { languages, gain, loss } of words) lead += languages & bit ? gain : -loss;
    if (lead <= 0) rivals &= ~bit;
  }
  return rivals;
}
