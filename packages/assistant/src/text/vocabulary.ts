import { commonWords } from '@weather/languages/assistant/common-words';
import { ACTIVITIES } from '@weather/languages/assistant/concepts';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Lexicon, Words } from '@weather/languages/assistant/lexicon';
import { type Gapped, type GappedPhrase, gappedOf } from './gaps';
import { ANY_ENDING, type Entry, entriesOf, type Form, GAP, itemsOf } from './notation';
import { type PlaceSpelling, placeSpellingOf } from './place-spelling';
import { type Kind, NO_SENSES, namesTime, type Sense, type Senses, sensesOf } from './senses';
import { SPENT } from './token';
import { Trie } from './trie';
import { Typos } from './typos';
import { nextLanguageBit, sketchPhrase } from './word-sketch';

export type Forms = Record<Form, Senses | undefined>;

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

type List = [kind: Kind, words: Words, name?: string];

const named = (kind: Kind, lists: Record<string, Words>) =>
  Object.entries(lists).map(([name, words]): List => [kind, words, name]);

function listsOf(lexicon: Lexicon): List[] {
  return [
    ...[lexicon, commonWords].flatMap((words): List[] => [
      ...named('subject', words.topics),
      ...named('unit', words.units),
      ...named('courtesy', words.courtesies),
      ['offTopic', words.offTopic],
      ['filler', words.filler],
    ]),
    ...named('subject', { ...lexicon.gear, ...lexicon.activities }),
    ...named('part', lexicon.parts),
    ...named('timeUnit', lexicon.timeUnits),
    ...named('period', lexicon.periods),
    ...(Object.entries({ ...lexicon.asks, ...lexicon.links }) as List[]),
    ['number', lexicon.numbers],
    ['multiplier', lexicon.multipliers],
    ['ordinal', lexicon.ordinals],
    ['day', lexicon.days],
    ['weekday', lexicon.weekdays],
    ['month', lexicon.months],
    ['holiday', lexicon.holidays],
    ['easter', lexicon.easterDays ?? ''],
    ['namedHour', lexicon.namedHours],
    ['clockShift', lexicon.clockShifts],
    ['placeCue', lexicon.placeCues],
    ['here', lexicon.here],
    ['spot', lexicon.spots],
    ['occasion', lexicon.occasions],
    ['how', lexicon.how ?? ''],
  ];
}

/** An open-ended stem is also a plain one, which listed suffixes can follow, and a tail is also a word. */
function variantsOf(entry: Entry): Entry[] {
  const closed = entry.plain.endsWith(ANY_ENDING) ? [entry, { ...entry, plain: entry.plain.slice(0, -1) }] : [entry];
  return entry.form === 'tail' ? closed.flatMap((tail) => [tail, { ...tail, form: 'stem' as const }]) : closed;
}

/** Words with the same senses share one object, which keeps a lexicon small. */
const widened = new Map<Senses, Map<string, Senses>>();

type SenseSoFar = Omit<Sense, 'name' | 'leads' | 'trails'> & { name?: string; leads?: boolean; trails?: boolean };

const onSide = ({ name, number, weak, leads, trails }: SenseSoFar, isTrailing: boolean) => ({
  name,
  number,
  weak,
  leads: leads || !isTrailing,
  trails: trails || isTrailing,
});

/** The first list of a kind to hold a phrase gives its meaning. A later one can only add a side. */
function withSense(known: Senses, [kind, , name]: List, { form, number = 0, weak, trails }: Entry): Senses {
  const isAffix = form === 'prefix' || form === 'suffix';
  if (kind === 'filler' && isAffix && (known === NO_SENSES || known === SPENT)) return SPENT;

  const results = widened.get(known) ?? new Map<string, Senses>();
  const key = `${kind} ${name} ${number} ${weak} ${trails}`;
  const senses = results.get(key) ?? sensesOf({ [kind]: onSide(known[kind] ?? { name, number, weak }, trails) }, known);
  widened.set(known, results.set(key, senses));
  return senses;
}

/** A short word with other uses is one slip away from too many words that are no slips. */
const SHORTEST_WEAK_GUESS = 7;
const isWorthGuessing = (word: string, senses: Senses) =>
  (namesTime(senses) && senses.period?.name !== 'beyond') ||
  (senses.subject &&
    (word.length >= SHORTEST_WEAK_GUESS ||
      !(senses.subject.weak || ACTIVITIES.some((name) => name === senses.subject?.name))));

/** "llovió" is listed as a past tense, and is rain by the stem `llov*`. */
function inheritSubject(word: string, forms: Forms, words: Map<string, Forms>) {
  const { stem } = forms;
  if (!stem || stem.subject || stem.filler || stem.offTopic || namesTime(stem)) return;
  for (let length = word.length - 1; length > 1; length--) {
    const subject = words.get(word.slice(0, length) + ANY_ENDING)?.stem?.subject;
    if (!subject) continue;
    forms.stem = sensesOf({ subject }, stem);
    return;
  }
}

function compile(language: AssistantLanguage): Vocabulary {
  const phrases = new Trie<Forms>();
  const words = new Map<string, Forms>();
  const gapped = new Map<string, GappedPhrase>();
  const bit = nextLanguageBit();
  const suffixInitials = new Set<number>();
  for (const list of listsOf(language.lexicon)) {
    for (const entry of entriesOf(list[1]).flatMap(variantsOf)) {
      const [opening = '', closing] = entry.plain.split(GAP);
      const forms = phrases.ensure(entry.plain, () => ({
        stem: undefined,
        prefix: undefined,
        suffix: undefined,
        tail: undefined,
      }));
      forms[entry.form] = withSense(forms[entry.form] ?? NO_SENSES, list, entry);
      if (closing && forms.stem) gapped.set(entry.plain, { opening, closing, senses: forms.stem });
      sketchPhrase(entry.plain, entry.form === 'prefix', bit);
      if (entry.form === 'suffix') suffixInitials.add(entry.plain.charCodeAt(0));
      if (!entry.plain.includes(' ')) words.set(entry.plain, forms);
    }
  }
  const typos = new Typos();
  for (const [word, forms] of words) {
    inheritSubject(word, forms, words);
    if (forms.stem && !word.endsWith(ANY_ENDING) && isWorthGuessing(word, forms.stem)) typos.add(word, forms.stem);
  }
  const endings = [...words].filter(([word, { tail }]) => tail && !word.endsWith(ANY_ENDING)).map(([word]) => word);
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
    phrases,
    tails,
    gapped: gappedOf([...gapped.values()]),
    typos,
    placeSpelling,
  };
}

const compiled = new WeakMap<Lexicon, Vocabulary>();

export function vocabularyOf(language: AssistantLanguage): Vocabulary {
  const known = compiled.get(language.lexicon);
  if (known) return known;
  const vocabulary = compile(language);
  compiled.set(language.lexicon, vocabulary);
  return vocabulary;
}
