import { distanceKm, type Lang, type Place } from '@weather/core';
import type { PlaceFinder, PlaceMatch } from '../look-ups';
import { prominenceOf } from '../question/places/candidate';

/** From Toronto "London" is still England's, but from Atlanta "Birmingham" is Alabama's. */
const DISTANCE_POWER = 0.75;
const OWN_COUNTRY_WEIGHT = 1.7;
const NEARBY_KM = 50;

/** Of the places that share a name, the one that someone at `from` most likely means. */
export function choosePlace(matches: PlaceMatch[], from: Place, finder: PlaceFinder, lang: Lang): Place | undefined {
  const weighed = matches.flatMap((match) => {
    const place = finder.byId(match.id, lang);
    return place
      ? [
          {
            place,
            weight:
              (prominenceOf(match) * (place.countryCode === from.countryCode ? OWN_COUNTRY_WEIGHT : 1)) /
              (distanceKm(from, place) + NEARBY_KM) ** DISTANCE_POWER,
          },
        ]
      : [];
  });
  return weighed.sort((a, b) => b.weight - a.weight)[0]?.place;
}
