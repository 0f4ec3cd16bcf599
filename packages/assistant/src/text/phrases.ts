import { commonWords } from '@weather/languages/assistant/common-words';
import type { Lexicon, Words } from '@weather/languages/assistant/lexicon';
import { ANY_ENDING, type Entry, entriesOf, type Form } from './notation';
import { type Kind, NO_SENSES, namesTime, type Sense, type Senses, sensesOf } from './senses';
import { SPENT } from './token';

export type Forms = Readonly<Record<Form, Senses | undefined>>;
const NO_FORMS: Forms = { stem: undefined, prefix: undefined, suffix: undefined, tail: undefined };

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
    ['loan', lexicon.loanWords ?? ''],
    ['how', lexicon.how ?? ''],
  ];
}

/** An open-ended stem is also a plain one, which listed suffixes can follow, and a tail is also a word. */
function variantsOf(entry: Entry): Entry[] {
  const closed = entry.plain.endsWith(ANY_ENDING) ? [entry, { ...entry, plain: entry.plain.slice(0, -1) }] : [entry];
  return entry.form === 'tail' ? closed.flatMap((tail) => [tail, { ...tail, form: 'stem' as const }]) : closed;
}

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

  return sensesOf({ [kind]: onSide(known[kind] ?? { name, number, weak }, trails) }, known);
}

/** "llovió" is listed as a past tense, and is rain by the stem `llov*`. */
function inheritedSubject(word: string, phrases: Map<string, Forms>) {
  const stem = phrases.get(word)?.stem;
  if (!stem || stem.subject || stem.filler || stem.offTopic || stem.occasion || namesTime(stem) || word.includes(' '))
    return undefined;
  for (let length = word.length - 1; length > 1; length--) {
    const subject = phrases.get(word.slice(0, length) + ANY_ENDING)?.stem?.subject;
    if (subject) return subject;
  }
  return undefined;
}

/** Every phrase of a lexicon with its senses. Those with the same senses share one object, which keeps it small. */
export function phrasesOf(lexicon: Lexicon): Map<string, Forms> {
  const phrases = new Map<string, Forms>();
  for (const list of listsOf(lexicon)) {
    const widened = new Map<Forms, Record<string, Forms>>();
    for (const entry of entriesOf(list[1]).flatMap(variantsOf)) {
      const known = phrases.get(entry.plain) ?? NO_FORMS;
      const results = widened.get(known) ?? {};
      const marks = `${entry.form} ${entry.number} ${entry.weak} ${entry.trails}`;
      results[marks] ??= { ...known, [entry.form]: withSense(known[entry.form] ?? NO_SENSES, list, entry) };
      widened.set(known, results);
      phrases.set(entry.plain, results[marks]);
    }
  }
  for (const [word, forms] of phrases) {
    const subject = inheritedSubject(word, phrases);
    if (subject) phrases.set(word, { ...forms, stem: sensesOf({ subject }, forms.stem) });
  }
  return phrases;
}
