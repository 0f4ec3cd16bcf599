import { isDigit, isHangul, LETTER, normalise, type PlainText, SPACE, wordEnd } from './normalise';
import type { Forms } from './phrases';
import { NO_SENSES, namesTime, numeralSenses, type Senses } from './senses';
import type { Token } from './token';
import type { Visitor } from './trie';
import type { Vocabulary } from './vocabulary';

/** Makes one long phrase beat two short ones. */
const TOKEN_COST = 0.4 * LETTER;
/** Makes a listed word beat the same letters read as a stem and an affix. */
const JOINT_COST = 0.5 * LETTER;
/** Keeps "gust-s" level with a language that lists "gusts" whole. */
const INFLECTION_REFUND = 0.4 * LETTER;
/** Almost any name can be pieced together from some language's small words: Mi-ami. */
const PIECED_FILLER_SHARE = 0.7;
/** Shorter words would turn up inside any long one. */
const LEAST_COMPOUND_WEIGHT = 3 * LETTER;
const LEAST_STEM_WEIGHT = 2 * LETTER;
const SHORTEST_UNKNOWN_START = 2;
const LONGEST_UNKNOWN_START = 16;

/** What the last token leaves room for: a new word, or within one, what may follow each kind of part. */
const NEW_WORD = 0;
const AFTER_PREFIX = 1;
const AFTER_STEM = 2;
const AFTER_SHORT_STEM = 3;
const AFTER_UNKNOWN = 4;

/** The best way found to reach a position in one state. */
interface Step extends Token {
  state: number;
  score: number;
  previous: Step | undefined;
  /** The one that reaches the same position in a later state. */
  sibling: Step | undefined;
}

export interface Scan {
  tokens: Token[];
  /** The weight of what the tokens explain. */
  score: number;
}

const isNumeral = (senses: Senses) => senses.number ?? senses.multiplier ?? senses.timeUnit ?? senses.clock;

const gainOf = (senses: Senses, weight: number, isWholeWord: boolean) =>
  (isWholeWord || !senses.filler ? weight : Math.round(weight * PIECED_FILLER_SHARE)) - TOKEN_COST;

const stepOf = (start: number, end: number, senses: Senses, state: number, score: number, previous?: Step): Step => ({
  start,
  end,
  senses,
  state,
  score,
  previous,
  sibling: undefined,
});

/** Puts a step among those of its position, unless one in its state is as good. */
function withStep(first: Step | undefined, step: Step): Step {
  if (first && first.state < step.state) first.sibling = withStep(first.sibling, step);
  else if (first?.state !== step.state || step.score > first.score) {
    step.sibling = first?.state === step.state ? first.sibling : first;
    return step;
  }
  return first;
}

class Scanner implements Visitor<Forms> {
  /** With no instance alive, V8 forgets the shape at each full collection, and drops the code compiled for it. */
  static readonly kept = new Scanner(normalise(''), {} as Vocabulary);
  private readonly best: (Step | undefined)[];
  private previous = stepOf(0, 0, NO_SENSES, NEW_WORD, 0);
  private start = 0;

  constructor(
    private readonly text: PlainText,
    private readonly vocabulary: Vocabulary,
  ) {
    this.best = new Array(text.codes.length + 1);
    this.best[0] = this.previous;
  }

  run(): Step | undefined {
    const { length } = this.text.codes;
    for (let position = 0; position < length; position++)
      for (let step = this.best[position]; step; step = step.sibling) {
        this.previous = step;
        this.start = position;
        this.vocabulary.phrases.match(this.text, position, this);
        if (step.state === NEW_WORD) this.takeUnlistedWord();
        else if (step.state === AFTER_STEM && this.runsOn()) this.takeUnknownStart();
      }
    return this.best[length];
  }

  visit(forms: Forms, end: number, weight: number) {
    const { state, senses: before } = this.previous;
    if (state === AFTER_UNKNOWN) return this.takeTail(forms, end, weight);
    const { stem, prefix, suffix } = forms;
    const isAtEdge = this.text.edges[end] === true;
    const opensWord = state <= AFTER_PREFIX;
    const isWholeWord = state === NEW_WORD && isAtEdge;
    if (stem && (isWholeWord || weight >= LEAST_STEM_WEIGHT)) {
      const joins = this.vocabulary.compounds && (weight >= LEAST_COMPOUND_WEIGHT || isNumeral(stem));
      const goesOn = isAtEdge || joins || this.vocabulary.suffixInitials.has(this.text.codes[end] as number);
      if (goesOn && (opensWord || (joins && state === AFTER_STEM)))
        this.reach(end, joins ? AFTER_STEM : AFTER_SHORT_STEM, stem, gainOf(stem, weight, isWholeWord));
    }
    if (prefix && opensWord && (isWholeWord || !isAtEdge || isDigit(this.text.plain.charCodeAt(end))))
      this.reach(end, AFTER_PREFIX, prefix, gainOf(prefix, weight, isWholeWord));
    if (suffix && (isWholeWord || !opensWord)) {
      const isInflection = before.subject && !isWholeWord;
      this.reach(end, state, suffix, isInflection ? weight + INFLECTION_REFUND : gainOf(suffix, weight, isWholeWord));
    }
  }

  /** Korean is often typed without its spaces. */
  private runsOn() {
    return this.vocabulary.compounds && isHangul(this.text.codes[this.start] as number);
  }

  private startAfter(end: number) {
    const { codes } = this.text;
    return end < codes.length && codes[end] === SPACE ? end + 1 : end;
  }

  private reach(end: number, stateInWord: number, senses: Senses, gain: number) {
    const isAtEdge = this.text.edges[end];
    const state = isAtEdge ? NEW_WORD : stateInWord;
    const score = this.previous.score + gain - (isAtEdge ? 0 : JOINT_COST);
    const next = this.startAfter(end);
    const first = this.best[next];
    if (first?.state !== state || score > first.score)
      this.best[next] = withStep(first, stepOf(this.start, end, senses, state, score, this.previous));
  }

  private takeTail({ tail, stem }: Forms, end: number, weight: number) {
    const mayRunOn = this.runsOn() && weight >= LEAST_COMPOUND_WEIGHT && stem && (stem.subject || namesTime(stem));
    const senses = tail ?? (mayRunOn && stem);
    if (senses)
      this.reach(
        end,
        this.vocabulary.compounds ? AFTER_STEM : AFTER_SHORT_STEM,
        senses,
        weight - TOKEN_COST - JOINT_COST,
      );
  }

  /** An unknown stretch, with a listed word behind it: "Grillwetter", 서울날씨. */
  private takeUnknownStart() {
    const { start: from, previous: before, text } = this;
    const end = Math.min(wordEnd(text, from), from + LONGEST_UNKNOWN_START);
    for (this.start += SHORTEST_UNKNOWN_START; this.start < end; this.start++) {
      this.previous = stepOf(from, this.start, NO_SENSES, AFTER_UNKNOWN, before.score, before);
      this.vocabulary.phrases.match(text, this.start, this);
    }
  }

  private takeUnlistedWord() {
    const { text, start } = this;
    const end = wordEnd(text, start);
    if (isDigit(text.codes[start] as number))
      return this.reach(end, NEW_WORD, numeralSenses(text.plain.slice(start, end)), 0);
    this.reach(end, NEW_WORD, NO_SENSES, 0);
    if (this.best[this.startAfter(end)]?.senses !== NO_SENSES) return;
    if (this.runsOn() || this.vocabulary.tails?.test(text.plain.slice(start, end))) this.takeUnknownStart();
  }
}

/** Cuts the text into the tokens that explain the most of it, by keeping the best way to reach each position. */
export function scan(text: PlainText, vocabulary: Vocabulary): Scan {
  const last = new Scanner(text, vocabulary).run();
  const tokens: Token[] = [];
  for (let step = last; step?.previous; step = step.previous)
    tokens.push({ start: step.start, end: step.end, senses: step.senses });
  return { tokens: tokens.reverse(), score: last?.score ?? 0 };
}
