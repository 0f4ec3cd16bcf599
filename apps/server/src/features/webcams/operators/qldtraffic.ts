import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { featuresOf } from './fields';

const Webcam = v.object({ id: v.number(), description: v.string(), image_url: v.string() });

export const qldtraffic: OpenOperator = {
  slug: 'qldtraffic',
  credit: 'Queensland Department of Transport and Main Roads, CC BY 4.0',
  site: { origin: 'https://data.qldtraffic.qld.gov.au' },
  async catalogue(site) {
    const webcams = await site.json('/webcameras.geojson', featuresOf(Webcam));
    return webcams.map((webcam) => ({
      key: webcam.id,
      title: webcam.description,
      ...webcam.position,
      imageUrl: webcam.image_url,
    }));
  },
};
