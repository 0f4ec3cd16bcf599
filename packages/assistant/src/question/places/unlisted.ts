import { spellsOf } from '@weather/core';
import type { PlaceFinder } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { typedBetween } from '../../text/normalise';
import { type Candidate, candidateOf, isCity, isUnknown, isWellKnown } from './candidate';
import type { Found } from './name';
import { FAINT_CUE, type Word } from './words';

const SHORTEST_MISSPELT_NAME = 5;
const MOST_WORDS_ALONE = 2;
const LONGEST_NAME = 40;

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
    next.some(({ standing }) => standing === 'time' || (last.isUnspaced && standing === 'subject'))
  );
}

/** "Calistoga, please": its capital might be only the sentence's, but there is little else that it could be. */
function isWholeMessage({ start, words: run }: Candidate, words: Word[]): boolean {
  const rest = words.slice(run.length).filter(({ standing }) => standing !== 'time');
  return start === 0 && run.length <= MOST_WORDS_ALONE && rest.length <= 1 && rest[0]?.standing !== 'subject';
}

function looksLikeName(run: Candidate, standsOut: boolean, listed: Found[]): boolean {
  const [first] = run.words;
  if (run.name.length < (first?.isDense || (first?.isCapitalised && run.cue) ? 2 : 3)) return false;
  const neighbour = listed.find((place) => touches(place, run));
  // "Kenwood, California" is not Los Angeles, but "downtown Chicago" is Chicago.
  if (neighbour && first?.isUnspaced) return !neighbour.matches.some(isWellKnown);
  if (neighbour) return !neighbour.matches.some(isCity) && (run.cue !== undefined || !!first?.isCapitalised);
  if (first?.isCapitalised) return listed.length === 0 || run.cue !== undefined;
  return listed.length === 0 && (run.cue === 'strong' || (run.cue === 'weak' && standsOut));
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
  const runs = spellsOf(words, isLeft)
    .filter((run) => run.some((word) => isUnknown(word) || (word.standing === 'pieced' && hasApostrophe(word))))
    .map((run) => candidateOf(run, tokenised));
  const endsInCue = ({ name }: Candidate) => !!tokenised.vocabulary.placeSpelling.cueIn(name)?.trails;
  const isCapitalised = /^\p{Lu}\p{Ll}/u.test(tokenised.text.typed);
  return runs
    .filter(
      (run) =>
        (isCapitalised && isWholeMessage(run, words)) ||
        looksLikeName(run, runs.length === 1 && (closesPhrase(run, words) || endsInCue(run)), listed),
    )
    .map(({ start, end, name, cue }) => {
      // Too small to be noticed unprompted, but these words are now known to be a name.
      const small = listed.length === 0 ? finder.named(name).filter(({ alias }) => !alias) : [];
      if (small.length > 0) return { start, end, cue, matches: small };
      const mayBeMisspelt = cue && name.length >= SHORTEST_MISSPELT_NAME && name.length <= LONGEST_NAME;
      return { start, end, cue, matches: mayBeMisspelt ? finder.nearlyNamed(name).filter(isWellKnown) : [] };
    });
}
