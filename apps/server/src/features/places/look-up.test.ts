import { fold } from '@weather/core/fold';
import { expect, test } from 'vitest';
import { loadDirectory } from './directory';

const places = loadDirectory();
const likeliest = ([meaning]) =>
  meaning && `${meaning.kind} ${places.byId(meaning.id, 'en').name}, ${meaning.countryCode}`;

test.each([
  ['Paris', 'town Paris, FR'],
  ['NYC', 'town New York, US'],
  ['SF', 'town San Francisco, US'],
  ['D.C.', 'town Washington, US'],
  ['深圳市', 'town Shenzhen, CN'],
  ['New York', 'town New York, US'],
  ['Washington', 'town Washington, US'],
  ['Florida', 'region Jacksonville, US'],
  ['Bali', 'region Denpasar, ID'],
  ['Escocia', 'region Glasgow, GB'],
  ['日本', 'country Tokyo, JP'],
  ['UK', 'country London, GB'],
])('%s most likely means the %s', (name, meaning) => {
  expect(likeliest(places.named(fold(name)))).toBe(meaning);
});

test.each(['', 'lax', 'tx', 'amsterd', 'janeiro', 'northern'])('"%s" is no whole name of a place', (name) => {
  expect(places.named(name)).toEqual([]);
});

test('a former name is marked as an alias', () => {
  expect(places.named('leningrad')).toContainEqual(expect.objectContaining({ id: '498817', alias: true }));
  expect(places.named('londres')[0]).toMatchObject({ id: '2643743', alias: false, population: 8_961_989 });
});

test.each([
  ['paris', 'tx', 'town Paris, US'],
  ['paris', 'texas usa', 'town Paris, US'],
  ['georgia', 'usa', 'region Atlanta, US'],
  ['paris', 'germany', undefined],
  ['paris', 'tomorrow', undefined],
])('%s is narrowed by %s', (name, within, meaning) => {
  expect(likeliest(places.named(name, within))).toBe(meaning);
});

test.each([
  ['chigaco', undefined],
  ['chicgo', 'town Chicago, US'],
  ['califronia', 'region Los Angeles, US'],
  ['rme', undefined],
])('only one typo, in a name of some length, is forgiven: %s', (name, meaning) => {
  expect(likeliest(places.nearlyNamed(name))).toBe(meaning);
});
