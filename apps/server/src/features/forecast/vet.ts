import { DAY, ForecastSnapshotSchema, HOUR, HourSchema } from '@weather/core';
import * as v from 'valibot';
import { ProviderError } from '../../platform/providers/errors';
import type { SourceForecast } from './source';

/** Of the next two days, at least one day's worth must have a temperature. */
const JUDGED_MS = 2 * DAY;
const LEAST_KNOWN_HOURS = 24;

const RULES: Record<string, v.GenericSchema> = {
  ...HourSchema.entries,
  altitudeM: ForecastSnapshotSchema.entries.altitudeM,
};

/** One impossible figure, such as a humidity of -999, would make the app refuse the whole forecast. */
function withGapsForNonsense<Figures extends object>(figures: Figures): Figures {
  let sound = figures;
  for (const [name, figure] of Object.entries(figures)) {
    const rule = RULES[name];
    if (rule && !v.is(rule, figure)) sound = { ...sound, [name]: v.getDefault(rule) };
  }
  return sound;
}

/** Keeps what can be true of a source's forecast, and throws if too little is left to be called one. */
export function vet(forecast: SourceForecast, now: number): SourceForecast {
  const rows = forecast.rows.map(withGapsForNonsense);
  const knownHours = rows
    .filter(({ start, hours, tempC }) => tempC !== null && start + hours * HOUR > now && start < now + JUDGED_MS)
    .reduce((sum, row) => sum + row.hours, 0);
  if (knownHours < LEAST_KNOWN_HOURS) throw new ProviderError('The reply holds next to no forecast');
  return { ...withGapsForNonsense(forecast), rows, current: withGapsForNonsense(forecast.current) };
}
