import fc from 'fast-check';
import { expect, test } from 'vitest';
import { airAt, airBandOf, pollenLevels } from './air';
import { speedIn } from './units';
import { uvBandOf } from './uv';
import { beaufortOf, beaufortRange, compassPointOf } from './wind';

test('under 1 km/h is force 0, and any other speed is rounded before the table is read', () => {
  expect([0.9, 1, 5.4, 5.6, 28.4, 28.6, 117.6, null].map(beaufortOf)).toEqual([0, 1, 1, 2, 4, 5, 12, null]);
});

test('the speed that is shown always lies in the range of the force beside it', () => {
  fc.assert(
    fc.property(fc.nat(1500), (tenths) => {
      const { fromKmh, toKmh } = beaufortRange(beaufortOf(tenths / 10));
      expect(speedIn('kmh', tenths / 10)).toBeGreaterThanOrEqual(fromKmh);
      expect(speedIn('kmh', tenths / 10)).toBeLessThanOrEqual(toKmh ?? 150);
    }),
  );
});

test('a direction has the nearest point of the compass', () => {
  expect([0, 22, 23, 270, 338, 360].map(compassPointOf)).toEqual(['n', 'n', 'ne', 'w', 'n', 'n']);
});

test('a UV band goes by the index as it is shown', () => {
  expect([2.4, 2.5, 6, 8, 10.5].map(uvBandOf)).toEqual(['low', 'moderate', 'high', 'veryHigh', 'extreme']);
});

test('each air scale has its own bands', () => {
  expect([20, 21, 50, 100, 101].map((index) => airBandOf('european', index))).toEqual([0, 1, 2, 4, 5]);
  expect([50, 51, 150, 300, 301].map((index) => airBandOf('us', index))).toEqual([0, 1, 2, 4, 5]);
});

test('the air now is that of the running hour, and unknown past the last', () => {
  const report = { hourly: [{ time: '2027-05-03T10:00:00+02:00', index: 12 }] };
  expect(airAt(report, Date.parse('2027-05-03T08:59Z')).index).toBe(12);
  expect(airAt(report, Date.parse('2027-05-03T09:00Z'))).toBeUndefined();
});

test("pollen is judged at its peak on each plant's own scale, the worst first", () => {
  expect(
    pollenLevels([{ pollen: { birch: 25, grass: 3, alder: 0.4 } }, { pollen: { grass: 25 } }, { pollen: null }]),
  ).toEqual([
    { plant: 'grass', level: 'high' },
    { plant: 'birch', level: 'moderate' },
  ]);
});
