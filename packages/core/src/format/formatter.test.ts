import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { completeMeasures } from '../schemas/measures';
import { createFormatter } from './formatter';

const SHORT_UNITS = ['kmh', 'mph', 'ms', 'kn', 'mm', 'cm', 'inch', 'metre', 'foot'];
const terms = {
  lang: 'en',
  pluralOf: (count) => (count === 1 ? 'one' : 'other'),
  decimalSeparator: '.',
  writtenUnits: {
    ...Object.fromEntries(SHORT_UNITS.map((unit) => [unit, `# ${unit}`])),
    degrees: '#°',
    fahrenheit: '#°F',
  },
  spokenUnits: { degrees: { one: '# degree', other: '# degrees' } },
  spokenBelowZero: (degrees) => `minus ${degrees}`,
  twelveHourTime: (time, hour) => `${time} ${hour < 12 ? 'AM' : 'PM'}`,
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  conditions: { clear: 'Clear', sunny: 'Sunny', unknown: 'Unknown' },
  windFrom: { w: 'from the west' },
};
const formatIn = (measures, medium?, ownTerms?) =>
  createFormatter({ ...terms, ...ownTerms }, completeMeasures(measures), medium);
const metric = formatIn({});
const imperial = formatIn({ units: 'imperial', clock: '12h' });

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test('no temperature reads as minus zero', () => {
  expect([metric.temperature(-0.3), imperial.temperature(-17.9)]).toEqual(['0°', '0°']);
  expect([-0.3, -1].map(formatIn({}, 'spoken').temperature)).toEqual(['0 degrees', 'minus 1 degree']);
});

test('a change of units changes the number with the letter', () => {
  expect(imperial.temperatureWithScale(20)).toBe('68°F');
  expect(['kmh', 'mph', 'ms', 'kn'].map((windUnit) => formatIn({ windUnit }).speed(30))).toEqual([
    '30 kmh',
    '19 mph',
    '8 ms',
    '16 kn',
  ]);
  expect([imperial.rain(12.7), imperial.snow(12.7), imperial.altitude(1000)]).toEqual([
    '0.5 inch',
    '5 inch',
    '3281 foot',
  ]);
});

test('a difference in temperature has no offset, and is that of the two figures shown', () => {
  expect(imperial.temperatureGap(15, 10)).toBe('9°');
  const celsius = fc.integer({ min: -600, max: 550 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.constantFrom(metric, imperial), celsius, celsius, (format, a, b) => {
      const shown = (value) => Number.parseInt(format.temperature(value), 10);
      expect(format.temperatureGap(a, b)).toBe(`${Math.abs(shown(a) - shown(b))}°`);
    }),
  );
});

test("a trace of rain never reads as none, and decimals take the language's separator", () => {
  expect([0, 0.02, 0.44, 7.6].map(metric.rain)).toEqual(['0 mm', '0.1 mm', '0.4 mm', '8 mm']);
  expect(imperial.rain(0.1)).toBe('0.01 inch');
  expect(formatIn({}, 'written', { decimalSeparator: ',' }).rain(0.5)).toBe('0,5 mm');
});

test("dates and times are the place's, whatever the device's zone, and need no Intl", () => {
  vi.stubEnv('TZ', 'America/Toronto');
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid time zone');
  });
  expect(metric.weekday('2027-05-03')).toBe('Mon');
  expect(metric.time('2027-01-11T00:45:00+05:45')).toBe('00:45');
  expect(['2027-05-03T00:00:00-04:00', '2027-05-03T12:05:00-04:00'].map(imperial.time)).toEqual(['12 AM', '12:05 PM']);
});

test('a clear sky is sunny by day alone, and an unknown code has a name', () => {
  expect([metric.condition(0, true), metric.condition(0, false), metric.condition(123, true)]).toEqual([
    'Sunny',
    'Clear',
    'Unknown',
  ]);
});

test('a wind of 270° is from the west', () => {
  expect(metric.windFrom(270)).toBe('from the west');
});

test('a minus sign stays before its digits in right-to-left text', () => {
  expect(formatIn({}, 'written', { lang: 'ar' }).temperature(-8)).toBe('\u2066-8°\u2069');
});
