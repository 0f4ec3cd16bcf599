import type { Words } from '@weather/languages/assistant/lexicon';
import { normalise } from './normalise';

export const ANY_ENDING = '*';
export const GAP = ' … ';

/** A `tail` may end a word whose start is unknown. */
export type Form = 'stem' | 'prefix' | 'suffix' | 'tail';

export interface Entry {
  plain: string;
  form: Form;
  number: number | undefined;
  weak: boolean;
  trails: boolean;
}

const ENTRY = /^(?:(-?\d+(?:\.5)?) )?(<)?([-*])?(.+?)(-)?(\?)?$/;
const INNERMOST_BRACKETS = /\(([^()]*)\)/;

export const itemsOf = (words: Words) =>
  words
    .split(',')
    .map((item) => item.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

export function alternativesOf(pattern: string): string[] {
  const choices = INNERMOST_BRACKETS.exec(pattern)?.[1]?.split('|');
  if (!choices) return [pattern];
  return [...new Set(choices.flatMap((choice) => alternativesOf(pattern.replace(INNERMOST_BRACKETS, choice))))];
}

function plainPhrase(phrase: string): string {
  const plainWord = (word: string) => normalise(word).plain + (word.endsWith(ANY_ENDING) ? ANY_ENDING : '');
  return phrase.split(' ').map(plainWord).filter(Boolean).join(' ');
}

function formOf(opening: string | undefined, closing: string | undefined): Form {
  if (opening) return opening === '-' ? 'suffix' : 'tail';
  return closing ? 'prefix' : 'stem';
}

/** Spells out the notation that `Words` describes. */
export function entriesOf(words: Words): Entry[] {
  return itemsOf(words).flatMap((item) => {
    const [, number, trails, opening, pattern = '', closing, weak] = ENTRY.exec(item) ?? [];
    const form = formOf(opening, closing);
    const marks = {
      form,
      number: number ? Number(number) : undefined,
      weak: !!weak,
      trails: !!trails || form === 'suffix',
    };
    return alternativesOf(pattern)
      .map((phrase) => phrase.split(GAP).map(plainPhrase).join(GAP))
      .filter(Boolean)
      .map((plain) => ({ plain, ...marks }));
  });
}
