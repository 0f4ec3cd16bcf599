import * as v from 'valibot';
import { positionQuery, shortText, timestamp } from '../schemas/fields';
import { TimelapseSchema, WebcamIdSchema, WebcamSchema } from '../schemas/webcam';
import { defineRoutes } from './route';

const anonymousRead = { method: 'GET', access: 'anonymous' } as const;

export const webcamRoutes = defineRoutes({
  nearestWebcam: {
    ...anonymousRead,
    path: '/webcams/nearest',
    summary: 'The nearest working webcam within 50 km, or null',
    query: v.object(positionQuery),
    response: v.nullable(WebcamSchema),
  },
  webcamImage: {
    ...anonymousRead,
    path: '/webcams/image',
    summary: "A webcam's still: the named version, or else a newer one",
    query: v.object({
      id: WebcamIdSchema,
      version: v.optional(v.pipe(shortText(64), v.hexadecimal('must be a version that we gave'))),
    }),
  },
  webcamTimelapse: {
    ...anonymousRead,
    path: '/webcams/timelapse',
    summary: "A webcam's past frames",
    query: v.object({ id: WebcamIdSchema }),
    response: TimelapseSchema,
  },
  webcamFrame: {
    ...anonymousRead,
    path: '/webcams/frame',
    summary: 'The picture of one past frame',
    query: v.object({ id: WebcamIdSchema, time: timestamp }),
  },
});
