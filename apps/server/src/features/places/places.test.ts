import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestApp } from '../../../test/test-app';

let app;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

const get = async (path, query?) => (await app.request('GET', path, { query })).json();

const NEW_YORK = {
  id: '5128581',
  name: 'New York',
  region: 'New York',
  country: 'United States',
  countryCode: 'US',
  lat: 40.7143,
  lon: -74.006,
  timezone: 'America/New_York',
  source: 'search',
};

test('a search gives ten whole places, the best first', async () => {
  const places = await get('/places/search', { name: 'new' });
  expect(places).toHaveLength(10);
  expect(places[0]).toEqual(NEW_YORK);
});

test.each(['', '  ', '?!', 'qqqqxxxxzzzz'])('a search for "%s" finds nothing', async (name) => {
  expect(await get('/places/search', { name })).toEqual([]);
});

test.each([
  ['zh-CN', '纽约', '纽约州', '美国'],
  ['es_MX', 'Nueva York', 'Nueva York', 'Estados Unidos'],
  ['ar', 'نيويورك', 'نيويورك', 'الولايات المتحدة'],
  ['xx', 'New York', 'New York', 'United States'],
])('a town, its region and its country are named for readers of %s', async (lang, name, region, country) => {
  expect(await get('/places/5128581', { lang })).toEqual({ ...NEW_YORK, name, region, country });
});

test("a position in a town gets the town's own point", async () => {
  expect(await get('/places/nearest?lat=40.758&lon=-73.985')).toEqual({ ...NEW_YORK, source: 'gps' });
});

test('a position on a mountain keeps its own point, rounded', async () => {
  const place = await get('/places/nearest?lat=45.8326&lon=6.8612');
  expect(place).toMatchObject({ name: 'Les Houches', near: true, lat: 45.83, lon: 6.86, timezone: 'Europe/Paris' });
});

test.each([
  ['/places/1', 404, 'No listed town'],
  ['/places/paris', 400, 'must be a GeoNames id'],
  ['/places/search', 400, 'name'],
  [`/places/search?name=${'a'.repeat(201)}`, 400, 'at most 200 characters'],
  ['/places/nearest?lat=91&lon=0', 400, 'from -90 to 90'],
  ['/places/nearest?lat=&lon=0', 400, 'decimal number'],
])('%s is refused with a reason', async (url, status, reason) => {
  const response = await app.request('GET', url);
  expect(response.statusCode).toBe(status);
  expect(response.json().error.message).toContain(reason);
});
