import type { Feel } from '@weather/languages/assistant/concepts';
import type { Span } from '../spans/span';
import { type Fact, figure, temperatures } from './fact';

/** Each feel, with the temperature that it stays under. */
const FEELS: [Feel, number][] = [
  ['freezing', 0.5],
  ['cold', 10],
  ['cool', 16],
  ['mild', 21],
  ['warm', 28],
];
const NOTICEABLE_DEGREES = 3;

export const feelOf = (celsius: number): Feel => FEELS.find(([, under]) => celsius < under)?.[0] ?? 'hot';

/** A day is known by its high, and a night by its low. */
export const typicalOf = ({ figures }: Span) =>
  figures.isDay || figures.maxC === figures.minC ? figures.maxC : figures.minC;

/** Only where it differs enough to matter. */
export function notableFeelsLike({ rows, figures }: Span) {
  const differs = rows.some(
    ({ tempC, feelsLikeC }) =>
      tempC !== null && feelsLikeC !== null && Math.abs(tempC - feelsLikeC) >= NOTICEABLE_DEGREES,
  );
  return differs ? temperatures(figures.feelsMinC, figures.feelsMaxC) : undefined;
}

function daysFact({ name: when, figures }: Span, days: Span[]): Fact | undefined {
  const known = days.flatMap((day) => day.figures.maxC ?? []);
  const highs = known.length > 0 && temperatures(Math.min(...known), Math.max(...known));
  const low = figure('temperature', figures.minC);
  return highs && low ? { say: 'days', when, highs, low } : undefined;
}

export function temperatureFact(span: Span): Fact | undefined {
  if (span.days) return daysFact(span, span.days);
  const temperature = temperatures(span.figures.minC, span.figures.maxC);
  const feel = feelOf((span.shape === 'day' ? span.figures.maxC : typicalOf(span)) ?? 0);
  return (
    temperature && {
      say: 'temperature',
      when: span.name,
      isNow: span.shape === 'now',
      feel,
      temperature,
      feelsLike: notableFeelsLike(span),
    }
  );
}

export function extremeFact(say: 'high' | 'low', { name: when, figures }: Span): Fact | undefined {
  const temperature = figure('temperature', say === 'high' ? figures.maxC : figures.minC);
  return temperature && { say, when, temperature };
}

export function highLowFact({ name: when, figures }: Span): Fact | undefined {
  const [high, low] = [figure('temperature', figures.maxC), figure('temperature', figures.minC)];
  return high && low && { say: 'highLow', when, high, low };
}

export function feelsLikeFact({ name: when, shape, figures }: Span): Fact | undefined {
  const feelsLike = temperatures(figures.feelsMinC, figures.feelsMaxC);
  const temperature = temperatures(figures.minC, figures.maxC);
  return feelsLike && temperature && { say: 'feelsLike', when, isNow: shape === 'now', feelsLike, temperature };
}
