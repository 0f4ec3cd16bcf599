import { positionKey, roundPosition } from '@weather/core';
import { AMSTERDAM } from '@weather/core/dev';

const LONG_AGO = '2026-01-01T00:00:00.000Z';

/**
 * The storage items of a returning user, as `[key, text]`. With `place: null`, of one who has chosen none.
 * `weather` holds the place's saved reports by kind, and `stored` any further slices by name.
 */
export function storedItems({ place = AMSTERDAM, saved = [], lang, preferences, weather = {}, stored } = {}) {
  const named = (each) => ({ place: each, lang: lang ?? 'en' });
  const isHere = place?.source === 'gps';
  const towns = new Set(place && !isHere ? [place, ...saved] : saved);
  const records = {
    preferences: {
      lang,
      activePlaceId: isHere ? 'my-location' : place?.id,
      updatedAt: place && LONG_AGO,
      ...preferences,
    },
    places: { towns: [...towns].map(named), here: isHere ? { ...named(place), isApproximate: false } : null },
    savedPlaces: saved.map(({ id }, rank) => ({ placeId: id, rank, removed: false, updatedAt: LONG_AGO })),
    ...stored,
  };
  const reports = Object.entries(weather).map(([kind, report]) => [
    `weather/${positionKey(roundPosition(place))}/${kind}`,
    report,
  ]);
  return [...Object.entries(records), ...reports].map(([name, value]) => [`v1/${name}`, JSON.stringify(value)]);
}
