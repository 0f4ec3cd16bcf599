import type { Tokenised } from '../../text/detect';
import { isUnspaced, weightOf, wordEnd } from '../../text/normalise';
import { isStrong, namesTime, plainSense, type Sense } from '../../text/senses';
import { isUnexplained, sensesAt, type Token } from '../../text/token';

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
  /** Two of its characters are enough for a name. */
  isDense: boolean;
  startsToken: boolean;
  /** It has a capital that its place in the sentence does not explain. */
  isCapitalised: boolean;
  precedesDay: boolean;
  cueBefore: Sense<'placeCue'> | undefined;
  cueAfter: Sense<'placeCue'> | undefined;
}

export const isOpen = ({ standing }: Word) => standing === 'unexplained' || standing === 'pieced';

function standingOf(covering: Token[]): Standing {
  if (covering.some(isUnexplained)) return 'unexplained';
  const [first] = covering;
  if (first && (namesTime(first.senses) || first.senses.digits)) return 'time';
  if (covering.some(({ senses }) => senses.subject || senses.here)) return 'subject';
  if (covering.length === 1 && isStrong(first?.senses.offTopic)) return 'subject';
  return covering.length > 1 ? 'pieced' : 'minor';
}

export const FAINT_CUE = plainSense(0, true);

/** "Sarıkamış'a" is a name even as the first word. */
const NAME_WITH_SUFFIX = /^\p{L}{3,40}['’]\p{Ll}/u;
const SENTENCE_START = /(^|[.!?¿¡])[\s"'“]*$/;

/** Capitals tell nothing in a text that has them on every word. */
function capitalTest({ text: { typed, origins }, vocabulary }: Tokenised) {
  const areTelling =
    !vocabulary.language.lexicon.capitalisesNouns && typed !== typed.toLowerCase() && /(^|\s)\p{Ll}/u.test(typed);
  return (start: number) => {
    if (!areTelling) return false;
    const origin = origins[start] as number;
    const letter = typed.charAt(origin);
    if (letter === letter.toLowerCase()) return false;
    const isMarkedAsName = vocabulary.placeSpelling.hasSuffixCues && NAME_WITH_SUFFIX.test(typed.slice(origin));
    return isMarkedAsName || !SENTENCE_START.test(typed.slice(Math.max(0, origin - 4), origin));
  };
}

/** A weak cue reaches over a time, as in "wetter morgen tübingen". */
function cueBefore(tokens: Token[], index: number) {
  let at = index - 1;
  while (namesTime(sensesAt(tokens, at)) && isUnexplained(tokens[index] as Token)) at--;
  const { placeCue, subject } = sensesAt(tokens, at);
  return at === index - 1 || !(placeCue ?? subject) ? sensesAt(tokens, index - 1).placeCue : FAINT_CUE;
}

const isDayAt = (token: Token | undefined, start: number) =>
  token?.start === start && !!token.senses.day && !token.senses.part;

export function wordsOf(tokenised: Tokenised): Word[] {
  const { text, tokens } = tokenised;
  const isCapitalised = capitalTest(tokenised);
  const words: Word[] = [];
  let first = 0;
  for (let start = 0; start < text.plain.length;) {
    while ((tokens[first] as Token).end <= start) first++;
    const head = tokens[first] as Token;
    const limit = isUnexplained(head) ? head.end : wordEnd(text, start);
    let last = first;
    while ((tokens[last] as Token).end < limit && !isUnexplained(tokens[last + 1] as Token)) last++;
    const end = Math.min(limit, (tokens[last] as Token).end);

    const before = head.start === start ? cueBefore(tokens, first) : undefined;
    const after = tokens[last + 1]?.senses.placeCue;
    words.push({
      start,
      end,
      standing: standingOf(tokens.slice(first, last + 1)),
      isUnspaced: isUnspaced(text.plain.charCodeAt(start)),
      isDense: weightOf(text.plain.charCodeAt(start)) > 1,
      startsToken: head.start === start,
      isCapitalised: isCapitalised(start),
      precedesDay: isDayAt(tokens[last + 1], end + 1) || isDayAt(tokens[last + 2], end + 1),
      cueBefore: before?.leads ? before : undefined,
      cueAfter: after?.trails ? after : undefined,
    });
    start = text.plain[end] === ' ' ? end + 1 : end;
  }
  return words;
}

const MOST_WORDS = 5;
const MOST_CHARACTERS = 10;
/** "Mar del Plata", 大同: so many known words may run together in a name. */
const MOST_KNOWN_IN_A_ROW = 3;

/** How many words from there could be one name. This keeps look-ups few. */
export function longestNameAt(words: Word[], index: number): number {
  const [first, second] = [words[index], words[index + 1]];
  if (!first) return 0;
  const isPointedTo = first.cueBefore ?? first.cueAfter ?? second?.cueAfter;
  const leadsUnknown = second && isOpen(second) && !isStrong(second.cueBefore);
  if (!(isOpen(first) || leadsUnknown || isPointedTo || first.isCapitalised || first.isUnspaced)) return 0;

  let length = 0;
  for (let known = 0; length < (first.isUnspaced ? MOST_CHARACTERS : MOST_WORDS); length++) {
    const word = words[index + length];
    known = word && isOpen(word) ? 0 : known + 1;
    if (!word || known > MOST_KNOWN_IN_A_ROW || (word.standing === 'time' && !word.isCapitalised)) break;
  }
  return length;
}
