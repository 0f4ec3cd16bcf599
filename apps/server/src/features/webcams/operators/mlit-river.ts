import { MINUTE } from '@weather/core';
import * as v from 'valibot';
import type { OpenOperator, Site } from '../camera';
import { rowsOf } from '../site';
import { featuresOf } from './fields';

/** Hokkaido's four parts, then the prefectures from 2 to 46. Okinawa has no list. */
const AREAS = [102, 103, 104, 105, ...Array.from({ length: 45 }, (_, index) => (index + 2) * 100 + 1)];

/** The open terms cover the State's cameras only, whose owners have codes in the twenty thousands. */
const StateOwned = v.object({
  id: v.number(),
  own_cd: v.pipe(v.number(), v.minValue(20_000), v.maxValue(29_999)),
  pause: v.literal(0),
});

const Cameras = v.optional(
  rowsOf(v.object({ scamId: v.number(), name: v.string(), lat: v.number(), lon: v.number(), currProvUrl: v.string() })),
  [],
);
const Towns = v.object({ prefTwn: rowsOf(v.object({ scam: Cameras, cctv: Cameras })) });

async function camerasIn(area: number, site: Site) {
  const owned = await site.json(`/kawabou/file/gjson/scam/${area}.json`, featuresOf(StateOwned));
  const ownedIds = new Set(owned.map(({ id }) => id));
  const { prefTwn } = await site.json(`/kawabou/file/files/obslist/twninfo/obs/scam/${area}.json`, Towns);
  return prefTwn.flatMap((town) => [...town.scam, ...town.cctv]).filter(({ scamId }) => ownedIds.has(scamId));
}

export const mlitRiver: OpenOperator = {
  slug: 'mlit-river',
  credit: '出典：国土交通省 川の防災情報 (https://www.river.go.jp/) を加工して作成',
  site: { origin: 'https://www.river.go.jp' },
  restMs: 10 * MINUTE,
  importedOnce: true,
  async catalogue(site) {
    const cameras = [];
    for (const area of AREAS) cameras.push(...(await camerasIn(area, site)));
    return cameras.map(({ scamId, name, lat, lon, currProvUrl }) => ({
      key: scamId,
      title: name.normalize('NFKC'),
      lat,
      lon,
      imageUrl: currProvUrl,
    }));
  },
};
