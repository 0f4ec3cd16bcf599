import type { Measures, Units } from '@weather/core';
import type { Subject } from '@weather/languages/assistant/concepts';
import type { PlaceMatch } from '../look-ups';
import type { When } from './time/when';

export type Mention =
  { kind: 'here' } | { kind: 'listed'; matches: PlaceMatch[] } | { kind: 'unknown'; name: string; isNoTown?: boolean };

/**
 * What is wanted about the subjects. `most` picks an extreme, `more` sets days or places side by side, and `turns`
 * looks for the day on which it changes.
 */
export type Ask = 'whether' | 'howMuch' | 'when' | 'stops' | 'byHour' | 'best' | 'most' | 'more' | 'turns';

export interface Threshold {
  kind: 'threshold';
  value: number;
  isAbove: boolean;
}

/** A number that is asked about, in the reader's units: "above 20?", "what is force 5?", "20 °C in Fahrenheit". */
export type Quantity =
  Threshold | { kind: 'force'; value: number } | { kind: 'conversion'; value: number; from: Units };

/** What is asked, apart from where and when. */
export interface Matter {
  subjects: Subject[];
  ask: Ask;
  /** "least windy", "less cold". */
  isReversed: boolean;
  /** A day is wanted, not an hour. */
  byDay: boolean;
  quantity: Quantity | undefined;
}

/** A question with nothing of its language left in it. An empty list means that it was not said. */
export interface Question extends Matter {
  whens: When[];
  places: Mention[];
  measures: Partial<Measures>;
  wantsReason: boolean;
  /** It says "then" or "that day". */
  refersBack: boolean;
  /** It says "warmer", not "warmest". */
  isComparative: boolean;
  /** It names somewhere in a town, such as "the pool". */
  namesSpot: boolean;
  /** What a follow-up set aside, for a "which is warmer?" after it. */
  replaced: Pick<Question, 'whens' | 'places'> | undefined;
}
