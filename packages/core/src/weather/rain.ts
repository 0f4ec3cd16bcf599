import type { Hour } from '../schemas/forecast';

export type RainLikelihood = 'unknown' | 'unlikely' | 'possible' | 'likely';

export const POSSIBLE_PERCENT = 30;
export const LIKELY_PERCENT = 60;
const POSSIBLE_MM = 0.2;
const LIKELY_MM = 1;

/**
 * The one verdict on rain or snow, for screen, chat and summaries. The chance decides, and the
 * amount where a source gives no chance. A real amount is never called unlikely.
 */
export function rainLikelihood(chance: number | null, mm: number | null): RainLikelihood {
  if (chance !== null) {
    if (chance >= LIKELY_PERCENT) return 'likely';
    return chance >= POSSIBLE_PERCENT || (mm ?? 0) >= LIKELY_MM ? 'possible' : 'unlikely';
  }
  if (mm === null) return 'unknown';
  if (mm >= LIKELY_MM) return 'likely';
  return mm >= POSSIBLE_MM ? 'possible' : 'unlikely';
}

export const isWet = (likelihood: RainLikelihood) => likelihood === 'possible' || likelihood === 'likely';

/** Unbroken runs of the rows that pass the test. */
export function spellsOf<Row = Hour>(rows: readonly Row[], test: (row: Row) => boolean): Row[][] {
  const spells: Row[][] = [];
  let open: Row[] | undefined;
  for (const row of rows) {
    if (!test(row)) open = undefined;
    else if (open) open.push(row);
    else {
      open = [row];
      spells.push(open);
    }
  }
  return spells;
}
