import { conditionOf, isFalling, mean, spellsOf } from '@weather/core';
import type { Calendar } from '../spans/calendar';
import { hoursOf, longest, type Span } from '../spans/span';
import { atMoment, type Fact, type Figure, figure } from './fact';

export const OVERCAST_PERCENT = 80;
const DRY_AIR_PERCENT = 35;
const HUMID_AIR_PERCENT = 70;

export const isClear = (code: number | null) => ['clear', 'mainlyClear'].includes(conditionOf(code));

export const skyOf = ({ figures }: Span): Figure => ({ as: 'sky', code: figures.weatherCode, isDay: figures.isDay });

export function humidityFact({ name: when, shape, figures: { humidityMean } }: Span): Fact | undefined {
  if (humidityMean === null) return undefined;
  const upper = humidityMean >= HUMID_AIR_PERCENT ? 'high' : 'moderate';
  return {
    say: 'humidity',
    when,
    isNow: shape === 'now',
    percent: figure('percent', humidityMean),
    level: humidityMean < DRY_AIR_PERCENT ? 'low' : upper,
  };
}

export function uvFact({ name: when, rows, figures: { uvMax } }: Span): Fact | undefined {
  return uvMax === null
    ? undefined
    : { say: 'uv', when, isPeak: rows.length !== 1, index: figure('whole', uvMax), band: figure('uvBand', uvMax) };
}

/** Over the hours that gave the span its symbol. */
export const cloudCoverOf = ({ rows, figures }: Span) =>
  mean(figures.isDay ? rows.filter((row) => row.isDay) : rows, (row) => row.cloudCover);

/** From so much cloud on, the sky is mainly clear, partly cloudy and overcast: weather codes 1, 2 and 3. */
const COVER_STEPS = [20, 50, OVERCAST_PERCENT];

/** A day's symbol shows its rain, but two wet hours are not what its sky looks like. */
export function prevailingCode(span: Span): number | null {
  const cover = cloudCoverOf(span);
  const isMostlyFine = span.rows.filter((row) => isFalling(row.weatherCode)).length * 2 < span.rows.length;
  if (!isFalling(span.figures.weatherCode) || !isMostlyFine || cover === null) return span.figures.weatherCode;
  return COVER_STEPS.filter((step) => cover >= step).length;
}

export function skyFact(span: Span, calendar: Calendar): Fact | undefined {
  const { isDay } = span.figures;
  const weatherCode = prevailingCode(span);
  if (weatherCode === null) return undefined;
  const clearest = longest(spellsOf(span.rows, (row) => row.isDay === isDay && isClear(row.weatherCode)));
  const hours = isClear(weatherCode) ? undefined : hoursOf(clearest, calendar);
  return {
    say: 'sky',
    when: span.name,
    sky: { as: 'sky', code: weatherCode, isDay },
    cover: figure('percent', cloudCoverOf(span)),
    hours,
  };
}

/** Estimated from the cloud cover, since not every provider gives it. `undefined` if there is next to none. */
export function sunHoursFact({ name, rows, shape, from }: Span, { now }: Calendar): Fact | undefined {
  const hours = rows
    .filter(({ isDay, cloudCover }) => isDay && (cloudCover ?? 100) < OVERCAST_PERCENT)
    .reduce((sum, row) => sum + row.hours * (1 - (row.cloudCover ?? 0) / 100), 0);
  const when: Figure = shape === 'day' && from <= now ? { as: 'restOfToday' } : name;
  return hours < 1 ? undefined : { say: 'sunHours', when, length: figure('minutes', Math.round(hours) * 60) };
}

/** When the sky first clears. `undefined` if it is clear from the start. */
export function clearsFact({ name, rows, figures }: Span): Fact | undefined {
  const clear = rows.find((row) => isClear(row.weatherCode) && (row.isDay || !figures.isDay || row === rows[0]));
  return clear === rows[0]
    ? undefined
    : { say: 'clears', isClearing: !!clear, when: clear ? atMoment(clear.time) : name };
}
