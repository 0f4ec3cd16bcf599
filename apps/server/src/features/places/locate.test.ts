import { distanceKm, roundPosition } from '@weather/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDirectory } from './directory';
import { readList } from './list-file';

const list = readList();
const places = createDirectory(list);
const anyTown = fc.nat(list.towns.id.length - 1).map((row) => places.byId(String(list.towns.id[row]), 'en'));

test('the list holds small towns, capitals of any size, and only zones that work', () => {
  expect(list.towns.id.length).toBeGreaterThan(160_000);
  expect(places.search('Ngerulmud', 'en')[0]).toMatchObject({ country: 'Palau' });
  for (const timeZone of list.zones) expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
});

test("every town has an id of its own, within GeoNames' range", () => {
  expect(new Set(list.towns.id).size).toBe(list.towns.id.length);
  expect(list.towns.id.find((id) => id >= 100_000_000)).toBeUndefined();
});

test.each([
  ['Times Square', 40.758, -73.985, 'New York'],
  ['the Paris Opéra', 48.872, 2.332, 'Paris'],
  ['Westminster', 51.5, -0.12, 'London'],
  ["Toronto's waterfront", 43.65, -79.38, 'Toronto'],
  ['Piazza Navona', 41.899, 12.473, 'Rome'],
  ['Boavista', 41.17, -8.64, 'Porto'],
  ['Toppila', 65.04, 25.44, 'Oulu'],
  ['Harvard', 42.374, -71.117, 'Cambridge'],
  ['Hoboken', 40.745, -74.03, 'Hoboken'],
  ['Kehl', 48.573, 7.815, 'Kehl'],
])('%s lies in the town that people would name', (_spot, lat, lon, name) => {
  const place = places.nearest({ lat, lon }, 'en');
  expect([place.name, place.near]).toEqual([name, undefined]);
});

test.each([
  ['the ridge above Innsbruck', 47.31, 11.38, 'AT', 'Europe/Vienna'],
  ['the middle of the Atlantic', 30, -40, 'PT', 'Etc/GMT+3'],
  ['Taveuni, across the date line from its town', -16.8, -179.99, 'FJ', 'Pacific/Fiji'],
  ['the South Pole', -90, 0, 'AQ', 'Antarctica/McMurdo'],
])('%s keeps its own position and zone', (_spot, lat, lon, countryCode, timezone) => {
  expect(places.pointAt({ lat, lon })).toMatchObject({ near: true, lat, lon, countryCode, timezone, elevation: null });
});

test("neighbours share their town's point and its elevation", () => {
  const denver = { placeId: '5419384', lat: 39.7392, lon: -104.9847, elevation: 1609 };
  expect(places.pointAt({ lat: 39.75, lon: -105 })).toMatchObject(denver);
  expect(places.pointAt({ lat: 39.73, lon: -104.97 })).toMatchObject(denver);
});

test("a town's rounded position leads to that town or to a city around it", () => {
  fc.assert(
    fc.property(anyTown, (town) => {
      const point = places.pointAt(roundPosition(town));
      expect(point.near).toBe(false);
      expect(distanceKm(point, town)).toBeLessThan(10);
    }),
    { numRuns: 2000 },
  );
});

test('the place given for a position has the weather of that position', () => {
  const offset = fc.double({ min: -0.08, max: 0.08, noNaN: true });
  fc.assert(
    fc.property(anyTown, offset, offset, (town, north, east) => {
      const position = { lat: town.lat + north, lon: town.lon + east };
      expect(places.pointAt(roundPosition(places.nearest(position, 'en')))).toEqual(places.pointAt(position));
    }),
    { numRuns: 2000 },
  );
});

test('a town and its region are known by their names at home and in English', () => {
  expect(places.areaNames('2867714')).toEqual({ town: ['München', 'Munich'], region: ['Bayern', 'Bavaria'] });
});
