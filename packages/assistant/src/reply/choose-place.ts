import { distanceKm, type Lang, type Place } from '@weather/core';
import type { PlaceFinder, PlaceMatch } from '../look-ups';

/** A region's many towns together do not outweigh one city of the same name. */
const KIND_WEIGHTS = { town: 1, country: 1, region: 0.1 };
const ALIAS_WEIGHT = 0.02;
/** From Toronto "London" is still England's, but from Atlanta "Birmingham" is Alabama's. */
const DISTANCE_POWER = 0.75;
const NEARBY_KM = 50;

/** Of the places that share a name, the one that someone at `from` most likely means. */
export function choosePlace(matches: PlaceMatch[], from: Place, finder: PlaceFinder, lang: Lang): Place | undefined {
  const weighed = matches.flatMap(({ id, kind, population, alias }) => {
    const place = finder.byId(id, lang);
    const size = population * KIND_WEIGHTS[kind] * (alias ? ALIAS_WEIGHT : 1);
    return place ? [{ place, weight: size / (distanceKm(from, place) + NEARBY_KM) ** DISTANCE_POWER }] : [];
  });
  return weighed.sort((a, b) => b.weight - a.weight)[0]?.place;
}
