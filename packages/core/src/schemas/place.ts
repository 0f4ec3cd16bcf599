import * as v from 'valibot';
import { latitude, longitude, shortText } from './fields';

export const PlaceIdSchema = v.pipe(v.string('must be a GeoNames id'), v.regex(/^\d{1,9}$/, 'must be a GeoNames id'));

export const PlaceSchema = v.object({
  /** The GeoNames id. */
  id: shortText(64),
  name: shortText(200),
  region: v.nullish(shortText(200)),
  country: shortText(200),
  /** ISO 3166-1 alpha-2. */
  countryCode: v.optional(shortText(2)),
  lat: latitude,
  lon: longitude,
  timezone: shortText(64),
  source: v.picklist(['gps', 'search'], 'must be gps or search'),
  /** The position lies outside the named town, so `lat`, `lon` and `timezone` are the position's own. */
  near: v.optional(v.boolean()),
});
export type Place = v.InferOutput<typeof PlaceSchema>;
