import { degreesIn, type Measures, MM_PER_INCH, type Summary, speedIn } from '@weather/core';
import type { Subject } from '@weather/languages/assistant/concepts';
import type { Threshold } from '../question/question';
import type { Span } from '../spans/span';
import { type Answer, factsOr, figure, onDays, present, type Scalar } from './fact';
import { extremeFact } from './temperature';

/** Far above any rounding, so that it gives the ratio of two units. */
const LARGE = 1e9;

interface Gauge {
  as: Scalar;
  /** The figure that is held against "above", and against "below". */
  keys: [keyof Summary, keyof Summary];
}

const TEMPERATURE: Gauge = { as: 'temperature', keys: ['maxC', 'minC'] };
const GAUGES: Partial<Record<Subject, Gauge>> = {
  temperature: TEMPERATURE,
  hot: TEMPERATURE,
  cold: TEMPERATURE,
  high: { as: 'temperature', keys: ['maxC', 'maxC'] },
  low: { as: 'temperature', keys: ['minC', 'minC'] },
  feelsLike: { as: 'temperature', keys: ['feelsMaxC', 'feelsMinC'] },
  wind: { as: 'speed', keys: ['windMaxKmh', 'windMaxKmh'] },
  beaufort: { as: 'force', keys: ['beaufort', 'beaufort'] },
  gusts: { as: 'speed', keys: ['gustMaxKmh', 'gustMaxKmh'] },
  rain: { as: 'rain', keys: ['precipMm', 'precipMm'] },
  snow: { as: 'snow', keys: ['snowCm', 'snowCm'] },
  uv: { as: 'whole', keys: ['uvMax', 'uvMax'] },
  humidity: { as: 'percent', keys: ['humidityMean', 'humidityMean'] },
};

export const celsiusOf = (degrees: number, units: Measures['units']) =>
  units === 'imperial' ? (degrees - 32) / 1.8 : degrees;

/** A number in the reader's units, in those of the snapshot. */
function inSnapshotUnits(as: Scalar, value: number, { units, windUnit }: Measures): number {
  if (as === 'temperature') return celsiusOf(value, units);
  if (as === 'speed') return (value * LARGE) / speedIn(windUnit, LARGE);
  if (units === 'metric' || (as !== 'rain' && as !== 'snow')) return value;
  return (value * MM_PER_INCH) / (as === 'snow' ? 10 : 1);
}

/** Figures are compared as they are shown, so that 20.3° is not "above 20°". */
function asShown(as: Scalar, value: number, { units, windUnit }: Measures): number {
  if (as === 'temperature') return degreesIn(units, value);
  if (as === 'speed') return speedIn(windUnit, value);
  return as === 'whole' ? Math.round(value) : value;
}

/** "Above 20 this week?" `undefined` for a subject that has no figure to hold against a number. */
export function answerThreshold(
  subject: Subject,
  { isAbove, value }: Threshold,
  span: Span,
  measures: Measures,
): Answer | undefined {
  const gauge = GAUGES[subject];
  if (!gauge) return undefined;
  const { as, keys } = gauge;
  const parts = (span.days ?? [span]).flatMap(({ dates, figures }) => {
    const reached = figures[keys[isAbove ? 0 : 1]];
    return typeof reached === 'number' ? [{ dates, reached }] : [];
  });
  if (parts.length === 0) return { facts: factsOr(undefined, span.name) };

  const limit = inSnapshotUnits(as, value, measures);
  const direction = isAbove ? 1 : -1;
  const passing = parts.filter(
    ({ reached }) => (asShown(as, reached, measures) - asShown(as, limit, measures)) * direction > 0,
  );
  const utmost = Math.max(...parts.map(({ reached }) => reached * direction)) * direction;
  const isMet = passing.length > 0;
  const when = isMet && passing.length < parts.length ? onDays(...passing.flatMap(({ dates }) => dates)) : span.name;
  // "Will it stay above 5?" is worded much like "will it get above 5?"
  const staysThere = gauge === TEMPERATURE && passing.length === parts.length && span.rows.length > 1;
  return {
    facts: [{ say: 'threshold', isAbove, isMet, when, limit: figure(as, limit), figure: figure(as, utmost) }],
    extras: present(staysThere && extremeFact(isAbove ? 'low' : 'high', span)),
  };
}
