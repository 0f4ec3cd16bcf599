import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleHour } from '../../dev';
import { hourOf, twoDigits } from '../time';
import { conditionOf, familyOf, WEATHER_CODES } from './conditions';
import { hazardsIn } from './hazards';
import { isWet, rainLikelihood } from './rain';
import { mainWetSpell, summarise, wetSpells } from './summarise';

const CLEAR = { weatherCode: 0, cloudCover: 0, precipProb: 0, precipMm: 0 };
const dayWith = (change) =>
  Array.from({ length: 24 }, (_, hour) => ({
    ...sampleHour(`2027-05-03T${twoDigits(hour)}:00:00+02:00`, '2027-05-03'),
    ...CLEAR,
    ...change(hour),
  }));
const clearBut = (from, to, weather) => dayWith((hour) => hour >= from && hour < to && weather);

test.each([
  ['fog before dawn', 4, 6, { weatherCode: 45 }, 'clear'],
  ['fog for most of the day', 6, 15, { weatherCode: 45 }, 'fog'],
  ['afternoon thunder', 14, 17, { weatherCode: 95 }, 'thunderstorm'],
  ['rain in the night', 0, 4, { weatherCode: 65, precipMm: 9 }, 'clear'],
  ['a passing drizzle', 12, 13, { weatherCode: 51, precipMm: 0.1, precipProb: 20 }, 'clear'],
  ['a real shower', 12, 14, { weatherCode: 80, precipMm: 1.2 }, 'showers'],
  ['a code that we do not know', 0, 24, { weatherCode: 123, cloudCover: null }, 'unknown'],
])('a clear day with %s has its symbol from the daylight', (_, from, to, weather, condition) => {
  expect(conditionOf(summarise(clearBut(from, to, weather)).weatherCode)).toBe(condition);
});

test('heavy snow outweighs a shower, though its code is lower', () => {
  const rows = dayWith((hour) => (hour === 9 ? { weatherCode: 80, precipMm: 0.3 } : { weatherCode: 75, precipMm: 2 }));
  expect(conditionOf(summarise(rows).weatherCode)).toBe('heavySnow');
});

test('winds from either side of north make a northerly', () => {
  expect(summarise(dayWith((hour) => ({ windDirDeg: hour % 2 ? 350 : 10 }))).windDirDeg).toBe(0);
});

test('a figure survives a short gap, and is null when much of the span is unknown', () => {
  expect(summarise(clearBut(0, 2, { tempC: null })).maxC).toBe(19);
  const unknown = { tempC: null, uvIndex: null, precipMm: null, precipProb: null, humidity: null };
  expect(summarise(clearBut(6, 24, unknown))).toMatchObject({
    maxC: null,
    uvMax: null,
    precipMm: null,
    precipProbMax: null,
    humidityMean: null,
  });
});

test.each([
  [null, null, 'unknown'],
  [29, 0.5, 'unlikely'],
  [30, 0, 'possible'],
  [60, 0, 'likely'],
  [10, 4, 'possible'],
  [null, 0.1, 'unlikely'],
  [null, 0.2, 'possible'],
  [null, 1, 'likely'],
])('a chance of %s with %s mm is %s', (chance, mm, verdict) => {
  expect(rainLikelihood(chance, mm)).toBe(verdict);
});

test('the main spell of rain is the wettest', () => {
  const mmAt = { 3: 0.2, 4: 0.2, 5: 0.2, 15: 3, 16: 2 };
  const rows = dayWith((hour) => mmAt[hour] && { precipProb: 70, precipMm: mmAt[hour] });
  expect(mainWetSpell(rows).map((row) => hourOf(row.time))).toEqual([15, 16]);
});

test.each([
  [{ windKmh: 62 }, ['gale']],
  [{ gustKmh: 75, weatherCode: 97 }, ['gale', 'thunder']],
  [{ tempC: 30, feelsLikeC: 40 }, ['heat']],
  [{ tempC: 3, minC: 0 }, ['frost']],
  [{ windKmh: 61, gustKmh: 74, tempC: null }, []],
])('%o shows the hazards %o', (weather, hazards) => {
  expect(hazardsIn(clearBut(12, 13, weather)).map((found) => found.hazard)).toEqual(hazards);
});

describe('for any rows', () => {
  const orGap = (arbitrary) => fc.option(arbitrary, { freq: 8 });
  const anyRows = fc.array(
    fc.record({
      hours: fc.constantFrom(1, 6),
      isDay: fc.boolean(),
      weatherCode: orGap(fc.constantFrom(...WEATHER_CODES)),
      tempC: orGap(fc.integer({ min: -60, max: 55 })),
      humidity: orGap(fc.nat(100)),
      cloudCover: orGap(fc.nat(100)),
      windKmh: orGap(fc.nat(200)),
      windDirDeg: orGap(fc.nat(360)),
      precipProb: orGap(fc.nat(100)),
      precipMm: orGap(fc.nat(30).map((tenths) => tenths / 10)),
    }),
  );

  test('the figures are sound, and the symbol is one that we can draw', () => {
    fc.assert(
      fc.property(anyRows, (rows) => {
        const summary = summarise(rows);
        expect(Object.values(summary).filter(Number.isNaN)).toEqual([]);
        expect(summary.minC ?? 0).toBeLessThanOrEqual(summary.maxC ?? 0);
        expect(summary.humidityMean ?? 0).toBeLessThanOrEqual(100);
        expect([...WEATHER_CODES, null]).toContain(summary.weatherCode);
      }),
    );
  });

  test('a span that is called dry never has a symbol of rain, sleet or snow', () => {
    const drier = (row) => ({
      ...row,
      precipProb: row.precipProb && row.precipProb / 3,
      precipMm: row.precipMm && row.precipMm / 10,
    });
    fc.assert(
      fc.property(anyRows, (rows) => {
        const { precipProbMax, precipMm, weatherCode } = summarise(rows.map(drier));
        fc.pre(rainLikelihood(precipProbMax, precipMm) === 'unlikely');
        expect(['rain', 'sleet', 'snow']).not.toContain(familyOf(weatherCode));
      }),
    );
  });

  test('there is a spell of rain exactly when the verdict is wet', () => {
    fc.assert(
      fc.property(anyRows, (rows) => {
        const { precipProbMax, precipMm } = summarise(rows);
        expect(wetSpells(rows).length > 0).toBe(isWet(rainLikelihood(precipProbMax, precipMm)));
      }),
    );
  });
});
