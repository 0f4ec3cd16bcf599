import type { Tokenised } from '../../text/detect';
import { isUnspaced, wordEnd } from '../../text/normalise';
import { isUnexplained, namesTime, type Sense, type Token } from '../../text/token';

/**
 * How well the lexicon accounts for a word: not at all, only by piecing it together, as a small word,
 * or as one that the question turns on.
 */
type Standing = 'unexplained' | 'pieced' | 'minor' | 'subject' | 'time';

/** What names are made of: a word, or one character of text without spaces. Tokens may cut a name anywhere. */
export interface Word {
  start: number;
  end: number;
  standing: Standing;
  isUnspaced: boolean;
  /** It has a capital that its place in the sentence does not explain. */
  isCapitalised: boolean;
  cueBefore: Sense<'placeCue'> | undefined;
  cueAfter: Sense<'placeCue'> | undefined;
}

function standingOf(covering: Token[]): Standing {
  if (covering.some(isUnexplained)) return 'unexplained';
  const [first] = covering;
  if (first && (namesTime(first.senses) || first.senses.digits)) return 'time';
  if (covering.some(({ senses }) => senses.subject || senses.here)) return 'subject';
  return covering.length > 1 ? 'pieced' : 'minor';
}

const SENTENCE_START = /(^|[.!?¿¡])[\s"'“]*$/;

/** Capitals tell nothing in a text that has them on most words. */
function capitalTest({ text: { typed, origins }, vocabulary }: Tokenised) {
  const capitals = typed.match(/(^|\s)\p{Lu}/gu)?.length ?? 0;
  const areTelling = !vocabulary.language.lexicon.capitalisesNouns && capitals > 0 && /(^|\s)\p{Ll}/u.test(typed);
  return (start: number) => {
    if (!areTelling) return false;
    const origin = origins[start] as number;
    const letter = typed.charAt(origin);
    return letter !== letter.toLowerCase() && !SENTENCE_START.test(typed.slice(Math.max(0, origin - 4), origin));
  };
}

export function wordsOf(tokenised: Tokenised): Word[] {
  const { text, tokens } = tokenised;
  const isCapitalised = capitalTest(tokenised);
  const words: Word[] = [];
  let first = 0;
  for (let start = 0; start < text.plain.length;) {
    while ((tokens[first] as Token).end <= start) first++;
    const head = tokens[first] as Token;
    const end = isUnexplained(head) ? head.end : wordEnd(text, start);
    let last = first;
    while ((tokens[last] as Token).end < end) last++;

    const before = head.start === start ? tokens[first - 1]?.senses.placeCue : undefined;
    const after = tokens[last + 1]?.senses.placeCue;
    words.push({
      start,
      end,
      standing: standingOf(tokens.slice(first, last + 1)),
      isUnspaced: isUnspaced(text.plain.charCodeAt(start)),
      isCapitalised: isCapitalised(start),
      cueBefore: before?.leads ? before : undefined,
      cueAfter: after?.trails ? after : undefined,
    });
    start = text.plain[end] === ' ' ? end + 1 : end;
  }
  return words;
}
