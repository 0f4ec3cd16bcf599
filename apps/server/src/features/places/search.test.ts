import { PlaceSchema } from '@weather/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { loadDirectory } from './directory';
import { PLACE_LANGS } from './types';

const places = loadDirectory();

function first(text, lang = 'en') {
  const [place] = places.search(text, lang);
  return place && `${place.name}, ${place.countryCode}`;
}

describe('a region or country beside the name', () => {
  test.each([
    ['Portland, Maine', 'Portland', 'Maine'],
    ['portland me', 'Portland', 'Maine'],
    ['portland mai', 'Portland', 'Maine'],
    ['paris texas', 'Paris', 'Texas'],
    ['paris texs', 'Paris', 'Texas'],
    ['pariss, TX', 'Paris', 'Texas'],
    ['paris estados unidos', 'Paris', 'Texas'],
    ['Paris TX 75460', 'Paris', 'Texas'],
    ['Córdoba, AR', 'Córdoba', 'Cordoba'],
    ['cordoba españa', 'Córdoba', 'Andalusia'],
    ['London, Ont.', 'London', 'Ontario'],
    ['perth uk', 'Perth', 'Scotland'],
    ['springfield, illinois, usa', 'Springfield', 'Illinois'],
    ['Cambridge, Cambridgeshire', 'Cambridge', 'England'],
    ['广东省深圳市', 'Shenzhen', 'Guangdong'],
    ['神奈川県横浜市', 'Yokohama', 'Kanagawa'],
  ])('%s finds that town first', (text, name, region) => {
    expect(places.search(text, 'en')[0]).toMatchObject({ name, region });
  });
});

test.each([
  ['上海', 'Shanghai, CN'],
  ['القاهرة', 'Cairo, EG'],
  ['Londres', 'London, GB'],
  ['Bombay', 'Mumbai, IN'],
  ['lon', 'London, GB'],
  ['vegas', 'Las Vegas, US'],
  ['LA', 'Los Angeles, US'],
])('%s puts the great city above small towns', (text, found) => {
  expect(first(text)).toBe(found);
});

test.each([
  ['york', 'York, GB'],
  ['New Amsterdam', 'New Amsterdam, GY'],
  ['monaco', 'Monaco, MC'],
])("%s puts a town's own name above a larger city's other names", (text, found) => {
  expect(first(text)).toBe(found);
});

test.each([
  ['aix en provence', 'Aix-en-Provence, FR'],
  ['lodz', 'Łódź, PL'],
  ['bodo', 'Bodø, NO'],
  ['koeln', 'Cologne, DE'],
  ['saint louis', 'St. Louis, US'],
  ['ft worth', 'Fort Worth, US'],
  ['اسكندريه', 'Alexandria, EG'],
  ['इंदौर', 'Indore, IN'],
  ['にゅーよーく', 'New York, US'],
])('%s needs no exact hyphens, accents or spelling', (text, found) => {
  expect(first(text)).toBe(found);
});

test.each([
  ['londn', 'London, GB'],
  ['pheonix', 'Phoenix, US'],
  ['chigago', 'Chicago, US'],
  ['smsterdam', 'Amsterdam, NL'],
  ['newyork', 'New York, US'],
  ['san fransis', 'San Francisco, US'],
  ['масква', 'Moscow, RU'],
  ['哈尔宾', 'Harbin, CN'],
])('the typo in %s is forgiven', (text, found) => {
  expect(first(text)).toBe(found);
});

test.each([
  ['en', 'Munich'],
  ['zh', '慕尼黑'],
  ['es', 'Múnich'],
  ['ar', 'ميونخ'],
  ['fr', 'Munich'],
  ['de', 'München'],
  ['pt', 'Munique'],
  ['it', 'Monaco di Baviera'],
  ['ru', 'Мюнхен'],
  ['ja', 'ミュンヘン'],
  ['ko', '뮌헨'],
  ['hi', 'म्यूनिख'],
  ['tr', 'Münih'],
  ['id', 'München'],
  ['nl', 'München'],
  ['pl', 'Monachium'],
])('a town is found and shown in %s', (lang, name) => {
  expect(places.search(name, lang)[0]).toMatchObject({ id: '2867714', name });
});

test.each([
  ['紐約市', 'zh', '纽约, US'],
  ['纽约', 'zh-Hant', '紐約, US'],
  ['madrid', 'zh-Hant', '馬德里, ES'],
  ['suzhou', 'zh', '苏州, CN'],
  ['tokyo', 'ja', '東京, JP'],
  ['seoul', 'ko', '서울, KR'],
  ['Bombay', 'es', 'Mumbai, IN'],
  ['tripoli libya', 'ar', 'طرابلس, LY'],
  ['frankfurt oder', 'de', 'Frankfurt (Oder), DE'],
])('%s is shown in %s by its everyday name', (text, lang, found) => {
  expect(first(text, lang)).toBe(found);
});

test('any text gives at most ten valid places, none twice', () => {
  const texts = fc.oneof(fc.stringMatching(/^[a-z ,]{1,8}$/), fc.string({ unit: 'binary', maxLength: 100 }));
  fc.assert(
    fc.property(texts, fc.constantFrom(...PLACE_LANGS), (text, lang) => {
      const found = v.parse(v.array(PlaceSchema), places.search(text, lang));
      expect(found.length).toBeLessThanOrEqual(10);
      expect(new Set(found.map(({ id }) => id)).size).toBe(found.length);
    }),
  );
});
