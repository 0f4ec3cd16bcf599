import { cell } from '../../src/features/places/columns';
import { writeLabel } from '../../src/features/places/labels';
import { type Area, type PlaceList, Role, STEPS_PER_DEGREE } from '../../src/features/places/list-file';
import type { NameColumns } from '../../src/features/places/name-index';
import type { Chinese } from './chinese';
import type { Country, Dump, Named, Region, Town } from './geonames';
import { addNeighbourNames, searchedNames } from './searched-names';
import { asRegionName, asTownName, countryName, shownName } from './shown-names';

/** Numbered districts, such as "Paris 09 Opéra" and "Sector 3", are often listed as towns. */
const NUMBERED_DISTRICT = /\D \d\d?\b| [IVX]+\. kerület/;

function roleOf({ feature, name }: Town): number {
  if (feature === 'PPLC') return Role.capital;
  return feature === 'PPLX' || NUMBERED_DISTRICT.test(name) ? Role.neighbourhood : Role.town;
}

function packNames(namesByOwner: Map<string, number>[]): NameColumns {
  const rows = namesByOwner.flatMap((uses, owner) => Array.from(uses, ([name, use]) => ({ name, owner, use })));
  rows.sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
  return {
    names: rows.map(({ name }) => name).join(''),
    length: Uint8Array.from(rows, ({ name }) => name.length),
    owner: Uint32Array.from(rows, ({ owner }) => owner),
    use: Uint32Array.from(rows, ({ use }) => use),
  };
}

/** A country's main town is its capital, and a region's is its largest. */
function packArea({ key, countryCode }: Region | Country, label: string, towns: Town[], own: Town[]): Area {
  const kind = key === countryCode ? 'country' : 'region';
  const proper = own.filter((town) => roleOf(town) !== Role.neighbourhood);
  const capital = kind === 'country' ? own.find((town) => roleOf(town) === Role.capital) : undefined;
  const population = proper.reduce((sum, town) => sum + town.population, 0);
  return { kind, countryCode, label, population, mainTown: towns.indexOf(capital ?? proper[0] ?? cell(own, 0)) };
}

function townsByArea(towns: Town[]): Map<string, Town[]> {
  const groups = new Map<string, Town[]>();
  for (const town of towns) {
    for (const key of [town.countryCode, town.regionKey]) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key)?.push(town);
    }
  }
  return groups;
}

function createNaming(countries: Country[], chinese: Chinese) {
  const languages = new Map(countries.map((country) => [country.key, country.languages]));
  const languagesOf = (place: Named) => languages.get(place.countryCode) ?? [];
  return {
    townLabel: (town: Town) =>
      writeLabel(town.name, (lang) => {
        const name = shownName(town, lang, languagesOf(town)[0], chinese);
        return name && asTownName(town, lang, name);
      }),
    areaLabel: (area: Region | Country) =>
      writeLabel(area.name, (lang) => {
        if (area.key === area.countryCode && lang !== 'home') return countryName(area.key, lang);
        const name = lang === 'en' ? area.name : shownName(area, lang, languagesOf(area)[0], chinese);
        return name && asRegionName(area, name);
      }),
    searched: (places: Named[], labels: string[]) =>
      places.map((place, row) => searchedNames(place, cell(labels, row), languagesOf(place))),
  };
}

export function pack(dump: Dump, chinese: Chinese): PlaceList {
  const towns = dump.towns.toSorted((a, b) => b.population - a.population || a.id - b.id);
  const areas = [...dump.countries, ...dump.regions];
  const zones = [...new Set(towns.map(({ zone }) => zone))];
  const naming = createNaming(dump.countries, chinese);
  const townLabels = towns.map(naming.townLabel);
  const areaLabels = areas.map(naming.areaLabel);
  const townNames = naming.searched(towns, townLabels);
  addNeighbourNames(towns, townNames);
  const areaRows = new Map(areas.map(({ key }, row) => [key, row]));
  const members = townsByArea(towns);

  function countryRow({ countryCode }: Town): number {
    const row = areaRows.get(countryCode);
    if (row === undefined) throw new Error(`countryInfo.txt lacks the country "${countryCode}".`);
    return row;
  }

  return {
    towns: {
      id: Uint32Array.from(towns, ({ id }) => id),
      lat: Int32Array.from(towns, ({ lat }) => Math.round(lat * STEPS_PER_DEGREE)),
      lon: Int32Array.from(towns, ({ lon }) => Math.round(lon * STEPS_PER_DEGREE)),
      population: Uint32Array.from(towns, ({ population }) => population),
      elevation: Int16Array.from(towns, ({ elevation }) => elevation),
      role: Uint8Array.from(towns, roleOf),
      zone: Uint16Array.from(towns, ({ zone }) => zones.indexOf(zone)),
      region: Uint16Array.from(towns, (town) => areaRows.get(town.regionKey) ?? countryRow(town)),
      country: Uint16Array.from(towns, countryRow),
      labelLength: Uint16Array.from(townLabels, (label) => label.length),
      labels: townLabels.join(''),
    },
    areas: areas.map((area, row) => packArea(area, cell(areaLabels, row), towns, members.get(area.key) ?? [])),
    zones,
    townNames: packNames(townNames),
    areaNames: packNames(naming.searched(areas, areaLabels)),
  };
}
