import {
  ChatReplySchema,
  completeMeasures,
  createFormatter,
  DAY,
  HOUR,
  LANGS,
  rainLikelihood,
  WEATHER_CODES,
  weekAt,
  weekdayOf,
} from '@weather/core';
import { assistantLanguages } from '@weather/languages/assistant/all';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { MONDAY, sampleChat } from '../../../test/sample-chat';
import { loadDirectory } from '../places';

const { terms } = assistantLanguages.en;
const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
const FIELDS = {
  tempC: tenths(-30, 42),
  windKmh: tenths(0, 110),
  gustKmh: tenths(0, 150),
  precipProb: fc.nat(100),
  precipMm: fc.oneof(fc.constant(0), tenths(0, 5)),
  uvIndex: tenths(0, 12),
  weatherCode: fc.constantFrom(...WEATHER_CODES),
};

/** A week in which the weather changes every five hours, at any time and in any zone. */
const worlds = (fields) =>
  fc
    .record({
      now: fc.integer({ min: MONDAY, max: MONDAY + 400 * DAY }),
      offsetMinutes: fc.constantFrom(-660, -210, 0, 60, 345, 840),
      spells: fc.array(fc.record(fields), { minLength: 11, maxLength: 11 }),
      measures: fc.record({
        units: fc.constantFrom('metric', 'imperial'),
        windUnit: fc.constantFrom('kmh', 'mph', 'ms', 'kn'),
        clock: fc.constantFrom('24h', '12h'),
      }),
    })
    .map(({ spells, measures, ...options }) => {
      const change = (day, hour) => spells[Math.floor((day * 24 + hour) / 5) % spells.length];
      return { ...options, measures, open: (more?) => sampleChat({ ...options, change, ...more }) };
    });
const world = worlds(FIELDS);
const gappyWorld = worlds(
  Object.fromEntries(Object.entries(FIELDS).map(([key, values]) => [key, fc.option(values, { freq: 2 })])),
);

const wordsIn = (value) =>
  typeof value === 'object'
    ? Object.values(value).flatMap(wordsIn)
    : (String(value).match(/[\p{L}\p{M}]+|\d+/gu) ?? []);
const NUMERALS = [
  '7',
  '25',
  '0',
  '99999999999999999999',
  '7:30',
  '24:00',
  '31/2',
  '3-5',
  '2027-05-12',
  '1.5',
  '°',
  '-3',
];

/** A subject of some language, among any of its other words. */
const jumble = fc.constantFrom(...LANGS).chain((lang) => {
  const { topics, gear, activities, offTopic, filler, ...rest } = assistantLanguages[lang].lexicon;
  const word = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...wordsIn(rest)) },
    fc.constantFrom(...NUMERALS, 'Madrid', 'Rome'),
  );
  return fc
    .tuple(fc.constantFrom(...wordsIn([topics, gear, activities])), fc.array(word, { maxLength: 6 }))
    .map((words) => words.flat().join(' '));
});

test('a day’s figures and its verdict on rain are those on screen', () =>
  fc.assert(
    fc.asyncProperty(world, fc.nat(6), async ({ open, now, measures }, index) => {
      const chat = open();
      const day = weekAt(chat.forecast, now)[index];
      const format = createFormatter(terms, completeMeasures(measures));
      const about = (topic) => chat.ask(`${topic} on ${terms.weekdays[weekdayOf(day.date)]}`, measures);

      const extremes = await about('high and low');
      expect(extremes.dates).toEqual([day.date]);
      expect(extremes.text.match(/-?\d+°/g)).toEqual([day.maxC, day.minC].map(format.temperature));
      expect((await about('wind')).text).toContain(
        `force ${day.beaufort} (${format.beaufortName(day.beaufort).toLowerCase()}), ${format.speed(day.windMaxKmh)}`,
      );

      const likelihood = rainLikelihood(day.precipProbMax, day.precipMm);
      const { text, lead } = await about('umbrella');
      expect(lead).toBe(
        {
          likely: 'Take an umbrella.',
          possible: 'Take an umbrella, just in case.',
          unlikely: 'You won’t need an umbrella.',
        }[likelihood],
      );
      if (day.precipProbMax > 0) expect(text).toMatch(new RegExp(`is ${likelihood} [^.]*\\(${day.precipProbMax}%\\)`));
    }),
    { numRuns: 60 },
  ));

test('the figures for an hour or a run of hours are those of just its rows', () =>
  fc.assert(
    fc.asyncProperty(
      world,
      fc.integer({ min: 1, max: 6 }),
      fc.nat(19),
      fc.integer({ min: 1, max: 4 }),
      async ({ open, measures }, day, hour, length) => {
        const chat = open();
        const format = createFormatter(terms, completeMeasures(measures));
        const rows = chat.forecast.hourly.slice(day * 24 + hour, day * 24 + hour + length);
        const weekday = format.weekday(chat.forecast.daily[day].date);
        const [from, to] = [hour, hour + length].map((value) => `${value % 12 || 12} ${value < 12 ? 'am' : 'pm'}`);

        const strongest = format.speed(Math.max(...rows.map((row) => row.gustKmh)));
        const { text } = await chat.ask(`gusts on ${weekday} from ${from} to ${to}`, measures);
        expect(text).toMatch(
          new RegExp(
            `^Gusts reach ${strongest} .* from ${format.clockTime(hour, 0)} to ${format.clockTime(hour + length, 0)}\\.$`,
          ),
        );
        expect((await chat.ask(`temperature on ${weekday} at ${from}`, measures)).text).toContain(
          `at ${format.clockTime(hour, 0)}, ${format.temperature(rows[0].tempC)}`,
        );
      },
    ),
    { numRuns: 60 },
  ));

test('no activity is recommended into a warning', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(160),
      fc.integer({ min: 1, max: 100 }),
      fc.constantFrom('a walk', 'sailing', 'a picnic'),
      async (startHour, hours, activity) => {
        const [from, to] = [startHour, startHour + hours].map((hour) => MONDAY + hour * HOUR);
        const [startsAt, endsAt] = [from, to].map((time) => new Date(time).toISOString());
        const chat = sampleChat({
          warnings: {
            covered: true,
            fetchedAt: startsAt,
            warnings: [{ kind: 'wind', severity: 'minor', issuer: 'KNMI', startsAt, endsAt }],
          },
        });
        for (const question of [
          `best day for ${activity}`,
          `is Friday good for ${activity}`,
          `best time for ${activity} on Saturday`,
        ]) {
          const request = chat.requestOf(question);
          const { passages, sides } = await chat.assistant.plan(chat.assistant.understand(request), request, MONDAY);
          const facts = passages.flatMap((passage) => passage.facts);
          const isWarned = sides[0].span.from < to && sides[0].span.to > from;
          expect(facts[0].say === 'warning').toBe(isWarned);
          if (isWarned)
            expect(facts.filter(({ say, rating }) => say === 'goodHours' || (rating && rating !== 'poor'))).toEqual([]);
          const best = facts.find(({ say }) => say === 'bestTime')?.when.hours;
          if (best) expect(Date.parse(best.from) < to && Date.parse(best.to) > from).toBe(false);
        }
      },
    ),
    { numRuns: 30 },
  ));

test('any text and history get a whole reply, whose suggestions are themselves answered', () =>
  fc.assert(
    fc.asyncProperty(
      gappyWorld,
      fc.array(fc.oneof({ weight: 5, arbitrary: jumble }, fc.string({ unit: 'binary', maxLength: 60 })), {
        minLength: 1,
        maxLength: 3,
      }),
      async ({ open, measures }, turns) => {
        const chat = open();
        const reply = v.parse(ChatReplySchema, await chat.ask(turns, measures));
        expect(reply.text.startsWith(reply.lead) && reply.lead.length > 0).toBe(true);
        if (reply.kind !== 'unknown_place')
          expect(`${reply.text} ${reply.speech}`).not.toMatch(/undefined|NaN|Infinity|\bnull\b(?! Grad)|#/);
        expect(reply.suggestions.length).toBeGreaterThanOrEqual(2);
        for (const suggestion of reply.suggestions)
          expect(chat.assistant.understand(chat.requestOf([...turns, suggestion])).kind).toBe('weather');
      },
    ),
    { numRuns: 250 },
  ));

test.each(['in Xq ', '上海雨', 'بفلان ', 'from 1 to 2 ', 'ﷺ'])(
  'the work on “%s” repeated grows no faster than the text',
  (piece) => {
    const lookUpsFor = (length) => {
      let count = 0;
      const counted =
        (lookUp) =>
        (...names) => {
          count++;
          return lookUp(...names);
        };
      // One language for each script, so that both lengths are read in the same one.
      const { en, zh, ar } = assistantLanguages;
      const { named, nearlyNamed, byId } = loadDirectory();
      const chat = sampleChat({
        languages: [en, zh, ar],
        findPlaces: { named: counted(named), nearlyNamed: counted(nearlyNamed), byId },
      });
      chat.assistant.understand(chat.requestOf([`weather in Oslo ${piece.repeat(length / piece.length)}`]));
      return count;
    };
    expect(lookUpsFor(480)).toBeLessThanOrEqual(lookUpsFor(120) * 5 + 10);
  },
);
