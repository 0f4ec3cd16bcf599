import { routes } from '@weather/core';
import { notFound } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { loadDirectory } from './directory';
import type { PlaceDirectory } from './types';

export { loadDirectory } from './directory';
export type { AreaNames, NamedPlace, PlaceDirectory, PlaceLang, Point } from './types';

export function createPlaces({ api }: Platform): PlaceDirectory {
  const places = loadDirectory();
  api.handle(routes.searchPlaces, ({ query }) => places.search(query.name, query.lang));
  api.handle(routes.nearestPlace, ({ query }) => places.nearest(query, query.lang));
  api.handle(routes.placeById, ({ params, query }) => {
    const place = places.byId(params.id, query.lang);
    if (!place) throw notFound('No listed town has this id.');
    return place;
  });
  return places;
}
