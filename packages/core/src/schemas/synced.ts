import * as v from 'valibot';
import { between, langTag, timestamp } from './fields';
import { ClockStyleSchema, UnitsSchema, WindUnitSchema } from './measures';
import { PlaceIdSchema } from './place';

/** Syncs as just that: the position stays on the phone. */
export const MY_LOCATION = 'my-location';

/** What an account holds at most, removals included. */
export const MAX_PLACE_RECORDS = 500;

/** A setting is `null` until the user chooses, and meanwhile follows each device. */
export const SyncedSettingsSchema = v.object({
  units: v.nullable(UnitsSchema),
  windUnit: v.nullable(WindUnitSchema),
  clock: v.nullable(ClockStyleSchema),
  lang: v.nullable(langTag),
  activePlaceId: v.nullable(
    v.union([v.literal(MY_LOCATION), PlaceIdSchema], `must be a GeoNames id or ${MY_LOCATION}`),
  ),
  updatedAt: timestamp,
});
export type SyncedSettings = v.InferOutput<typeof SyncedSettingsSchema>;

export const PlaceRecordSchema = v.object({
  placeId: PlaceIdSchema,
  /** The list is in rising order of this. A fraction lets one place move without touching the others. */
  rank: between(-1e15, 1e15),
  /** A removal is kept for a while, so that an older edit cannot bring the place back. */
  removed: v.boolean('must be true or false'),
  updatedAt: timestamp,
});
export type PlaceRecord = v.InferOutput<typeof PlaceRecordSchema>;
