import * as v from 'valibot';
import { numeric, type OpenOperator } from '../camera';
import { rowsOf } from '../site';

const Webcam = v.object({ file: v.string(), name: v.string(), lat: numeric, lon: numeric });

export const chmi: OpenOperator = {
  slug: 'chmi',
  credit: 'Zdroj: ČHMÚ, CC BY 4.0',
  site: { origin: 'https://produkty.chmi.cz' },
  async catalogue(site) {
    const webcams = await site.json('/webkamery/webcams.json', rowsOf(Webcam));
    return webcams.map(({ file, name, lat, lon }) => ({
      key: file,
      title: name,
      lat,
      lon,
      imageUrl: `${site.origin}/webkamery/input_data/kam/${file}.jpg`,
    }));
  },
};
