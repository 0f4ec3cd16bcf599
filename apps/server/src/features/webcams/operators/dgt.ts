import * as v from 'valibot';
import type { OpenOperator } from '../camera';
import { rowsOf } from '../site';
import { joined } from './fields';

const Point = v.object({
  pointCoordinates: v.object({ latitude: v.string(), longitude: v.string() }),
  _tpegNonJunctionPointExtension: v.optional(
    v.object({ extendedTpegNonJunctionPoint: v.object({ kilometerPoint: v.optional(v.string()) }) }),
  ),
});
const Device = v.object({
  id: v.string(),
  deviceUrl: v.string(),
  pointLocation: v.object({
    supplementaryPositionalDescription: v.object({ roadInformation: v.object({ roadName: v.string() }) }),
    tpegPointLocation: v.object({ point: Point }),
  }),
});
const Publication = v.object({ payload: v.object({ device: rowsOf(Device) }) });

export const dgt: OpenOperator = {
  slug: 'dgt',
  credit: 'Dirección General de Tráfico (DGT), CC BY',
  site: { origin: 'https://nap.dgt.es' },
  async catalogue(site) {
    const { payload } = await site.xml('/datex2/v3/dgt/DevicePublication/camaras_datex2_v37.xml', Publication);
    return payload.device.map(({ id, deviceUrl, pointLocation }) => {
      const { roadName } = pointLocation.supplementaryPositionalDescription.roadInformation;
      const { point } = pointLocation.tpegPointLocation;
      const kilometre = point._tpegNonJunctionPointExtension?.extendedTpegNonJunctionPoint.kilometerPoint;
      return {
        key: id,
        title: joined(roadName, kilometre && `km ${kilometre}`),
        lat: point.pointCoordinates.latitude,
        lon: point.pointCoordinates.longitude,
        imageUrl: deviceUrl,
      };
    });
  },
};
