import * as v from 'valibot';
import { expect, test } from 'vitest';
import { EntrySchema } from '../camera';
import { catalogueSite } from '../site';
import { OPEN_OPERATORS } from '.';

const NOW = Date.parse('2027-03-10T12:00:00Z');
const [lat, lon] = [12.5, 34.5];
const IMAGE = 'https://images.example/one.jpg';

const collection = (...list) => ({
  features: list.map((properties) => ({ geometry: { coordinates: [lon, lat, 0] }, properties })),
});
/** A row, and its like with each change that should leave it out. */
const withUnfit = (row, ...changes) => [row, ...changes.map((change) => ({ ...row, ...change }))];

/** For each operator: a made-up catalogue in its shape, then the key, title and address of the one camera it yields. */
const CASES = {
  caltrans: [
    (path) => ({
      data: withUnfit(
        {
          inService: String(path === '/data/d3/cctv/cctvStatusD03.json'),
          location: { locationName: 'I-5 : Pass', nearbyPlace: 'Weed', latitude: `${lat}`, longitude: `${lon}` },
          imageData: { static: { currentImageURL: IMAGE } },
        },
        { location: {} },
      ).map((cctv) => ({ cctv })),
    }),
    'd3-one',
    'Weed · I-5: Pass',
    IMAGE,
  ],
  chmi: [
    [{ file: 'hora', name: 'Hora', lat: `${lat}`, lon: `${lon}` }],
    'hora',
    'Hora',
    'https://produkty.chmi.cz/webkamery/input_data/kam/hora.jpg',
  ],
  dgt: [
    `<?xml version="1.0"?><d2:payload xmlns:d2="d2"><ns2:device xsi:type="fse:ExtendedDevice" id="007"><ns2:pointLocation>
      <loc:supplementaryPositionalDescription><loc:roadInformation><loc:roadName>A-9</loc:roadName></loc:roadInformation>
      </loc:supplementaryPositionalDescription><loc:tpegPointLocation><loc:point>
      <loc:pointCoordinates><loc:latitude>${lat}</loc:latitude><loc:longitude>${lon}</loc:longitude></loc:pointCoordinates>
      <loc:_tpegNonJunctionPointExtension><loc:extendedTpegNonJunctionPoint><lse:kilometerPoint>4.5</lse:kilometerPoint>
      </loc:extendedTpegNonJunctionPoint></loc:_tpegNonJunctionPointExtension></loc:point></loc:tpegPointLocation>
      </ns2:pointLocation><fse:deviceUrl>${IMAGE}</fse:deviceUrl></ns2:device></d2:payload>`,
    '007',
    'A-9 · km 4.5',
    IMAGE,
  ],
  digitraffic: [
    collection(
      ...withUnfit(
        {
          name: 'vt1_Silta',
          collectionStatus: 'GATHERING',
          presets: withUnfit({ id: 'C9900101', inCollection: true }, { inCollection: false }, { id: 'C9900109' }),
        },
        { collectionStatus: 'REMOVED_TEMPORARILY' },
      ),
    ),
    'C9900101',
    'vt1 Silta',
    'https://weathercam.digitraffic.fi/C9900101.jpg',
  ],
  drivebc: [
    withUnfit(
      { id: 1, name: 'Summit', location: { coordinates: [lon, lat] }, is_on: true, should_appear: true },
      { is_on: false },
      { should_appear: false },
    ),
    '1',
    'Summit',
    'https://www.drivebc.ca/images/1.jpg',
  ],
  dwd: [
    '<a href="../">../</a> <a href="Berg-NW/">Berg-NW/</a> <a href="Unplaced-S/">Unplaced-S/</a> <a href="a.log">a</a>',
    'Berg-NW',
    'Berg',
    'https://opendata.dwd.de/weather/webcam/Berg-NW/Berg-NW_latest_1200.jpg',
  ],
  'hk-td': [
    `\uFEFF<image-list><image><key>K1</key><description>Pier &amp; Road [K1]</description>
      <latitude>${lat}</latitude><longitude>${lon}</longitude><url>${IMAGE}</url></image></image-list>`,
    'K1',
    'Pier & Road',
    IMAGE,
  ],
  'mlit-river': [
    (path) => {
      const owners = withUnfit({ id: 1, own_cd: 21_000, pause: 0 }, { id: 2, own_cd: 2100 }, { id: 3, pause: 1 });
      if (path.includes('/gjson/')) return collection(...(path.endsWith('/1301.json') ? owners : []));
      return {
        prefTwn: [{ cctv: [1, 2, 3].map((scamId) => ({ scamId, name: '川１ｋ', lat, lon, currProvUrl: IMAGE })) }],
      };
    },
    '1',
    '川1k',
    IMAGE,
  ],
  phenocam: [
    {
      results: withUnfit(
        { Sitename: 'oaks', Lat: lat, Lon: lon, active: true, date_last: '2027-03-09', sitemetadata: null },
        { active: false },
        { date_last: '2025-03-09' },
      ),
    },
    'oaks',
    'oaks',
    'https://phenocam.nau.edu/data/latest/oaks.jpg',
  ],
  qldtraffic: [collection({ id: 1, description: 'Bridge', image_url: IMAGE }), '1', 'Bridge', IMAGE],
  sct: [
    `<wfs:FeatureCollection><gml:featureMember><cite:cameres fid="cameres.fid-1"><cite:geom><gml:Point srsName="4326">
      <gml:coordinates cs="," ts=" ">${lon},${lat}</gml:coordinates></gml:Point></cite:geom>
      <cite:carretera>C-1</cite:carretera><cite:municipi>Vila</cite:municipi>
      <cite:link>http://images.example/Render?cam=c1.gif</cite:link></cite:cameres></gml:featureMember></wfs:FeatureCollection>`,
    'c1',
    'Vila · C-1',
    'http://images.example/Render?cam=c1.gif',
  ],
  'tw-thb': [
    withUnfit(
      { id: 'CCTV-1', stakenumber: '台1線', gisy: `${lat}`, gisx: lon, html: 'https://cctv-ss01.thb.gov.tw:443/T1' },
      { html: 'https://streams.example/T1' },
    ),
    'CCTV-1',
    '台1線',
    'https://cctv-ss01.thb.gov.tw/T1/snapshot',
  ],
  'usgs-hivis': [
    withUnfit(
      { camId: 'XX_Creek', camName: 'Creek', lat: `${lat}`, lng: `${lon}`, smallDir: 'https://images.example/720/' },
      { hideCam: true },
    ),
    'XX_Creek',
    'Creek',
    'https://images.example/720/XX_Creek_newest.jpg',
  ],
  vegvesen: [
    collection(
      ...withUnfit(
        { cameraId: '1_1', description: 'Fjell', orientationDescription: 'Dal', stillImageUrl: IMAGE },
        { 'status.stillImageAvailability': 'videoOrImagesUnavailableDueToCameraFault' },
      ),
    ),
    '1_1',
    'Fjell · Dal',
    IMAGE,
  ],
};

test.each(OPEN_OPERATORS)('reads the working cameras from the catalogue of $slug', async (operator) => {
  const [catalogue, key, title, imageUrl] = CASES[operator.slug];
  const site = catalogueSite(operator.site, async (url) => {
    const page = typeof catalogue === 'function' ? catalogue(new URL(url).pathname) : catalogue;
    return { body: Buffer.from(typeof page === 'string' ? page : JSON.stringify(page)) };
  });
  const bundled = [{ key: 'Berg-S', title: 'Berg', lat, lon }];
  const entries = v.parse(v.array(EntrySchema), await operator.catalogue(site, { bundled, now: NOW }));
  expect(entries).toEqual([{ key, title, lat, lon, imageUrl }]);
});
