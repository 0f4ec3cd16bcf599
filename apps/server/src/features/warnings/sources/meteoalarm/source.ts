import { MINUTE } from '@weather/core';
import type { Log } from '../../../../platform/log';
import { type ProviderFetch, readJson } from '../../../../platform/providers/fetch';
import type { WarningSettings } from '../../settings';
import type { FetchContext, WarningSource } from '../../source';
import { FEEDS } from './countries';
import { type CapWarning, FeedSchema, warningsInForce } from './feed';
import { placeWarnings } from './place-warnings';
import { fetchRegions, type Regions } from './regions';

const DOWNLOAD = { deadlineMs: 30_000, mostBytes: 64 * 1024 * 1024 };
const NO_REGIONS: Regions = { outlines: {}, aliases: {} };

const drawsItsAreas = ({ areas }: CapWarning) => areas.every((area) => area.polygon.length > 0);

export function meteoAlarmSource(settings: WarningSettings, get: ProviderFetch, log: Log): WarningSource {
  const loadRegions = ({ remember }: FetchContext) =>
    remember(settings.METEOALARM_REGIONS_URL, () => fetchRegions(settings, get)).catch((err) => {
      log.warn({ err }, "MeteoAlarm's regions cannot be had, so its warnings are placed by name alone");
      return NO_REGIONS;
    });

  return {
    terms: { name: 'meteoalarm', concurrency: 4, quota: { name: 'meteoalarm', limits: [] } },
    // Outlasts the job's five minutes, and keeps within the ten minutes' delay that its terms allow.
    freshForMs: 7 * MINUTE,
    polled: true,
    feedAt: (point) => FEEDS[point.countryCode],
    async fetch(feed, context) {
      const reply = await get(`${settings.METEOALARM_URL}/api/v1/warnings/feeds-${feed}`, DOWNLOAD);
      const { items, complete } = readJson(FeedSchema, reply).warnings;
      const warnings = warningsInForce(
        items.map((item) => item.alert),
        context.now,
      );
      const bulletin = placeWarnings(warnings, warnings.every(drawsItsAreas) ? NO_REGIONS : await loadRegions(context));
      if (complete && bulletin.complete) return bulletin;
      log.warn({ feed }, 'A MeteoAlarm feed is incomplete: some of it cannot be read or placed');
      return { ...bulletin, complete: false };
    },
  };
}
