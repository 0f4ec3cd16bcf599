import type { Place, Position } from '@weather/core';
import { cell, startsOf } from './columns';
import { readLabel } from './labels';
import { type PlaceList, Role, STEPS_PER_DEGREE, UNKNOWN_ELEVATION } from './list-file';
import type { AreaNames, PlaceLang, Point } from './types';

/** Many administrative seats are listed with no people at all. */
const LEAST_POPULATION = 500;
const CAPITAL_BONUS = 0.5;

const namesAtHome = (label: string) => [
  ...new Set((['home', 'main', 'en'] as const).map((slot) => readLabel(label, slot))),
];

/** Reads the list's columns. A town is its row number. */
export function createTowns({ towns, areas, zones }: PlaceList) {
  const labelStarts = startsOf(towns.labelLength);
  const population = (town: number) => Math.max(towns.population[town] ?? 0, LEAST_POPULATION);
  const fames = new Float32Array(towns.id.length).map(
    (_, town) => Math.log10(population(town)) + (towns.role[town] === Role.capital ? CAPITAL_BONUS : 0),
  );

  let rowsById: Map<number, number> | undefined;

  const id = (town: number) => String(towns.id[town]);
  const label = (town: number) => towns.labels.slice(labelStarts[town], labelStarts[town + 1]);
  const region = (town: number) => cell(areas, cell(towns.region, town));
  const country = (town: number) => cell(areas, cell(towns.country, town));
  const timezone = (town: number) => cell(zones, cell(towns.zone, town));
  const elevation = (town: number) =>
    towns.elevation[town] === UNKNOWN_ELEVATION ? null : cell(towns.elevation, town);
  const position = (town: number): Position => ({
    lat: cell(towns.lat, town) / STEPS_PER_DEGREE,
    lon: cell(towns.lon, town) / STEPS_PER_DEGREE,
  });

  return {
    count: towns.id.length,
    id,
    population,
    position,
    region,
    country,
    timezone,
    elevation,
    /** How likely people are to mean the town, in powers of ten of its population. */
    fame: (town: number) => fames[town] ?? 0,
    isNeighbourhood: (town: number) => towns.role[town] === Role.neighbourhood,
    withId(wanted: string): number | undefined {
      rowsById ??= new Map(Array.from(towns.id, (number, town) => [number, town]));
      return rowsById.get(Number(wanted));
    },
    place(town: number, lang: PlaceLang): Place {
      const { lat, lon } = position(town);
      return {
        id: id(town),
        name: readLabel(label(town), lang),
        region: region(town).kind === 'region' ? readLabel(region(town).label, lang) : null,
        country: readLabel(country(town).label, lang),
        countryCode: country(town).countryCode,
        lat,
        lon,
        timezone: timezone(town),
        source: 'search',
      };
    },
    point(town: number): Point {
      return {
        placeId: id(town),
        near: false,
        ...position(town),
        timezone: timezone(town),
        countryCode: country(town).countryCode,
        elevation: elevation(town),
      };
    },
    areaNames: (town: number): AreaNames => ({
      town: namesAtHome(label(town)),
      region: region(town).kind === 'region' ? namesAtHome(region(town).label) : [],
    }),
  };
}
export type Towns = ReturnType<typeof createTowns>;
