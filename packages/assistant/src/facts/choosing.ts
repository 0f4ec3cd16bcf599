import { type ChatChart, degreesIn, importanceOf, startOf, type Units } from '@weather/core';
import type { Quality, Subject } from '@weather/languages/assistant/concepts';
import { isActivity } from '../question/matter';
import { pointSpan, type Span } from '../spans/span';
import { suitabilityOf } from './activities';
import { cloudCoverOf, skyFact, windFact } from './atmosphere';
import { chartOf } from './charts';
import { type Answer, type Fact, factsOr, names, note } from './fact';
import { overviewFact } from './overview';
import { fallFact, tellsOfFall } from './rain';
import type { Scene } from './scene';
import { temperatureFact, typicalOf } from './temperature';

/** A span at a place. */
export interface Side {
  span: Span;
  scene: Scene;
}

interface Scale {
  /** The quality at its top, and at its bottom. */
  ends: [Quality, Quality];
  valueOf(side: Side, subject: Subject): number | null;
  /** A smaller difference is not worth naming a winner for. */
  least: number;
  factOf(side: Side): Fact | undefined;
  measure?: ChatChart['measure'];
}

const warmthOf = ({ span }: Side) => (span.shape === 'day' ? span.figures.maxC : typicalOf(span));

const SCALES = {
  warmth: {
    ends: ['warm', 'cold'],
    valueOf: warmthOf,
    least: 0,
    factOf: ({ span }) => temperatureFact(span),
    measure: 'tempC',
  },
  wetness: {
    ends: ['wet', 'dry'],
    valueOf: ({ span: { figures } }) =>
      (figures.precipMm ?? figures.precipProbMax) === null
        ? null
        : (figures.precipMm ?? 0) + (figures.precipProbMax ?? 0) / 100,
    least: 0.15,
    factOf: ({ span, scene }) => fallFact('rain', span, scene.calendar),
    measure: 'precipMm',
  },
  wind: {
    ends: ['windy', 'calm'],
    valueOf: ({ span }) => span.figures.windMaxKmh,
    least: 2,
    factOf: ({ span }) => windFact(span),
    measure: 'windKmh',
  },
  cloud: {
    ends: ['cloudy', 'sunny'],
    valueOf: ({ span }) => cloudCoverOf(span) ?? importanceOf(span.figures.weatherCode) * 20,
    least: 8,
    factOf: ({ span, scene }) => skyFact(span, scene.calendar),
  },
  fineness: {
    ends: ['fine', 'wet'],
    valueOf: ({ span, scene }, subject) => suitabilityOf(isActivity(subject) ? subject : 'outdoors', span, scene),
    least: 0.5,
    factOf: ({ span }) => overviewFact(span),
  },
} satisfies Record<string, Scale>;

const TOP = 0;
const BOTTOM = 1;
const PLACINGS: Partial<Record<Subject, [Scale, typeof TOP | typeof BOTTOM]>> = {
  temperature: [SCALES.warmth, TOP],
  high: [SCALES.warmth, TOP],
  hot: [SCALES.warmth, TOP],
  cold: [SCALES.warmth, BOTTOM],
  rain: [SCALES.wetness, TOP],
  dry: [SCALES.wetness, BOTTOM],
  wind: [SCALES.wind, TOP],
  gusts: [SCALES.wind, TOP],
  calm: [SCALES.wind, BOTTOM],
  cloud: [SCALES.cloud, TOP],
  sun: [SCALES.cloud, BOTTOM],
  weather: [SCALES.fineness, TOP],
};

export const isComparable = (subject: Subject) => subject in PLACINGS || isActivity(subject);

/** Sorts sides from the one that has most of what was asked for. The worst weather is the wettest. */
function rank(subject: Subject, isReversed: boolean, sides: Side[]) {
  const isWorst = isReversed && (subject === 'weather' || isActivity(subject));
  const [scale, end] = PLACINGS[isWorst ? 'rain' : subject] ?? [SCALES.fineness as Scale, TOP];
  const isFromTop = (end === TOP) !== (isReversed && !isWorst);
  const ranked = sides
    .flatMap((side) => {
      const value = scale.valueOf(side, subject);
      return value === null ? [] : [{ ...side, value }];
    })
    .sort((a, b) => (isFromTop ? b.value - a.value : a.value - b.value));
  return { scale, quality: scale.ends[isFromTop ? TOP : BOTTOM], ranked };
}

/** The warmest, wettest or windiest day of several, or hour of one. */
export function answerExtreme(subject: Subject, isReversed: boolean, { span, scene }: Side): Answer {
  const { calendar } = scene;
  const isAboutSky = subject === 'sun' || subject === 'cloud';
  const hours = () =>
    span.rows
      .filter((row) => row.isDay || !isAboutSky || !span.figures.isDay)
      .map((row) => pointSpan(calendar, startOf(row)));
  const { scale, quality, ranked } = rank(
    subject,
    isReversed,
    (span.days ?? hours()).map((part) => ({ span: part, scene })),
  );
  const [winner] = ranked;
  if (!winner) return { facts: factsOr(undefined, span.name) };

  const overall = scale === SCALES.wetness ? fallFact('rain', span, calendar) : undefined;
  if (overall && !tellsOfFall(overall)) return { facts: [overall] };
  const { name } = winner.span;
  const best = name.as === 'dayAndHours' && span.shape === 'day' ? name.hours : name;
  return {
    facts: [
      { say: 'extreme', quality, when: span.days && span.name.as === 'dayAndHours' ? span.name.day : span.name, best },
      ...factsOr(scale.factOf({ span: { ...winner.span, name: best }, scene }), best),
    ],
    chart: scale.measure && chartOf(scale.measure, span, calendar, winner.span.rows),
  };
}

/** Which of several days or places has more of something, and one fact for each side. */
export function compare(subject: Subject, isReversed: boolean, sides: Side[], units: Units) {
  const { scale, quality, ranked } = rank(subject, isReversed, sides);
  const factOf = (side: Side) => factsOr(scale.factOf(side), side.span.name);
  const [winner, second] = ranked;
  if (!winner || !second) return { verdict: [], factOf };

  const isWarmth = scale === SCALES.warmth;
  const isTie = isWarmth
    ? degreesIn(units, winner.value) === degreesIn(units, second.value)
    : Math.abs(winner.value - second.value) < scale.least;
  if (isTie) return { verdict: [note('same')], factOf };
  const gap =
    isWarmth && sides.length === 2 ? ({ as: 'gap', from: winner.value, to: second.value } as const) : undefined;
  // "Warmer tomorrow?" is answered about tomorrow, whichever way it goes.
  const turnsRound = sides.length === 2 && winner.span !== sides[0]?.span && scale !== SCALES.fineness;
  const { span, scene } = turnsRound ? second : winner;
  const told = turnsRound ? (scale.ends.find((end) => end !== quality) as Quality) : quality;
  const verdict: Fact =
    winner.scene === second.scene
      ? { say: 'moreThen', quality: told, when: span.name, gap }
      : { say: 'moreThere', quality: told, place: names(scene.place.name), gap };
  return { verdict: [verdict], factOf };
}
