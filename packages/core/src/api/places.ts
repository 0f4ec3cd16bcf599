import * as v from 'valibot';
import { optionalLangTag, positionQuery, shortText } from '../schemas/fields';
import { PlaceIdSchema, PlaceSchema } from '../schemas/place';
import { defineRoutes } from './route';

export const MAX_PLACE_QUERY = 200;

export const placeRoutes = defineRoutes({
  searchPlaces: {
    method: 'GET',
    path: '/places/search',
    summary: 'Towns by name, the best first',
    access: 'anonymous',
    query: v.object({ name: shortText(MAX_PLACE_QUERY), lang: optionalLangTag }),
    response: v.array(PlaceSchema),
  },
  nearestPlace: {
    method: 'GET',
    path: '/places/nearest',
    summary: 'The town at or near a position',
    access: 'anonymous',
    query: v.object({ ...positionQuery, lang: optionalLangTag }),
    response: PlaceSchema,
  },
  placeById: {
    method: 'GET',
    path: '/places/:id',
    summary: 'A town by its GeoNames id',
    access: 'anonymous',
    params: v.object({ id: PlaceIdSchema }),
    query: v.object({ lang: optionalLangTag }),
    response: PlaceSchema,
  },
});
