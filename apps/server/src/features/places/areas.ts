import { cell } from './columns';
import type { Area, PlaceList } from './list-file';
import { type Match, NameIndex } from './name-index';
import { canHoldTypo, cutsOf, stemOf } from './spelling';
import type { Towns } from './towns';
import { PROPER_NAME, Use } from './use';

export type TownFilter = (town: number) => boolean;
type NameFilter = (use: number, whole: boolean) => boolean;

const LONGEST_REGION_AND_COUNTRY = 70;

const standsAlone: NameFilter = (use, whole) => whole && (use & PROPER_NAME) !== 0;
/** Countries have aliases in hundreds of languages, so that almost any letters begin one. */
const standsBesideTown: NameFilter = (use, whole) => whole || use !== Use.alias;

/** Finds regions and countries by their folded names. */
export function createAreas(list: PlaceList, towns: Towns) {
  const index = new NameIndex(list.areaNames);

  function find(text: string, match: Match, accepts = standsBesideTown): Area[] {
    if (match === 'oneTypoFrom' && !canHoldTypo(text)) return [];
    const found: Area[] = [];
    index[match](text, (area, use, whole) => {
      if (accepts(use, whole)) found.push(cell(list.areas, area));
    });
    return found.length > 0 || stemOf(text) === text ? found : find(stemOf(text), match, accepts);
  }

  function inAnyOf(areas: Area[]): TownFilter {
    const wanted = new Set(areas);
    return (town) => wanted.has(towns.region(town)) || wanted.has(towns.country(town));
  }

  return {
    has: (name: string) => index.has(name),
    /** The areas that the text means when it stands alone, as a code such as "in" or "me" does not. */
    named: (text: string, match: Match) => [...new Set(find(text, match, standsAlone))],
    /** The towns of the area, or of a region and its country, that the text names; nothing if it names none. */
    filterFor(text: string, match: Match): TownFilter | undefined {
      if (text.length > LONGEST_REGION_AND_COUNTRY) return undefined;
      const areas = find(text, match);
      if (areas.length > 0) return inAnyOf(areas);
      for (const [head, tail] of cutsOf(text)) {
        const firsts = find(head, 'equalTo');
        if (firsts.length === 0) continue;
        const seconds = find(tail, match).filter((area) =>
          firsts.some((first) => first.countryCode === area.countryCode),
        );
        if (seconds.length === 0) continue;
        const [inFirst, inSecond] = [inAnyOf(firsts), inAnyOf(seconds)];
        return (town) => inFirst(town) && inSecond(town);
      }
      return undefined;
    },
  };
}
export type Areas = ReturnType<typeof createAreas>;
