import { familyOf, type Hour, hoursIn, isFalling, isWet, rainLikelihood, spellsOf, wetSpells } from '@weather/core';

export const isSnowy = (row: Hour) => (row.snowCm ?? 0) > 0 || ['snow', 'sleet'].includes(familyOf(row.weatherCode));

/** What mostly falls in these hours. */
export function fallIn(rows: readonly Hour[]): 'rain' | 'snow' {
  const rainy = rows.filter((row) => isFalling(row.weatherCode) && !isSnowy(row));
  return hoursIn(rows.filter(isSnowy)) > hoursIn(rainy) ? 'snow' : 'rain';
}

/** Every run of hours that cannot be called dry, where core's `wetSpells` keeps only the likeliest. */
export function dampSpells(rows: readonly Hour[]): Hour[][] {
  const likeliest = new Set(wetSpells(rows).flat());
  return spellsOf(rows, (row) => likeliest.has(row) || isWet(rainLikelihood(row.precipProb, row.precipMm)));
}
