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

export const itemsOf = (words: Words) =>
  words
    .split(',')
    .map((item) => item.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

export function alternativesOf(pattern: string): string[] {
  const parts = pattern.split(/([(|)])/).reverse();
  function readChoices(): string[] {
    const choices: string[] = [];
    let starts = [''];
    for (let part = parts.pop(); part !== undefined && part !== ')'; part = parts.pop()) {
      if (part === '|') choices.push(...starts.splice(0, starts.length, ''));
      else if (part) {
        const ends = part === '(' ? readChoices() : [part];
        starts = starts.flatMap((start) => ends.map((end) => start + end));
      }
    }
    return choices.concat(starts);
  }
  return parts.length > 1 ? readChoices() : [pattern];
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
      .map((phrase) => (/[*…]/.test(phrase) ? phrase.split(GAP).map(plainPhrase).join(GAP) : normalise(phrase).plain))
      .filter(Boolean)
      .map((plain) => ({ plain, ...marks }));
  });
}
