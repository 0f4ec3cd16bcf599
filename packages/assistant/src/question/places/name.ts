import type { PlaceFinder, PlaceMatch } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { typedBetween } from '../../text/normalise';
import { type Candidate, isCredible, isWellKnown, leastPopulation, prominenceOf, SMALL_TOWN } from './candidate';

/** A stretch of the text that names a place. With no matches, it is one that we do not have. */
export interface Found extends Pick<Candidate, 'start' | 'end' | 'cue'> {
  matches: PlaceMatch[];
}

export interface Name extends Found {
  /** As the list has it. */
  spelling: string;
  /** In words. */
  length: number;
}

/** A name with its ending undone wins only over one this many times smaller: "w Opolu" is Opole, not Opol. */
const AS_TYPED_WEIGHT = 20;
/** In "Van'da" the apostrophe shows that there is an ending to undo. */
const MARKED_ENDING = /['’](?!s\b)\p{L}{1,4}\P{L}*$/u;

/** The most prominent place that these words can credibly name, under any of their spellings. */
export function lookUp(candidate: Candidate, { text, vocabulary }: Tokenised, finder: PlaceFinder): Name | undefined {
  // A nickname is how a lexicon vouches for a name made of everyday words: 日照, "lake district".
  const isDistinct =
    candidate.words[0]?.isDense || candidate.words[0]?.standing === 'pieced' || candidate.words.length > 1;
  const listedAs = vocabulary.placeSpelling.nicknamed(candidate.name);
  const isNickname = listedAs !== undefined;
  const least = isNickname && isDistinct ? 0 : leastPopulation(candidate);
  const { countries } = vocabulary.language.lexicon;
  const isCompound =
    !!countries && candidate.words.length === 1 && ['compound', 'pieced'].includes(candidate.words[0]?.standing ?? '');
  if (least === undefined && !isCompound) return undefined;
  const isAtHome = ({ countryCode = '' }: PlaceMatch) => countries?.includes(countryCode);
  const isLikely = (match: PlaceMatch) =>
    (least !== undefined && isCredible(candidate, least, match)) ||
    (isCompound && isAtHome(match) && !match.alias && match.population >= SMALL_TOWN);
  const { start, end, cue } = candidate;
  const { length } = candidate.words;
  const spellings = isNickname ? [listedAs] : vocabulary.placeSpelling.spellingsOf(candidate.name);
  if (spellings.includes('')) return { start, end, cue: 'strong', matches: [], spelling: '', length };

  const hasEnding = spellings.length > 1 && MARKED_ENDING.test(typedBetween(text, start, end));
  let best: Name | undefined;
  let bestWeight = -1;
  for (const spelling of spellings) {
    const named = finder.named(spelling);
    if (named.length === 0) continue;
    const isAsTyped = spelling === candidate.name;
    // With nothing pointing to a name, undoing an ending must not reach some village.
    const matches = named
      .filter((match) => isLikely(match) && (isAsTyped || hasEnding || isNickname || cue || isWellKnown(match)))
      .map((match) => (isAtHome(match) ? { isAtHome: true, ...match } : match));
    const weight = Math.max(...matches.map(prominenceOf)) * (isAsTyped === hasEnding ? 1 : AS_TYPED_WEIGHT);
    if (weight <= bestWeight) continue;
    best = { start, end, cue, matches, spelling, length };
    bestWeight = weight;
  }
  return best;
}
