import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import zoneAt from '@photostructure/tz-lookup';
import { distanceKm, type Position } from '@weather/core';
import { fold } from '@weather/core/fold';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import * as v from 'valibot';
import { UNKNOWN_ELEVATION } from '../../src/features/places/list-file';
import { CORRECTED_NAMES } from './corrected-names';
import { CORRECTED_POPULATIONS } from './corrected-populations';
import { CORRECTED_REGIONS, regionKeyOf } from './corrected-regions';
import { LEAST_POPULATION, PLAINLY_SPELT, type Town } from './geonames';

const number = v.pipe(v.string(), v.transform(Number), v.finite());
const text = v.string();
const GeoNamesRows = v.array(
  v.object({ name: text, lat: number, lng: number, country: text, admin1: text, admin2: text }),
);
const SimpleMapsRows = v.array(v.object({ city: text, lat: number, lng: number, iso2: text, population: number }));

interface Spot extends Position {
  name: string;
  countryCode: string;
  untagged?: string[];
  regionKey?: string;
}

/** Sources put one town's point this far apart. */
const SAME_TOWN_KM = 15;
/** So close to a listed town, a place is a part of it or another spelling. */
const SAME_SPOT_KM = 2;
const CITY = { population: 250_000, districtsKm: 12 };
/** SimpleMaps counts whole municipalities, and at times whole provinces. None of its figures may make a town a city. */
const COUNTED = { share: 0.5, most: 200_000 };
/** Far above GeoNames' own, and within the nine digits of a place id. */
export const FIRST_OWN_ID = 100_000_000;
const OWN_IDS = 900_000_000;
const NEIGHBOURS_ASKED = 30;

/** Evens out spaces and a romanised rank: "Gimpo-si" is "Gimpo". */
export const spellingOf = (name: string) => fold(name).replace(/ (si|shi|gun|city|machi)$| /g, '');

function areNamesakes(spot: Spot, other: Spot): boolean {
  return [other.name, ...(other.untagged ?? [])].map(spellingOf).includes(spellingOf(spot.name));
}

/** Finds the spots of the same country around one, the nearest first. */
function createFinder<T extends Spot>(spots: T[]) {
  const tree = new KDBush(spots.length);
  for (const { lon, lat } of spots) tree.add(lon, lat);
  tree.finish();
  return ({ lon, lat, countryCode }: Spot, km?: number, most?: number) =>
    around(tree, lon, lat, most, km)
      .flatMap((row) => spots[row] ?? [])
      .filter((spot) => spot.countryCode === countryCode);
}

async function readSources(folder: string) {
  const read = async (file: string): Promise<unknown> => JSON.parse(await readFile(join(folder, file), 'utf8'));
  return {
    geoNames: v.parse(GeoNamesRows, await read('cities.json')).map(({ name, lat, lng, country, admin1, admin2 }) => {
      return { name, lat, lon: lng, countryCode: country, regionKey: regionKeyOf(country, admin1, admin2) };
    }),
    simpleMaps: v.parse(SimpleMapsRows, await read('worldcities.json')).map(({ city, lat, lng, iso2, population }) => {
      const inTown = Math.min(Math.round(population * COUNTED.share), COUNTED.most);
      return { name: city, lat, lon: lng, countryCode: iso2, population: inTown };
    }),
  };
}

/** Neither source has GeoNames' ids. One made from the position stays the same whatever else is added. */
function ownId({ lat, lon }: Position): number {
  return FIRST_OWN_ID + (createHash('sha256').update(`${lat},${lon}`).digest().readUInt32BE() % OWN_IDS);
}

/** Region codes change and the map of zones is coarse, so each counts only if a listed town nearby has it too. */
function regionAndZone(spot: Spot, neighbours: Town[]) {
  const inRegion = neighbours.filter(({ regionKey }) => regionKey === spot.regionKey);
  const like = inRegion.find(({ zone }) => zone === zoneAt(spot.lat, spot.lon)) ?? inRegion[0] ?? neighbours[0];
  return like && { regionKey: CORRECTED_REGIONS[ownId(spot)] ?? like.regionKey, zone: like.zone };
}

/** The spots that `listed` lacks, as towns. */
function missingTowns(listed: Town[], spots: Spot[], populationOf: (spot: Spot) => number | undefined): Town[] {
  const townsAround = createFinder(listed);
  const takenIds = new Set(listed.map(({ id }) => id));
  return spots.flatMap((spot) => {
    const id = ownId(spot);
    const near = townsAround(spot, SAME_TOWN_KM);
    const isWanted = id in CORRECTED_NAMES;
    if (takenIds.has(id) || (!isWanted && near.some((town) => areNamesakes(spot, town)))) return [];

    const known = CORRECTED_POPULATIONS[id] ?? populationOf(spot);
    const population = known || LEAST_POPULATION;
    const isDistrict = near.some(
      (town) =>
        town.population > Math.max(CITY.population, 2 * population) && distanceKm(town, spot) < CITY.districtsKm,
    );
    const isNeedless = isDistrict ? !known : near.some((town) => distanceKm(town, spot) < SAME_SPOT_KM);
    const setting = regionAndZone(spot, townsAround(spot, undefined, NEIGHBOURS_ASKED));
    if (!setting || (isNeedless && !isWanted)) return [];

    takenIds.add(id);
    const { lat, lon, countryCode } = spot;
    const spelt = PLAINLY_SPELT.includes(countryCode) ? spot.name.normalize('NFD').replace(/\p{M}/gu, '') : spot.name;
    const name = CORRECTED_NAMES[id]?.en ?? spelt;
    const feature = isDistrict ? 'PPLX' : 'PPL';
    return {
      id,
      name,
      countryCode,
      untagged: [],
      tagged: [],
      lat,
      lon,
      feature,
      population,
      elevation: UNKNOWN_ELEVATION,
      ...setting,
    };
  });
}

/** The dump's towns, and those that only a later extract of GeoNames or SimpleMaps' list has. */
export async function withNewerTowns(folder: string, listed: Town[]): Promise<Town[]> {
  const { geoNames, simpleMaps } = await readSources(folder);
  const countedAround = createFinder(simpleMaps);
  const populationOf = (spot: Spot) =>
    countedAround(spot, SAME_TOWN_KM).find(({ name }) => spellingOf(name) === spellingOf(spot.name))?.population;

  // A seat without people is often a second row for a town that has them.
  const listedAround = createFinder(listed);
  const isUncounted = (town: Town) =>
    town.population === 0 &&
    !listedAround(town, SAME_TOWN_KM).some((other) => other.population > 0 && areNamesakes(town, other));
  const counted = listed.map((town) => (isUncounted(town) ? { ...town, population: populationOf(town) ?? 0 } : town));

  const fuller = [...counted, ...missingTowns(counted, geoNames, populationOf)];
  // Many of the towns that only SimpleMaps has are misplaced or misnamed, so each must be named to be taken.
  const trusted = simpleMaps.filter((spot) => ownId(spot) in CORRECTED_NAMES);
  return [...fuller, ...missingTowns(fuller, trusted, populationOf)];
}
