import { type AirHour, type AirScale, HOUR } from '@weather/core';
import { SAMPLE_CREDIT } from '@weather/core/dev';
import type { AirSource } from '../../src/features/air';
import type { Point } from '../../src/features/places';
import type { Clock } from '../../src/platform/clock';
import { steerable } from './steerable';

const HOURS = 4 * 24;

/** The same air all week, with pollen in Europe alone. */
export function sampleAirSource(now: Clock) {
  const source = steerable<Omit<AirHour, 'time'>>('sample-air', { index: 35, pollen: { grass: 25 } });

  async function fetch(_point: Point, scale: AirScale) {
    await source.receiveCall();
    const first = Math.floor(now() / HOUR);
    const pollen = scale === 'european' ? source.pollen : null;
    return Array.from({ length: HOURS }, (_, hour) => ({ start: (first + hour) * HOUR, index: source.index, pollen }));
  }

  return Object.assign(source, { credit: SAMPLE_CREDIT, fetch }) satisfies AirSource;
}
