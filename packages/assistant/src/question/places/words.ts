import type { Tokenised } from '../../text/detect';
import {
  hasCapitalAt,
  isDigit,
  isUnspaced,
  LETTER,
  type PlainText,
  SPACE,
  weightOf,
  wordEnd,
} from '../../text/normalise';
import { isStrong, NO_SENSES, namesTime, plainSense, type Sense, type Senses } from '../../text/senses';
import { isUnexplained, sensesAt, type Token } from '../../text/token';

/**
 * How well the lexicon accounts for a word: not at all, only by piecing it together, as a small word,
 * or as one that the question turns on. A `compound` has such a word among its pieces, as Wies-baden does.
 */
type Standing = 'unexplained' | 'pieced' | 'minor' | 'compound' | 'subject' | 'time';

/** What names are made of: a word, or one character of text without spaces. Tokens may cut a name anywhere. */
export interface Word {
  start: number;
  end: number;
  standing: Standing;
  /** "in", "this", "hours": no longer name ends in one. */
  isLink: boolean;
  /** Of the token that it starts in. */
  senses: Senses;
  isUnspaced: boolean;
  /** Two of its characters are enough for a name. */
  isDense: boolean;
  startsToken: boolean;
  /** It has a capital that its place in the sentence does not explain. */
  isCapitalised: boolean;
  cueBefore: Sense<'placeCue'> | undefined;
  cueAfter: Sense<'placeCue'> | undefined;
}

export const isSubject = (word: Word | undefined) => word?.standing === 'subject' || word?.standing === 'compound';
export const isOpen = ({ standing }: Word) => standing === 'unexplained' || standing === 'pieced';

function standingOf(tokens: Token[], first: number, last: number): Standing {
  const { senses } = tokens[first] as Token;
  if (senses === NO_SENSES) return 'unexplained';
  if (namesTime(senses) || senses.digits || (senses.timeUnit && sensesAt(tokens, first - 1).digits)) return 'time';
  for (let index = first; index <= last; index++) {
    const { subject, here } = sensesAt(tokens, index);
    if (subject ?? here) return last > first ? 'compound' : 'subject';
  }
  if (last > first && !(senses.spot && last === first + 1 && sensesAt(tokens, last).placeCue)) return 'pieced';
  return isStrong(senses.offTopic) ? 'subject' : 'minor';
}

const isLink = (senses: Senses) =>
  senses.placeCue?.leads ||
  !!(senses.this ?? senses.next ?? senses.and ?? senses.clock ?? senses.between ?? senses.timeUnit);

/** "13'ünde" */
const endsNumber = ({ codes }: PlainText, start: number) =>
  start > 0 && isDigit(codes[start - 1] as number) && !isUnspaced(codes[start] as number);

export const FAINT_CUE = plainSense(0, true);

/** "Sarıkamış'a" is a name even as the first word. */
const NAME_WITH_SUFFIX = /^\p{L}{3,40}['’]\p{Ll}/u;
const SENTENCE_START = /(^|[.!?¿¡])[\s"'“]*$/;

/** Capitals tell nothing in a text that has them on every word. */
function capitalTest({ text, vocabulary }: Tokenised) {
  const { typed, origins } = text;
  const areTelling =
    !vocabulary.language.lexicon.capitalisesNouns && typed !== typed.toLowerCase() && /(^|\s)\p{Ll}/u.test(typed);
  return (start: number) => {
    if (!areTelling || !hasCapitalAt(text, start)) return false;
    const origin = origins[start] as number;
    const isMarkedAsName = vocabulary.placeSpelling.hasSuffixCues && NAME_WITH_SUFFIX.test(typed.slice(origin));
    return isMarkedAsName || !SENTENCE_START.test(typed.slice(Math.max(0, origin - 4), origin));
  };
}

const SHORT_TOKENS = 4;

/** A weak cue reaches over a time, as in "wetter morgen tübingen", and "long beach tomorrow" needs none. */
function cueBefore(tokens: Token[], index: number) {
  if (index === 0 && tokens.length <= SHORT_TOKENS && namesTime(sensesAt(tokens, tokens.length - 1))) return FAINT_CUE;
  let at = index - 1;
  while (isUnexplained(tokens[index] as Token) && namesTime(sensesAt(tokens, at))) at--;
  const { placeCue, subject, and } = sensesAt(tokens, at);
  if (and && !placeCue && isUnexplained(tokens[index] as Token)) return FAINT_CUE;
  return at === index - 1 || !(placeCue ?? subject) ? sensesAt(tokens, index - 1).placeCue : FAINT_CUE;
}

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
    const after = sensesAt(tokens, last + 1).placeCue;
    const code = text.codes[start] as number;
    words.push({
      start,
      end,
      standing: endsNumber(text, start) ? 'time' : standingOf(tokens, first, last),
      isLink: first === last && isLink(head.senses),
      senses: head.senses,
      isUnspaced: isUnspaced(code),
      isDense: weightOf(code) > LETTER,
      startsToken: head.start === start,
      isCapitalised: isCapitalised(start),
      cueBefore: before?.leads ? before : undefined,
      cueAfter: after?.trails ? after : undefined,
    });
    start = end < text.codes.length && text.codes[end] === SPACE ? end + 1 : end;
  }
  return words;
}

const MOST_WORDS = 5;
const MOST_CHARACTERS = 10;
/** "Mar del Plata", 大同: so many known words may run together in a name. */
const MOST_KNOWN_IN_A_ROW = 3;

/** How many words from there could be one name. This keeps look-ups few. */
export function longestNameAt(words: Word[], index: number): number {
  const first = words[index];
  const second = index + 1 < words.length ? words[index + 1] : undefined;
  if (!first) return 0;
  // "In two hours" starts no name.
  const isCount = first.senses.isTimeWord && second?.senses.isTimeWord && second.standing !== 'time';
  const isPointedTo = (!isCount && first.cueBefore) || first.cueAfter || second?.cueAfter;
  const leadsUnknown = second && isOpen(second) && !isStrong(second.cueBefore);
  if (!(isOpen(first) || leadsUnknown || isPointedTo || first.isCapitalised || first.isUnspaced))
    return Number(first.standing === 'compound');

  let length = 0;
  for (
    let known = 0;
    length < (first.isUnspaced ? MOST_CHARACTERS : MOST_WORDS) && index + length < words.length;
    length++
  ) {
    const word = words[index + length] as Word;
    // "Santo Domingo"
    const mayHoldTime = word.isCapitalised || (length === 1 && known === 0 && word.senses.weekday && !word.isUnspaced);
    known = isOpen(word) ? 0 : known + 1;
    if (known > MOST_KNOWN_IN_A_ROW || (word.standing === 'time' && !mayHoldTime)) break;
  }
  return length;
}
