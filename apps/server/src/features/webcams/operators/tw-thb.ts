import * as v from 'valibot';
import { numeric, type OpenOperator } from '../camera';
import { rowsOf } from '../site';

/** The list also holds another bureau's video streams, which have no stills. */
const OWN_SERVER = /^https:\/\/[\w-]+\.thb\.gov\.tw[:/]/;

const Cctv = v.object({
  id: v.string(),
  stakenumber: v.string(),
  gisy: numeric,
  gisx: numeric,
  html: v.pipe(v.string(), v.trim(), v.regex(OWN_SERVER)),
});

export const twThb: OpenOperator = {
  slug: 'tw-thb',
  credit: 'Taiwan Highway Bureau, Open Government Data License 1.0',
  site: { origin: 'https://thbapp.thb.gov.tw' },
  async catalogue(site) {
    const cameras = await site.json('/services/cctv/thb', rowsOf(Cctv));
    return cameras.map(({ id, stakenumber, gisy, gisx, html }) => ({
      key: id,
      title: stakenumber,
      lat: gisy,
      lon: gisx,
      imageUrl: `${html}/snapshot`,
    }));
  },
};
