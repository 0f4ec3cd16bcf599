import { expect, test } from 'vitest';
import { sampleChat } from '../../../test/sample-chat';
import { loadDirectory } from '../places';

const chat = sampleChat();

test.each([
  ['which day is the warmest > is it windy then', 'wind Sat'],
  ['which day is the warmest > is it windy then > and in the evening', 'wind Sat 18:00-00:00'],
  ['best day for a picnic > is it windy then', 'wind Sat 08:00-20:00'],
  ['when will it get warmer > do I need sunscreen', 'sunscreen Fri'],
  ['when does the rain start tomorrow > how cold is it then', 'cold Tue 13:00'],
  ['rain at 5pm > and an hour later', 'rain Mon 18:00'],
  ['rain between 2 and 4 > and after that', 'rain Mon 16:00-00:00'],
  ['rain tomorrow morning > all day?', 'rain Tue'],
  ['low on Friday night > and the night after', 'low Sat 18:00-06:00'],
  ['wind tomorrow > is Wednesday any better', 'wind:more Wed, Tue'],
  ['weather on Friday > and Sunday > which day is warmer', 'hot:most Fri, Sun'],
  ['sunny this weekend? > which is warmer', 'hot:most Sat-Sun'],
  ['can we barbecue on Saturday or Sunday', 'barbecue:more Sat, Sun'],
  ['rain from 4 to 9 tonight', 'rain Mon 16:00-21:00'],
  ['do I need a coat at the pool', 'coat Mon @Amsterdam'],
  ['weather in Rome > do I need a coat at the pool', 'coat Mon @Rome'],
  ['rain tomorrow > when is my meeting', 'declined'],
  ['rain tomorrow > thank you very much, poppet', 'small_talk'],
])('“%s” is read as %s', async (turns, reading) => expect(await chat.readingOf(turns)).toBe(reading));

test('another domain’s word is forgiven as the occasion, and never as an order', async () => {
  expect(await chat.readingOf('I have an appointment with Dr. Xq tomorrow at 10. Will I get wet?')).not.toBe(
    'declined',
  );
  expect(await chat.readingOf('how cold will it be at the concert tomorrow')).toMatch(/^cold Tue/);
  expect(await chat.readingOf('remind me to take an umbrella tomorrow')).toBe('declined');
});

test('a short turn or a town’s name does not change the language', async () => {
  for (const [lang, turns, town] of [
    ['fr', 'météo marseille samedi > et nice', 'Nice'],
    ['nl', 'regen in Zwolle > en hier?', 'Amsterdam'],
    ['it', 'meteo a Como', 'Como'],
  ])
    expect.soft(await chat.ask(turns, { lang }), turns).toMatchObject({ lang, place: { name: town } });
});

test('between languages that read a question equally well, the town’s country decides, or else the asker’s', async () => {
  expect((await chat.ask('temperatura Torino')).lang).toBe('it');
  expect((await chat.ask('明天下雨')).lang).toBe('zh');
  expect((await sampleChat({ place: loadDirectory().byId('1668341', 'en') }).ask('明天下雨')).lang).toBe('zh-Hant');
});

test('a language that we lack is told so in that of the interface', async () => {
  expect(await chat.ask('Hur blir vädret på lördag?', { lang: 'es' })).toMatchObject({
    lang: 'es',
    text: expect.stringContaining('Deutsch'),
  });
});

test('part of a longer name is not taken for the town that has that name', async () => {
  expect(await chat.readingOf('rain tomorrow in Point Reyes')).not.toContain('@Reyes');
  expect(await chat.readingOf('wetter wiesbaden morgen')).toBe('weather Tue @Wiesbaden');
});

test('a town that stands in for another says so, and a mountain gets no valley’s figures', async () => {
  expect((await chat.ask('rain in Gramado?')).text).toMatch(/^Canela, Brazil: .* That’s the nearest town I have\.$/);
  expect((await chat.ask('rain in Canela?')).text).not.toContain('nearest');
  expect(await chat.ask('rain in the Alps?')).toMatchObject({
    kind: 'unknown_place',
    text: expect.stringContaining('mountains'),
  });
});
