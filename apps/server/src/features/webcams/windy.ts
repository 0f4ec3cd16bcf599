import { distanceKm, freshnessOf, MINUTE, type Position, positionKey, roundPosition } from '@weather/core';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import type { Platform } from '../../platform/platform';
import { createSingleFlight } from '../../platform/single-flight';
import { type Operator, REACH_KM, type Site } from './camera';
import { instant } from './operators/fields';
import { believable } from './pictures/capture-time';
import { rowsOf } from './site';
import { webcamsUnavailable } from './unavailable';
import { bestView, type View } from './view';

const PAGE_SIZE = 50;
/** Windy cannot sort by distance, so where a page does not hold all its cameras we ask about a smaller circle. */
const RADII_KM = [REACH_KM, 15, 4];
/** The addresses of its pictures stop working after ten minutes. */
const ANSWER_FRESH_MS = 2 * MINUTE;
const MOST_ANSWERS = 2000;
/** Its terms forbid scanning in bulk. */
const PER_NETWORK = { uses: 60, windowMs: 10 * MINUTE };
const PREVIEW_WIDTH = 400;
const CREDIT = 'Webcams provided by windy.com';

/** The app loads these addresses itself, so no other host may be named. */
const windyAddress = v.pipe(v.string(), v.regex(/^https:\/\/([\w-]+\.)*windy\.com\//));

const WebcamSchema = v.object({
  webcamId: v.number(),
  title: v.string(),
  status: v.literal('active'),
  lastUpdatedOn: v.nullish(instant),
  location: v.object({ latitude: v.number(), longitude: v.number() }),
  images: v.object({
    current: v.object({ preview: windyAddress }),
    sizes: v.optional(v.object({ preview: v.object({ width: v.number() }) })),
  }),
  player: v.fallback(v.optional(v.object({ day: windyAddress })), undefined),
  urls: v.object({ detail: windyAddress }),
});
const PageSchema = v.object({ total: v.number(), webcams: rowsOf(WebcamSchema) });

export const windyOperator = (origin: string, key: string): Operator => ({
  credit: CREDIT,
  site: { origin, callsPerMinute: 600, headers: { 'x-windy-api-key': key } },
});

function viewOf({ images, location, ...webcam }: v.InferOutput<typeof WebcamSchema>, now: number): View {
  const capturedAt = believable(webcam.lastUpdatedOn, now);
  return {
    id: `windy:${webcam.webcamId}`,
    title: webcam.title,
    lat: location.latitude,
    lon: location.longitude,
    credit: CREDIT,
    imageUrl: images.current.preview,
    timelapseUrl: webcam.player?.day,
    windy: { pageUrl: webcam.urls.detail, width: images.sizes?.preview.width ?? PREVIEW_WIDTH },
    capturedAt,
    secondBest: freshnessOf(capturedAt, now) === 'stale',
  };
}

/** Windy's best camera for a position. Its terms forbid relaying or keeping its pictures, so none is probed. */
export function createWindy({ now, log, limitNetworks }: Platform, site: Site) {
  const answers = new LRUCache<string, { view?: View; askedAt: number }>({ max: MOST_ANSWERS });
  const searches = createSingleFlight<View | undefined>();
  const admitSearch = limitNetworks(PER_NETWORK);

  async function search(position: Position): Promise<View | undefined> {
    const views: View[] = [];
    for (const radius of RADII_KM) {
      const query = `nearby=${positionKey(position)},${radius}&include=images,location,player,urls&limit=${PAGE_SIZE}`;
      const { total, webcams } = await site.json(`/webcams/api/v3/webcams?${query}`, PageSchema).catch((err) => {
        log.warn({ err }, 'Windy did not answer');
        throw webcamsUnavailable();
      });
      views.push(...webcams.map((webcam) => viewOf(webcam, now())));
      if (total <= PAGE_SIZE) break;
    }
    const view = bestView(
      views.filter((view) => distanceKm(position, view) <= REACH_KM),
      position,
    );
    answers.set(positionKey(position), { view, askedAt: now() });
    return view;
  }

  return async (exact: Position, network: string): Promise<View | undefined> => {
    const position = roundPosition(exact);
    const key = positionKey(position);
    const known = answers.get(key);
    if (known && now() - known.askedAt < ANSWER_FRESH_MS) return known.view;
    if (!searches.has(key)) admitSearch(network);
    return searches.run(key, () => search(position));
  };
}
