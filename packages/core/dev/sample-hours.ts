import { dateOf, daysBetween, type Hour, hourOf, type LocalDate, type LocalTime, roundTo } from '../src';

/** A made-up week: 30 km/h today, and an 80% chance of rain tomorrow afternoon. */
const WEEK = [
  { low: 11, high: 19, sky: 2, wind: 30, from: 250, rain: { from: 18, to: 21, chance: 40, mm: 0.2, code: 80 } },
  {
    low: 10,
    high: 15,
    sky: 3,
    wind: 34,
    from: 265,
    rain: { from: 13, to: 17, chance: 80, mm: 1.5, code: 63, wind: 52 },
  },
  { low: 8, high: 14, sky: 2, wind: 24, from: 280, rain: { from: 9, to: 13, chance: 55, mm: 0.5, code: 80 } },
  { low: 7, high: 17, sky: 2, wind: 10, from: 300 },
  { low: 10, high: 21, sky: 0, wind: 8, from: 310 },
  { low: 13, high: 23, sky: 0, wind: 15, from: 330 },
  { low: 12, high: 20, sky: 2, wind: 22, from: 340, rain: { from: 15, to: 17, chance: 30, mm: 0.4, code: 95 } },
];
const CLOUD_BY_SKY = [5, 30, 60, 95];
export const SAMPLE_SUN_HOURS = { rise: 6, set: 20 };

export function sampleHour(time: LocalTime, today: LocalDate): Hour {
  const day = WEEK.at(daysBetween(today, dateOf(time)) % WEEK.length) as (typeof WEEK)[number];
  const hour = hourOf(time);
  const warmth = (1 - Math.cos(((hour - 3) / 12) * Math.PI)) / 2;
  const sunHeight = Math.max(0, 1 - Math.abs(hour - 13) / 7);
  const rain = day.rain && hour >= day.rain.from && hour < day.rain.to ? day.rain : undefined;
  const tempC = roundTo(day.low + (day.high - day.low) * warmth, 1);
  const windKmh = rain?.wind ?? day.wind;
  return {
    time,
    hours: 1,
    tempC,
    feelsLikeC: roundTo(tempC - windKmh / 15, 1),
    weatherCode: rain?.code ?? day.sky,
    isDay: hour >= SAMPLE_SUN_HOURS.rise && hour < SAMPLE_SUN_HOURS.set,
    humidity: rain ? 90 : roundTo(82 - 20 * warmth),
    windKmh,
    gustKmh: roundTo(windKmh * 1.4),
    windDirDeg: day.from,
    uvIndex: roundTo(sunHeight * (6 - day.sky * 1.5), 1),
    cloudCover: rain ? 95 : (CLOUD_BY_SKY[day.sky] ?? null),
    precipProb: rain?.chance ?? (day.rain ? 10 : 0),
    precipMm: rain?.mm ?? 0,
    snowCm: 0,
  };
}
