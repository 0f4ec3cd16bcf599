import {
  beaufortOf,
  conditionOf,
  familyOf,
  type Hour,
  hazardsIn,
  hoursIn,
  mean,
  STRONG_WIND_FORCE,
  spellsOf,
} from '@weather/core';
import type { WeatherEvent } from '@weather/languages/assistant/concepts';
import type { Calendar } from '../spans/calendar';
import { hoursOf, type Span } from '../spans/span';
import { atMoment, type Fact, type Figure, figure, onDays } from './fact';

const EASING_FORCES = 2;
const DRY_AIR_PERCENT = 35;
const HUMID_AIR_PERCENT = 70;

export const isClear = (code: number | null) => ['clear', 'mainlyClear'].includes(conditionOf(code));

export const skyOf = ({ figures }: Span): Figure => ({ as: 'sky', code: figures.weatherCode, isDay: figures.isDay });

export function windFact({ name: when, rows, figures }: Span): Fact | undefined {
  const { beaufort, windMaxKmh, windDirDeg, gustMaxKmh } = figures;
  if (beaufort === null || windMaxKmh === null) return undefined;
  return {
    say: 'wind',
    when,
    isPeak: rows.length !== 1,
    name: figure('beaufortName', beaufort),
    force: figure('whole', beaufort),
    speed: figure('speed', windMaxKmh),
    direction: beaufort > 0 ? figure('windFrom', windDirDeg) : undefined,
    gusts: (gustMaxKmh ?? 0) > windMaxKmh ? figure('speed', gustMaxKmh) : undefined,
  };
}

/** When the wind first falls well below its strength so far. */
export function windDropsFact({ rows }: Span): Fact | undefined {
  let strongest = 0;
  for (const { time, windKmh } of rows) {
    const force = beaufortOf(windKmh) ?? strongest;
    if (force <= strongest - EASING_FORCES && force < STRONG_WIND_FORCE)
      return { say: 'windDrops', when: atMoment(time), force: figure('whole', force) };
    strongest = Math.max(strongest, force);
  }
  return undefined;
}

export function gustsFact({ name: when, figures }: Span): Fact | undefined {
  const speed = figure('speed', figures.gustMaxKmh);
  return speed && { say: 'gusts', when, speed };
}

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

export const longest = (spells: Hour[][]): Hour[] =>
  spells.reduce((best, spell) => (hoursIn(spell) > hoursIn(best) ? spell : best), []);

export function skyFact(span: Span, calendar: Calendar): Fact | undefined {
  const { weatherCode, isDay } = span.figures;
  if (weatherCode === null) return undefined;
  const clearest = longest(spellsOf(span.rows, (row) => row.isDay === isDay && isClear(row.weatherCode)));
  const hours = isClear(weatherCode) ? undefined : hoursOf(clearest, calendar);
  return { say: 'sky', when: span.name, sky: skyOf(span), cover: figure('percent', cloudCoverOf(span)), hours };
}

/** When the sky first clears. `undefined` if it is clear from the start. */
export function clearsFact({ name, rows, figures }: Span): Fact | undefined {
  const clear = rows.find((row) => isClear(row.weatherCode) && (row.isDay || !figures.isDay || row === rows[0]));
  return clear === rows[0]
    ? undefined
    : { say: 'clears', isClearing: !!clear, when: clear ? atMoment(clear.time) : name };
}

function rowsWith(what: WeatherEvent, rows: Hour[]): Hour[] {
  if (what === 'fog') return rows.filter((row) => familyOf(row.weatherCode) === what);
  const shown = (hazard: string) => hazardsIn(rows).find((found) => found.hazard === hazard)?.rows ?? [];
  if (what !== 'ice') return shown(what);
  // Roads ice over in freezing rain, and wherever it freezes.
  const frosty = shown('frost');
  return rows.filter((row) => familyOf(row.weatherCode) === what || frosty.includes(row));
}

export function eventFact(what: WeatherEvent, span: Span, calendar: Calendar): Fact {
  const when = span.name;
  if (span.rows.length === 0) return { say: 'missing', when };
  const rows = rowsWith(what, span.rows);
  if (rows.length === 0) return { say: 'noEvent', what, when };
  const dates = span.days?.filter((day) => day.rows.some((row) => rows.includes(row))).flatMap((day) => day.dates);
  const hours =
    rows.length < span.rows.length
      ? hoursOf(longest(spellsOf(span.rows, (row) => rows.includes(row))), calendar)
      : undefined;
  return { say: 'event', what, when, mainly: dates ? onDays(...dates) : hours };
}
