import { MINUTE } from '@weather/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { picture } from '../../../../test/loopback-cameras';
import { startTestApp } from '../../../../test/test-app';
import { createFakeInternet } from '../../../../test/webcam-sources';

const NOW = Date.parse('2027-03-10T12:00:00Z');
const ago = (minutes) => new Date(NOW - minutes * MINUTE).toISOString();

const STATION = 'https://tie.digitraffic.fi/api/weathercam/v1/stations/C99001';
const CAMERAS = [
  ['digitraffic', 'C9900101'],
  ['drivebc', '1'],
  ['drivebc', '2'],
  ['usgs-hivis', 'XX_Creek'],
  ['caltrans', 'pass'],
  ['dwd', 'Berg-S'],
  ...Array.from({ length: 20 }, (_, index) => ['usgs-hivis', `gauge${index}`]),
];

const { pages, asked, adapters } = createFakeInternet();
const servePicture = (url, minutesOld = 1, name = url) => {
  pages[url] = { body: picture(name), modifiedAt: NOW - minutesOld * MINUTE };
};

let app;
beforeAll(async () => {
  const operators = [...new Set(CAMERAS.map(([operator]) => operator))];
  app = await startTestApp({ time: NOW, env: { WEBCAM_OPERATORS: operators.join() }, adapters });
  const rows = CAMERAS.map(([operator, key], lon) => ({
    operator,
    key,
    title: key,
    lat: 1,
    lon,
    image_url: `https://images.example/${key}.jpg`,
  }));
  const imports = operators.map((operator) => ({ operator, imported_at: new Date(NOW), cameras: 1 }));
  await app.db.insertInto('webcam_imports').values(imports).execute();
  await app.db.insertInto('webcams').values(rows).execute();
  for (const row of rows) servePicture(row.image_url);
});
afterAll(() => app.close());

const get = (url) => app.request('GET', url);
const webcamOf = async (key) =>
  (await get(`/webcams/nearest?lat=1&lon=${CAMERAS.findIndex((row) => row[1] === key)}`)).json();
const framesOf = async (webcam) => (await get(webcam.timelapseUrl)).json().frames;
const minutesOld = ({ capturedAt }) => (NOW - Date.parse(capturedAt)) / MINUTE;
const bytesOf = async ({ imageUrl }) => (await get(imageUrl)).rawPayload;

test("Digitraffic's own time dates a still, and its day of frames is thinned evenly", async () => {
  const history = Array.from({ length: 150 }, (_, back) => ({
    lastModified: ago(back * 10 + 20),
    imageUrl: `https://images.example/past/${back}.jpg`,
  }));
  pages[`${STATION}/data`] = {
    presets: [
      { id: 'C9900102', measuredTime: ago(1) },
      { id: 'C9900101', measuredTime: ago(20) },
    ],
  };
  pages[`${STATION}/history`] = { presets: [{ id: 'C9900101', history }] };
  servePicture(history[0].imageUrl);

  const webcam = await webcamOf('C9900101');
  expect([minutesOld(webcam), webcam.status]).toEqual([20, 'stale']);
  expect(asked.find(({ url }) => url === `${STATION}/data`).headers).toHaveProperty('digitraffic-user');

  const frames = await framesOf(webcam);
  expect(frames).toHaveLength(48);
  expect([frames[0], frames[1], frames.at(-1)].map(minutesOld)).toEqual([1450, 1420, 20]);
  expect(await bytesOf(frames.at(-1))).toEqual(picture(history[0].imageUrl));
  expect(asked.at(-1).trusted).toBe(false);
  expect((await get(`/webcams/frame?id=${webcam.id}&time=${ago(21)}`)).statusCode).toBe(404);
});

test("DriveBC's own time dates a still, and its stamps are read as UTC", async () => {
  pages['https://www.drivebc.ca/api/webcams/1/'] = { is_on: true, last_update_modified: '2027-03-10T03:50:00-08:00' };
  pages['https://www.drivebc.ca/api/webcams/1/replayTheDay/'] = ['20270310100000', '20270310110000', '../x'];
  const frame = 'https://www.drivebc.ca/images/replaytheday/1/20270310100000.jpg';
  servePicture(frame);

  const webcam = await webcamOf('1');
  const frames = await framesOf(webcam);
  expect([webcam, ...frames].map(minutesOld)).toEqual([10, 120, 60]);
  expect(await bytesOf(frames[0])).toEqual(picture(frame));
});

test('a camera that its operator has switched off is not shown, and one that lists no frames is a 503', async () => {
  pages['https://www.drivebc.ca/api/webcams/2/'] = { is_on: false, last_update_modified: ago(1) };
  expect(await webcamOf('2')).toBeNull();
  expect((await get('/webcams/timelapse?id=drivebc:2')).statusCode).toBe(503);
});

test("the USGS's own time dates a still, and its files' names date the frames", async () => {
  const api = 'https://api.waterdata.usgs.gov/nims/v0';
  const file = 'XX_Creek___2027-03-10T10-15-00Z.jpg';
  pages[`${api}/cameras?camId=XX_Creek`] = [{ camId: 'XX_Creek', newestImageDT: ago(45) }];
  pages[`${api}/listFiles?camId=XX_Creek&recent=true&limit=288`] = [file];
  servePicture(`https://images.example/${file}`);

  const webcam = await webcamOf('XX_Creek');
  const [frame] = await framesOf(webcam);
  expect([webcam, frame].map(minutesOld)).toEqual([45, 105]);
  expect(await bytesOf(frame)).toEqual(picture(`https://images.example/${file}`));
});

test("Caltrans's slots are dated and ordered by their own files, and an empty one is passed over", async () => {
  servePicture('https://images.example/previous/pass-1.jpg', 15);
  servePicture('https://images.example/previous/pass-2.jpg', 45, 'oldest');
  servePicture('https://images.example/previous/pass-12.jpg', 30);

  const frames = await framesOf(await webcamOf('pass'));
  expect(frames.map(minutesOld)).toEqual([45, 30, 15]);
  expect(await bytesOf(frames[0])).toEqual(picture('oldest'));
});

test("the DWD's frames are those in its directory at each half hour, dated by their files", async () => {
  const folder = 'https://opendata.dwd.de/weather/webcam/Berg-S/';
  const files = ['20270310_1200_816', '20270310_1210_816', '20270310_1230_816', '20270310_1230_1920', 'latest_816'];
  pages[folder] = files.map((file) => `<a href="Berg-S_${file}.jpg">`).join('\n');
  for (const [index, file] of files.entries()) servePicture(`${folder}Berg-S_${file}.jpg`, 60 - index * 10);

  expect((await framesOf(await webcamOf('Berg-S'))).map(minutesOld)).toEqual([60, 40]);
});

test("an operator's rate limit is kept, and a picture that it could not date is not live", async () => {
  app.clock.set(NOW + 5 * MINUTE);
  asked.length = 0;
  const webcams = await Promise.all(Array.from({ length: 20 }, (_, index) => webcamOf(`gauge${index}`)));
  expect(asked.filter(({ url }) => url.includes('usgs.gov'))).toHaveLength(15);
  expect(new Set(webcams.map(({ capturedAt }) => capturedAt))).toEqual(new Set([null]));
});
