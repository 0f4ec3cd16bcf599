import type { Hour } from '../schemas/forecast';
import { familyOf } from './conditions';
import { beaufortOf, GALE_FORCE } from './wind';

const DAMAGING_GUST_KMH = 75;
const GREAT_HEAT_C = 35;
const GREAT_FELT_HEAT_C = 40;

const TESTS = {
  gale: (row) => beaufortOf(row.windKmh ?? 0) >= GALE_FORCE || (row.gustKmh ?? 0) >= DAMAGING_GUST_KMH,
  thunder: (row) => familyOf(row.weatherCode) === 'thunder',
  heat: (row) => (row.maxC ?? row.tempC ?? 0) >= GREAT_HEAT_C || (row.feelsLikeC ?? 0) >= GREAT_FELT_HEAT_C,
  frost: (row) => (row.minC ?? row.tempC ?? 1) <= 0,
} satisfies Record<string, (row: Hour) => boolean>;

export type Hazard = keyof typeof TESTS;
export const HAZARDS = Object.keys(TESTS) as Hazard[];

/** What our own forecast shows, the gravest first, with the rows that show it. Never an official warning. */
export const hazardsIn = (rows: readonly Hour[]) =>
  HAZARDS.map((hazard) => ({ hazard, rows: rows.filter(TESTS[hazard]) })).filter((found) => found.rows.length > 0);
