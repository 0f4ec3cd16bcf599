import type { PlaceMatch } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { isStrong } from '../../text/senses';
import type { Token } from '../../text/token';
import { FAINT_CUE, isOpen, type Word } from './words';

/** Words that might be a place's name. */
export interface Candidate {
  words: Word[];
  start: number;
  end: number;
  name: string;
  /** Nothing follows it, or only a day. */
  standsLast: boolean;
  cue: 'strong' | 'weak' | undefined;
}

const CITY = 100_000;
export const LARGE_CITY = 500_000;
const TOWN = 30_000;
const LONGEST_ARTICLE = 3;
export const SMALL_TOWN = 10_000;
const SHORTEST_UNCUED_NAME = 4;

export function candidateOf(words: Word[], { text, tokens, vocabulary }: Tokenised): Candidate {
  const { start, cueBefore } = words[0] as Word;
  const { end, cueAfter } = words[words.length - 1] as Word;
  const name = text.plain.slice(start, end);
  const cueInside = vocabulary.placeSpelling.cueIn(name);
  const weakCue = (cueBefore ?? cueAfter ?? cueInside) && 'weak';
  const cue = isStrong(cueBefore) || isStrong(cueAfter) || isStrong(cueInside) ? 'strong' : weakCue;
  const isNextDay = ({ start, senses }: Token) => start === end + 1 && !!senses.day && !senses.part;
  const standsLast = end === text.plain.length || (name.length <= LONGEST_ARTICLE && tokens.some(isNextDay));
  return { words, start, end, name, standsLast, cue };
}

export const isUnknown = ({ standing }: Word) => standing === 'unexplained';

/** Everyday words are a place only with more to show for it: "in Nice", "Buenos Aires", "in Sun City", 成都. */
function leastPopulationAmongKnownWords({ words, cue, name, standsLast }: Candidate): number | undefined {
  const isLong = words.length > 1;
  if (words.every(({ standing }) => standing === 'time')) return undefined;
  if (words.every(({ isCapitalised }) => isCapitalised) && (cue || isLong)) return 0;
  if (words.some(({ standing }) => standing === 'time')) return undefined;
  if (words[0]?.isUnspaced)
    return words[0].startsToken && words.every(({ standing }) => standing === 'minor') ? LARGE_CITY : undefined;
  // "En la noche" is not Los Angeles.
  if (name.length <= LONGEST_ARTICLE && /^[a-z]/.test(name) && !standsLast) return undefined;
  if (cue && isLong) return standsLast ? SMALL_TOWN : CITY;
  return cue === 'strong' ? CITY : undefined;
}

/** How large a place must be for these words to be taken as its name. `undefined` if none is large enough. */
export function leastPopulation(candidate: Candidate): number | undefined {
  const { words, name, cue } = candidate;
  if (name.length < 2) return undefined;
  if (!words.some(isOpen)) return leastPopulationAmongKnownWords(candidate);
  if (cue === 'strong' || words[0]?.isCapitalised) return 0;
  if (!words.some(isUnknown) && words.at(-1)?.cueAfter) return SMALL_TOWN;
  if (!words.some(isUnknown)) return cue ? CITY : LARGE_CITY;
  if (words[0]?.cueBefore === FAINT_CUE && !words.at(-1)?.cueAfter)
    return name.length > SHORTEST_UNCUED_NAME ? SMALL_TOWN : CITY;
  if (cue) return name.length >= SHORTEST_UNCUED_NAME || words[0]?.isDense ? 0 : TOWN;
  if (!/^[a-z]/.test(name)) return name.length >= SHORTEST_UNCUED_NAME ? TOWN : CITY;
  if (words.length > 1) return words.every(isUnknown) ? 0 : TOWN;
  return name.length >= SHORTEST_UNCUED_NAME ? CITY : LARGE_CITY;
}

/** Rare spellings are noisy, so they need an unknown word and either a strong cue or a city. */
export function isCredible({ words, cue, name }: Candidate, least: number, { population, alias }: PlaceMatch): boolean {
  // The list gives no population for some cities, whose Han names are unmistakable all the same.
  const isUncounted = population === 0 && words.every((word) => word.isDense && isUnknown(word));
  if (population < least && !isUncounted) return false;
  if (!alias) return true;
  if (!words.some(isUnknown)) return false;
  if (cue === 'strong' && name.length > SHORTEST_UNCUED_NAME)
    return population >= TOWN || !!words[0]?.isCapitalised || !/^[a-z]/.test(name);
  const standsOut = cue !== undefined || !!words[0]?.isCapitalised;
  return standsOut ? population >= CITY : population >= LARGE_CITY && !/^[a-z]{1,5}$/.test(name);
}

export const isWellKnown = ({ population }: PlaceMatch) => population >= CITY;
export const isCity = (match: PlaceMatch) => match.kind === 'town' && isWellKnown(match);

/** An area's many towns together do not outweigh one city of the same name. */
const KIND_WEIGHTS = { town: 1, country: 0.3, region: 0.1 };
const ALIAS_WEIGHT = 0.02;
const HOME_WEIGHT = 30;

export const prominenceOf = ({ kind, population, alias, isAtHome }: PlaceMatch) =>
  population * KIND_WEIGHTS[kind] * (alias ? ALIAS_WEIGHT : 1) * (isAtHome ? HOME_WEIGHT : 1);
