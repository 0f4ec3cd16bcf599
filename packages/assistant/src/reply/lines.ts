import type { LocalDate, Place } from '@weather/core';
import type { Fact, Figure } from '../facts/fact';
import type { Passage } from './plan';

/** One sentence to be. */
export interface Line {
  fact: Fact;
  /** At the place that it is about. */
  today: LocalDate | undefined;
  /** The places whose names lead it. */
  label: Place[];
}

const isSame = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** "tomorrow at 8 and at 17:30" */
function bothTimes(a: Figure, b: Figure): Figure {
  if (isSame(a, b)) return a;
  if (a.as === 'dayAndHours' && b.as === 'dayAndHours' && isSame(a.day, b.day))
    return { ...a, hours: bothTimes(a.hours, b.hours) };
  return { as: 'times', times: [...(a.as === 'times' ? a.times : [a]), b] };
}

/** Facts that differ only in their time become one. A verdict is dropped only if it is the one last given. */
function withoutRepeats(facts: Fact[]): Fact[] {
  const kept: Fact[] = [];
  for (const fact of facts) {
    const rivals = 'when' in fact ? kept : kept.filter(({ say }) => say === fact.say).slice(-1);
    const twin = rivals.find((other) => other.say === fact.say && isSame({ ...other, when: 0 }, { ...fact, when: 0 }));
    const mayMerge = twin && (!('when' in fact) || twin === kept.at(-1) || isSame(twin, fact));
    if (!mayMerge) kept.push(fact);
    else if ('when' in twin && 'when' in fact)
      kept[kept.indexOf(twin)] = { ...twin, when: bothTimes(twin.when, fact.when) };
  }
  return kept;
}

/** One block for each run of passages about a place. Places of which the same is said share one. */
function blocksOf(passages: Passage[]) {
  const runs: Passage[] = [];
  for (const { scene, facts } of passages) {
    const last = runs.at(-1);
    if (last && last.scene === scene) last.facts.push(...facts);
    else runs.push({ scene, facts: [...facts] });
  }
  const blocks: { places: Place[]; today: LocalDate | undefined; facts: Fact[] }[] = [];
  for (const { scene, facts } of runs) {
    const last = blocks.at(-1);
    if (scene && last && last.today === scene.calendar.today && isSame(last.facts, facts))
      last.places.push(scene.place);
    else blocks.push({ places: scene ? [scene.place] : [], today: scene?.calendar.today, facts });
  }
  return blocks;
}

/** The time that a sentence leaves in the reader's mind. */
function timeGivenBy(fact: Fact): Figure | undefined {
  if (fact.say === 'bestTime') return fact.when.as === 'dayAndHours' ? fact.when.hours : fact.when;
  return 'when' in fact ? fact.when : undefined;
}

/** Runs passages together, so that no place, time or fact is said twice. */
export function linesOf(
  passages: Passage[],
  { namesPlaces, dropsTimes }: { namesPlaces: boolean; dropsTimes: boolean },
): Line[] {
  return blocksOf(passages).flatMap(({ places, today, facts }) => {
    let given: Figure | undefined;
    return withoutRepeats(facts).map((fact, index) => {
      const repeatsTime =
        dropsTimes &&
        'when' in fact &&
        fact.say !== 'missing' &&
        fact.say !== 'daysThatAre' &&
        !('other' in fact) &&
        (isSame(fact.when, given) || (fact.say === 'fallDays' && index > 0));
      given = timeGivenBy(fact) ?? given;
      const isLabelled = namesPlaces && index === 0 && fact.say !== 'comparePlaces';
      return {
        fact: repeatsTime ? { ...fact, when: { as: 'sameTime' } } : fact,
        today,
        label: isLabelled ? places : [],
      };
    });
  });
}
