import { DAY, MINUTE } from '@weather/core';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../../../platform/platform';
import { createSingleFlight } from '../../../platform/single-flight';
import type { Camera, PastFrame } from '../camera';
import type { Sites } from '../site';
import { webcamsUnavailable } from '../unavailable';
import { believable, fileTimeOf } from './capture-time';
import { createPictureCache, type FetchedPicture, type Picture, type PictureFetcher } from './picture-fetcher';

interface Frame extends Required<PastFrame> {
  /** Its address may come to hold another picture, so only the file's own time identifies it. */
  datedByFile: boolean;
}

const MOST_FRAMES = 48;
const MOST_LISTS = 200;
const LIST_FRESH_MS = 5 * MINUTE;
const MOST_BYTES_IN_MEMORY = 12 * 1024 * 1024;

/** The last day's frames, evenly spread from the oldest to the newest. */
function lastDayOf(frames: Frame[]): Frame[] {
  const end = frames.at(-1)?.capturedAt ?? 0;
  const day = frames.filter(({ capturedAt }) => end - capturedAt < DAY);
  if (day.length <= MOST_FRAMES) return day;
  const step = (day.length - 1) / (MOST_FRAMES - 1);
  return Array.from({ length: MOST_FRAMES }, (_, index) => day[Math.round(index * step)] as Frame);
}

/** Operators' own past frames. We record none ourselves. */
export function createTimelapses({ now, log }: Platform, fetcher: PictureFetcher, siteOf: Sites) {
  const lists = new LRUCache<string, { frames: Frame[]; listedAt: number }>({ max: MOST_LISTS });
  const pictures = createPictureCache(MOST_BYTES_IN_MEMORY);
  const listings = createSingleFlight<Frame[]>();
  const fetches = createSingleFlight<FetchedPicture | undefined>();

  const fetchFrame = (url: string, network: string) =>
    fetches.run(url, async () => {
      fetcher.admit(url, network);
      return fetcher.frame(url);
    });

  async function dated(camera: Camera, { imageUrl, capturedAt: given }: PastFrame, network: string): Promise<Frame[]> {
    if (given !== undefined)
      return believable(given, now()) ? [{ imageUrl, capturedAt: given, datedByFile: false }] : [];
    const picture = await fetchFrame(imageUrl, network);
    const capturedAt = picture && fileTimeOf(picture, now());
    if (!picture || !capturedAt) return [];
    pictures.set(`${capturedAt} ${camera.id}`, picture);
    return [{ imageUrl, capturedAt, datedByFile: true }];
  }

  async function list(camera: Camera, network: string): Promise<Frame[]> {
    const past = await camera.operator.pastFrames?.(camera, siteOf(camera.operator)).catch((err) => {
      log.warn({ err }, "A webcam's past frames could not be listed");
      throw webcamsUnavailable();
    });
    const found = await Promise.all((past ?? []).map((frame) => dated(camera, frame, network)));
    const distinct = new Map(found.flat().map((frame) => [frame.capturedAt, frame]));
    const frames = [...distinct.values()].sort((a, b) => a.capturedAt - b.capturedAt);
    if (frames.length > 0) lists.set(camera.id, { frames, listedAt: now() });
    return frames;
  }

  async function framesOf(camera: Camera, network: string): Promise<Frame[]> {
    const known = lists.get(camera.id);
    if (known && now() - known.listedAt < LIST_FRESH_MS) return known.frames;
    return listings.run(camera.id, () => list(camera, network));
  }

  /** `second` is the frame's time in whole seconds, as we hand it out. It only picks from the operator's own list. */
  async function picture(camera: Camera, second: number, network: string): Promise<Picture | undefined> {
    const key = `${second} ${camera.id}`;
    if (pictures.has(key)) return pictures.get(key);
    const frames = await framesOf(camera, network);
    const frame = frames.find(({ capturedAt }) => capturedAt - (capturedAt % 1000) === second);
    const fetched = frame && (await fetchFrame(frame.imageUrl, network));
    if (!fetched || (frame.datedByFile && fetched.modifiedAt !== second)) return undefined;
    pictures.set(key, fetched);
    return fetched;
  }

  async function times(camera: Camera, network: string): Promise<number[]> {
    return lastDayOf(await framesOf(camera, network)).map(({ capturedAt }) => capturedAt);
  }

  return { times, picture };
}
