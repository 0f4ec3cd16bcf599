import type { Measures } from '@weather/core';
import type { Subject } from '@weather/languages/assistant/concepts';
import type { PlaceMatch } from '../look-ups';
import type { When } from './time/when';

export type Mention = { kind: 'here' } | { kind: 'listed'; matches: PlaceMatch[] } | { kind: 'unknown'; name: string };

/** What is wanted about the subjects. `most` picks an extreme, and `more` sets days or places side by side. */
export type Ask = 'whether' | 'howMuch' | 'when' | 'stops' | 'best' | 'most' | 'more';

/** What is asked, apart from where and when. */
export interface Matter {
  subjects: Subject[];
  ask: Ask;
  /** "least windy", "less cold". */
  isReversed: boolean;
  /** A day is wanted, not an hour. */
  byDay: boolean;
  /** For "what is force 5?". */
  force: number | undefined;
}

/** A question with nothing of its language left in it. An empty list means that it was not said. */
export interface Question extends Matter {
  whens: When[];
  places: Mention[];
  measures: Partial<Measures>;
  wantsReason: boolean;
}
