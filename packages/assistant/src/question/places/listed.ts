import type { PlaceFinder, PlaceMatch } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { typedBetween } from '../../text/normalise';
import { type Candidate, candidateOf, isCredible, isWellKnown, leastPopulation, prominenceOf } from './candidate';
import { isOpen, longestNameAt, type Word } from './words';

const MOST_AREA_WORDS = 3;
/** A name with its ending undone wins only over one this many times smaller: "w Opolu" is Opole, not Opol. */
const AS_TYPED_WEIGHT = 20;

/** A stretch of the text that names a place. With no matches, the place is not where the text says it is. */
export interface Found extends Pick<Candidate, 'start' | 'end' | 'cue'> {
  matches: PlaceMatch[];
}

interface Name extends Found {
  spelling: string;
  length: number;
}

const isArea = ({ matches }: Found) => matches.some(({ kind }) => kind !== 'town');

/** Finds every listed place in a question, the longest names first. */
export function findListed(words: Word[], tokenised: Tokenised, finder: PlaceFinder): Found[] {
  const { text, vocabulary } = tokenised;
  const { spellingsOf } = vocabulary.placeSpelling;

  function lookUp(candidate: Candidate): Name | undefined {
    const least = leastPopulation(candidate);
    if (least === undefined) return undefined;
    const { start, end, cue } = candidate;
    const { length } = candidate.words;
    const spellings = spellingsOf(candidate.name);
    if (spellings.includes('')) return { start, end, cue: 'strong', matches: [], spelling: '', length };

    // In "Van'da" the apostrophe shows that there is an ending to undo.
    const asTypedWeight =
      spellings.length > 1 && /['’](?!s\b)\p{L}{1,4}\P{L}*$/u.test(typedBetween(text, start, end))
        ? 1 / AS_TYPED_WEIGHT
        : AS_TYPED_WEIGHT;
    let best: Name | undefined;
    let bestWeight = -1;
    for (const spelling of spellings) {
      const isAsTyped = spelling === candidate.name;
      // With nothing pointing to a name, undoing an ending must not reach some village.
      const matches = finder
        .named(spelling)
        .filter((match) => isCredible(candidate, least, match) && (isAsTyped || cue || isWellKnown(match)));
      const weight = Math.max(...matches.map(prominenceOf)) * (isAsTyped ? asTypedWeight : 1);
      if (weight > bestWeight) [best, bestWeight] = [{ start, end, cue, matches, spelling, length }, weight];
    }
    return best;
  }

  function nameAt(index: number): Name | undefined {
    for (let length = longestNameAt(words, index); length > 0; length--) {
      const name = lookUp(candidateOf(words.slice(index, index + length), tokenised));
      if (name) return name;
    }
    return undefined;
  }

  /** "Portland, Maine". A small word ("or", "in", "me") is a state only in capitals or at the very end. */
  function narrowedByArea(name: Name, index: number): Name | undefined {
    for (
      let length = Math.min(MOST_AREA_WORDS, longestNameAt(words, index) || Number(words[index]?.standing === 'minor'));
      length > 0;
      length--
    ) {
      const area = candidateOf(words.slice(index, index + length), tokenised);
      const isTelling =
        area.words.some(isOpen) ||
        index + length === words.length ||
        /^\p{Lu}/u.test(typedBetween(text, area.start, area.end));
      const matches = isTelling ? finder.named(name.spelling, area.name.replace(/^(.) (.)$/, '$1$2')) : [];
      if (matches.length > 0) return { ...name, end: area.end, matches, length: name.length + length };
    }
    return undefined;
  }

  /** Two names with at most a cue between are one place if either is an area: 浙江杭州, "Paris in Texas". */
  function joined(first: Name, second: Name): Name | undefined {
    const between = tokenised.tokens.filter(({ start, end }) => start >= first.end && end <= second.start);
    if (between.length > 1 || between.some(({ senses }) => !senses.placeCue || senses.and || senses.than))
      return undefined;
    if (!isArea(first) && !isArea(second)) return undefined;
    const inSecond = finder.named(first.spelling, second.spelling);
    const [town, matches] =
      inSecond.length > 0 ? [first, inSecond] : [second, finder.named(second.spelling, first.spelling)];
    const areTowns = [first, second].every((name) => name.matches[0]?.kind === 'town');
    return matches.length === 0 && areTowns
      ? undefined
      : { ...town, start: first.start, end: second.end, cue: first.cue ?? second.cue, matches };
  }

  const found: Name[] = [];
  for (let index = 0; index < words.length;) {
    const bare = nameAt(index);
    const name = bare && (narrowedByArea(bare, index + bare.length) ?? bare);
    index += name?.length ?? 1;
    if (!name) continue;
    const previous = found.at(-1);
    const whole = previous && joined(previous, name);
    if (whole) found.pop();
    found.push(whole ?? name);
  }
  const isLinked = ({ start, end }: Found) =>
    tokenised.tokens.some(
      (token) => (token.senses.and ?? token.senses.than) && token.end >= start - 1 && token.start <= end + 1,
    );
  // Beside a place with a cue, one without is a stray word, unless "and" or "than" brings it in.
  return found.some(({ cue }) => cue === 'strong') ? found.filter((name) => name.cue || isLinked(name)) : found;
}
