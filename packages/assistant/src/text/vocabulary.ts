import { ACTIVITIES } from '@weather/languages/assistant/concepts';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Lexicon } from '@weather/languages/assistant/lexicon';
import { type Gapped, type GappedPhrase, gappedOf } from './gaps';
import { ANY_ENDING, GAP, itemsOf } from './notation';
import { type Forms, phrasesOf } from './phrases';
import { type PlaceSpelling, placeSpellingOf } from './place-spelling';
import { isStrong, namesTime, type Senses } from './senses';
import { Trie } from './trie';
import { Typos } from './typos';
import { nextLanguageBit, sketchWord } from './word-sketch';

/** A lexicon made ready for matching. */
export interface Vocabulary extends Pick<Lexicon, 'scripts' | 'letters'> {
  language: AssistantLanguage;
  /** Stands for it in the sketch of all languages' words. */
  bit: number;
  compounds: boolean;
  phrases: Trie<Forms>;
  suffixInitials: ReadonlySet<number>;
  /** Finds the entries that may end an unknown word. */
  tails: RegExp | undefined;
  gapped: Gapped;
  ownSpellings: RegExp | undefined;
  typos: Typos;
  placeSpelling: PlaceSpelling;
}

/** A short word with other uses is one slip away from too many words that are no slips. */
const SHORTEST_WEAK_GUESS = 7;
const isWorthGuessing = (word: string, senses: Senses) =>
  isStrong(senses.outside) ||
  (namesTime(senses) && senses.period?.name !== 'beyond') ||
  (senses.subject &&
    (word.length >= SHORTEST_WEAK_GUESS ||
      !(senses.subject.weak || ACTIVITIES.some((name) => name === senses.subject?.name))));

function compile(language: AssistantLanguage): Vocabulary {
  const listed = phrasesOf(language.lexicon);
  const bit = nextLanguageBit();
  const gapped: GappedPhrase[] = [];
  const suffixInitials = new Set<number>();
  const typos = new Typos();
  const endings: string[] = [];
  for (const [phrase, { stem, prefix, suffix, tail }] of listed) {
    for (const word of phrase.split(' ')) sketchWord(word, prefix !== undefined, bit);
    if (suffix) suffixInitials.add(phrase.charCodeAt(0));
    const gap = phrase.indexOf(GAP);
    if (stem && gap > 0)
      gapped.push({ opening: phrase.slice(0, gap), closing: phrase.slice(gap + GAP.length), senses: stem });
    if (phrase.includes(' ') || phrase.endsWith(ANY_ENDING)) continue;
    if (stem && isWorthGuessing(phrase, stem)) typos.add(phrase, stem);
    if (tail) endings.push(phrase);
  }
  const tails = endings.length > 0 ? new RegExp(endings.join('|')) : undefined;
  const spellings = itemsOf(language.lexicon.ownSpellings ?? '').join('|');
  const ownSpellings = spellings ? new RegExp(`(^| )(${spellings})($|[ ,.?!])`) : undefined;
  const { scripts, letters, compounds = false } = language.lexicon;
  const placeSpelling = placeSpellingOf(language.lexicon);
  return {
    language,
    bit,
    compounds,
    suffixInitials,
    scripts,
    letters,
    ownSpellings,
    phrases: new Trie(listed),
    tails,
    gapped: gappedOf(gapped),
    typos,
    placeSpelling,
  };
}

function remembered<Input, Result>(keyOf: (input: Input) => object, make: (input: Input) => Result) {
  const results = new WeakMap<object, Result>();
  return (input: Input) => {
    const known = results.get(keyOf(input));
    if (known) return known;
    const result = make(input);
    results.set(keyOf(input), result);
    return result;
  };
}

export const vocabularyOf = remembered(({ lexicon }: AssistantLanguage) => lexicon, compile);

export const vocabulariesOf = remembered(
  (languages: readonly AssistantLanguage[]) => languages,
  (languages) => languages.map(vocabularyOf),
);
