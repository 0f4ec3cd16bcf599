import { distanceKm } from '@weather/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexCameras } from './camera-index';

const camera = (id, lat, lon, operator = {}) => ({ id, lat, lon, operator });

test('finds what a scan of the list finds, across the date line and at the pole too', () => {
  const offset = fc.integer({ min: -600, max: 600 }).map((thousandths) => thousandths / 1000);
  const centre = fc.constantFrom({ lat: 52, lon: 5 }, { lat: -17, lon: 179.9 }, { lat: 89.3, lon: -179.9 });
  fc.assert(
    fc.property(centre, fc.array(fc.tuple(offset, offset), { maxLength: 100, size: 'max' }), (position, offsets) => {
      const cameras = offsets.map(([north, east], id) =>
        camera(id, position.lat + north, ((position.lon + east + 540) % 360) - 180),
      );
      const metresTo = (found) => Math.round(distanceKm(position, found) * 1000);
      const scanned = cameras.filter((found) => distanceKm(position, found) <= 50).map(metresTo);
      expect(indexCameras(cameras).near(position, 10).map(metresTo)).toEqual(
        scanned.sort((a, b) => a - b).slice(0, 10),
      );
    }),
  );
});

test('a camera of last resort comes after any other in reach', () => {
  const cameras = indexCameras([camera('treetops', 52, 5, { lastResort: true }), camera('road', 52.3, 5)]);
  expect(cameras.near({ lat: 52, lon: 5 }, 5).map(({ id }) => id)).toEqual(['road', 'treetops']);
});
