import { fold } from '@weather/core/fold';
import type { Lexicon } from '@weather/languages/assistant/lexicon';
import { alternativesOf, type Entry, entriesOf, itemsOf } from './notation';

/** Longer names are looked up only as typed, since each word multiplies the spellings. */
const MOST_INFLECTED_WORDS = 3;
const MOST_SPELLINGS = 40;
const SHORTEST_STEM = 2;

interface Rewrite {
  atEnd: boolean;
  from: string;
  to: string;
}

/** How a language inflects the names of places. */
export interface PlaceSpelling {
  /** What a typed name may be listed as, itself first. */
  spellingsOf(name: string): string[];
  /** The cue that is written as part of the name, as in "İzmir'de". */
  cueIn(name: string): Entry | undefined;
  hasSuffixCues: boolean;
  /** The listed name that it stands for. */
  nicknamed(name: string): string | undefined;
  isNearby(nickname: string): boolean;
  /** Whether one of its words ends as no name does. */
  looksOrdinary(name: string): boolean;
}

const pairsOf = (words: string) =>
  itemsOf(words)
    .flatMap(alternativesOf)
    .map((item) => item.split(/>+/));

function fits(word: string, { atEnd, from }: Omit<Rewrite, 'to'>): boolean {
  return word.length - from.length >= SHORTEST_STEM && (atEnd ? word.endsWith(from) : word.startsWith(from));
}

const rewritten = (word: string, { atEnd, from, to }: Rewrite) =>
  atEnd ? word.slice(0, word.length - from.length) + to : to + word.slice(from.length);

function phrasesOf(starts: string[], ends: string[]): string[] {
  const phrases: string[] = [];
  for (const start of starts) for (const end of ends) phrases.push(`${start} ${end}`);
  return phrases;
}

/** Finds any word that a rewrite may fit, or a last word of one letter. Most names hold neither. */
function inflectionPattern(rewrites: Rewrite[]): RegExp {
  const affixes = rewrites.map(({ atEnd, from }) => (atEnd ? `${from}(?: |$)` : `(?:^| )${from}`));
  return new RegExp([' .$', ...new Set(affixes)].join('|'));
}

export function placeSpellingOf({
  placeCues,
  placeForms,
  placeNicknames,
  ordinaryEndings = '',
}: Lexicon): PlaceSpelling {
  const nicknames = new Map(pairsOf(placeNicknames).map(([from = '', to = '']) => [fold(from), fold(to)]));
  const nearby = new Set(
    itemsOf(placeNicknames)
      .filter((item) => item.includes('>>'))
      .flatMap(pairsOf)
      .map(([from = '']) => fold(from)),
  );
  const affixes = entriesOf(placeCues)
    .filter(({ form }) => form === 'prefix' || form === 'suffix')
    .map((cue) => ({ cue, atEnd: cue.form === 'suffix', from: cue.plain, to: '' }));
  const rewrites: Rewrite[] = [
    ...affixes,
    ...pairsOf(placeForms).map(([from = '', to = '']) => ({
      atEnd: from.startsWith('-'),
      from: fold(from),
      to: fold(to),
    })),
  ];
  const inflection = inflectionPattern(rewrites);
  const endings = entriesOf(ordinaryEndings).map(({ plain }) => plain);
  const ordinary = new RegExp(`[^ ](${endings.join('|')})( |$)`);

  function formsOf(word: string): string[] {
    const forms = [word];
    for (const rule of rewrites) if (fits(word, rule)) forms.push(rewritten(word, rule));
    return forms;
  }

  function formsOfPhrase(words: string[]): string[] {
    // Dictation spells initials out: "n y c".
    if (words.at(-1)?.length === 1) return [words.join(' '), words.join(' ').replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')];
    const choices = words.length <= MOST_INFLECTED_WORDS ? words.map(formsOf) : [];
    if (choices.every((forms) => forms.length === 1)) return [words.join(' ')];
    return choices.reduce(phrasesOf).slice(0, MOST_SPELLINGS);
  }

  return {
    hasSuffixCues: affixes.some(({ atEnd }) => atEnd),
    nicknamed: (name) => nicknames.get(name),
    isNearby: (nickname) => nearby.has(nickname),
    looksOrdinary: (name) => endings.length > 0 && ordinary.test(name),
    cueIn: (name) => affixes.find((affix) => fits(name, affix))?.cue,
    spellingsOf(name) {
      if (!inflection.test(name)) return [name];
      return name.includes(' ') ? formsOfPhrase(name.split(' ')) : formsOf(name);
    },
  };
}
