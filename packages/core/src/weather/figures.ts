import { RADIANS_PER_DEGREE } from '../geo';
import type { Hour } from '../schemas/forecast';
import { roundTo } from './units';

type Read = (row: Hour) => number | null | undefined;

/** With less of a span known, its figure would mislead: the night's UV of 0 is not the day's highest. */
const LEAST_KNOWN_SHARE = 2 / 3;

/** Combines the known values. With too few known the figure is `null`, never 0. */
const combining = (combine: (a: number, b: number) => number) => (rows: readonly Hour[], read: Read) => {
  let figure: number | null = null;
  let knownHours = 0;
  let allHours = 0;
  for (const row of rows) {
    const value = read(row);
    allHours += row.hours;
    if (typeof value !== 'number') continue;
    knownHours += row.hours;
    figure = figure === null ? value : combine(figure, value);
  }
  return knownHours >= allHours * LEAST_KNOWN_SHARE ? figure : null;
};

export const highest = combining(Math.max);
export const lowest = combining(Math.min);
const sum = combining((a, b) => a + b);

export const hoursIn = (rows: readonly Hour[]) => sum(rows, (row) => row.hours) ?? 0;

export function total(rows: readonly Hour[], read: Read): number | null {
  const amount = sum(rows, read);
  return amount === null ? null : roundTo(amount, 1);
}

export function mean(rows: readonly Hour[], read: Read): number | null {
  const knownHours = sum(rows, (row) => (typeof read(row) === 'number' ? row.hours : null));
  const weighted = sum(rows, (row) => (read(row) ?? 0) * row.hours);
  return knownHours === null || weighted === null ? null : roundTo(weighted / knownHours);
}

/** The direction of the summed wind, so that 350° and 10° make north and a calm counts for little. */
export function prevailingDirection(rows: readonly Hour[]): number | null {
  const along = (axis: (radians: number) => number) =>
    sum(rows, ({ windDirDeg, windKmh, hours }) =>
      windDirDeg === null ? null : axis(windDirDeg * RADIANS_PER_DEGREE) * (windKmh || 1) * hours,
    );
  const east = along(Math.sin);
  const north = along(Math.cos);
  if (east === null || north === null) return null;
  return (Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE) + 360) % 360;
}
