import * as v from 'valibot';
import { listSetting, originSetting, wholeNumberSetting } from '../../platform/setting-types';

const sourceName = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.picklist(['open-meteo', 'met-norway'], 'must be open-meteo or met-norway'),
);

export const forecastSettings = {
  FORECAST_SOURCES: v.optional(
    v.pipe(listSetting(sourceName), v.minLength(1, 'must name a source')),
    'open-meteo,met-norway',
  ),
  OPEN_METEO_URL: v.optional(originSetting),
  OPEN_METEO_AIR_URL: v.optional(originSetting),
  OPEN_METEO_KEY: v.optional(v.string()),
  OPEN_METEO_CALLS_PER_DAY: v.optional(wholeNumberSetting(1, 1_000_000_000)),
  MET_NORWAY_URL: v.optional(originSetting, 'https://api.met.no'),
};
export type ForecastSettings = v.InferOutput<v.ObjectSchema<typeof forecastSettings, undefined>>;
