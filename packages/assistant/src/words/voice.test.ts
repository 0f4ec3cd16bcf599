import { completeMeasures, HAZARDS, POLLEN_LEVELS, POLLENS, WARNING_KINDS, WEATHER_CODES } from '@weather/core';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { ACTIVITIES, GEAR, PART_HOURS } from '@weather/languages/assistant/concepts';
import { describe, expect, test } from 'vitest';
import { createVoice } from './voice';

const TODAY = '2027-05-10';
const DATES = [10, 11, 12, 13, 14, 15, 16].map((day) => `2027-05-${day}`);
const COUNTS = [1, 2, 3, 5, 11, 21, 22];
const at = (hour) => `${TODAY}T${hour}:00+02:00`;
const each = (as, values) => values.map((value) => ({ as, value }));
const optional = (values) => [...values, undefined];
const words = (text) => text.split(' ');

const hours = [{ as: 'between', from: at('01:00'), to: at('13:30') }];
const days = DATES.map((date) => ({ as: 'days', dates: [date] }));
const when = [
  ...words('now restOfToday weekend').map((as) => ({ as })),
  ...COUNTS.flatMap((count) => [
    { as: 'inMinutes', count: count * 5 },
    { as: 'nextHours', count },
    { as: 'nextDays', count: Math.min(7, count + 1) },
  ]),
  ...days,
  { as: 'days', dates: DATES.slice(0, 3) },
  { as: 'dayRange', first: DATES[2], last: DATES[6] },
  ...Object.keys(PART_HOURS).flatMap((part) => DATES.slice(0, 3).map((date) => ({ as: 'part', date, part }))),
  ...words('from until').map((as) => ({ as: 'dayAndHours', day: days[0], hours: { as, time: at('13:00') } })),
  ...words('00:00 01:15 12:00 19:30').map((hour) => ({
    as: 'dayAndHours',
    day: days[1],
    hours: { as: 'at', time: at(hour) },
  })),
];
const either = [true, false];
const fall = words('rain snow');
const temperature = [...each('temperature', [-21, -0.3, ...COUNTS]), { as: 'temperatures', from: -2, to: 5 }];
const sky = [...WEATHER_CODES, null].flatMap((code) => either.map((isDay) => ({ as: 'sky', code, isDay })));
const [percent, speed, whole] = words('percent speed whole').map((as) => each(as, COUNTS));
const amount = [...each('rain', [0.4, ...COUNTS]), ...each('snow', COUNTS)];
const name = each('beaufortName', [...Array(13).keys()]);
const proper = [{ as: 'names', names: ['§'] }];
const last = [{ as: 'date', date: TODAY }];
const kinds = WARNING_KINDS.map((kind) => ({ as: 'warningKinds', kinds: [kind] }));
const event = words('storm thunder gale fog frost ice heat');
const feel = words('freezing cold cool mild warm hot');
const quality = words('warm cold wet dry windy calm sunny cloudy fine');
const breeze = words('calm light moderate strong gale');
const figure = [temperature[0], amount[0], { as: 'brief', code: 0, isDay: true, celsius: 21 }];
const gap = optional([{ as: 'gap', from: 3, to: 8 }]);

const VALUES = {
  now: { sky, temperature, feelsLike: optional(temperature), breeze, force: whole },
  conditions: { when, sky: optional(sky), isDry: either, temperature, breeze, force: whole },
  days: { when, highs: temperature, low: temperature },
  temperature: { when, isNow: either, feel, temperature, feelsLike: optional(temperature) },
  high: { when, temperature },
  highLow: { when, high: temperature, low: temperature },
  low: { when, temperature },
  feelsLike: { when, isNow: either, feelsLike: temperature, temperature },
  fall: {
    what: fall,
    isLikely: either,
    when,
    chance: optional(percent),
    hours: optional(hours),
    amount: optional(amount),
  },
  noFall: { what: fall, when, chance: optional(percent) },
  fallDays: { what: fall, when, likely: days, possible: optional(days) },
  fallNow: { what: fall, isFalling: either },
  amount: { what: fall, when, amount },
  starts: { what: fall, isLikely: either, when, stops: optional(when.slice(-1)) },
  stops: { what: fall, when, starts: optional(when.slice(-1)) },
  continues: { what: fall, when },
  event: { what: event, when, mainly: optional(hours) },
  noEvent: { what: event, when },
  sky: { when, sky, cover: optional(percent), hours: optional(hours) },
  wind: {
    when,
    isPeak: either,
    name,
    force: whole,
    speed,
    direction: optional(each('windFrom', [0, 45, 270])),
    gusts: optional(speed),
  },
  rainStrength: { strength: words('light moderate heavy') },
  sunHours: { when, length: each('minutes', [60, 120, 300, 1260]) },
  breeze: { breeze },
  turn: { quality, isFound: either, when },
  clears: { isClearing: either, when },
  daysThatAre: { kind: words('sunny dry warm calm'), isFound: either, when },
  threshold: { isAbove: either, isMet: either, limit: speed, when, figure },
  conversion: {
    from: [{ as: 'scaled', celsius: 20, units: 'metric' }],
    to: [{ as: 'scaled', celsius: 20, units: 'imperial' }],
  },
  windDrops: { when, force: whole },
  gusts: { when, speed },
  humidity: { when, isNow: either, percent, level: words('low moderate high') },
  uv: { when, isPeak: either, index: whole, band: each('uvBand', [0, 3, 6, 8, 11]) },
  sun: { what: words('sunrise sunset'), when: days, at: [{ as: 'at', time: at('06:05') }] },
  daylight: { when: days, length: each('minutes', [61, 122, 300, 1283]) },
  polar: { when: days, isDay: either },
  air: {
    when,
    band: words('european us').flatMap((scale) => [0, 2, 5].map((band) => ({ as: 'airBand', scale, band }))),
    index: whole,
  },
  pollen: {
    when,
    levels: optional(
      POLLEN_LEVELS.map((level) => ({ as: 'pollen', levels: POLLENS.map((plant) => ({ plant, level })) })),
    ),
  },
  beaufort: { force: whole, name, from: speed, to: optional(speed) },
  warning: { kind: kinds, issuer: proper, starts: optional(when.slice(-1)), ends: optional(when.slice(-2)) },
  noWarnings: { when },
  hazard: { when, hazards: [{ as: 'hazards', hazards: HAZARDS }] },
  gear: { what: GEAR, need: words('yes maybe no') },
  clothes: { feel },
  activity: {
    activity: ACTIVITIES,
    rating: words('fair poor'),
    obstacle: optional(words('warning thunder ice fog heat cold calm cloud dark light rainAfter')),
  },
  goodHours: { activity: ACTIVITIES, hours },
  bestTime: { activity: ACTIVITIES, when },
  extreme: { quality, when, best: days, figure },
  compareTimes: { quality, when, gap, figure, other: days, otherFigure: figure },
  comparePlaces: { quality, when, gap, figure, place: proper, other: proper, otherFigure: figure },
  source: { name: optional(proper), updated: when.slice(-1) },
  note: {
    note: words(
      'greeting thanks farewell agreement help declined lacking complaint someSun noSun overLand noSnowDepth noHail maybeHail accuracy warningsNotCovered pollenNotCovered warningsUnavailable airUnavailable forecastUnavailable nearestTown townsOnly placeOffline dry',
    ),
  },
  outOfRange: { last },
  partly: { last },
  missing: { when },
  unknownPlace: { name: proper },
  otherLanguage: { languages: proper },
  offline: { when: when.slice(-1) },
  summaryTitle: { weekday: DATES.map((date) => ({ as: 'weekday', date })), place: proper },
  summaryWarning: { kinds },
  summarySky: { sky, temperature },
  summaryFall: { what: fall, isLikely: either, hours: optional(hours), chance: optional(percent) },
  summaryWind: { force: whole, speed },
};

/** Every combination of a sentence's choices, and on the first of them each figure in turn. */
function factsOf(say, values) {
  const first = Object.fromEntries(Object.entries(values).map(([key, options]) => [key, options[0]]));
  const varied = (facts, [key, options]) =>
    facts.flatMap((fact) => options.map((option) => ({ ...fact, [key]: option })));
  const isFigure = ([, options]) => typeof options[0] === 'object';
  const combinations = Object.entries(values)
    .filter((entry) => !isFigure(entry))
    .reduce(varied, [{ say, ...first }]);
  return [
    ...combinations,
    ...Object.entries(values)
      .filter(isFigure)
      .flatMap((entry) => varied([combinations[0]], entry)),
  ];
}

const FACTS = [
  ...Object.entries(VALUES).flatMap(([say, values]) => factsOf(say, values)),
  ...ACTIVITIES.map((activity) => ({ say: 'activity', activity, rating: 'good' })),
  ...['compareTimes', 'comparePlaces'].map((say) => ({
    ...factsOf(say, VALUES[say])[0],
    quality: undefined,
    gap: undefined,
  })),
  ...['now', 'conditions'].map((say) => ({ ...factsOf(say, VALUES[say])[0], breeze: undefined, force: undefined })),
];
const AUDIENCES = [
  { medium: 'written', measures: completeMeasures({}) },
  { medium: 'spoken', measures: completeMeasures({ units: 'imperial', clock: '12h' }) },
];
const voiceOf = (lang, audience) => createVoice({ language: assistantLanguages[lang], today: TODAY, ...audience });

test('the samples cover every sentence', () => {
  expect(Object.keys(VALUES).sort()).toEqual(Object.keys(assistantLanguages.en.replies.sentences).sort());
});

describe.each(Object.keys(assistantLanguages))('every sentence in %s', (lang) => {
  test.each(AUDIENCES)('is whole and holds each of its figures when $medium', (audience) => {
    const { say, word } = voiceOf(lang, audience);
    const plain = (text) => text.toLocaleLowerCase(lang);
    const faults = FACTS.flatMap((fact) => {
      const sentence = say(fact);
      const figures = Object.values(fact)
        .filter((value) => typeof value === 'object')
        .map(word);
      const isFaulty =
        !sentence ||
        /undefined|NaN|\[object|[#{}]|\(\)|-0\b/.test(sentence) ||
        figures.some((figure) => !figure || !plain(sentence).includes(plain(figure)));
      return isFaulty ? [`${fact.say}: ${sentence}`] : [];
    });
    expect(faults).toEqual([]);
  });
});

test.each(Object.keys(assistantLanguages).filter((lang) => lang !== 'en'))(
  'no sentence in %s has English left in it',
  (lang) => {
    const [audience] = AUDIENCES;
    const [own, english] = [voiceOf(lang, audience), voiceOf('en', audience)];
    const isEnglish = (fact) =>
      own.say(fact) === english.say(fact) || /\b(rain|snow|high|low|cold|sunrise|sunset|the|and)\b/.test(own.say(fact));
    expect(FACTS.filter(isEnglish).map(own.say)).toEqual([]);
  },
);
