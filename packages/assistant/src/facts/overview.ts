import { STRONG_WIND_FORCE } from '@weather/core';
import type { Calendar } from '../spans/calendar';
import { daySpan, type Span } from '../spans/span';
import { skyOf, windFact } from './atmosphere';
import { chartOf } from './charts';
import { type Answer, type Fact, factsOr, present, temperatures } from './fact';
import { fallFact, tellsOfFall } from './rain';
import { notableFeelsLike, temperatureFact } from './temperature';
import { hazardFact } from './warnings';

/** Up to so many days are told one by one. */
export const FEW_DAYS = 2;

export function overviewFact(span: Span): Fact | undefined {
  if (span.days) return temperatureFact(span);
  const temperature = temperatures(span.figures.minC, span.figures.maxC);
  if (!temperature) return undefined;
  const sky = skyOf(span);
  return span.shape === 'now'
    ? { say: 'now', sky, temperature, feelsLike: notableFeelsLike(span) }
    : { say: 'overview', when: span.name, sky, temperature };
}

/** The day that "now" lies in, or else the span itself. */
export const widened = (span: Span, calendar: Calendar) =>
  span.shape === 'now' && calendar.days[0] ? daySpan(calendar, calendar.days[0]) : span;

/** The weather in general: sky and temperature, then whatever else stands out. */
export function answerWeather(span: Span, calendar: Calendar): Answer {
  const told = span.days && span.days.length <= FEW_DAYS ? span.days : [span];
  const whole = widened(span, calendar);
  const fall = fallFact('rain', whole, calendar);
  const wind = windFact(whole);
  const isWindy = (whole.figures.beaufort ?? 0) >= STRONG_WIND_FORCE;
  const rest = tellsOfFall(fall) || (span.days && !isWindy) ? [fall, wind] : [wind, fall];
  return {
    facts: [...told.flatMap((part) => factsOr(overviewFact(part), part.name)), ...present(hazardFact(whole))],
    extras: present(whole !== span && overviewFact(whole), ...rest).filter(({ say }) => say !== 'missing'),
    chart: span.days && chartOf('tempC', span, calendar),
  };
}
