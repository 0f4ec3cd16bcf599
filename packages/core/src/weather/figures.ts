import { RADIANS_PER_DEGREE } from '../geo';
import type { Hour } from '../schemas/forecast';
import { roundTo } from './units';

type Read = (row: Hour) => number | null | undefined;

/** With less of a span known, its figure would mislead: the night's UV of 0 is not the day's highest. */
const LEAST_KNOWN_SHARE = 2 / 3;

/** Sums up the known values. With too few known there is no figure, which must never be shown as 0. */
function tally(rows: readonly Hour[], read: Read) {
  let least = Infinity;
  let most = -Infinity;
  let sum = 0;
  let weightedSum = 0;
  let knownHours = 0;
  let allHours = 0;
  for (const row of rows) {
    const value = read(row);
    allHours += row.hours;
    if (typeof value !== 'number') continue;
    knownHours += row.hours;
    least = Math.min(least, value);
    most = Math.max(most, value);
    sum += value;
    weightedSum += value * row.hours;
  }
  const isKnown = knownHours > 0 && knownHours >= allHours * LEAST_KNOWN_SHARE;
  return isKnown ? { least, most, sum, mean: weightedSum / knownHours } : null;
}

export const highest = (rows: readonly Hour[], read: Read) => tally(rows, read)?.most ?? null;
export const lowest = (rows: readonly Hour[], read: Read) => tally(rows, read)?.least ?? null;
const sum = (rows: readonly Hour[], read: Read) => tally(rows, read)?.sum ?? null;

export const hoursIn = (rows: readonly Hour[]) => rows.reduce((hours, row) => hours + row.hours, 0);

export function total(rows: readonly Hour[], read: Read): number | null {
  const known = tally(rows, read);
  return known && roundTo(known.sum, 1);
}

export function mean(rows: readonly Hour[], read: Read): number | null {
  const known = tally(rows, read);
  return known && roundTo(known.mean);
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
