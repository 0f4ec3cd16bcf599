import { MINUTE } from '@weather/core';
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { HttpError, rateLimited } from '../../../platform/http/errors';
import { createLimiter } from '../../../platform/limits';
import type { Platform } from '../../../platform/platform';
import type { Camera } from '../camera';
import type { Download, Downloaded } from '../download';

export interface Picture {
  body: Buffer;
  type: string;
}
export type FetchedPicture = Picture & Downloaded;

export const PICTURE_DEADLINE_MS = 5000;
const MOST_PICTURE_BYTES = 4 * 1024 * 1024;
const MOST_AT_ONCE = 24;
const MOST_WAITING = 256;
/** Enough for a dozen timelapses that no one else has watched. */
const PER_NETWORK = { uses: 600, windowMs: 10 * MINUTE };
const RASTER_TYPES = new Set(['image/jpeg', 'image/png', 'image/gif', 'image/webp']);

export const createPictureCache = (mostBytes: number) =>
  new LRUCache<string, Picture>({ maxSize: mostBytes, sizeCalculation: ({ body }) => body.length });

/** A fetch gives `undefined` if the camera fails, is slow, or sends too much or no picture. */
export function createPictureFetcher({ now, metrics }: Platform, download: Download) {
  const budgets = createLimiter({ ...PER_NETWORK, now });
  const queue = new PQueue({ concurrency: MOST_AT_ONCE });
  const fetches = metrics.counter('webcam_fetches', 'Pictures asked of webcam operators', ['outcome']);

  async function fetchRaster(url: string, trusted = false): Promise<FetchedPicture | undefined> {
    const signal = AbortSignal.timeout(PICTURE_DEADLINE_MS);
    const reply = await download(url, { trusted, mostBytes: MOST_PICTURE_BYTES, signal });
    // Operators mislabel their pictures, so only the bytes are believed.
    const type = (await fileTypeFromBuffer(reply.body))?.mime;
    return type && RASTER_TYPES.has(type) ? { ...reply, type } : undefined;
  }

  async function inTurn(priority: number, fetch: () => Promise<FetchedPicture | undefined>) {
    const picture = await queue.add(fetch, { priority }).catch(() => undefined);
    fetches.inc({ outcome: picture ? 'picture' : 'failed' });
    return picture;
  }

  return {
    /** Comes before each fetch, and throws if the caller or this server has asked for too many. */
    admit(network: string) {
      if (queue.size >= MOST_WAITING) throw new HttpError(503, 'unavailable', 'Webcams are busy. Try again.', 5);
      const wait = budgets.spend(network);
      if (wait) throw rateLimited(wait);
    },
    still: ({ imageUrl, operator }: Camera) => inTurn(1, () => fetchRaster(imageUrl, operator.trusted)),
    frame: (url: string) => inTurn(0, () => fetchRaster(url)),
  };
}
export type PictureFetcher = ReturnType<typeof createPictureFetcher>;
