import { distanceKm, type Position } from '@weather/core';
import type { Towns } from './towns';

const VILLAGE = { population: 10_000, radiusKm: 2 };
const METROPOLIS = { population: 1_000_000, radiusKm: 6 };
export const WIDEST_RADIUS_KM = METROPOLIS.radiusKm;

/** GeoNames lists many a district as a town. Only a city of this size is taken to have such districts. */
const CITY_POPULATION = 250_000;
const NEIGHBOURHOOD_WEIGHT = 0.02;
/** A district this far above or below its city has weather of its own. */
const OTHER_CLIMATE_METRES = 250;

/** How far towns reach. The list has only their points, so this goes by their populations. */
export function createExtents(towns: Towns) {
  const kmTo = (town: number, position: Position) => distanceKm(towns.position(town), position);

  function radiusKm(town: number): number {
    if (towns.isNeighbourhood(town)) return VILLAGE.radiusKm;
    const size =
      Math.log(towns.population(town) / VILLAGE.population) / Math.log(METROPOLIS.population / VILLAGE.population);
    return VILLAGE.radiusKm + (METROPOLIS.radiusKm - VILLAGE.radiusKm) * Math.min(1, Math.max(0, size));
  }

  function areLevel(one: number, other: number): boolean {
    const [first, second] = [towns.elevation(one), towns.elevation(other)];
    return first === null || second === null || Math.abs(first - second) < OTHER_CLIMATE_METRES;
  }

  return {
    kmTo,
    /** 0 at the town's own point and 1 at its edge. */
    remoteness: (town: number, position: Position) => kmTo(town, position) / radiusKm(town),
    /** Weighs size against distance, as gravity does. */
    pull(town: number, position: Position): number {
      const weight = towns.isNeighbourhood(town) ? NEIGHBOURHOOD_WEIGHT : 1;
      return (weight * towns.population(town)) / (1 + kmTo(town, position)) ** 2;
    },
    canContain(city: number, part: number): boolean {
      if (towns.population(city) <= towns.population(part) || towns.isNeighbourhood(city)) return false;
      if (towns.region(city) !== towns.region(part) || towns.timezone(city) !== towns.timezone(part)) return false;
      return (towns.isNeighbourhood(part) || towns.population(city) >= CITY_POPULATION) && areLevel(city, part);
    },
  };
}
