import { routes } from '@weather/core';
import type { FastifyReply } from 'fastify';
import { notFound } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { addressOf, type WebcamParts } from './parts';
import type { Picture } from './pictures/picture-fetcher';

const NEVER_CHANGES = 'public, max-age=86400, immutable';

function send(reply: FastifyReply, picture: Picture | undefined, cacheControl: string) {
  if (!picture) throw notFound('The webcam gives no such picture.');
  return reply.type(picture.type).header('cache-control', cacheControl).send(picture.body);
}

/** Pictures pass through us, so that operators never see who looks. A caller names a camera, never an address. */
export function serveRelay({ api, publicUrl }: Platform, { cameras, watch, timelapses, localTime }: WebcamParts) {
  async function cameraWith(id: string) {
    const camera = (await cameras()).byId(id);
    if (!camera) throw notFound('There is no webcam with that id.');
    return camera;
  }

  api.handle(routes.webcamImage, async ({ query: { id, version }, network, reply }) => {
    const camera = await cameraWith(id);
    const named = version && (await watch.picture(id, version));
    if (named) return send(reply, named, NEVER_CHANGES);
    const still = await watch.look(camera, network);
    const showable = still && watch.health(camera, still) !== 'dead';
    return send(reply, showable ? await watch.picture(id, still.digest) : undefined, 'no-store');
  });

  api.handle(routes.webcamTimelapse, async ({ query: { id }, network }) => {
    const camera = await cameraWith(id);
    const times = (await timelapses.times(camera, network)).map((instant) => localTime(camera, instant));
    return {
      frames: times.map((time) => ({
        imageUrl: addressOf(publicUrl, routes.webcamFrame, { id, time }),
        capturedAt: time,
      })),
    };
  });

  api.handle(routes.webcamFrame, async ({ query: { id, time }, network, reply }) =>
    send(reply, await timelapses.picture(await cameraWith(id), Date.parse(time), network), NEVER_CHANGES),
  );
}
