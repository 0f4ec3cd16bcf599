import type { Senses } from './senses';
import { SPENT, sensesAt, type Token } from './token';

/** A phrase with other words inside it: "Sonne … unter". */
export interface GappedPhrase {
  opening: string;
  closing: string;
  senses: Senses;
}

export interface Gapped {
  phrases: GappedPhrase[];
  /** Finds any of them roughly, which spares most texts the search. */
  anyPhrase: RegExp;
}

export function gappedOf(phrases: GappedPhrase[]): Gapped {
  const patterns = new Set(phrases.map(({ opening, closing }) => `${opening} .*${closing}`));
  return { phrases, anyPhrase: new RegExp([...patterns].join('|')) };
}

/** Gives the opening of such a phrase its senses, where its closing word ends the clause. */
export function bridgeGaps(tokens: Token[], plain: string, { phrases, anyPhrase }: Gapped): Token[] {
  if (!anyPhrase.test(plain)) return tokens;
  for (const { opening, closing, senses } of phrases) {
    const start = plain.indexOf(opening);
    if (start < 0 || !tokens.some((token) => token.start === start) || plain[start + opening.length] !== ' ') continue;
    const end = start + opening.length;
    const last = tokens.find((token, index) => {
      const { and, placeCue, day } = sensesAt(tokens, index + 1);
      return (
        token.start > end &&
        plain.slice(token.start, token.end) === closing &&
        (token.end === plain.length || (and ?? placeCue ?? day))
      );
    });
    if (!last) continue;
    const after = tokens
      .filter((token) => token.start > end)
      .map((token) => (token === last ? { ...token, senses: SPENT } : token));
    return [...tokens.filter((token) => token.start < start), { start, end, senses }, ...after];
  }
  return tokens;
}
