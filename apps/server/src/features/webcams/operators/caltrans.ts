import { posix } from 'node:path';
import { twoDigits } from '@weather/core';
import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { rowsOf } from '../site';
import { joined } from './fields';

const DISTRICTS = 12;
const PAST_SLOTS = 12;

const Cctv = v.object({
  inService: v.literal('true'),
  location: v.object({
    locationName: v.string(),
    nearbyPlace: v.nullish(v.string()),
    latitude: v.string(),
    longitude: v.string(),
  }),
  imageData: v.object({ static: v.object({ currentImageURL: v.string() }) }),
});
const District = v.object({ data: rowsOf(v.object({ cctv: Cctv })) });

const nameOf = (imageUrl: string) => posix.basename(imageUrl, '.jpg');

function entryOf(district: number, { location, imageData }: v.InferOutput<typeof Cctv>) {
  const imageUrl = imageData.static.currentImageURL;
  return {
    // A record's own index is only its place in the file.
    key: `d${district}-${nameOf(imageUrl)}`,
    title: joined(location.nearbyPlace, location.locationName.replace(' : ', ': ')),
    lat: location.latitude,
    lon: location.longitude,
    imageUrl,
  };
}

export const caltrans: OpenOperator = {
  slug: 'caltrans',
  credit: 'Caltrans',
  site: { origin: 'https://cwwp2.dot.ca.gov' },
  async catalogue(site) {
    const entries = [];
    for (let district = 1; district <= DISTRICTS; district++) {
      const { data } = await site.json(`/data/d${district}/cctv/cctvStatusD${twoDigits(district)}.json`, District);
      entries.push(...data.map(({ cctv }) => entryOf(district, cctv)));
    }
    return entries;
  },
  // Pictures move from slot to slot, so a slot has no time of its own.
  pastFrames: async ({ imageUrl }) =>
    Array.from({ length: PAST_SLOTS }, (_, slot) => ({
      imageUrl: new URL(`previous/${nameOf(imageUrl)}-${slot + 1}.jpg`, imageUrl).href,
    })),
};
