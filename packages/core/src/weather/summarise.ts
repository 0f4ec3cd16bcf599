import type { Hour } from '../schemas/forecast';
import { highest, hoursIn, lowest, mean, prevailingDirection, total } from './figures';
import { isWet, LIKELY_PERCENT, POSSIBLE_PERCENT, rainLikelihood, spellsOf } from './rain';
import { symbolFor } from './symbol';
import { beaufortOf } from './wind';

export { credibleCode } from './symbol';

/** A span with at least this share of daylight takes its symbol from the daylight alone. */
const DAYTIME_SHARE = 1 / 6;

/** Every figure that the screen, the chat or a summary gives for a span of time. */
export function summarise(rows: readonly Hour[]) {
  const daylight = rows.filter((row) => row.isDay);
  const isDay = hoursIn(daylight) >= hoursIn(rows) * DAYTIME_SHARE;
  const windMaxKmh = highest(rows, (row) => row.windKmh);
  const precipProbMax = highest(rows, (row) => row.precipProb);
  const precipMm = total(rows, (row) => row.precipMm);
  return {
    maxC: highest(rows, (row) => row.maxC ?? row.tempC),
    minC: lowest(rows, (row) => row.minC ?? row.tempC),
    feelsMaxC: highest(rows, (row) => row.feelsLikeC),
    feelsMinC: lowest(rows, (row) => row.feelsLikeC),
    weatherCode: symbolFor(isDay ? daylight : rows, rainLikelihood(precipProbMax, precipMm) === 'unlikely'),
    isDay,
    precipProbMax,
    precipMm,
    snowCm: total(rows, (row) => row.snowCm),
    windMaxKmh,
    gustMaxKmh: highest(rows, (row) => row.gustKmh),
    windDirDeg: prevailingDirection(rows),
    beaufort: beaufortOf(windMaxKmh),
    humidityMean: mean(rows, (row) => row.humidity),
    cloudMean: mean(rows, (row) => row.cloudCover),
    uvMax: highest(rows, (row) => row.uvIndex),
  };
}
export type Summary = ReturnType<typeof summarise>;

/** When rain or snow falls, in time order: the runs of rows that earn the span its verdict. */
export function wetSpells(rows: readonly Hour[]): Hour[][] {
  const chance = highest(rows, (row) => row.precipProb);
  const mm = total(rows, (row) => row.precipMm);
  if (!isWet(rainLikelihood(chance, mm))) return [];
  const floor = [LIKELY_PERCENT, POSSIBLE_PERCENT].find((percent) => (chance ?? 0) >= percent);
  return spellsOf(rows, ({ precipProb, precipMm }) =>
    floor && precipProb !== null ? precipProb >= floor : (precipMm ?? 0) > 0,
  );
}

/** The spell that matters most: the wettest, then the longest. */
export function mainWetSpell(rows: readonly Hour[]): Hour[] | undefined {
  const mm = (spell: Hour[]) => total(spell, (row) => row.precipMm) ?? 0;
  return wetSpells(rows).sort((a, b) => mm(b) - mm(a) || hoursIn(b) - hoursIn(a))[0];
}
