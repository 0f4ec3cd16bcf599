import { assistantLanguages } from '@weather/languages/assistant/all';
import { describe, expect, test } from 'vitest';
import { alternativesOf, entriesOf, itemsOf } from './notation';

const listsIn = (value) => (typeof value === 'object' ? Object.values(value).flatMap(listsIn) : [String(value)]);

describe.each(Object.entries(assistantLanguages))('the %s lexicon', (_lang, { lexicon }) => {
  test('closes its brackets', () => {
    const phrases = listsIn(lexicon).flatMap(itemsOf).flatMap(alternativesOf);
    expect(phrases.filter((phrase) => /[()|]|\?./.test(phrase))).toEqual([]);
  });

  test('numbers every entry of its numbered lists', () => {
    const { numbers, multipliers, ordinals, days, weekdays, months, holidays, namedHours, clockShifts } = lexicon;
    const entries = [numbers, multipliers, ordinals, days, weekdays, months, holidays, namedHours, clockShifts].flatMap(
      entriesOf,
    );
    expect(entries.filter(({ number }) => number === undefined)).toEqual([]);
  });

  test('hides no day inside a phrase that does not name it', () => {
    const { topics, gear, activities, asks, filler, here, placeCues, days, weekdays } = lexicon;
    const named = new Set(
      [days, weekdays]
        .flatMap(entriesOf)
        .filter(({ number }) => number !== 0)
        .map(({ plain }) => plain),
    );
    const phrases = listsIn([topics, gear, activities, asks, filler, here, placeCues])
      .flatMap(entriesOf)
      .map(({ plain }) => plain);
    expect(phrases.filter((phrase) => !named.has(phrase) && phrase.split(' ').some((word) => named.has(word)))).toEqual(
      [],
    );
  });
});
