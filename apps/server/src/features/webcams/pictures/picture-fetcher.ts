import { MINUTE } from '@weather/core';
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Platform } from '../../../platform/platform';
import type { Camera } from '../camera';
import type { Download, Downloaded } from '../download';
import { webcamsUnavailable } from '../unavailable';

export interface Picture {
  body: Buffer;
  type: string;
}
export type FetchedPicture = Picture & Downloaded;

export const PICTURE_DEADLINE_MS = 5000;
const MOST_PICTURE_BYTES = 4 * 1024 * 1024;
const MOST_AT_ONCE = 32;
/** So that one operator's outage leaves room for the others. */
const PER_HOST = { atOnce: 12, waiting: 100 };
const MOST_HOSTS = 200;
/** Enough for a dozen timelapses that no one else has watched. */
const PER_NETWORK = { uses: 600, windowMs: 10 * MINUTE };
const RASTER_TYPES = new Set(['image/jpeg', 'image/png', 'image/gif', 'image/webp']);

export const createPictureCache = (mostBytes: number) =>
  new LRUCache<string, Picture>({ maxSize: mostBytes, sizeCalculation: ({ body }) => body.length });

/** A fetch gives `undefined` if the camera fails, is slow, or sends too much or no picture. */
export function createPictureFetcher({ metrics, limitNetworks }: Platform, download: Download) {
  const admitNetwork = limitNetworks(PER_NETWORK);
  const overall = new PQueue({ concurrency: MOST_AT_ONCE });
  const hosts = new LRUCache<string, PQueue>({
    max: MOST_HOSTS,
    memoMethod: () => new PQueue({ concurrency: PER_HOST.atOnce }),
  });
  const queueOf = (url: string) => hosts.memo(URL.parse(url)?.host ?? '');
  const fetches = metrics.counter('webcam_fetches', 'Pictures asked of webcam operators', ['outcome']);

  async function fetchRaster(url: string, trusted = false): Promise<FetchedPicture | undefined> {
    const signal = AbortSignal.timeout(PICTURE_DEADLINE_MS);
    const reply = await download(url, { trusted, mostBytes: MOST_PICTURE_BYTES, signal });
    // Operators mislabel their pictures, so only the bytes are believed.
    const type = (await fileTypeFromBuffer(reply.body))?.mime;
    return type && RASTER_TYPES.has(type) ? { ...reply, type } : undefined;
  }

  async function inTurn(url: string, { priority, trusted }: { priority: number; trusted?: boolean }) {
    const picture = await queueOf(url)
      .add(() => overall.add(() => fetchRaster(url, trusted), { priority }), { priority })
      .catch(() => undefined);
    fetches.inc({ outcome: picture ? 'picture' : 'failed' });
    return picture;
  }

  return {
    /** Comes before each fetch, and throws if the caller or this server has asked for too many. */
    admit(url: string, network: string) {
      if (queueOf(url).size >= PER_HOST.waiting) throw webcamsUnavailable();
      admitNetwork(network);
    },
    still: ({ imageUrl, operator }: Camera) => inTurn(imageUrl, { priority: 1, trusted: operator.trusted }),
    frame: (url: string) => inTurn(url, { priority: 0 }),
  };
}
export type PictureFetcher = ReturnType<typeof createPictureFetcher>;
