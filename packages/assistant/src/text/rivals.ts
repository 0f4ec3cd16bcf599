import { isUnspaced, type PlainText, SPACE, wordEnd } from './normalise';
import { isUnexplained, type Token } from './token';
import type { Vocabulary } from './vocabulary';
import { languagesKnowing } from './word-sketch';

export const TELLING_WORD_LETTERS = 2;
/** A text of fewer words is tried in every language that knows one of them. */
const FEWEST_TELLING_WORDS = 3;
const LONGEST_UNSPACED_WORD = 4;

/** Whether the reading lacks this word, doubts it or pieces it together. */
const isLoose = (token: Token, { codes }: PlainText) =>
  isUnexplained(token) || token.senses.subject?.weak || (token.end < codes.length && codes[token.end] !== SPACE);

/**
 * Spares most scans. Another language can beat these tokens only if the loose words that it knows outweigh the firm
 * ones that it lacks.
 */
export function rivalsAmong(
  vocabularies: readonly Vocabulary[],
  text: PlainText,
  tokens: Token[],
): readonly Vocabulary[] {
  const wordOf = ({ start }: Token) => {
    const end = wordEnd(text, start);
    const reach = isUnspaced(text.codes[start] as number)
      ? Math.min(start + LONGEST_UNSPACED_WORD, text.codes.length)
      : end;
    return { letters: end - start, languages: languagesKnowing(text, start, reach) };
  };
  const isShort = tokens.length < FEWEST_TELLING_WORDS;
  const loose = tokens.filter((token) => text.edges[token.start] && (isShort || isLoose(token, text))).map(wordOf);
  if (!loose.some(({ languages }) => languages)) return [];
  const firm = tokens.filter((token) => text.edges[token.start] && !isShort && !isLoose(token, text)).map(wordOf);
  return vocabularies.filter(({ bit }) => {
    let lead = 0;
    for (const { letters, languages } of loose) if (languages & bit) lead += letters + TELLING_WORD_LETTERS;
    if (lead > 0) for (const { letters, languages } of firm) if (!(languages & bit)) lead -= letters - 1;
    return lead > 0;
  });
}
