import { createHash } from 'node:crypto';
import { MINUTE } from '@weather/core';
import type { Platform } from '../../../platform/platform';
import { createSingleFlight } from '../../../platform/single-flight';
import type { Camera } from '../camera';
import type { Sites } from '../site';
import { createErrorCards } from './error-cards';
import type { Picture, PictureFetcher } from './picture-fetcher';
import { type Health, healthOf, nextSighting, type Sighting, type Still } from './sighting';
import { createSightingStore } from './sighting-store';

const USUAL_REST_MS = MINUTE;

const signatureOf = ({ body, type }: Picture) => ({
  digest: createHash('sha256').update(body).digest('hex'),
  size: body.length,
  type,
});

/** Probes a camera only when someone asks about it, and then lets it rest. */
export function createWatch(platform: Platform, fetcher: PictureFetcher, siteOf: Sites) {
  const { now } = platform;
  const store = createSightingStore(platform);
  const cards = createErrorCards();
  const probes = createSingleFlight<Sighting>();

  const isResting = ({ operator }: Camera, { probedAt }: Sighting) =>
    Math.abs(now() - probedAt) < (operator.restMs ?? USUAL_REST_MS);

  async function probe(camera: Camera, network: string): Promise<Sighting> {
    const previous = await store.latest(camera.id);
    if (previous && isResting(camera, previous)) return previous;

    fetcher.admit(camera.imageUrl, network);
    const [picture, reportedAt] = await Promise.all([
      fetcher.still(camera),
      camera.operator.capturedAt?.(camera, siteOf(camera.operator)).catch(() => null),
    ]);
    const reply =
      picture && reportedAt !== 'off'
        ? { signature: signatureOf(picture), evidence: { ...picture, reportedAt } }
        : undefined;
    const sighting = nextSighting(previous, reply, now());
    await store.save(camera.id, sighting, reply && picture);
    return sighting;
  }

  /** What the camera shows now, if it answers. */
  async function look(camera: Camera, network: string): Promise<Still | undefined> {
    const known = store.inMemory(camera.id);
    const { answered, still } =
      known && isResting(camera, known) ? known : await probes.run(camera.id, () => probe(camera, network));
    if (!answered || !still) return undefined;
    cards.note(still, camera.imageUrl);
    return still;
  }

  /** Asked apart from `look`, since a neighbour's later answer can show a picture to be an error card. */
  const health = ({ operator }: Camera, still: Still | undefined): Health =>
    !still || cards.isCard(still) ? 'dead' : healthOf(still, operator, now());

  return { look, health, picture: store.picture, forgetOld: store.forgetOld };
}
export type Watch = ReturnType<typeof createWatch>;
