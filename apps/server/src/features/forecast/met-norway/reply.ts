import { HOUR, KMH_PER, roundTo, timestamp } from '@weather/core';
import * as v from 'valibot';
import type { SourceRow } from '../source';
import { codeOfSymbol } from './symbols';

const details = v.optional(v.record(v.string(), v.nullable(v.number())), {});
const period = v.optional(v.object({ summary: v.optional(v.object({ symbol_code: v.string() })), details }));

const StepSchema = v.object({
  time: v.pipe(timestamp, v.transform(Date.parse)),
  data: v.object({ instant: v.object({ details }), next_1_hours: period, next_6_hours: period }),
});
type Step = v.InferOutput<typeof StepSchema>;

export const MetReplySchema = v.object({
  /** Longitude, latitude and altitude. */
  geometry: v.object({ coordinates: v.array(v.number()) }),
  properties: v.object({ timeseries: v.array(StepSchema) }),
});

type Figure = number | null | undefined;
const whole = (figure: Figure) => (typeof figure === 'number' ? roundTo(figure) : null);
const kmh = (speed: Figure) => (typeof speed === 'number' ? roundTo(speed * KMH_PER.ms, 1) : null);

/** The last step has no period, and so makes no row. */
function rowOf({ time, data }: Step): SourceRow | undefined {
  const span = data.next_1_hours ?? data.next_6_hours;
  if (!span) return undefined;
  const instant = data.instant.details;
  return {
    start: time,
    hours: data.next_1_hours ? 1 : 6,
    tempC: instant.air_temperature ?? null,
    feelsLikeC: instant.apparent_air_temperature ?? null,
    humidity: whole(instant.relative_humidity),
    weatherCode: codeOfSymbol(span.summary?.symbol_code),
    windKmh: kmh(instant.wind_speed),
    windDirDeg: whole(instant.wind_from_direction),
    gustKmh: kmh(instant.wind_speed_of_gust),
    uvIndex: instant.ultraviolet_index_clear_sky ?? null,
    cloudCover: whole(instant.cloud_area_fraction),
    precipProb: whole(span.details.probability_of_precipitation),
    precipMm: span.details.precipitation_amount ?? null,
    snowCm: null,
    maxC: span.details.air_temperature_max ?? undefined,
    minC: span.details.air_temperature_min ?? undefined,
  };
}

/** Periods overlap, so a step inside the row before it is passed over, or its rain would count twice. */
export function rowsOf(steps: Step[]): SourceRow[] {
  const rows: SourceRow[] = [];
  let coveredUntil = 0;
  for (const step of steps) {
    const row = step.time >= coveredUntil && rowOf(step);
    if (!row) continue;
    rows.push(row);
    coveredUntil = row.start + row.hours * HOUR;
  }
  return rows;
}
