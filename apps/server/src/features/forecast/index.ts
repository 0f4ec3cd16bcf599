import { DAY, FORECAST_DAYS, type ForecastSnapshot, routes } from '@weather/core';
import type { Platform } from '../../platform/platform';
import type { Providers } from '../../platform/providers';
import type { Reports } from '../../platform/providers/asker';
import { serveReports } from '../../platform/providers/reports';
import type { PlaceDirectory } from '../places';
import { createForecastFetch, type SavedForecast } from './fetch-forecast';
import { snapshotOf } from './snapshot';
import type { ForecastSource } from './source';

export { CC_BY, MET_NORWAY_CREDIT, OPEN_METEO_CREDIT } from './credits';
export { MET_NORWAY_TERMS } from './met-norway/source';
export { openMeteoClient } from './open-meteo/client';
export { stepsOf } from './open-meteo/reply';
export type { ForecastSettings } from './settings';
export type { ForecastSource, SourceRow } from './source';
export { realForecastSources } from './sources';

interface Needs {
  places: PlaceDirectory;
  providers: Providers;
  sources: ForecastSource[];
}

export function createForecast(platform: Platform, { places, providers, sources }: Needs): Reports<ForecastSnapshot> {
  const fetchForecast = createForecastFetch(sources, providers, platform.now);
  return serveReports(platform, routes.forecast, {
    shelf: providers.openShelf<SavedForecast>({ name: 'forecast', keepMs: FORECAST_DAYS * DAY, most: 2000 }),
    pointAt: places.pointAt,
    supplyFor: (point) => ({ fetch: (asker, last) => fetchForecast(point, asker, last?.value) }),
    present: snapshotOf,
  });
}
