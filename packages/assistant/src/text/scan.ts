import { isDigit, isHangul, type PlainText, SPACE, wordEnd } from './normalise';
import { NO_SENSES, namesTime, plainSense, type Senses, sensesOf } from './senses';
import type { Token } from './token';
import type { Forms, Vocabulary } from './vocabulary';

/** Makes one long phrase beat two short ones. */
const TOKEN_COST = 0.4;
/** Makes a listed word beat the same letters read as a stem and an affix. */
const JOINT_COST = 0.5;
/** Keeps "gust-s" level with a language that lists "gusts" whole. */
const INFLECTION_REFUND = 0.4;
/** Almost any name can be pieced together from some language's small words: Mi-ami. */
const PIECED_FILLER_SHARE = 0.7;
/** Shorter words would turn up inside any long one. */
const LEAST_COMPOUND_WEIGHT = 3;
const LEAST_STEM_WEIGHT = 2;
const LONGEST_UNKNOWN_START = 16;

/** What the last token leaves room for: a new word, or within one, what may follow each kind of part. */
const STATES = { newWord: 0, afterPrefix: 1, afterStem: 2, afterShortStem: 3 };
const STATE_COUNT = 4;

interface Step extends Token {
  score: number;
  previous: Step | undefined;
}

export interface Scan {
  tokens: Token[];
  /** About how many letters the tokens explain. */
  score: number;
}

const isNumeral = (senses: Senses) => senses.number ?? senses.multiplier ?? senses.timeUnit ?? senses.clock;

const gainOf = (senses: Senses, weight: number, isWholeWord: boolean) =>
  weight * (isWholeWord || !senses.filler ? 1 : PIECED_FILLER_SHARE) - TOKEN_COST;

function digitSenses(digits: string): Senses {
  const sense = plainSense(Number(digits));
  return sensesOf({ digits: sense, number: /^\d+$/.test(digits) ? sense : undefined });
}

function tokensUpTo(last: Step | undefined): Token[] {
  const tokens: Token[] = [];
  for (let step = last; step?.previous; step = step.previous) tokens.push(step);
  return tokens.reverse();
}

/** Cuts the text into the tokens that explain the most of it, by keeping the best way to reach each position. */
export function scan(text: PlainText, { phrases, tails, language }: Vocabulary): Scan {
  const { plain, edges } = text;
  const { compounds } = language.lexicon;
  const hasTail = tails?.test(plain);
  const best = new Array<Step | undefined>((plain.length + 1) * STATE_COUNT);
  let previous: Step = { start: 0, end: 0, senses: NO_SENSES, score: 0, previous: undefined };
  let start = 0;
  let state = STATES.newWord;
  best[0] = previous;

  /** Korean is often typed without its spaces. */
  const runsOn = () => compounds && isHangul(plain.charCodeAt(start));
  const slotAfter = (end: number, stateInWord: number) =>
    (end < plain.length && plain.charCodeAt(end) === SPACE ? end + 1 : end) * STATE_COUNT +
    (edges[end] ? STATES.newWord : stateInWord);

  function reach(end: number, stateInWord: number, senses: Senses, gain: number) {
    const slot = slotAfter(end, stateInWord);
    const score = previous.score + gain - (edges[end] ? 0 : JOINT_COST);
    const rival = best[slot];
    if (!rival || score > rival.score) best[slot] = { start, end, senses, score, previous };
  }

  function takePhrase({ stem, prefix, suffix }: Forms, end: number, weight: number) {
    const opensWord = state <= STATES.afterPrefix;
    const isWholeWord = state === STATES.newWord && edges[end] === true;
    if (stem && (isWholeWord || weight >= LEAST_STEM_WEIGHT)) {
      const joins = compounds && (weight >= LEAST_COMPOUND_WEIGHT || isNumeral(stem));
      if (opensWord || (joins && state === STATES.afterStem))
        reach(end, joins ? STATES.afterStem : STATES.afterShortStem, stem, gainOf(stem, weight, isWholeWord));
    }
    if (prefix && opensWord && (isWholeWord || !edges[end] || isDigit(plain.charCodeAt(end))))
      reach(end, STATES.afterPrefix, prefix, gainOf(prefix, weight, isWholeWord));
    if (suffix && (isWholeWord || !opensWord))
      reach(
        end,
        state,
        suffix,
        previous.senses.subject && !isWholeWord ? weight + INFLECTION_REFUND : gainOf(suffix, weight, isWholeWord),
      );
  }

  function takeTail({ tail, stem }: Forms, end: number, weight: number) {
    const mayRunOn = runsOn() && weight >= LEAST_COMPOUND_WEIGHT && stem && (stem.subject || namesTime(stem));
    const senses = tail ?? (mayRunOn && stem);
    if (senses)
      reach(end, compounds ? STATES.afterStem : STATES.afterShortStem, senses, weight - TOKEN_COST - JOINT_COST);
  }

  /** An unknown stretch, with a listed word behind it: "Grillwetter", 서울날씨. */
  function takeUnknownStart(end: number) {
    const [from, before] = [start, previous];
    for (start += LEAST_STEM_WEIGHT; start < Math.min(end, from + LONGEST_UNKNOWN_START); start++) {
      previous = { start: from, end: start, senses: NO_SENSES, score: before.score, previous: before };
      phrases.match(text, start, takeTail);
    }
  }

  function takeUnlistedWord() {
    const end = wordEnd(text, start);
    if (isDigit(plain.charCodeAt(start))) return reach(end, state, digitSenses(plain.slice(start, end)), 0);
    reach(end, state, NO_SENSES, 0);
    if ((hasTail || runsOn()) && best[slotAfter(end, state)]?.senses === NO_SENSES) takeUnknownStart(end);
  }

  for (let slot = 0; slot < plain.length * STATE_COUNT; slot++) {
    const step = best[slot];
    if (!step) continue;
    previous = step;
    start = Math.floor(slot / STATE_COUNT);
    state = slot % STATE_COUNT;
    phrases.match(text, start, takePhrase);
    if (state === STATES.newWord) takeUnlistedWord();
    else if (state === STATES.afterStem && runsOn()) takeUnknownStart(wordEnd(text, start));
  }
  const last = best[plain.length * STATE_COUNT];
  return { tokens: tokensUpTo(last), score: last?.score ?? 0 };
}
