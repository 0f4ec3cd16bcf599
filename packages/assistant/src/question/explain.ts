import type { PlaceFinder } from '../look-ups';
import type { Tokenised } from '../text/detect';
import { typedBetween } from '../text/normalise';
import { plainSense, type Senses, sensesOf } from '../text/senses';
import { isUnexplained, SPENT, type Token } from '../text/token';
import { isUnknown } from './places/candidate';
import { findListed } from './places/listed';
import type { Found } from './places/name';
import { findUnlisted } from './places/unlisted';
import { type Word, wordsOf } from './places/words';
import type { Mention } from './question';

const PLACE = sensesOf({ place: plainSense() });
const DOUBTFUL_PLACE = sensesOf({ place: plainSense(0, true) });
const SHORTEST_POSTCODE = 5;
const MOST_PLACES = 3;
const LONGEST_QUOTED_NAME = 60;

/** A guess is weak evidence that the question is about the weather. */
const doubted = (senses: Senses): Senses =>
  senses.subject ? sensesOf({ subject: { ...senses.subject, weak: true } }, senses) : senses;

/** Gives each unexplained word that is one slip from a listed one that word's senses. */
export function mendTypos({ text, tokens, vocabulary }: Tokenised): Token[] {
  if (!tokens.some(isUnexplained)) return tokens;
  return tokens.map((token) => {
    const guess = isUnexplained(token) && vocabulary.typos.guess(text.plain.slice(token.start, token.end));
    return guess ? { start: token.start, end: token.end, senses: doubted(guess) } : token;
  });
}

const overlaps = (a: { start: number; end: number }, b: Found) => a.start < b.end && a.end > b.start;

function mentionOf({ start, end, matches, isNoTown }: Found, { text }: Tokenised): Mention {
  if (matches.length > 0) return { kind: 'listed', matches };
  const typed = typedBetween(text, start, end).slice(0, LONGEST_QUOTED_NAME);
  return { kind: 'unknown', name: typed.replace(/[^\p{L}\p{M}\p{N}]+$/u, ''), isNoTown };
}

/** An unknown name takes in a listed one beside it, which is then not answered for. */
function inOrder(listed: Found[], unlisted: Found[]): Found[] {
  const found: Found[] = [];
  for (const place of [...listed, ...unlisted].sort((a, b) => a.start - b.start)) {
    const previous = found.at(-1);
    const isOne = previous && place.start - previous.end <= 1 && !(listed.includes(previous) && listed.includes(place));
    if (isOne) found.splice(-1, 1, { ...previous, end: place.end, matches: [] });
    else found.push(place);
  }
  return found;
}

/** An exact name beats a guessed word, and a guessed word beats an unknown name. */
function findPlaces(words: Word[], tokenised: Tokenised, mended: Token[], finder: PlaceFinder): Found[] {
  const listed = findListed(words, tokenised, finder);
  const postcode =
    listed.length === 0 &&
    mended.find(({ start, end, senses }) => senses.digits && senses.number && end - start >= SHORTEST_POSTCODE);
  if (postcode) return [{ start: postcode.start, end: postcode.end, cue: 'weak', matches: [] }];
  const isFree = (stretch: Token | Word) => !listed.some((place) => overlaps(stretch, place));
  if (!words.some((word) => (isUnknown(word) || word.isCapitalised) && isFree(word))) return listed;
  const leftOver = mended.filter((token) => isUnexplained(token) && isFree(token));
  const starts = new Set(leftOver.map(({ start }) => start));
  const isLeft = (word: Word) =>
    isUnknown(word) ? starts.has(word.start) : word.isCapitalised && word.standing !== 'time' && isFree(word);
  return inOrder(listed, findUnlisted(words, isLeft, listed, tokenised, finder));
}

/** Finds the places in a question, and leaves one token for each. */
export function explainPlaces(tokenised: Tokenised, mended: Token[], finder: PlaceFinder) {
  const words = wordsOf(tokenised);
  const found = findPlaces(words, tokenised, mended, finder);
  // In "tell John it's cold", one capital alone makes no town.
  const isSure = (place: Found) =>
    place.matches.length > 0 ||
    place.cue === 'strong' ||
    words.some(
      (word) =>
        word.isCapitalised &&
        overlaps(word, place) &&
        (place.cue || word.end < place.end || place.end === tokenised.text.plain.length),
    );

  const tokens: Token[] = [];
  for (const token of mended) {
    const place = found.find((candidate) => overlaps(token, candidate));
    if (!place && token.senses !== SPENT) tokens.push(token);
    if (place && tokens.at(-1)?.end !== place.end)
      tokens.push({ start: place.start, end: place.end, senses: isSure(place) ? PLACE : DOUBTFUL_PLACE });
  }
  return { tokens, places: found.slice(0, MOST_PLACES).map((place) => mentionOf(place, tokenised)) };
}
