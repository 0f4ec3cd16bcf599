import { QUARTER_MS } from '@weather/core';
import type { ProviderFetch } from '../../platform/providers/fetch';
import { type ForecastSettings, openMeteoClient, stepsOf } from '../forecast';
import { hasTrueQuarterHours, quarterHourModelAt } from './coverage';
import type { NowcastSource } from './source';

/** Two hours, and enough to spare for the running quarter and for the time in caches. */
const QUARTERS = 12;

export function realNowcastSource(settings: ForecastSettings, get: ProviderFetch): NowcastSource {
  const { terms, ask } = openMeteoClient('forecast', settings, get);
  return {
    terms,
    covers: hasTrueQuarterHours,
    async fetch(point) {
      const reply = await ask(point, {
        minutely_15: 'precipitation,snowfall',
        forecast_minutely_15: QUARTERS,
        models: quarterHourModelAt(point),
      });
      // Each sum is listed under the end of its quarter hour.
      return stepsOf(reply, 'minutely_15').map(({ at, read }) => ({
        start: at - QUARTER_MS,
        precipMm: read('precipitation'),
        snow: (read('snowfall') ?? 0) > 0,
      }));
    },
  };
}
