import { HOUR, MINUTE } from '@weather/core';
import * as v from 'valibot';
import { numeric, type OpenOperator } from '../camera';
import { rowsOf } from '../site';
import { instant } from './fields';

const DATED_FILE = /^[^/]*___(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)Z\.jpg$/;
const FILES_IN_A_BUSY_DAY = 288;

const Gauge = v.object({
  camId: v.string(),
  camName: v.string(),
  lat: numeric,
  lng: numeric,
  smallDir: v.string(),
  hideCam: v.nullish(v.literal(false)),
});

export const usgsHivis: OpenOperator = {
  slug: 'usgs-hivis',
  credit: 'U.S. Geological Survey (HIVIS)',
  // Federal APIs allow 1,000 calls an hour unless they say otherwise.
  site: { origin: 'https://api.waterdata.usgs.gov', callsPerMinute: 15 },
  intervalMs: HOUR,
  restMs: 5 * MINUTE,
  async catalogue(site) {
    const gauges = await site.json('/nims/v0/cameras', rowsOf(Gauge));
    return gauges.map(({ camId, camName, lat, lng, smallDir }) => ({
      key: camId,
      title: camName,
      lat,
      lon: lng,
      imageUrl: `${smallDir}${camId}_newest.jpg`,
    }));
  },
  async capturedAt({ key }, site) {
    const Newest = v.object({ camId: v.literal(key), newestImageDT: v.string() });
    const [gauge] = await site.json(`/nims/v0/cameras?camId=${encodeURIComponent(key)}`, rowsOf(Newest));
    return v.parse(instant, gauge?.newestImageDT);
  },
  async pastFrames({ key, imageUrl }, site) {
    const path = `/nims/v0/listFiles?camId=${encodeURIComponent(key)}&recent=true&limit=${FILES_IN_A_BUSY_DAY}`;
    const files = await site.json(path, rowsOf(v.pipe(v.string(), v.regex(DATED_FILE))));
    return files.map((file) => ({
      imageUrl: new URL(`./${file}`, imageUrl).href,
      capturedAt: Date.parse(file.replace(DATED_FILE, '$1:$2:$3Z')),
    }));
  },
};
