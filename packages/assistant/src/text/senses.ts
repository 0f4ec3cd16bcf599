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
  'number' | 'multiplier' | 'ordinal' | 'day' | 'weekday' | 'month' | 'holiday' | 'namedHour' | 'clockShift';

/** `digits` is a number as typed, perhaps with punctuation. `place` stands for a name, weakly if little showed it to be one. */
export type Kind =
  keyof Names | Numbered | Ask | TimeLink | 'placeCue' | 'here' | 'how' | 'offTopic' | 'filler' | 'digits' | 'place';

export interface Sense<K extends Kind = Kind> {
  name: K extends keyof Names ? Names[K] : undefined;
  /** 0 where the entry has none. */
  number: number;
  weak: boolean;
  /** Whether it may stand before what it governs, and after. */
  leads: boolean;
  trails: boolean;
}

export type Senses = { [K in Kind]: Sense<K> | undefined };

/** Every word's senses start from this literal, because objects of one shape are read several times as fast. */
const noSenses = (): Senses => ({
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
  namedHour: undefined,
  clockShift: undefined,
  placeCue: undefined,
  here: undefined,
  how: undefined,
  offTopic: undefined,
  filler: undefined,
  digits: undefined,
  place: undefined,
  when: undefined,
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

export const sensesOf = (some: Partial<Senses>): Senses => Object.assign(noSenses(), some);

export const plainSense = (number = 0, weak = false) => ({ name: undefined, number, weak, leads: true, trails: false });

export const isStrong = (sense: { weak: boolean } | undefined) => sense !== undefined && !sense.weak;

/** Whether the word names a time by itself. */
export const namesTime = ({ day, weekday, month, holiday, part, period }: Senses) =>
  isStrong(day ?? weekday ?? month ?? holiday ?? part ?? period);
