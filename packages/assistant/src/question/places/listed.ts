import type { PlaceFinder } from '../../look-ups';
import type { Tokenised } from '../../text/detect';
import { hasCapitalAt } from '../../text/normalise';
import { candidateOf } from './candidate';
import { type Found, lookUp, MOST_NAMES, type Name } from './name';
import { isOpen, longestNameAt, type Word } from './words';

const MOST_AREA_WORDS = 3;

interface Search {
  words: Word[];
  tokenised: Tokenised;
  finder: PlaceFinder;
}

const isArea = ({ matches }: Found) => matches.some(({ kind }) => kind !== 'town');

function nameAt(index: number, { words, tokenised, finder }: Search): Name | undefined {
  for (let length = longestNameAt(words, index); length > 0; length--) {
    const { isLink, isCapitalised, isDense } = words[index + length - 1] as Word;
    if (isLink && length > 1 && !isCapitalised && !isDense) continue;
    const name = lookUp(candidateOf(words.slice(index, index + length), tokenised), tokenised, finder);
    if (name) return name;
  }
  return undefined;
}

/** "Portland, Maine". A small word ("or", "in", "me") is a state only in capitals or at the very end. */
function narrowedByArea(name: Name, index: number, { words, tokenised, finder }: Search): Name {
  const reach = Math.max(longestNameAt(words, index), words[index]?.standing === 'minor' ? 1 : 0);
  for (let length = Math.min(MOST_AREA_WORDS, reach); length > 0; length--) {
    const { isLink } = words[index + length - 1] as Word;
    if (isLink && length > 1) continue;
    const area = candidateOf(words.slice(index, index + length), tokenised);
    if (!(area.words.some(isOpen) || index + length === words.length || hasCapitalAt(tokenised.text, area.start)))
      continue;
    const isSpeltOut = length === 2 && area.name.length === 3;
    const matches = finder.named(name.spelling, isSpeltOut ? area.name.replace(' ', '') : area.name);
    if (matches.length > 0) return { ...name, end: area.end, matches, length: name.length + length };
  }
  return name;
}

/** Two names with at most a cue between are one place if either is an area: 浙江杭州, "Paris in Texas". */
function joined(first: Name, second: Name, { tokenised, finder }: Search): Name | undefined {
  const between = tokenised.tokens.filter(({ start, end }) => start >= first.end && end <= second.start);
  const areApart = between.length > 1 || between.some(({ senses }) => !senses.placeCue || senses.and || senses.than);
  if (areApart || !(isArea(first) || isArea(second))) return undefined;

  const inSecond = finder.named(first.spelling, second.spelling);
  const [town, matches] =
    inSecond.length > 0 ? [first, inSecond] : [second, finder.named(second.spelling, first.spelling)];
  const areTowns = [first, second].every((name) => name.matches[0]?.kind === 'town');
  if (matches.length === 0 && areTowns) return undefined;
  return { ...town, start: first.start, end: second.end, cue: first.cue ?? second.cue, matches };
}

/** Beside a place with a cue, one without is a stray word, unless "and" or "than" brings it in. */
function withoutStrays(found: Found[], { tokens }: Tokenised): Found[] {
  const isLinked = ({ start, end }: Found) =>
    tokens.some((token) => (token.senses.and ?? token.senses.than) && token.end >= start - 1 && token.start <= end + 1);
  const isCompared = tokens.some(({ senses }) => senses.more);
  return found.some(({ cue }) => cue === 'strong') && !isCompared
    ? found.filter((name) => name.cue || isLinked(name))
    : found;
}

/** Finds every listed place in a question, the longest names first. */
export function findListed(words: Word[], tokenised: Tokenised, finder: PlaceFinder): Found[] {
  const search = { words, tokenised, finder };
  const found: Name[] = [];
  for (let index = 0; index < words.length && found.length < MOST_NAMES;) {
    const bare = nameAt(index, search);
    const name = bare && narrowedByArea(bare, index + bare.length, search);
    index += name?.length ?? 1;
    if (!name) continue;
    const previous = found.at(-1);
    const whole = previous && joined(previous, name, search);
    if (whole) found.pop();
    found.push(whole ?? name);
  }
  return found.length > 1 ? withoutStrays(found, tokenised) : found;
}
