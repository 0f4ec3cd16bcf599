import { type PlainText, SPACE, wordEnd } from './normalise';
import { isUnexplained, type Token } from './token';
import type { Forms, Vocabulary } from './vocabulary';

export const TELLING_WORD_WEIGHT = 2;
/** A text of fewer words is tried in every language. */
const FEWEST_TELLING_WORDS = 3;

const isPrefix = ({ prefix }: Forms) => prefix !== undefined;

/** Whether the reading lacks this word, doubts it or pieces it together. */
const isLoose = (token: Token, { plain }: PlainText) =>
  isUnexplained(token) ||
  token.senses.subject?.weak ||
  (token.end < plain.length && plain.charCodeAt(token.end) !== SPACE);

/**
 * Spares most scans. Another language can beat these tokens only if the loose words that it knows outweigh the firm
 * ones that it lacks.
 */
export function rivalTest(text: PlainText, tokens: Token[]): (rival: Vocabulary) => boolean {
  const loose: number[] = [];
  const firm: number[] = [];
  for (const token of tokens) if (text.edges[token.start]) (isLoose(token, text) ? loose : firm).push(token.start);

  return ({ phrases }) => {
    if (tokens.length < FEWEST_TELLING_WORDS) return true;
    let lead = 0;
    for (const start of loose)
      if (phrases.holdsWordAt(text, start, isPrefix)) lead += wordEnd(text, start) - start + TELLING_WORD_WEIGHT;
    for (const start of firm) {
      if (lead <= 0) break;
      if (!phrases.holdsWordAt(text, start, isPrefix)) lead -= wordEnd(text, start) - start - 1;
    }
    return lead > 0;
  };
}
