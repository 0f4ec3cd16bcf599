import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readCameraList } from '../apps/server/src/features/webcams/catalogue/camera-list';
import { OPEN_OPERATORS } from '../apps/server/src/features/webcams/operators';
import { digitraffic } from '../apps/server/src/features/webcams/operators/digitraffic';
import { originNameOf } from '../apps/server/src/features/webcams/settings';
import { catalogueSite } from '../apps/server/src/features/webcams/site';
import { createTestDatabase } from '../apps/server/test/database';
import { startLoopback } from '../apps/server/test/loopback';
import { startProductionServer } from '../apps/server/test/production-server';
import { TEST_SECRET } from '../apps/server/test/test-app';
import { readReferenceJson, referencePath } from './reference';

const COMMAND = resolve(process.env.BUILD_FOLDER ?? 'dist', 'server/import-webcams.js');
const RECORDINGS = {
  '/api/weathercam/v1/stations': 'digitraffic-stations.json',
  '/data/d5/cctv/cctvStatusD05.json': 'caltrans-d05.json',
  '/data/d7/cctv/cctvStatusD07.json': 'caltrans-d07.json',
  '/api/webcams/': 'drivebc-webcams.json',
  '/nims/v0/cameras': 'usgs-hivis-cameras.json',
  '/weather/webcam/': 'dwd-directory.html',
  '/webcams/api/v3/webcams': 'windy-v3-nearby.json',
};
/** Those in service. */
const CAMERAS = { caltrans: 4, digitraffic: 150, drivebc: 2, dwd: 9, 'usgs-hivis': 2 };

const recordedList = readCameraList(referencePath('recordings/webcams/cameras.jsonl.gz'));

let operators;
let database;
let pool;
let env;
beforeAll(async () => {
  operators = await startLoopback((request, response) => {
    const file = RECORDINGS[request.url.split('?')[0]];
    if (file) response.end(readFileSync(referencePath('recordings/webcams', file)));
    else if (request.url.includes('cctvStatus')) response.end('{"data":[]}');
    else response.writeHead(404).end();
  });
  database = await createTestDatabase();
  pool = new pg.Pool({ connectionString: database.url });
  env = {
    ...Object.fromEntries(OPEN_OPERATORS.map((operator) => [originNameOf(operator), operators.url])),
    DATABASE_URL: database.url,
  };
});
afterAll(async () => {
  await pool.end();
  await Promise.all([operators.close(), database.drop()]);
});

const rowsOf = async (slug) => (await pool.query('select * from webcams where operator = $1', [slug])).rows;

function runImport(...slugs) {
  const settings = {
    ...env,
    NODE_OPTIONS: process.env.NODE_OPTIONS,
    PUBLIC_URL: operators.url,
    APP_SECRET: TEST_SECRET,
  };
  return new Promise((done) => {
    execFile(process.execPath, [COMMAND, ...slugs], { env: settings }, (error, stdout, stderr) =>
      done({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

test('a server imports the catalogues that it lacks when it starts', async () => {
  const server = await startProductionServer({ ...env, WEBCAM_OPERATORS: 'drivebc' });
  await expect.poll(() => rowsOf('drivebc'), { timeout: 30_000 }).toHaveLength(CAMERAS.drivebc);
  await server.stop();
});

test.each(Object.entries(CAMERAS))('the command imports the recorded catalogue of %s', async (slug, count) => {
  expect(await runImport(slug)).toEqual({ code: 0, output: `${slug}: ${count} cameras\n` });

  // Others recorded the same operators in another month, so most cameras are in both.
  const { origin } = OPEN_OPERATORS.find((operator) => operator.slug === slug).site;
  const recorded = new Map(recordedList.entries.map((entry) => [entry.key, entry]));
  const inBoth = (await rowsOf(slug)).filter(({ key }) => recorded.has(`${slug}:${key}`));
  expect(inBoth.length).toBeGreaterThanOrEqual(count / 2);
  for (const { key, lat, lon, image_url } of inBoth) {
    expect(recorded.get(`${slug}:${key}`)).toMatchObject({
      lat: expect.closeTo(lat, 1),
      lon: expect.closeTo(lon, 1),
      imageUrl: image_url.replace(operators.url, origin),
    });
  }
});

test('the addresses that we build for a Digitraffic station are those in its own record', async () => {
  const station = readReferenceJson('recordings/webcams/digitraffic-station-C04507.json');
  const site = catalogueSite(digitraffic.site, async () => ({
    body: Buffer.from(JSON.stringify({ features: [station] })),
  }));
  const views = station.properties.presets.filter(({ presentationName }) => !presentationName.includes('Tienpinta'));
  const addressesOf = (cameras) => cameras.map(({ imageUrl }) => imageUrl);
  expect(addressesOf(await digitraffic.catalogue(site))).toEqual(addressesOf(views));
});

test('the command fails, and says why, when a catalogue does', async () => {
  expect(await runImport('chmi')).toEqual({ code: 1, output: expect.stringMatching(/^chmi: failed.* 404\n$/) });
});

test('every recorded camera is a valid row of WEBCAM_LIST', () => {
  expect(recordedList.faults).toEqual([]);
  expect(recordedList.entries).toHaveLength(26_465);
});

test("Windy's recorded reply gives a webcam with its own picture and player", async () => {
  const [recorded] = readReferenceJson('recordings/webcams/windy-v3-nearby.json').webcams;
  const server = await startProductionServer({ ...env, WINDY_URL: operators.url, WINDY_API_KEY: 'key' });
  const webcam = await (await fetch(`${server.url}/webcams/nearest?lat=37.98&lon=23.73`)).json();
  await server.stop();
  expect(webcam).toMatchObject({ imageUrl: recorded.images.current.preview, timelapseUrl: recorded.player.day });
  expect(Date.parse(webcam.capturedAt)).toBe(Date.parse(recorded.lastUpdatedOn));
});
