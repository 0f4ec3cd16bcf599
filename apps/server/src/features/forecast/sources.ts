import type { Log } from '../../platform/log';
import type { ProviderFetch } from '../../platform/providers/fetch';
import { metNorwaySource } from './met-norway/source';
import { openMeteoClient } from './open-meteo/client';
import { openMeteoSource } from './open-meteo/source';
import type { ForecastSettings } from './settings';
import type { ForecastSource } from './source';

/** In the order in which they are asked. */
export function realForecastSources(settings: ForecastSettings, get: ProviderFetch, log: Log): ForecastSource[] {
  const sources = {
    'open-meteo': openMeteoSource(openMeteoClient('forecast', settings, get)),
    'met-norway': metNorwaySource(settings.MET_NORWAY_URL, get, log),
  };
  return [...new Set(settings.FORECAST_SOURCES)].map((name) => sources[name]);
}
