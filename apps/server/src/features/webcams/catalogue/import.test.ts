import { DAY, MINUTE } from '@weather/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { picture } from '../../../../test/loopback-cameras';
import { startTestApp } from '../../../../test/test-app';
import { createFakeInternet } from '../../../../test/webcam-sources';

const CATALOGUE = 'https://produkty.chmi.cz/webkamery/webcams.json';
const HILLS = ['a', 'b', 'c', 'd'];
const env = { WEBCAM_OPERATORS: 'CHMI, dwd mlit-river' };
const internet = createFakeInternet({
  'https://produkty.chmi.cz/webkamery/input_data/kam/new.jpg': { body: picture('new') },
  'https://opendata.dwd.de/weather/webcam/Wasserkuppe-SW/Wasserkuppe-SW_latest_1200.jpg': { body: picture('hill') },
});

const catalogueOf = (files) => files.map((file) => ({ file, name: file, lat: '49.5', lon: '15.5' }));

let app;
beforeAll(async () => {
  app = await startTestApp({ time: '2027-03-10T03:17:00Z', env, adapters: internet.adapters });
});
afterAll(() => app.close());

async function nextDay(catalogue) {
  internet.pages[CATALOGUE] = catalogue;
  app.clock.advance(DAY);
  await app.runJobs('import_webcams');
}
beforeEach(() => nextDay(catalogueOf(HILLS)));

const storedKeys = async () =>
  (await app.db.selectFrom('webcams').select('key').orderBy('key').execute()).map(({ key }) => key);
const nearest = async (server, query = 'lat=49.5&lon=15.5', options?) =>
  server.request('GET', `/webcams/nearest?${query}`, options);

test('an import replaces the rows, and every server follows within a minute', async () => {
  const other = await startTestApp({ beside: app, env, adapters: internet.adapters });
  expect((await nearest(other)).json()).toBeNull();

  const unusable = [
    { file: 'sea', name: 'Nowhere', lat: 0, lon: 0 },
    { file: 'far', name: 'Far', lat: 95, lon: 1 },
    null,
  ];
  await nextDay([...catalogueOf(['a', 'a', 'b', 'new']), ...unusable]);
  expect(await storedKeys()).toEqual(['a', 'b', 'new']);
  expect((await nearest(app)).json()).toMatchObject({ id: 'chmi:new', credit: 'Zdroj: ČHMÚ, CC BY 4.0' });
  await expect.poll(async () => (await nearest(other)).json()?.id, { timeout: 20_000 }).toBe('chmi:new');
  await other.close();
});

test.each([
  ['fails', undefined],
  ['is empty', []],
  ['is an error page', '<html>Maintenance</html>'],
  ['has changed its shape', { webcams: catalogueOf(HILLS) }],
  ['has lost most of its cameras', catalogueOf(['a'])],
])('the old rows stand when a catalogue %s', async (_name, catalogue) => {
  app.logged.length = 0;
  await nextDay(catalogue);
  expect(await storedKeys()).toEqual(HILLS);
  expect(app.logged.find((line) => line.includes('"chmi"'))).toContain('the old rows stand');
});

test('a catalogue that stays small for a week is believed', async () => {
  app.clock.advance(6 * DAY);
  await nextDay(catalogueOf(['a']));
  expect(await storedKeys()).toEqual(['a']);
});

test('a restart imports nothing that is fresh, and no later day an operator that forbids it', async () => {
  await app.db
    .insertInto('webcam_imports')
    .values({ operator: 'mlit-river', imported_at: new Date(0), cameras: 1 })
    .execute();
  internet.asked.length = 0;
  app.clock.advance(MINUTE);
  await app.runJobs('import_webcams');
  expect(internet.asked.map(({ url }) => new URL(url).host)).toEqual(['opendata.dwd.de']);
});

test("an operator's bundled cameras serve until its catalogue has been imported", async () => {
  expect((await nearest(app, 'lat=50.55&lon=9.68')).json().id).toBe('dwd:Wasserkuppe-SW');
});

test('a caller who sweeps the cameras is refused, and others are not', async () => {
  const rows = Array.from({ length: 21 * 30 }, (_, file) => ({
    file: `${file}`,
    name: 'Hill',
    lat: file % 21,
    lon: 1,
  }));
  await nextDay(rows);
  const sweeper = { remoteAddress: '127.0.0.2' };
  for (let lat = 0; lat < 20; lat++) expect((await nearest(app, `lat=${lat}&lon=1`, sweeper)).statusCode).toBe(200);

  expect((await nearest(app, 'lat=20&lon=1', sweeper)).statusCode).toBe(429);
  expect((await nearest(app, 'lat=20&lon=1')).statusCode).toBe(200);
});
