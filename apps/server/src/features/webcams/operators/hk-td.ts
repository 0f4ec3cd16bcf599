import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { rowsOf } from '../site';

const Image = v.object({
  key: v.string(),
  description: v.string(),
  latitude: v.string(),
  longitude: v.string(),
  url: v.string(),
});
const Locations = v.object({ 'image-list': v.object({ image: rowsOf(Image) }) });

export const hkTd: OpenOperator = {
  slug: 'hk-td',
  credit: 'Hong Kong Transport Department / DATA.GOV.HK',
  site: { origin: 'https://static.data.gov.hk' },
  async catalogue(site) {
    const locations = await site.xml('/td/traffic-snapshot-images/code/Traffic_Camera_Locations_En.xml', Locations);
    return locations['image-list'].image.map(({ key, description, latitude, longitude, url }) => ({
      key,
      title: description.replace(`[${key}]`, ''),
      lat: latitude,
      lon: longitude,
      imageUrl: url,
    }));
  },
};
