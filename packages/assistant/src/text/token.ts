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
  keyof Names | Numbered | Ask | TimeLink | 'placeCue' | 'here' | 'offTopic' | 'filler' | 'digits' | 'place';

export interface Sense<K extends Kind = Kind> {
  name: K extends keyof Names ? Names[K] : undefined;
  /** 0 where the entry has none. */
  number: number;
  weak: boolean;
  /** Whether it may stand before what it governs, and after. */
  leads: boolean;
  trails: boolean;
}

export type Senses = { [K in Kind]?: Sense<K> };

export interface Token {
  start: number;
  end: number;
  /** Every reading is kept until a rule that sees the neighbours picks one. */
  senses: Senses;
}

/** The senses of a word that the lexicon does not hold. */
export const UNEXPLAINED: Senses = {};
export const isUnexplained = (token: Token) => token.senses === UNEXPLAINED;

export const plainSense = (number = 0) => ({ name: undefined, number, weak: false, leads: true, trails: false });

/** The senses of an affix that means nothing to us. */
export const BARE_AFFIX: Senses = { filler: plainSense() };

export const isStrong = (sense: { weak: boolean } | undefined) => sense !== undefined && !sense.weak;

/** Whether the word names a time by itself. */
export const namesTime = ({ day, weekday, month, holiday, part, period }: Senses) =>
  isStrong(day ?? weekday ?? month ?? holiday ?? part ?? period);
