import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { featuresOf, joined } from './fields';

const CAMERAS = '/ogc/features/v1/collections/datex_3_1:CctvSimple/items?f=application%2Fgeo%2Bjson&limit=2000';

const Cctv = v.object({
  cameraId: v.string(),
  description: v.string(),
  orientationDescription: v.nullish(v.string()),
  stillImageUrl: v.string(),
  'status.stillImageAvailability': v.nullish(v.literal('videoOrImagesAvailable')),
});

export const vegvesen: OpenOperator = {
  slug: 'vegvesen',
  credit: 'Contains data under the Norwegian licence for Open Government data (NLOD) distributed by Statens vegvesen',
  site: { origin: 'https://ogckart-sn1.atlas.vegvesen.no' },
  async catalogue(site) {
    const cameras = await site.json(CAMERAS, featuresOf(Cctv));
    return cameras.map((camera) => ({
      key: camera.cameraId,
      title: joined(camera.description, camera.orientationDescription),
      ...camera.position,
      imageUrl: camera.stillImageUrl,
    }));
  },
};
