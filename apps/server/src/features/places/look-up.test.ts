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

test.each([
  ['浦安', 'ja', '浦安, 千葉県', 'Asia/Tokyo'],
  ['湖州', 'zh', '湖州, 浙江', 'Asia/Shanghai'],
  ['Manali', 'hi', 'मनाली, हिमाचल प्रदेश', 'Asia/Kolkata'],
  ['Garmisch', 'de', 'Garmisch-Partenkirchen, Bayern', 'Europe/Berlin'],
  ['Medan', 'id', 'Medan, Sumatera Utara', 'Asia/Jakarta'],
  ['Великий Новгород', 'ru', 'Великий Новгород, Новгородская область', 'Europe/Moscow'],
])('%s is found, and shown in %s as at home', (name, lang, shown, timezone) => {
  const place = places.byId(places.named(fold(name))[0].id, lang);
  expect([`${place.name}, ${place.region}`, place.timezone]).toEqual([shown, timezone]);
});

test.each([
  ['Gramado', 'town Canela, BR'],
  ['Karuizawa', 'town Miyota, JP'],
  ['軽井沢', 'town Miyota, JP'],
  ['시흥시', 'town Ansan, KR'],
])('the unlisted %s leads to the neighbouring %s', (name, meaning) => {
  const meanings = places.named(fold(name));
  expect(likeliest(meanings)).toBe(meaning);
  expect(places.search(name, 'en')[0].id).toBe(meanings[0].id);
});

test.each([
  ['Whitby', 'GB'],
  ['台東', 'TW'],
  ['吉安', 'CN'],
])('%s means the listed town in %s, though an unlisted one has the name too', (name, countryCode) => {
  expect(places.named(fold(name))[0]).toMatchObject({ countryCode });
  expect(places.search(name, 'en')[0]).toMatchObject({ countryCode });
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
