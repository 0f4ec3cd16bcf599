import type { PlaceFinder, PlaceMatch } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { typedBetween } from '../../text/normalise';
import { type Candidate, isCredible, isWellKnown, leastPopulation, prominenceOf, SMALL_TOWN } from './candidate';

/** A stretch of the text that names a place. With no matches, it is one that we do not have. */
export interface Found extends Pick<Candidate, 'start' | 'end' | 'cue'> {
  matches: PlaceMatch[];
  /** It is known as a mountain or a wide area. */
  isNoTown?: boolean;
}

export interface Name extends Found {
  /** As the list has it. */
  spelling: string;
  /** In words. */
  length: number;
}

/** Far more than are answered for. Each name is held against the whole text, so their number must be bounded. */
export const MOST_NAMES = 8;

/** A name with its ending undone wins only over one this many times smaller: "w Opolu" is Opole, not Opol. */
const AS_TYPED_WEIGHT = 20;
/** In "Van'da" the apostrophe shows that there is an ending to undo. */
const MARKED_ENDING = /['’](?!s\b)\p{L}{1,4}\P{L}*$/u;

const isPieced = ({ words: [first, second] }: Candidate) =>
  !second && (first?.standing === 'pieced' || first?.standing === 'compound');

/** The most prominent place that these words can credibly name, under any of their spellings. */
export function lookUp(candidate: Candidate, { text, vocabulary }: Tokenised, finder: PlaceFinder): Name | undefined {
  const { placeSpelling, language } = vocabulary;
  const { countries } = language.lexicon;
  const { start, end, cue, name, words } = candidate;
  const { length } = words;
  // A nickname is how a lexicon vouches for a name made of everyday words: 日照, "lake district".
  const isNickname = placeSpelling.nicknamed(name) !== undefined;
  const least = isNickname && (words[0]?.isDense || length > 1 || isPieced(candidate)) ? 0 : leastPopulation(candidate);
  const mayBeHomeTown = !!countries && isPieced(candidate);
  if (least === undefined && !mayBeHomeTown) return undefined;

  const isAtHome = ({ countryCode = '' }: PlaceMatch) => !!countries?.includes(countryCode);
  const isLikely = (match: PlaceMatch) =>
    (least !== undefined && isCredible(candidate, least, match)) ||
    (mayBeHomeTown && isAtHome(match) && !match.alias && match.population >= SMALL_TOWN);
  const forms = isNickname ? [name] : placeSpelling.spellingsOf(name);
  const hasEnding = forms.length > 1 && MARKED_ENDING.test(typedBetween(text, start, end));
  let best: Name | undefined;
  let bestWeight = -1;
  for (const form of forms) {
    const spelling = (isNickname || form !== name ? placeSpelling.nicknamed(form) : undefined) ?? form;
    if (spelling === '') return { start, end, cue: 'strong', matches: [], isNoTown: true, spelling, length };
    const named = finder.named(spelling);
    if (named.length === 0) continue;
    const isAsTyped = form === name;
    // With nothing pointing to a name, undoing an ending must not reach some village.
    const matches = named
      .filter((match) => isLikely(match) && (isAsTyped || hasEnding || cue || isWellKnown(match)))
      .map((match) => (placeSpelling.isNearby(form) ? { ...match, standsIn: true } : match))
      .map((match) => (isAtHome(match) ? { isAtHome: true, ...match } : match));
    const weight = Math.max(...matches.map(prominenceOf)) * (isAsTyped === hasEnding ? 1 : AS_TYPED_WEIGHT);
    if (weight <= bestWeight) continue;
    best = { start, end, cue, matches, spelling, length };
    bestWeight = weight;
  }
  return best;
}
