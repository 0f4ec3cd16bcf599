import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleForecast } from '../../dev';
import { addDays, DAY, dateOf, HOUR, MINUTE, toLocalTime } from '../time';
import { buildDays, currentAt, isStale, todayAt, weekAt } from './days';

const now = Date.parse('2027-05-03T10:20+01:00');
const forecast = sampleForecast({ now });
const noSun = () => ({ sunrise: null, sunset: null, polar: null });

test("in any zone at any time, the week is seven consecutive days from the place's today", () => {
  const quarterHours = fc.integer({ min: -48, max: 56 });
  fc.assert(
    fc.property(fc.integer({ min: now, max: now + 400 * DAY }), quarterHours, (time, quarters) => {
      const today = dateOf(toLocalTime(time, quarters * 15));
      const week = weekAt(sampleForecast({ now: time, offsetMinutes: quarters * 15 }), time);
      expect(week.map((day) => day.date)).toEqual([0, 1, 2, 3, 4, 5, 6].map((days) => addDays(today, days)));
    }),
    { numRuns: 30 },
  );
});

test('it is Saturday in Auckland while it is Friday in UTC', () => {
  const time = Date.parse('2027-06-11T20:00Z');
  expect(todayAt(sampleForecast({ now: time, offsetMinutes: 720 }).hourly, time)).toBe('2027-06-12');
});

test("today keeps the whole day's high and low, but only the rain and symbol still ahead", () => {
  const stormyMorning = sampleForecast({
    now,
    change: (day, hour) => (day === 0 && hour === 11 ? { weatherCode: 95, precipProb: 90, tempC: 30 } : undefined),
  });
  expect(weekAt(stormyMorning, now)[0]).toMatchObject({ maxC: 30, precipProbMax: 90, weatherCode: 95 });
  expect(weekAt(stormyMorning, now + 2 * HOUR)[0]).toMatchObject({
    maxC: 30,
    minC: 11,
    precipProbMax: 40,
    weatherCode: 2,
  });
});

test('only a today whose earlier hours are unknown is partial', () => {
  expect(forecast.daily[0].partial).toBe(false);
  const [today, tomorrow] = buildDays(forecast.hourly.slice(10), noSun, now);
  expect([today.partial, tomorrow.partial]).toEqual([true, false]);
});

describe('a saved forecast', () => {
  test('starts at today with five days after two, and is empty after nine', () => {
    expect(weekAt(forecast, now + 2 * DAY).map((day) => day.date.slice(8))).toEqual(['05', '06', '07', '08', '09']);
    expect(weekAt(forecast, now + 9 * DAY)).toEqual([]);
  });

  test('takes "now" from the running row after an hour, and has none once it runs out', () => {
    const observed = { ...forecast, current: { ...forecast.current, tempC: 99 } };
    expect(currentAt(observed, now + HOUR).tempC).toBe(99);
    expect(currentAt(observed, now + 5 * HOUR).tempC).toBe(19);
    expect(currentAt(observed, now + 9 * DAY)).toBeUndefined();
  });

  test('is stale after 30 minutes, or at midnight', () => {
    expect([30, 31].map((minutes) => isStale(forecast, now + minutes * MINUTE))).toEqual([false, true]);
    const late = Date.parse('2027-05-03T23:55+01:00');
    expect(isStale(sampleForecast({ now: late }), late + 6 * MINUTE)).toBe(true);
  });
});
