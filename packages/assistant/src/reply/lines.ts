import type { LocalDate, Place } from '@weather/core';
import type { Fact, Figure } from '../facts/fact';
import type { Passage } from './plan';

/** One sentence to be. */
export interface Line {
  fact: Fact;
  /** At the place that it is about. */
  today: LocalDate | undefined;
  /** The place whose name leads it. */
  label: Place | undefined;
}

const isSame = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** The time that a sentence leaves in the reader's mind. */
function timeGivenBy(fact: Fact): Figure | undefined {
  if (fact.say === 'bestTime' && fact.best.as === 'dayAndHours') return fact.best.hours;
  if ('best' in fact) return fact.best;
  return 'when' in fact && fact.say !== 'moreThen' ? fact.when : undefined;
}

/** Runs passages together, so that no place, time or fact is said twice in a row. */
export function linesOf(
  passages: Passage[],
  { namesPlaces, dropsTimes }: { namesPlaces: boolean; dropsTimes: boolean },
): Line[] {
  const lines: Line[] = [];
  let place: Place | undefined;
  let said: Fact[] = [];
  for (const { scene, facts } of passages) {
    for (const fact of facts) {
      const isNewPlace = scene !== undefined && scene.place !== place;
      if (isNewPlace) [place, said] = [scene.place, []];
      const hasTime = 'when' in fact && fact.say !== 'missing';
      if (hasTime && said.some((earlier) => earlier.say === fact.say && isSame(earlier, fact))) continue;

      const repeatsTime = dropsTimes && hasTime && isSame(fact.when, said.map(timeGivenBy).filter(Boolean).at(-1));
      lines.push({
        fact: repeatsTime ? { ...fact, when: { as: 'sameTime' } } : fact,
        today: scene?.calendar.today,
        label: namesPlaces && isNewPlace ? place : undefined,
      });
      said.push(fact);
    }
  }
  return lines;
}
