import * as v from 'valibot';
import type { Entry, OpenOperator, Site } from '../camera';
import { rowsOf } from '../site';
import { featuresOf, instant } from './fields';

const STATIONS = '/api/weathercam/v1/stations';
const STATION_ID_LENGTH = 6;
const LOOKS_AT_THE_ROAD_SURFACE = /09$/;

const Station = v.object({
  name: v.string(),
  collectionStatus: v.literal('GATHERING'),
  presets: rowsOf(v.object({ id: v.string(), inCollection: v.literal(true) })),
});

/** A station's reply covers all its views, which it calls presets. */
async function presetOf<Fields extends v.ObjectEntries>({ key }: Entry, site: Site, topic: string, fields: Fields) {
  const Reply = v.object({ presets: rowsOf(v.looseObject({ id: v.literal(key) })) });
  const { presets } = await site.json(`${STATIONS}/${key.slice(0, STATION_ID_LENGTH)}/${topic}`, Reply);
  return v.parse(v.object(fields), presets[0]);
}

export const digitraffic: OpenOperator = {
  slug: 'digitraffic',
  credit: 'Source: Fintraffic / digitraffic.fi, license CC 4.0 BY',
  site: {
    origin: 'https://tie.digitraffic.fi',
    callsPerMinute: 60,
    headers: { 'digitraffic-user': 'weather-forecast-chatbot' },
  },
  async catalogue(site) {
    const stations = await site.json(STATIONS, featuresOf(Station));
    return stations.flatMap(({ name, position, presets }) =>
      presets
        .filter(({ id }) => !LOOKS_AT_THE_ROAD_SURFACE.test(id))
        .map(({ id }) => ({
          key: id,
          title: name.replaceAll('_', ' '),
          ...position,
          imageUrl: `https://weathercam.digitraffic.fi/${id}.jpg`,
        })),
    );
  },
  async capturedAt(camera, site) {
    const { measuredTime } = await presetOf(camera, site, 'data', { measuredTime: instant });
    return measuredTime;
  },
  async pastFrames(camera, site) {
    const Frame = v.object({ lastModified: instant, imageUrl: v.string() });
    const { history } = await presetOf(camera, site, 'history', { history: rowsOf(Frame) });
    return history.map(({ imageUrl, lastModified }) => ({ imageUrl, capturedAt: lastModified }));
  },
};
