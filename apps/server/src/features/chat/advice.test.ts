import { expect, test } from 'vitest';
import { sampleChat } from '../../../test/sample-chat';

const textOf = async (question, options?) => (await sampleChat(options).ask(question)).text;
const DRY = { precipProb: 0, precipMm: 0, weatherCode: 1 };

test('a change is the first day that clearly differs from today', async () => {
  const highs = (...days) => ({ change: (day) => ({ tempC: days[day] }) });
  expect(await textOf('when will it get warmer', highs(10, 11, 8, 13, 20, 9, 9))).toMatch(
    /^It turns warmer on Thursday\./,
  );
  expect(await textOf('how long will the cold last', highs(2, 2, 6, 6, 6, 6, 6))).toMatch(
    /^It turns warmer on Wednesday\./,
  );
  expect(await textOf('is it getting colder', highs(10, 11, 9, 13, 20, 9, 9))).toMatch(/^It doesn’t get much colder/);
});

test('the wind eases only when it falls well below the present one', async () => {
  expect(await textOf('when will the wind die down')).toBe('The wind should ease to force 2 on Thursday at 00:00.');
  expect(await textOf('when will the wind die down tomorrow')).toBe(
    'The wind should ease to force 5 tomorrow at 17:00.',
  );
});

test('each part of a storm is given with its own day', async () => {
  expect(await textOf('is a storm coming')).toMatch(
    /on Sunday, mainly from 15:00 to 17:00\. The wind tomorrow reaches force 7/,
  );
});

test('a windy day without thunder says that it has none', async () => {
  expect(await textOf('any storms tomorrow?')).toMatch(/force 7.* No thunderstorms are forecast\.$/);
});

test('hail and heat waves are answered by name', async () => {
  expect(await textOf('any hail tomorrow?')).toMatch(/^Hail is unlikely\./);
  expect(await textOf('any hail on Sunday?')).toMatch(/^Hail can’t be ruled out\./);
  expect(await textOf('is a heat wave coming')).toMatch(/^No heat wave .* The high is 23°\.$/);
});

test('“no” and “without” count in a search for days, and not in a plain question', async () => {
  expect(await textOf('which days have no rain')).toBe('It should be dry from Thursday to Saturday.');
  expect(await textOf('I need two days without rain')).toBe('It should be dry from Thursday to Saturday.');
  expect(await textOf('no rain tomorrow?')).toMatch(/^Rain is likely tomorrow/);
});

test.each([
  [0.5, 'Only light rain.'],
  [3, 'Moderate rain.'],
  [9, 'Heavy rain.'],
])('%d mm an hour is “%s”', async (precipMm, verdict) => {
  const { lead } = await sampleChat({ change: () => ({ precipMm, precipProb: 90, weatherCode: 61 }) }).ask(
    'how heavy is the rain tomorrow',
  );
  expect(lead).toBe(verdict);
});

test('hours of sun are the daylight that cloud leaves', async () => {
  expect(await textOf('hours of sun tomorrow', { change: () => ({ cloudCover: 50 }) })).toBe(
    'Expect about 7 hours of sunshine tomorrow.',
  );
});

test('a car is not washed on the eve of rain', async () => {
  const rainOn = (wetDay) => ({ change: (day) => (day === wetDay ? { precipProb: 90, precipMm: 1 } : DRY) });
  expect(await textOf('should I wash the car today', rainOn(1))).toMatch(
    /rain is on its way\..* The best time .* on (Friday|Saturday)/,
  );
  expect(await textOf('should I wash the car today', rainOn(5))).toMatch(/^It looks good for washing the car/);
});

test('a partly good day gives each spell that is long enough', async () => {
  expect(await textOf('can I go for a run tomorrow')).toContain('from 08:00 to 13:00 and from 17:00 to 20:00');
  expect(await textOf('can I hang the washing out tomorrow')).toMatch(/^It doesn’t look good for drying/);
});

test('a length of stay counts from the day named', async () => {
  expect(await sampleChat().readingOf('weather on Friday for three days')).toBe('weather Fri-Sun');
});

test.each(['2027-03-28', '2028-04-16', '2030-04-21', '2038-04-25', '2049-04-18', '2076-04-19'])(
  'Easter falls on %s',
  async (date) => {
    const now = Date.parse(date) - 3 * 86_400_000;
    expect((await sampleChat({ now }).ask('weather on Easter Sunday')).dates).toEqual([date]);
  },
);

test('a dry span tells of rain that starts as it ends, and of no later rain', async () => {
  expect(await textOf('rain this afternoon?')).toBe(
    'Rain is unlikely this afternoon (10%). Rain is possible from 18:00 to 21:00 (40%).',
  );
  expect(await textOf('rain this morning?')).toBe('Rain is unlikely this morning (10%).');
});

test('watering tonight heeds tomorrow’s rain', async () => {
  expect(await textOf('should I water the garden tonight')).toMatch(/^Leave the watering to the rain\./);
});

test('a bad day gets a verdict even when the forecast has no other day to offer', async () => {
  const { forecast } = sampleChat({ change: () => ({ windKmh: 90 }) });
  const lastDay = { ...forecast, daily: forecast.daily.slice(0, 1), hourly: forecast.hourly.slice(0, 24) };
  expect(await textOf('when can I cycle today', { forecast: lastDay })).toMatch(/^It doesn’t look good for a ride\./);
});

test('rain that outlasts the asked hours is given its real end', async () => {
  expect(await textOf('rain on Wednesday morning > when does it stop')).toMatch(/at 09:00 and stop at 13:00\.$/);
});

test('a part of the day has the hours that its language gives it', async () => {
  expect(await textOf('¿va a llover esta tarde?')).toContain('(40%)');
  expect(await sampleChat().readingOf('lluvia mañana por la tarde > and on Friday?')).toBe('rain Fri 13:00-21:00');
});
