import { completeMeasures, createFormatter } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { outlook } from '@weather/languages/en/outlook';
import { describe, expect, test } from 'vitest';
import { dailySummary, starters } from '.';
import { outlookOf } from './outlook';

const { en } = assistantLanguages;
const measures = completeMeasures({});
const [MONDAY, TUESDAY, FRIDAY] = ['2027-05-10', '2027-05-11', '2027-05-14'];
const at = (clock) => Date.parse(`${MONDAY}T${clock}:00+01:00`);
const now = at('07:00');

function summaryOf(date, { change, language = en, ...reports } = {}) {
  return dailySummary(
    language,
    { place: AMSTERDAM, forecast: sampleForecast({ now, change }), date, measures, ...reports },
    now,
  );
}

const heatOn = (date) => ({
  covered: true,
  fetchedAt: new Date(now).toISOString(),
  warnings: [
    { kind: 'heat', severity: 'severe', issuer: 'KNMI', startsAt: `${date}T11:00:00Z`, endsAt: `${date}T19:00:00Z` },
  ],
});

describe('a daily summary', () => {
  test('names the weekday and the place, the weather, and the one thing to do', () => {
    const { title, body, details, course } = summaryOf(TUESDAY);
    expect(title).toBe('Tuesday in Amsterdam');
    expect(body).toBe(
      'Rain, 10° to 15°. Rain likely from 13:00 to 17:00 (80%). Wind force 7 (52 km/h). Take an umbrella.',
    );
    expect(details.join(' ')).not.toMatch(/today|tomorrow/);
    expect(course.map(({ label, rain }) => `${label} ${rain}`)).toEqual([
      'Morning 10%',
      'Afternoon 80%',
      'Evening 10%',
    ]);
  });

  test('does not announce another day’s rain', () => {
    const change = (day, hour) => ({ precipProb: day === 1 && hour === 15 ? 90 : 0, precipMm: 0, weatherCode: 3 });
    expect(summaryOf(MONDAY, { change }).body).toBe('Cloudy, 11° to 19°. Dry. Wind force 5 (30 km/h).');
  });

  test('leads with that day’s warning, and with no other day’s', () => {
    expect(summaryOf(TUESDAY, { warnings: heatOn(TUESDAY) }).body).toMatch(/^Heat warning\. /);
    expect(summaryOf(MONDAY, { warnings: heatOn(TUESDAY) }).body).not.toContain('warning');
  });

  test('tells of frost and of poor air, but not of fair air', () => {
    const airOf = (index) => ({
      scale: 'european',
      hourly: [{ time: `${FRIDAY}T12:00:00+01:00`, index, pollen: null }],
    });
    expect(summaryOf(FRIDAY, { change: () => ({ tempC: -0.3 }) }).body).toMatch(
      /Sunny, 0°\..*frost \(not an official warning\)/,
    );
    expect(summaryOf(FRIDAY, { air: airOf(70) }).body).toContain('Air quality is poor');
    expect(summaryOf(FRIDAY, { air: airOf(30) }).body).not.toContain('Air');
  });

  test('is not made for a day that the forecast lacks', () => {
    expect([summaryOf('2027-05-09'), summaryOf('2027-05-17')]).toEqual([undefined, undefined]);
  });

  test.each(Object.entries(assistantLanguages))('fits a lock screen in %s', (_lang, language) => {
    expect(summaryOf(TUESDAY, { language, warnings: heatOn(TUESDAY) }).body.length).toBeLessThanOrEqual(178);
  });
});

test.each([
  ['14:05', undefined, 'Dry until 18:00, then a chance of rain.'],
  ['18:30', undefined, 'A chance of rain until 21:00, then dry.'],
  ['22:00', undefined, 'Staying dry tonight.'],
  ['10:00', { precipProb: 90, weatherCode: 73 }, 'Snow for the rest of the day.'],
  ['10:00', { precipProb: null, precipMm: null }, undefined],
])('the outlook at %s tells of the hours ahead (%#)', (clock, row, sentence) => {
  const forecast = sampleForecast({ now, change: () => row });
  expect(outlookOf(forecast, at(clock), outlook, createFormatter(en.terms, measures))).toBe(sentence);
});

test('starters fit the day’s weather', () => {
  const firstOn = (row, warnings?) =>
    starters(en, { forecast: sampleForecast({ now, change: () => row }), warnings }, now)[0];
  const dry = { precipProb: 0, precipMm: 0, uvIndex: 0 };
  expect(firstOn({ precipProb: 80 })).toBe('Do I need an umbrella today?');
  expect(firstOn({ ...dry, tempC: -2 })).toBe('Will there be frost tonight?');
  expect(firstOn(dry, heatOn(MONDAY))).toBe('Are there any weather warnings?');
});
