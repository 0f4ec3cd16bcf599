import type { Nowcast, Quarter } from '../schemas/nowcast';
import { HOUR, MINUTE } from '../time';
import { ageOf } from './days';

export const NOWCAST_MAX_AGE_MS = 15 * MINUTE;
export const QUARTER_MS = 15 * MINUTE;
/** A screen reads the time once a minute, so data that has just come can start after its "now". */
const CLOCK_LAG_MS = 2 * MINUTE;
const HORIZON_MS = 2 * HOUR;
const WET_QUARTER_MM = 0.1;
const ROUND_TO_MINUTES = 5;

export type RainSoon = { quarters: Quarter[]; snow: boolean } & (
  | { change: 'dry' | 'continues' }
  | { change: 'starts' | 'stops'; inMinutes: number }
);

export const isWetQuarter = (quarter: Quarter) => (quarter.precipMm ?? 0) >= WET_QUARTER_MM;

/** The next two hours, counted from now. `undefined` unless fresh data covers all of them. */
export function rainSoon(nowcast: Nowcast, now: number): RainSoon | undefined {
  if (!nowcast.covered || ageOf(nowcast, now) > NOWCAST_MAX_AGE_MS) return undefined;
  const quarters = nowcast.quarters.filter(
    ({ time }) => Date.parse(time) + QUARTER_MS > now && Date.parse(time) < now + HORIZON_MS,
  );
  const [first] = quarters;
  if (!first || quarters.some((quarter) => quarter.precipMm === null)) return undefined;
  const start = Date.parse(first.time);
  if (start > now + CLOCK_LAG_MS || start + quarters.length * QUARTER_MS < now + HORIZON_MS) return undefined;

  const snow = quarters.find(isWetQuarter)?.snow ?? false;
  const wetNow = isWetQuarter(first);
  const turn = quarters.find((quarter) => isWetQuarter(quarter) !== wetNow);
  if (!turn) return { quarters, snow, change: wetNow ? 'continues' : 'dry' };
  const steps = Math.max(1, Math.round((Date.parse(turn.time) - now) / MINUTE / ROUND_TO_MINUTES));
  return { quarters, snow, change: wetNow ? 'stops' : 'starts', inMinutes: steps * ROUND_TO_MINUTES };
}
