import * as v from 'valibot';
import { latitude, longitude, orNull, shortText, timestamp, webAddress } from './fields';

export const WebcamIdSchema = v.pipe(shortText(200), v.nonEmpty('must not be empty'));

export const WebcamSchema = v.object({
  id: WebcamIdSchema,
  title: v.string(),
  lat: latitude,
  lon: longitude,
  distanceKm: v.number(),
  imageUrl: webAddress,
  /** On the clock of the camera's own place. `null` when nothing trustworthy dates the picture. */
  capturedAt: orNull(timestamp),
  /** Our list of frames or, for a camera of Windy's, the page that holds its player. */
  timelapseUrl: v.optional(webAddress),
  status: v.picklist(['live', 'stale', 'offline']),
  credit: v.optional(v.string()),
  /** Windy's terms ask that its picture link to this page and be shown no wider than this. */
  windy: v.optional(v.object({ pageUrl: webAddress, width: v.number() })),
});
export type Webcam = v.InferOutput<typeof WebcamSchema>;

const FrameSchema = v.object({ imageUrl: webAddress, capturedAt: timestamp });

/** The oldest frame comes first. */
export const TimelapseSchema = v.object({ frames: v.array(FrameSchema) });
