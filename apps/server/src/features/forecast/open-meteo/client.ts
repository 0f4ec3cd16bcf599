import { DAY, HOUR, MINUTE, type Position } from '@weather/core';
import { type ProviderFetch, readJson, withQuery } from '../../../platform/providers/fetch';
import type { ProviderTerms } from '../../../platform/providers/gate';
import type { ForecastSettings } from '../settings';
import { type OpenMeteoReply, OpenMeteoReplySchema } from './reply';

const SERVICES = {
  forecast: { name: 'open-meteo', setting: 'OPEN_METEO_URL', host: 'api', path: '/v1/forecast' },
  air: { name: 'open-meteo-air', setting: 'OPEN_METEO_AIR_URL', host: 'air-quality-api', path: '/v1/air-quality' },
} as const;

const FREE_PLAN = {
  // The sixth request at a time from one address is refused.
  concurrency: 4,
  limits: [
    { calls: 600, windowMs: MINUTE },
    { calls: 5000, windowMs: HOUR },
    // Under the daily 10,000, so that 31 days stay within the monthly 300,000.
    { calls: 9600, windowMs: DAY },
  ],
};

/** A paid plan or a server of one's own has no limit but the one that is set. */
function planOf({ OPEN_METEO_KEY: key, OPEN_METEO_CALLS_PER_DAY: calls }: ForecastSettings) {
  return key || calls ? { concurrency: 32, limits: calls ? [{ calls, windowMs: DAY }] : [] } : FREE_PLAN;
}

export interface OpenMeteoClient {
  terms: ProviderTerms;
  ask(position: Position, query: Record<string, string | number | undefined>): Promise<OpenMeteoReply>;
}

export function openMeteoClient(
  service: keyof typeof SERVICES,
  settings: ForecastSettings,
  get: ProviderFetch,
): OpenMeteoClient {
  const { name, setting, host, path } = SERVICES[service];
  const apikey = settings.OPEN_METEO_KEY;
  const origin = settings[setting] ?? `https://${apikey ? 'customer-' : ''}${host}.open-meteo.com`;
  const { concurrency, limits } = planOf(settings);
  return {
    terms: { name, concurrency, quota: { name: 'open-meteo', limits } },
    async ask({ lat, lon }, query) {
      // Any other zone gets one offset for the whole range, which is wrong after a clock change.
      const common = { latitude: lat, longitude: lon, timezone: 'GMT', timeformat: 'unixtime', apikey };
      return readJson(OpenMeteoReplySchema, await get(withQuery(origin + path, { ...common, ...query })));
    },
  };
}
