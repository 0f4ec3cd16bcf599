import type { Courtesy, DayPart, Subject } from '@weather/languages/assistant/concepts';
import type { Ask, Period, TimeLink, TimeUnit, WeatherWords } from '@weather/languages/assistant/lexicon';

/** The senses that say which one of their kind is meant. */
interface Names {
  subject: Subject;
  unit: keyof WeatherWords['units'];
  courtesy: Courtesy | 'source';
  part: DayPart;
  timeUnit: TimeUnit;
  period: Period;
}

type Numbered =
  'number' | 'multiplier' | 'ordinal' | 'day' | 'weekday' | 'month' | 'holiday' | 'easter' | 'namedHour' | 'clockShift';

/** `digits` is a number as typed, perhaps with punctuation. `place` stands for a name, weakly if little showed it to be one. */
export type Kind =
  | keyof Names
  | Numbered
  | Ask
  | TimeLink
  | 'placeCue'
  | 'here'
  | 'spot'
  | 'how'
  | 'offTopic'
  | 'occasion'
  | 'loan'
  | 'filler'
  | 'digits'
  | 'place';

export interface Sense<K extends Kind = Kind> {
  name: K extends keyof Names ? Names[K] : undefined;
  /** 0 where the entry has none. */
  number: number;
  weak: boolean;
  /** Whether it may stand before what it governs, and after. */
  leads: boolean;
  trails: boolean;
}

export type Senses = { [K in Kind]: Sense<K> | undefined } & { kinds: readonly Kind[]; isTimeWord: boolean };

const NO_KINDS: Kind[] = [];
/** A word with any of these may be part of a time. */
const TIME_KINDS =
  'day weekday part period timeUnit digits number ordinal month holiday easter namedHour am pm clockShift'.split(' ');

/** Every word's senses start from this literal, because objects of one shape are read several times as fast. */
const noSenses = (): Senses => ({
  kinds: NO_KINDS,
  isTimeWord: false,
  subject: undefined,
  unit: undefined,
  courtesy: undefined,
  part: undefined,
  timeUnit: undefined,
  period: undefined,
  number: undefined,
  multiplier: undefined,
  ordinal: undefined,
  day: undefined,
  weekday: undefined,
  month: undefined,
  holiday: undefined,
  easter: undefined,
  namedHour: undefined,
  clockShift: undefined,
  placeCue: undefined,
  here: undefined,
  spot: undefined,
  how: undefined,
  offTopic: undefined,
  occasion: undefined,
  loan: undefined,
  filler: undefined,
  digits: undefined,
  place: undefined,
  when: undefined,
  whatTime: undefined,
  whichDay: undefined,
  starts: undefined,
  stops: undefined,
  byHour: undefined,
  howMuch: undefined,
  best: undefined,
  most: undefined,
  least: undefined,
  more: undefined,
  less: undefined,
  than: undefined,
  above: undefined,
  below: undefined,
  minus: undefined,
  suitable: undefined,
  outside: undefined,
  without: undefined,
  inARow: undefined,
  thatTime: undefined,
  why: undefined,
  followUp: undefined,
  this: undefined,
  next: undefined,
  last: undefined,
  hence: undefined,
  ago: undefined,
  from: undefined,
  until: undefined,
  between: undefined,
  and: undefined,
  clock: undefined,
  am: undefined,
  pm: undefined,
  minutesPast: undefined,
  minutesTo: undefined,
  date: undefined,
  not: undefined,
  pastTense: undefined,
});

export const NO_SENSES = noSenses();

/** The senses of `known`, and these. */
export function sensesOf(added: { [K in Kind]?: Sense<K> }, known = NO_SENSES): Senses {
  const senses = mergedSenses([{ senses: known }]);
  senses.filler = known.filler;
  const kinds = (Object.keys(added) as Kind[]).filter((kind) => added[kind] && !known[kind]);
  senses.kinds = known.kinds.concat(kinds);
  senses.isTimeWord = known.isTimeWord || kinds.some((kind) => TIME_KINDS.includes(kind));
  return Object.assign(senses, added);
}

/** The last sense of each kind that any of these words has, filler aside. */
export function mergedSenses(words: readonly { senses: Senses }[]): Senses {
  const merged = noSenses();
  for (const { senses } of words)
    for (const kind of senses.kinds) if (kind !== 'filler') (merged as Record<Kind, unknown>)[kind] = senses[kind];
  return merged;
}

export const plainSense = (number = 0, weak = false) => ({ name: undefined, number, weak, leads: true, trails: false });

const numerals = new Map<string, Senses>();

/** A number as typed, which may hold punctuation. */
export function numeralSenses(digits: string): Senses {
  const known = numerals.get(digits);
  if (known) return known;
  const sense = plainSense(Number(digits));
  const senses = sensesOf({ digits: sense, number: /^\d+$/.test(digits) ? sense : undefined });
  if (digits.length <= 2) numerals.set(digits, senses);
  return senses;
}

export const isStrong = (sense: { weak: boolean } | undefined) => sense !== undefined && !sense.weak;

/** Whether the word names a time by itself. */
export const namesTime = ({ day, weekday, month, holiday, easter, part, period }: Senses) =>
  isStrong(day ?? weekday ?? month ?? holiday ?? easter ?? part ?? period);

/** Whether a time may start with this word, though it names none: "next", "at". */
export const opensTime = ({ date, next, last, clock, hence, ago, minutesTo, this: current }: Senses) =>
  date ?? next ?? last ?? clock ?? hence ?? ago ?? minutesTo ?? current;
