import type { Areas, TownFilter } from './areas';
import type { Area } from './list-file';
import type { Match, NameIndex } from './name-index';
import { MOST_RESULTS, meritOf, Shortlist } from './ranking';
import { canHoldTypo, stemOf } from './spelling';
import type { Towns } from './towns';
import type { NamedPlace } from './types';
import { PROPER_NAME, Use } from './use';

type WholeMatch = Exclude<Match, 'startingWith'>;

/** On the scale of a town's merit: "Washington" is the city, but "Florida" is the state. */
const AREA_MERIT = { country: 2.5, region: 1.45 };
/** A town with this share of the people of the area that it is named like is what the name means. */
const NAMESAKE_SHARE = 0.02;

/** What a whole, folded name in a question can mean. */
export function createLookUp(towns: Towns, names: NameIndex, areas: Areas) {
  function townsNamed(name: string, match: WholeMatch, within?: TownFilter) {
    const accepted = match === 'equalTo' ? PROPER_NAME | Use.alias : PROPER_NAME;
    const best = new Shortlist();
    names[match](name, (town, use, whole) => {
      if (!whole || !(use & accepted) || (within && !within(town))) return;
      best.offer(town, towns.fame(town) + meritOf(use, whole, Use.everyLanguage), use);
    });
    return best.entries.map(({ town, score, use }) => {
      return {
        town,
        score,
        kind: 'town' as const,
        population: towns.population(town),
        alias: !(use & PROPER_NAME),
        use,
      };
    });
  }

  function isNamesake(town: number, area: Area): boolean {
    const liesThere = towns.region(town) === area || towns.country(town) === area;
    return liesThere && towns.population(town) >= area.population * NAMESAKE_SHARE;
  }

  function meaningsOf(name: string, match: WholeMatch, within?: TownFilter): NamedPlace[] {
    if (match === 'equalTo' && !names.has(name) && !areas.has(name)) return [];
    const asTowns = townsNamed(name, match, within);
    const namedAreas = areas.named(name, match);
    const asAreas = namedAreas
      .filter((area) => !within || within(area.mainTown))
      .filter((area) => !asTowns.some(({ town, alias }) => !alias && isNamesake(town, area)))
      .map(({ mainTown, kind, population }) => {
        return {
          town: mainTown,
          score: Math.log10(population + 1) + AREA_MERIT[kind],
          kind,
          population,
          alias: false,
          use: 0,
        };
      });
    return [...asTowns, ...asAreas]
      .sort((a, b) => b.score - a.score)
      .slice(0, MOST_RESULTS)
      .map(({ town, kind, population, alias, use }) => {
        const { countryCode } = towns.country(town);
        return { id: towns.id(town), kind, population, alias, standsIn: !!(use & Use.neighbour), countryCode };
      });
  }

  return function lookUp(name: string, match: WholeMatch, area?: string): NamedPlace[] {
    if (match === 'oneTypoFrom' && !canHoldTypo(name)) return [];
    const within = area ? areas.filterFor(area, 'equalTo') : undefined;
    if (area && !within) return [];
    const meanings = meaningsOf(name, match, within);
    return meanings.length > 0 || stemOf(name) === name ? meanings : meaningsOf(stemOf(name), match, within);
  };
}
