import { LRUCache } from 'lru-cache';
import { createAreas } from './areas';
import { type PlaceList, readList } from './list-file';
import { createLocator } from './locate';
import { createLookUp } from './look-up';
import { NameIndex } from './name-index';
import { createSearch } from './search';
import { createTowns } from './towns';
import type { NamedPlace, PlaceDirectory } from './types';

const MOST_NAMES_KEPT = 2000;

export function createDirectory(list: PlaceList): PlaceDirectory {
  const towns = createTowns(list);
  const names = new NameIndex(list.townNames);
  const areas = createAreas(list, towns);
  const search = createSearch(towns, names, areas);
  const lookUp = createLookUp(towns, names, areas);
  const locate = createLocator(towns);
  // Most questions name one of few towns. A text that names none is never kept.
  const meanings = new LRUCache<string, NamedPlace[]>({
    max: MOST_NAMES_KEPT,
    memoMethod: (name) => lookUp(name, 'equalTo'),
  });

  return {
    search: (text, lang) => search(text, lang).map((town) => towns.place(town, lang)),
    byId(id, lang) {
      const town = towns.withId(id);
      return town === undefined ? undefined : towns.place(town, lang);
    },
    nearest(position, lang) {
      const { town, point } = locate(position);
      const { lat, lon, timezone, near } = point;
      return { ...towns.place(town, lang), source: 'gps', ...(near && { lat, lon, timezone, near }) };
    },
    pointAt: (position) => locate(position).point,
    areaNames(id) {
      const town = towns.withId(id);
      return town === undefined ? undefined : towns.areaNames(town);
    },
    named: (name, within) => (!within && names.has(name) ? meanings.memo(name) : lookUp(name, 'equalTo', within)),
    nearlyNamed: (name, within) => lookUp(name, 'oneTypoFrom', within),
  };
}

let bundled: PlaceDirectory | undefined;

/** The bundled list never changes, so all servers in a process share it. */
export function loadDirectory(): PlaceDirectory {
  bundled ??= createDirectory(readList());
  return bundled;
}
