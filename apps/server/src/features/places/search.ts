import { MAX_PLACE_QUERY } from '@weather/core';
import { fold } from '@weather/core/fold';
import type { Areas, TownFilter } from './areas';
import type { Match, NameIndex } from './name-index';
import { meritOf, Shortlist } from './ranking';
import { canHoldTypo, cutsOf, respellingsOf } from './spelling';
import type { Towns } from './towns';
import type { PlaceLang } from './types';
import { bitOf, Use } from './use';

/** One way to understand a query: a town's name, and perhaps where it lies. */
interface Reading {
  name: string;
  within?: TownFilter;
  merit: number;
}

const AREA_MERIT: Record<Match, number> = { equalTo: 0, startingWith: -2, oneTypoFrom: -3 };
const AREA_FIRST_MERIT = -2;
const MAIN_TOWN_MERIT = 1;
const RESPELT_MERIT = -1;
const TYPO_MERIT = -3.5;
/** That of a village's whole name. A slip often begins some name by chance, so anything less may be a typo. */
const CONVINCING_SCORE = 4.6;
/** What follows may be a county or a postcode, which the list lacks. */
const DETAIL = /[,，،、(]|\s\S*\d/;

export function createSearch(towns: Towns, names: NameIndex, areas: Areas) {
  function withAreaLast(query: string, match: Match): Reading[] {
    return cutsOf(query).flatMap(([name, area]) => {
      const within = areas.filterFor(area, match);
      return within ? { name, within, merit: AREA_MERIT[match] } : [];
    });
  }

  function withAreaFirst(query: string): Reading[] {
    return cutsOf(query).flatMap(([area, name]) => {
      const within = areas.filterFor(area, 'equalTo');
      return within ? { name, within, merit: AREA_FIRST_MERIT } : [];
    });
  }

  function readingsOf(query: string): Reading[] {
    const readings = [
      { name: query, merit: 0 },
      ...withAreaLast(query, 'equalTo'),
      ...withAreaLast(query, 'startingWith'),
      ...withAreaFirst(query),
    ];
    const respelt = readings.flatMap((reading) =>
      respellingsOf(reading.name).map((name) => ({ ...reading, name, merit: reading.merit + RESPELT_MERIT })),
    );
    return [...readings, ...respelt];
  }

  function rank(query: string, language: number): number[] {
    const best = new Shortlist();
    function gather({ name, within, merit }: Reading, match: Match) {
      const base = match === 'oneTypoFrom' ? merit + TYPO_MERIT : merit;
      names[match](name, (town, use, whole) => {
        if (!within || within(town)) best.offer(town, base + towns.fame(town) + meritOf(use, whole, language), use);
      });
    }

    const readings = readingsOf(query);
    for (const reading of readings) gather(reading, 'startingWith');
    for (const { mainTown } of areas.named(query, 'equalTo'))
      best.offer(mainTown, towns.fame(mainTown) + MAIN_TOWN_MERIT, Use.everyLanguage);

    if (best.bestScore < CONVINCING_SCORE) {
      for (const reading of readings) if (canHoldTypo(reading.name)) gather(reading, 'oneTypoFrom');
      for (const reading of withAreaLast(query, 'oneTypoFrom')) gather(reading, 'equalTo');
    }
    return best.entries.map(({ town }) => town);
  }

  return function search(text: string, lang: PlaceLang): number[] {
    const query = fold(text);
    const found = query && query.length <= MAX_PLACE_QUERY ? rank(query, bitOf(lang)) : [];
    return found.length === 0 && DETAIL.test(text) ? search(text.slice(0, text.search(DETAIL)), lang) : found;
  };
}
