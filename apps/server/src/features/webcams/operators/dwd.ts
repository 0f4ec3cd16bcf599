import type { OpenOperator } from '../camera';

const WEBCAMS = '/weather/webcam/';
const HALF_HOURS_IN_A_DAY = 48;

const linksIn = (listing: string, name: RegExp) =>
  [...listing.matchAll(/href="([\w.-]+)\/?"/g)].flatMap(([, link = '']) => (name.test(link) ? [link] : []));

/** A folder is named for its station and the way that the camera faces: Hamburg-SO. */
const stationOf = (folder: string) => folder.split('-')[0];

export const dwd: OpenOperator = {
  slug: 'dwd',
  credit: 'Quelle: Deutscher Wetterdienst',
  site: { origin: 'https://opendata.dwd.de' },
  // The directory gives no positions, so each station's comes from the bundled list.
  async catalogue(site, { bundled }) {
    return linksIn(await site.text(WEBCAMS), /^\w+-[A-Z]+$/).flatMap((key) => {
      const station = bundled.find((entry) => stationOf(entry.key) === stationOf(key));
      return station ? [{ ...station, key, imageUrl: `${site.origin}${WEBCAMS}${key}/${key}_latest_1200.jpg` }] : [];
    });
  },
  // The zone of the time in a file's name is not documented, so it only orders the frames.
  async pastFrames({ key }, site) {
    const files = linksIn(await site.text(`${WEBCAMS}${key}/`), /_\d{8}_\d\d[03]0_816\.jpg$/);
    return files
      .sort()
      .slice(-HALF_HOURS_IN_A_DAY)
      .map((file) => ({ imageUrl: `${site.origin}${WEBCAMS}${key}/${file}` }));
  },
};
