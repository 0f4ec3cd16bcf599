import type { Log } from '../../../platform/log';
import { NOT_MODIFIED, type ProviderFetch, readJson, withQuery } from '../../../platform/providers/fetch';
import type { ProviderTerms } from '../../../platform/providers/gate';
import { MET_NORWAY_CREDIT } from '../credits';
import type { ForecastSource } from '../source';
import { MetReplySchema, rowsOf } from './reply';

const DEPRECATED = 203;

export const MET_NORWAY_TERMS: ProviderTerms = {
  name: 'met-norway',
  concurrency: 8,
  // Half of the 20 a second that are allowed, since any one second may span two windows.
  quota: { name: 'met-norway', limits: [{ calls: 10, windowMs: 1000 }] },
};

export const metNorwaySource = (origin: string, get: ProviderFetch, log: Log): ForecastSource => ({
  terms: MET_NORWAY_TERMS,
  cost: 1,
  credit: MET_NORWAY_CREDIT,
  async fetch({ lat, lon, elevation }, previous) {
    const url = withQuery(`${origin}/weatherapi/locationforecast/2.0/complete`, { lat, lon, altitude: elevation });
    const since = previous?.lastModified;
    const reply = await get(url, { headers: since ? { 'if-modified-since': since } : {} });
    const expiresAt = Date.parse(reply.headers.get('expires') ?? '') || undefined;
    if (previous && reply.status === NOT_MODIFIED) return { ...previous, expiresAt };
    if (reply.status === DEPRECATED) log.warn('MET Norway is retiring this version of Locationforecast');

    const { geometry, properties } = readJson(MetReplySchema, reply);
    return {
      rows: rowsOf(properties.timeseries),
      current: {},
      altitudeM: geometry.coordinates[2] ?? null,
      expiresAt,
      lastModified: reply.headers.get('last-modified') ?? undefined,
    };
  },
});
