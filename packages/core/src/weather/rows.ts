import type { Hour } from '../schemas/forecast';
import { dateOf, HOUR, type LocalDate, type LocalTime, offsetMinutesOf, toLocalTime } from '../time';

export const startOf = (row: Hour) => Date.parse(row.time);
export const endOf = (row: Hour) => startOf(row) + row.hours * HOUR;

/** A row that straddles a boundary counts on the side that holds most of its hours. */
const anchorOf = (row: Hour) => startOf(row) + ((row.hours - 1) / 2) * HOUR;

export const dateOfRow = (row: Hour): LocalDate =>
  dateOf(row.hours === 1 ? row.time : toLocalTime(anchorOf(row), offsetMinutesOf(row.time)));

/** Rows are in time order, so a search reads few of their times. */
function firstIndex(rows: readonly Hour[], isReached: (row: Hour) => boolean): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(rows[middle] as Hour)) high = middle;
    else low = middle + 1;
  }
  return low;
}

const indexAt = (rows: readonly Hour[], instant: number) => firstIndex(rows, (row) => endOf(row) > instant);

export const rowsOn = (rows: readonly Hour[], date: LocalDate) =>
  rows.slice(
    firstIndex(rows, (row) => dateOfRow(row) >= date),
    firstIndex(rows, (row) => dateOfRow(row) > date),
  );

/** The running row and those after it. */
export const rowsAhead = (rows: readonly Hour[], now: number) => rows.slice(indexAt(rows, now));

export function rowAt(rows: readonly Hour[], instant: number): Hour | undefined {
  const row = rows[indexAt(rows, instant)];
  return row && startOf(row) <= instant ? row : undefined;
}

/** The rows of a span. A span too short to hold one gets the row around it. */
export function rowsBetween(rows: readonly Hour[], from: number, to: number): Hour[] {
  const inside = rows.slice(
    firstIndex(rows, (row) => anchorOf(row) >= from),
    firstIndex(rows, (row) => anchorOf(row) >= to),
  );
  if (inside.length > 0) return inside;
  const around = rowAt(rows, (from + to) / 2);
  return around ? [around] : [];
}

/** An instant on the place's own clock, by the offset of the row nearest to it. */
export function placeTime(rows: readonly Hour[], instant: number): LocalTime {
  const row = rows[indexAt(rows, instant)] ?? rows.at(-1);
  return toLocalTime(instant, row ? offsetMinutesOf(row.time) : 0);
}
