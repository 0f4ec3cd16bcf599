import { dateOf, daysBetween, HOUR, type Hour, hourOf } from '@weather/core';
import { SAMPLE_CREDIT, sampleHour } from '@weather/core/dev';
import type { ForecastSource, SourceRow } from '../../src/features/forecast';
import type { Point } from '../../src/features/places';
import type { Clock } from '../../src/platform/clock';
import { startOfDayIn, timeIn } from '../../src/platform/zones';
import { steerable } from './steerable';

const HOURS = 8 * 24 + 1;

interface Controls {
  /** Changes the row of that day (0 is today) and hour. */
  change: ((day: number, hour: number, point: Point) => Partial<Hour> | undefined) | undefined;
}

/** The sample week on each place's own clock: 30 km/h now, and an 80% chance of rain tomorrow. */
export function sampleForecastSource(now: Clock, name = 'sample') {
  const source = steerable<Controls>(name, { change: undefined });

  async function fetch(point: Point) {
    await source.receiveCall();
    const today = dateOf(timeIn(point.timezone, now()));
    const midnight = startOfDayIn(point.timezone, today);
    const rows = Array.from({ length: HOURS }, (_, index): SourceRow => {
      const start = midnight + index * HOUR;
      const { time, isDay, ...figures } = sampleHour(timeIn(point.timezone, start), today);
      return { start, ...figures, ...source.change?.(daysBetween(today, dateOf(time)), hourOf(time), point) };
    });
    return { rows, current: {}, altitudeM: 120 };
  }

  return Object.assign(source, { cost: 1, credit: SAMPLE_CREDIT, fetch }) satisfies ForecastSource;
}
