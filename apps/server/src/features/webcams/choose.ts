import { within } from '../../platform/within';
import type { Camera } from './camera';
import { PICTURE_DEADLINE_MS } from './pictures/picture-fetcher';
import type { Health, Still } from './pictures/sighting';
import type { Watch } from './pictures/watch';
import { webcamsUnavailable } from './unavailable';

/** The nearest few are asked together, so that an error card shows by being on two. Then ever more are. */
const WAVE_SIZES = [3, 9, 24];
export const MOST_CANDIDATES = WAVE_SIZES.reduce((sum, size) => sum + size);

/** A slower camera gives way for now. Its probe goes on, and serves the next caller. */
const WAVE_PATIENCE_MS = 2000;
const COMPARISON_PATIENCE_MS = 1000;

interface Chosen {
  camera: Camera;
  still: Still;
}

/** The first of the candidates that works or, failing that, the first that has a last picture to show. */
export async function choose(candidates: Camera[], watch: Watch, network: string): Promise<Chosen | undefined> {
  const looks = new Map<Camera, Promise<unknown>>();
  const stills = new Map<Camera, Still | undefined>();
  const refusals: unknown[] = [];

  function lookAt(camera: Camera) {
    const look = watch.look(camera, network).then((still) => stills.set(camera, still));
    looks.set(
      camera,
      look.catch((refusal) => refusals.push(refusal)),
    );
  }

  function first(health: Health): Chosen | undefined {
    for (const camera of looks.keys()) {
      const still = stills.get(camera);
      if (still && watch.health(camera, still) === health) return { camera, still };
    }
    return undefined;
  }

  async function untilOneWorks(wave: Camera[]) {
    for (const camera of wave) {
      await looks.get(camera);
      if (watch.health(camera, stills.get(camera)) !== 'working') continue;
      if (stills.size < looks.size) await within(COMPARISON_PATIENCE_MS, Promise.all(looks.values()));
      if (watch.health(camera, stills.get(camera)) === 'working') return;
    }
  }

  for (const size of WAVE_SIZES) {
    const wave = candidates.slice(looks.size, looks.size + size);
    wave.forEach(lookAt);
    await within(WAVE_PATIENCE_MS, untilOneWorks(wave));
    const working = first('working');
    if (working) return working;
  }

  await within(PICTURE_DEADLINE_MS, Promise.all(looks.values()));
  const chosen = first('working') ?? first('stopped');
  if (chosen || stills.size === candidates.length) return chosen;
  // "No webcam nearby" would be untrue of cameras that we did not get to try.
  throw refusals[0] ?? webcamsUnavailable();
}
