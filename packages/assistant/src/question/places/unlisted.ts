import { spellsOf } from '@weather/core';
import type { PlaceFinder, PlaceMatch } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { typedBetween } from '../../text/normalise';
import { isActivity, isGear } from '../subjects';
import { type Candidate, candidateOf, isCity, isUnknown, isWellKnown, LARGE_CITY, SMALL_TOWN } from './candidate';
import { type Found, MOST_NAMES } from './name';
import { FAINT_CUE, isSubject, type Word } from './words';

const SHORTEST_MISSPELT_NAME = 6;
const SHORTEST_LONE_NAME = 4;
const MOST_WORDS_BESIDE_LONE_NAME = 6;
const MOST_WORDS_ALONE = 2;
const LONGEST_NAME = 40;
const OPENING_CAPITAL = /^\p{Lu}\p{Ll}/u;

const touches = (a: { start: number; end: number }, b: { start: number; end: number }) =>
  Math.abs(a.end - b.start) <= 1 || Math.abs(b.end - a.start) <= 1;

/** After a weak cue such as "for", a name ends the question or has a time close behind it. */
function closesPhrase({ words: run }: Candidate, words: Word[]): boolean {
  const last = run.at(-1) as Word;
  if (run[0]?.cueBefore === FAINT_CUE && !last.cueAfter) return false;
  const next = words.slice(words.indexOf(last) + 1).slice(0, 2);
  return (
    !!last.cueAfter ||
    next.length <= 1 ||
    next.some((word) => word.standing === 'time' || (last.isUnspaced && isSubject(word)))
  );
}

/** "Calistoga, please": its capital might be only the sentence's, but there is little else that it could be. */
function isWholeMessage({ start, words: run }: Candidate, words: Word[]): boolean {
  const rest = words.slice(run.length).filter(({ standing }) => standing !== 'time');
  return start === 0 && run.length <= MOST_WORDS_ALONE && rest.length <= 1 && !isSubject(rest[0]);
}

const isFamiliar = ({ population, countryCode = '' }: PlaceMatch, { vocabulary }: Tokenised) =>
  population >= LARGE_CITY || (vocabulary.language.lexicon.countries?.includes(countryCode) ?? true);

/** "Kenwood, California" is not Los Angeles and 上高地 is not China's 高地, but "downtown Chicago" is Chicago. */
function extendsName({ name, cue, words: [first] }: Candidate, { matches }: Found, tokenised: Tokenised): boolean {
  if (!first?.isUnspaced)
    return name.length > 2 && !matches.some(isCity) && (cue !== undefined || !!first?.isCapitalised);
  if (name.length > 1) return !matches.some(isWellKnown);
  return !matches.some((match) => isFamiliar(match, tokenised));
}

/** Advice is asked for all sorts of occasions: "a raincoat for delivering". */
const seeksAdvice = ({ tokens }: Tokenised) =>
  tokens.some(
    ({ senses: { subject, spot } }) => spot ?? (subject && (isActivity(subject.name) || isGear(subject.name))),
  );

function looksLikeName(run: Candidate, standsOut: boolean, listed: Found[], tokenised: Tokenised): boolean {
  const {
    name,
    cue,
    start,
    end,
    words: [first],
  } = run;
  const neighbour = listed.find((place) => touches(place, run));
  if (neighbour) return extendsName(run, neighbour, tokenised);
  if (name.length < (first?.isDense || (first?.isCapitalised && cue) ? 2 : 3)) return false;
  if (first?.isCapitalised)
    return cue !== undefined || (listed.length === 0 && /\p{Ll}/u.test(typedBetween(tokenised.text, start, end)));
  if (listed.length > 0 || tokenised.vocabulary.placeSpelling.looksOrdinary(name)) return false;
  return cue === 'strong' || (cue === 'weak' && standsOut && !seeksAdvice(tokenised));
}

/** A small town needs no cue if it is all that a short text leaves unknown, or lies where the language is spoken. */
function smallTownsNamed(
  { name, start, end, words: run }: Candidate,
  words: Word[],
  { text, vocabulary }: Tokenised,
  finder: PlaceFinder,
) {
  const others = words.filter((word) => word.standing !== 'time' && word.startsToken && !run.includes(word));
  const isLongEnough =
    name.length >=
    (run[0]?.isDense ? 2 : SHORTEST_LONE_NAME - Number(run.length < words.length && others.every(isSubject)));
  const isAtEdge = others.every((word) => word.start > start) || (end === text.plain.length && others.every(isSubject));
  const { countries } = vocabulary.language.lexicon;
  const standsAlone = isAtEdge && others.length <= MOST_WORDS_BESIDE_LONE_NAME && !others.some(isUnknown);
  const mayBeHomeTown = !!countries && !run[0]?.isUnspaced && others.some(isSubject);
  if (!isLongEnough || !(standsAlone || mayBeHomeTown)) return [];
  const isMarked = start === 0 && OPENING_CAPITAL.test(text.typed);
  const isLikely = ({ population, countryCode = '' }: PlaceMatch) =>
    standsAlone
      ? population >= SMALL_TOWN || (countries?.includes(countryCode) ?? isMarked)
      : population >= SMALL_TOWN && countries?.includes(countryCode);
  return finder.named(name).filter((match) => !match.alias && isLikely(match));
}

/** Among the words that nothing explains, finds small towns, misspelt cities, and names that we do not have. */
export function findUnlisted(
  words: Word[],
  isLeft: (word: Word) => boolean,
  listed: Found[],
  tokenised: Tokenised,
  finder: PlaceFinder,
): Found[] {
  const { text, vocabulary } = tokenised;
  const hasApostrophe = ({ start, end }: Word) =>
    vocabulary.placeSpelling.hasSuffixCues && /['’]/.test(typedBetween(text, start, end));
  // "Point Reyes" is not Reyes.
  const opensName = ({ end, cueBefore }: Word) => cueBefore && listed.some(({ start }) => start === end + 1);
  const runs = spellsOf(words, isLeft)
    .filter((run) =>
      run.some((word) => isUnknown(word) || opensName(word) || (word.standing === 'pieced' && hasApostrophe(word))),
    )
    .slice(0, MOST_NAMES)
    .map((run) => candidateOf(run, tokenised));
  const isOnly = runs.length === 1;
  return runs.flatMap((run) => {
    const { start, end, name, cue } = run;
    const standsOut = isOnly && (closesPhrase(run, words) || !!vocabulary.placeSpelling.cueIn(name)?.trails);
    const isName =
      (isWholeMessage(run, words) && OPENING_CAPITAL.test(text.typed)) ||
      looksLikeName(run, standsOut, listed, tokenised);
    if (!isName) {
      const matches = listed.length === 0 ? smallTownsNamed(run, words, tokenised, finder) : [];
      return matches.length > 0 ? { start, end, cue, matches } : [];
    }
    // Too small to be noticed unprompted, but these words are now known to be a name.
    const small = listed.length === 0 ? finder.named(name).filter(({ alias }) => !alias) : [];
    if (small.length > 0) return { start, end, cue, matches: small };
    const mayBeMisspelt =
      cue &&
      (cue === 'strong' || words.some(isSubject) || words.length <= MOST_WORDS_ALONE + 1) &&
      name.length >= SHORTEST_MISSPELT_NAME &&
      name.length <= LONGEST_NAME;
    return {
      start,
      end,
      cue,
      matches: mayBeMisspelt
        ? finder.nearlyNamed(name).filter((match) => isWellKnown(match) && isFamiliar(match, tokenised))
        : [],
    };
  });
}
