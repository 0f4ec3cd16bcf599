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
  ['Gramado', 'pt', 'Gramado, Rio Grande do Sul', 'America/Sao_Paulo'],
  ['평택', 'ko', '평택, 경기도', 'Asia/Seoul'],
  ['용인시', 'ko', '용인, 경기도', 'Asia/Seoul'],
  ['軽井沢', 'ja', '軽井沢, 長野県', 'Asia/Tokyo'],
  ['浦安', 'ja', '浦安, 千葉県', 'Asia/Tokyo'],
  ['淡水', 'zh-Hant', '淡水, 新北市', 'Asia/Taipei'],
  ['湖州', 'zh', '湖州, 浙江', 'Asia/Shanghai'],
  ['Manali', 'hi', 'मनाली, हिमाचल प्रदेश', 'Asia/Kolkata'],
  ['Garmisch', 'de', 'Garmisch-Partenkirchen, Bayern', 'Europe/Berlin'],
  ['Medan', 'id', 'Medan, Sumatera Utara', 'Asia/Jakarta'],
  ['Великий Новгород', 'ru', 'Великий Новгород, Новгородская область', 'Europe/Moscow'],
])('%s is found, and shown in %s as at home', (name, lang, shown, timezone) => {
  const place = places.byId(places.named(fold(name))[0].id, lang);
  expect([`${place.name}, ${place.region}`, place.timezone]).toEqual([shown, timezone]);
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
