import type { Lexicon } from '@weather/languages/assistant/lexicon';
import type { Kind, Sense, Senses } from '../../text/senses';
import { sensesAt, type Token } from '../../text/token';

const MOST_SKIPPED = 2;

type Test<K extends Kind> = (sense: Sense<K>) => boolean;
export const leads = (sense: { leads: boolean }) => sense.leads;
export const trails = (sense: { trails: boolean }) => sense.trails;

/** Reads tokens from left to right. A failed read leaves it where it was. */
export class Cursor {
  /** Keeps its compiled code, as `Scanner.kept` does. */
  static readonly kept = new Cursor([], '', {} as Lexicon);
  position = 0;

  constructor(
    readonly tokens: readonly Token[],
    readonly plain: string,
    readonly lexicon: Lexicon,
  ) {}

  /** The senses of the token that is `offset` from the next one. */
  peek(offset = 0): Senses {
    return sensesAt(this.tokens, this.position + offset);
  }

  /** The text of the token last taken. */
  get taken(): string {
    const token = this.tokens[this.position - 1];
    return this.plain.slice(token?.start, token?.end);
  }

  take<K extends Kind>(kind: K, test?: Test<K>): Sense<K> | undefined {
    const sense = this.peek()[kind] as Sense<K> | undefined;
    if (!sense || (test && !test(sense))) return undefined;
    this.position++;
    return sense;
  }

  /** Like `take`, but over a filler word or two: the 5th "of" March. */
  seek<K extends Kind>(kind: K, test?: Test<K>): Sense<K> | undefined {
    const start = this.position;
    do {
      const sense = this.take(kind, test);
      if (sense) return sense;
    } while (this.position < start + MOST_SKIPPED && this.take('filler'));
    this.position = start;
    return undefined;
  }

  /** A word that can stand on either side belongs to the time after it, if there is one. */
  readonly closesTime = ({ leads, trails }: { leads: boolean; trails: boolean }) => {
    const { timeUnit, weekday } = this.peek(1);
    return trails && !(leads && (timeUnit ?? weekday));
  };

  attempt<Result>(read: (cursor: Cursor) => Result | undefined): Result | undefined {
    const start = this.position;
    const result = read(this);
    if (result === undefined) this.position = start;
    return result;
  }
}
