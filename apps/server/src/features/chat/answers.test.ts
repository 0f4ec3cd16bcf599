import { readFileSync } from 'node:fs';
import { placesAmong } from '@weather/assistant';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import { expect, test } from 'vitest';
import { MONDAY, sampleChat } from '../../../test/sample-chat';
import { loadDirectory } from '../places';

const chat = sampleChat();
const textOf = async (options, question, fields?) => (await sampleChat(options).ask(question, fields)).text;

test('the manual’s examples are what it replies', async () => {
  const manual = readFileSync(new URL('../../../../../docs/assistant.md', import.meta.url), 'utf8');
  const rows = manual
    .split(/\| Question .*/)[1]
    .split('\n\n')[0]
    .trim()
    .split('\n')
    .slice(1);
  expect(rows.length).toBeGreaterThan(10);
  for (const [, question, reply] of rows.map((row) => row.split(/ *\| */)))
    expect.soft((await chat.ask(question)).text).toBe(reply);
});

test('a time word, its typo or an everyday word is not taken for a town', async () => {
  expect(await chat.readingOf('weather tomorow')).toBe('weather Tue');
  expect(await chat.readingOf('is it nice in the evening')).toBe('weather Mon 18:00-00:00');
  expect(await chat.readingOf('lloverá en la noche')).toBe('rain Mon 18:00-06:00');
  expect(await chat.readingOf('weather in March')).toBe('out_of_range');
});

test('tomorrow is the place’s own, late in its evening too', async () => {
  const denver = sampleChat({ now: Date.parse('2027-05-11T21:00:00-06:00'), offsetMinutes: -360 });
  const reply = await denver.ask('what about tomorrow?');
  expect(reply.dates).toEqual(['2027-05-12']);
  expect(reply.text).toContain('Rain is likely tomorrow (80%)');
});

test('in the small hours, tonight is the night that is running', async () => {
  const late = sampleChat({ now: Date.parse('2027-05-10T01:30:00+01:00') });
  expect(await late.readingOf('rain tonight?')).toBe('rain Mon 01:30-06:00');
});

test('a second hour that is earlier on the dial is in the afternoon', async () => {
  expect(await chat.readingOf('rain tomorrow at 8:30 and at 6')).toBe('rain Tue 08:30, Tue 18:00');
  expect(await chat.readingOf('rain 9am-1pm Saturday')).toBe('rain Sat 09:00-13:00');
});

test('an hour keeps its half of the day when the day changes', async () => {
  expect(await chat.readingOf('rain at 7? > and tomorrow?')).toBe('rain Tue 19:00');
});

test('“which is warmer?” compares the last two days or places', async () => {
  expect(await chat.readingOf('weather on Friday > and Saturday > which is warmer')).toBe('hot:more Fri, Sat');
  expect(await chat.readingOf('weather in Rome > and Oslo > which is warmer')).toBe('hot:more now @Rome, Oslo');
});

test('a zone of odd minutes uses the sample nearest to the asked time', async () => {
  const now = Date.parse('2027-01-10T04:00:00Z');
  const forecast = sampleForecast({ now, offsetMinutes: 345, change: (_day, hour) => ({ tempC: hour }) });
  for (const row of forecast.hourly) row.time = row.time.replace(':00:00+', ':45:00+');
  expect(await textOf({ now, forecast }, 'temperature at 3 pm')).toMatch(/today at 15:00, 14°/);
});

test('a row of six hours is told as a span', async () => {
  const forecast = sampleForecast({ now: MONDAY });
  forecast.hourly = forecast.hourly.filter((_row, index) => index % 6 === 0).map((row) => ({ ...row, hours: 6 }));
  expect(await textOf({ forecast }, 'rain on Wednesday at 2 pm')).toContain('on Wednesday from 12:00 to 18:00 (55%)');
});

test('the reply names the place that it means, or says that it cannot', async () => {
  const oslo = sampleChat({ place: loadDirectory().byId('3143244', 'en') });
  expect((await oslo.ask('rain in Valencia?')).text).toMatch(/^Valencia, Spain: /);
  expect((await oslo.ask('rain in Valencia, Venezuela?')).text).toMatch(/^Valencia, Venezuela: /);
  for (const question of [
    'rain in Blorpville?',
    'rain in blorpville > and tomorrow?',
    'weather in Blorpville, Texas',
    'weather in Oslo, Brazil',
  ])
    expect
      .soft(await oslo.ask(question), question)
      .toMatchObject({ kind: 'unknown_place', place: null, text: expect.not.stringMatching(/\d/) });
});

test.each([
  'rain tomorrow',
  'RAIN TOMORROW??',
  'gonna rain tomorrow',
  'ok google rian tomorrow ☔',
  '明天下雨吗',
  '明天下雨吗？',
  'هل ستمطر غدا',
  'هل ستمطر غداً؟',
])('“%s” is about rain tomorrow', async (question) => expect(await chat.readingOf(question)).toBe('rain Tue'));

test('one word for morning and tomorrow is settled by its neighbours', async () => {
  const readings = await Promise.all(
    ['mañana', 'esta mañana', 'mañana por la mañana', 'pasado mañana'].map((time) => chat.readingOf(time)),
  );
  expect(readings).toEqual(['weather Tue', 'weather Mon 09:20-12:00', 'weather Tue 06:00-12:00', 'weather Wed']);
});

test('short turns keep the conversation’s language, whatever the interface’s', async () => {
  const turns = ['llueve hoy', 'y el lunes', '18:00?'];
  for (const count of [1, 2, 3])
    expect(await chat.ask(turns.slice(0, count))).toMatchObject({ lang: 'es', kind: 'answer' });
  expect((await chat.ask('wind in Lyon')).lang).toBe('en');
  expect((await chat.ask('18:00?', { lang: 'zh' })).lang).toBe('zh');
});

test('a day is answered from all its hours, and an hour from its own', async () => {
  const change = (day, hour) => (day === 1 ? { precipProb: hour === 16 ? 80 : 5, precipMm: hour === 16 ? 2 : 0 } : {});
  expect(await textOf({ change }, 'will it rain tomorrow?')).toBe(
    'Rain is likely tomorrow (80%), mainly from 16:00 to 17:00, about 2 mm.',
  );
  expect(await textOf({ change }, 'will it rain tomorrow? > and at 7 am?')).toBe(
    'Rain is unlikely tomorrow at 07:00 (5%).',
  );
});

test('rain that is over calls for no umbrella', async () => {
  const change = (day, hour) => (day === 0 ? { precipProb: hour < 8 ? 90 : 0, precipMm: hour < 8 ? 2 : 0 } : {});
  expect(await textOf({ change }, 'umbrella today?')).toMatch(/^You won’t need an umbrella/);
});

test('temperatures follow the units, a difference gets no offset, and zero has no sign', async () => {
  const imperial = { units: 'imperial' };
  expect(await textOf({ change: (day) => ({ tempC: 10 + 5 * day }) }, 'warmer tomorrow?', imperial)).toBe(
    'It’s 9° warmer tomorrow: 59°, against 50° today.',
  );
  expect(await textOf({ change: () => ({ tempC: 20 }) }, 'high today', imperial)).toBe('The high today is 68°.');
  expect(await textOf({ change: () => ({ tempC: -0.3 }) }, 'high today')).toBe('The high today is 0°.');
  expect(await textOf({ change: () => ({ tempC: -17.9 }) }, 'high today', imperial)).toBe('The high today is 0°.');
});

test.each(['how warm will it get', 'high', 'low'])('"%s" at one clock time gets its temperature', async (opening) => {
  const steady = { change: () => ({ tempC: 18, feelsLikeC: 18 }) };
  expect(await textOf(steady, `${opening} tomorrow at 3pm`)).toBe('It will be mild tomorrow at 15:00, 18°.');
});

test('wind is given in the chosen unit, unless the question names another', async () => {
  expect(await textOf({}, 'gusts tomorrow', { windUnit: 'ms' })).toBe('Gusts reach 20 m/s tomorrow.');
  expect(await textOf({}, 'gusts tomorrow in knots', { windUnit: 'ms' })).toBe('Gusts reach 39 kn tomorrow.');
});

test('below zero is spoken as words, and keeps its order in Arabic', async () => {
  const at = (tempC) => sampleChat({ change: () => ({ tempC }) });
  expect((await at(-4.5).ask('mínima de mañana')).speech).toBe('Mañana, la mínima es de 4 grados bajo cero.');
  expect((await at(-7).ask('الصغرى غدا')).text).toContain('\u2066-7°\u2069');
});

test('polar day has no sunset', async () => {
  const forecast = sampleForecast({ now: MONDAY });
  forecast.daily = forecast.daily.map((day) => ({ ...day, sunrise: null, sunset: null, polar: 'day' }));
  expect(await textOf({ forecast }, 'when is sunset?')).toBe('The sun doesn’t set today: it’s polar day.');
});

test('a gale in the forecast is pointed out, and not as a warning', async () => {
  expect(await textOf({ change: () => ({ windKmh: 70 }) }, 'weather on Friday')).toContain(
    'The forecast shows gales (not an official warning).',
  );
});

test('offline it says so, knows only the saved places, and never passes an ended forecast as current', async () => {
  const offline = { offline: true, findPlaces: placesAmong([AMSTERDAM, loadDirectory().byId('3117735', 'en')]) };
  expect(await textOf(offline, 'high in madrid')).toBe(
    'Madrid, Spain: The high today is 19°. You’re offline, so this is from the forecast saved today at 09:20.',
  );
  expect(await textOf(offline, 'high in Paris')).toBe('You’re offline, so I can only answer for your saved places.');
  const ended = sampleChat({ ...offline, forecast: chat.forecast, now: Date.parse('2027-05-20T12:00:00Z') });
  expect((await ended.ask('weather')).kind).toBe('no_data');
});
