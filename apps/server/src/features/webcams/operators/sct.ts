import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { rowsOf } from '../site';
import { joined } from './fields';

const Camera = v.object({
  geom: v.object({ Point: v.object({ coordinates: v.object({ '#text': v.string() }) }) }),
  carretera: v.optional(v.string()),
  municipi: v.optional(v.string()),
  link: v.string(),
});
const Collection = v.object({ FeatureCollection: v.object({ featureMember: rowsOf(v.object({ cameres: Camera })) }) });

export const sct: OpenOperator = {
  slug: 'sct',
  credit: 'Servei Català de Trànsit; Ajuntaments de Barcelona i Terrassa',
  site: { origin: 'https://www.gencat.cat' },
  async catalogue(site) {
    const { FeatureCollection } = await site.xml('/transit/opendata/cameres.xml', Collection);
    return FeatureCollection.featureMember.map(({ cameres: { geom, carretera, municipi, link } }) => {
      const [lon = '', lat = ''] = geom.Point.coordinates['#text'].split(',');
      // A feature's own id is made anew with each export, so the picture's name stands in for it.
      const key = /([\w-]+)\.(?:gif|jpe?g)/i.exec(link)?.[1] ?? link;
      return { key, title: joined(municipi, carretera), lat, lon, imageUrl: link };
    });
  },
};
