import { createAreas } from './areas';
import { type PlaceList, readList } from './list-file';
import { createLocator } from './locate';
import { createLookUp } from './look-up';
import { NameIndex } from './name-index';
import { createSearch } from './search';
import { createTowns } from './towns';
import type { PlaceDirectory } from './types';

export function createDirectory(list: PlaceList): PlaceDirectory {
  const towns = createTowns(list);
  const names = new NameIndex(list.townNames);
  const areas = createAreas(list, towns);
  const search = createSearch(towns, names, areas);
  const lookUp = createLookUp(towns, names, areas);
  const locate = createLocator(towns);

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
    named: (name, within) => lookUp(name, 'equalTo', within),
    nearlyNamed: (name, within) => lookUp(name, 'oneTypoFrom', within),
  };
}

let bundled: PlaceDirectory | undefined;

/** The bundled list never changes, so all servers in a process share it. */
export function loadDirectory(): PlaceDirectory {
  bundled ??= createDirectory(readList());
  return bundled;
}
