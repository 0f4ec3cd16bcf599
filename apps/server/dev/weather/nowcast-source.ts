import { MINUTE, QUARTER_MS } from '@weather/core';
import { hasTrueQuarterHours, type NowcastSource } from '../../src/features/nowcast';
import type { Clock } from '../../src/platform/clock';
import { steerable } from './steerable';

const QUARTERS = 11;
const SHOWER_MM = [0.3, 0.9, 0.6, 0.2];

/** Dry, unless it is told when an hour's shower begins. Its quarter hours are counted from now. */
export function sampleNowcastSource(now: Clock) {
  const source = steerable('sample-nowcast', { rainInMinutes: undefined as number | undefined });

  async function fetch() {
    await source.receiveCall();
    const time = now();
    const firstWet = Math.round(((source.rainInMinutes ?? Number.POSITIVE_INFINITY) * MINUTE) / QUARTER_MS);
    return Array.from({ length: QUARTERS }, (_, index) => ({
      start: time + index * QUARTER_MS,
      precipMm: SHOWER_MM[index - firstWet] ?? 0,
      snow: false,
    }));
  }

  return Object.assign(source, { covers: hasTrueQuarterHours, fetch }) satisfies NowcastSource;
}
