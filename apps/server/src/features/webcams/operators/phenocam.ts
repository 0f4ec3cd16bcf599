import { DAY, localDate, MINUTE } from '@weather/core';
import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { rowsOf } from '../site';

/** Sites stay marked as active long after their last picture. */
const RETIRED_AFTER_MS = 14 * DAY;

const Camera = v.object({
  Sitename: v.string(),
  Lat: v.number(),
  Lon: v.number(),
  active: v.literal(true),
  date_last: localDate,
  sitemetadata: v.nullish(v.object({ site_description: v.nullish(v.string()) })),
});

export const phenocam: OpenOperator = {
  slug: 'phenocam',
  credit: 'PhenoCam Network, CC BY 4.0',
  site: { origin: 'https://phenocam.nau.edu' },
  intervalMs: 30 * MINUTE,
  restMs: 10 * MINUTE,
  lastResort: true,
  async catalogue(site, { now }) {
    const { results } = await site.json('/api/cameras/?format=json&limit=10000', v.object({ results: rowsOf(Camera) }));
    return results
      .filter((camera) => now - Date.parse(camera.date_last) < RETIRED_AFTER_MS)
      .map((camera) => ({
        key: camera.Sitename,
        title: camera.sitemetadata?.site_description || camera.Sitename,
        lat: camera.Lat,
        lon: camera.Lon,
        imageUrl: `${site.origin}/data/latest/${camera.Sitename}.jpg`,
      }));
  },
};
