import { distanceKm, type Position, roundTo, routes, type Webcam, webcamStatusOf } from '@weather/core';
import type { Platform } from '../../platform/platform';
import { choose, MOST_CANDIDATES } from './choose';
import { addressOf, type WebcamParts } from './parts';
import { bestView, type View } from './view';

export function serveNearest({ api, now, publicUrl }: Platform, { cameras, watch, windy, localTime }: WebcamParts) {
  async function ownView(position: Position, network: string): Promise<View | undefined> {
    const chosen = await choose((await cameras()).near(position, MOST_CANDIDATES), watch, network);
    if (!chosen) return undefined;
    const { camera, still } = chosen;
    const { id, title, lat, lon, operator } = camera;
    return {
      id,
      title,
      lat,
      lon,
      credit: operator.credit,
      // A new picture gets a new address, so no cache can show an old one under its time.
      imageUrl: addressOf(publicUrl, routes.webcamImage, { id, version: still.digest }),
      timelapseUrl: operator.pastFrames && addressOf(publicUrl, routes.webcamTimelapse, { id }),
      capturedAt: still.capturedAt,
      secondBest: operator.lastResort === true || watch.health(camera, still) !== 'working',
    };
  }

  const webcamOf = ({ secondBest, capturedAt, ...view }: View, position: Position): Webcam => ({
    ...view,
    distanceKm: roundTo(distanceKm(position, view), 2),
    capturedAt: capturedAt === null ? null : localTime(view, capturedAt),
    status: webcamStatusOf(capturedAt, now()),
  });

  api.handle(routes.nearestWebcam, async ({ query: position, network }) => {
    const searches = await Promise.allSettled([ownView(position, network), windy?.(position, network)]);
    const views = searches.flatMap((search) => (search.status === 'fulfilled' && search.value) || []);
    const best = bestView(views, position);
    if (best) return webcamOf(best, position);
    const failed = searches.find((search) => search.status === 'rejected');
    if (failed) throw failed.reason;
    return null;
  });
}
