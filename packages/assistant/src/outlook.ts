import {
  dateOf,
  endOf,
  type ForecastSnapshot,
  type Formatter,
  familyOf,
  HOUR,
  type Hour,
  hourOf,
  placeTime,
  rainLikelihood,
  rowsAhead,
  rowsOn,
  startOf,
  summarise,
} from '@weather/core';
import type { OutlookPhrases, Wetness } from '@weather/languages/en/outlook';
import { dampSpells, fallIn } from './facts/fall';

/** From this hour the outlook runs on through the night. */
const EVENING_HOUR = 19;
const NEXT_MORNING_HOUR = 30;

function wetnessOf(rows: readonly Hour[]): Wetness {
  const { precipProbMax, precipMm } = summarise(rows);
  const thundery = rows.some((row) => familyOf(row.weatherCode) === 'thunder');
  return { what: thundery ? 'thunder' : fallIn(rows), isLikely: rainLikelihood(precipProbMax, precipMm) === 'likely' };
}

function hoursAhead(hourly: readonly Hour[], now: number) {
  const time = placeTime(hourly, now);
  if (hourOf(time) < EVENING_HOUR)
    return { period: 'day', rows: rowsAhead(rowsOn(hourly, dateOf(time)), now) } as const;
  const lastStart = now + (NEXT_MORNING_HOUR - 1 - hourOf(time)) * HOUR;
  return { period: 'night', rows: rowsAhead(hourly, now).filter((row) => startOf(row) <= lastStart) } as const;
}

/** One sentence on whether and when it will be wet. `undefined` if the forecast cannot tell. */
export function outlookOf(
  { hourly }: ForecastSnapshot,
  now: number,
  phrases: OutlookPhrases,
  format: Formatter,
): string | undefined {
  const { period, rows } = hoursAhead(hourly, now);
  const { precipProbMax, precipMm } = summarise(rows);
  if (rainLikelihood(precipProbMax, precipMm) === 'unknown') return undefined;

  const spells = dampSpells(rows);
  const wet = spells.flat();
  const [first] = wet;
  const last = wet.at(-1);
  if (!first || !last) return phrases.dry[period];

  const wetness = wetnessOf(wet);
  if (first !== rows[0]) return phrases.dryUntil(format.time(first.time), wetness);
  if (last === rows.at(-1)) return phrases.wet(wetness, period);
  return phrases.wetUntil(format.time(placeTime(hourly, endOf(last))), wetness);
}
