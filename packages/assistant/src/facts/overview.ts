import { conditionOf, familyOf, isWet } from '@weather/core';
import { dayAhead } from '../question/time/when';
import type { Calendar } from '../spans/calendar';
import { resolve } from '../spans/resolve';
import { daySpan, type Span } from '../spans/span';
import { skyOf } from './atmosphere';
import { chartOf } from './charts';
import { type Answer, type Fact, factsOr, figure, present, temperatures } from './fact';
import { fallChart, fallFact, tellsOfFall, wetnessOf } from './rain';
import { highLowFact, notableFeelsLike, temperatureFact } from './temperature';
import { hazardFact } from './warnings';
import { breezeOf } from './wind';

/** Up to so many days are told one by one. */
const FEW_DAYS = 2;
export const toldApart = (span: Span) => (span.days && span.days.length <= FEW_DAYS ? span.days : [span]);

function briefWind({ figures: { beaufort } }: Span) {
  if (beaufort === null) return {};
  return { breeze: breezeOf(beaufort), force: figure('whole', beaufort) };
}

/** Sky, temperature and wind in one breath. After a sentence on the rain, a sky of plain rain is not said again. */
export function conditionsFact(span: Span, followsRain = false): Fact | undefined {
  if (span.days) return temperatureFact(span);
  const { minC, maxC, weatherCode } = span.figures;
  const temperature = temperatures(minC, maxC);
  if (!temperature) return undefined;
  if (span.shape === 'now')
    return { say: 'now', sky: skyOf(span), temperature, feelsLike: notableFeelsLike(span), ...briefWind(span) };
  const isDry = wetnessOf('rain', span).likelihood === 'unlikely' && familyOf(weatherCode) === 'sky';
  const sky = followsRain && isPlainFall(weatherCode) ? undefined : skyOf(span);
  return { say: 'conditions', when: span.name, sky, isDry, temperature, ...briefWind(span) };
}

const isPlainFall = (code: number | null) =>
  ['drizzle', 'lightRain', 'showers', 'rain', 'lightSnow', 'snowShowers', 'snow'].includes(conditionOf(code));

/** The day that "now" lies in, or else the span itself. */
export const widened = (span: Span, calendar: Calendar) =>
  span.shape === 'now' && calendar.days[0] ? daySpan(calendar, calendar.days[0]) : span;

/** The morning, afternoon and evening of a day, as far as they are still ahead. */
export function partsOf({ dates: [date] }: Span, calendar: Calendar) {
  const days = dayAhead(calendar.days.findIndex((day) => day.date === date));
  return (['morning', 'afternoon', 'evening'] as const).flatMap((part) => {
    const span = resolve({ days, part }, calendar);
    return span && span.rows.length > 0 ? [{ part, span }] : [];
  });
}

export function answerByHour(span: Span, calendar: Calendar): Answer {
  const day = widened(span, calendar);
  const facts = present(...partsOf(day, calendar).map((part) => conditionsFact(part.span)));
  if (day.shape !== 'day' || facts.length === 0) return answerWeather(span, calendar);
  return { facts, chart: fallChart('rain', day, calendar) ?? chartOf('tempC', day, calendar) };
}

/** The weather in general, led by the rain where that is what the day is known by. */
export function answerWeather(span: Span, calendar: Calendar): Answer {
  const whole = widened(span, calendar);
  const told = toldApart(span);
  const wetDays = whole.days?.filter((day) => isWet(wetnessOf('rain', day).likelihood));
  const fall = fallFact('rain', (wetDays?.length === 1 && wetDays[0]) || whole, calendar);
  const leadsWithFall = span === whole && !span.days && tellsOfFall(fall) && isPlainFall(span.figures.weatherCode);
  const showsThunder = told.some(({ days, figures }) => !days && familyOf(figures.weatherCode) === 'thunder');
  const skiesTellIt =
    told.length > 1 &&
    told.every((day) => isPlainFall(day.figures.weatherCode) || wetnessOf('rain', day).likelihood === 'unlikely');
  const isFallNews = (tellsOfFall(fall) && !skiesTellIt) || (fall.say === 'noFall' && told[0]?.days);
  return {
    facts: present(
      leadsWithFall && fall,
      ...told.flatMap((part) => factsOr(conditionsFact(part, leadsWithFall), part.name)),
      hazardFact(whole, showsThunder ? 'thunder' : undefined),
    ),
    extras: present(whole !== span && highLowFact(whole), !leadsWithFall && isFallNews && fall),
    chart: span.days && chartOf('tempC', span, calendar),
  };
}
