import { type ChatChart, importanceOf } from '@weather/core';
import type { Quality, Subject } from '@weather/languages/assistant/concepts';
import { isActivity } from '../question/subjects';
import type { Span } from '../spans/span';
import { suitabilityOf } from './activities';
import { cloudCoverOf, prevailingCode } from './atmosphere';
import { type Figure, figure } from './fact';
import type { Side } from './scene';
import { typicalOf } from './temperature';

/** What spans are ranked by. */
interface Scale {
  /** The quality at its top, and at its bottom. */
  ends: [Quality, Quality];
  scoreOf(side: Side, subject: Subject): number | null;
  /** A smaller difference is not worth naming a winner for. */
  least: number;
  /** From this difference on, the weather has turned. */
  notable: number;
  figureOf(span: Span): Figure | undefined;
  measure?: ChatChart['measure'];
}

const warmthOf = (span: Span) => (span.shape === 'day' ? span.figures.maxC : typicalOf(span));

/** "sunny and 21°" */
function briefOf(span: Span): Figure | undefined {
  const celsius = warmthOf(span);
  return celsius === null
    ? undefined
    : {
        as: 'brief',
        code: span.days ? prevailingCode(span) : span.figures.weatherCode,
        isDay: span.figures.isDay,
        celsius,
      };
}

/** The chance only parts spans with the same amount. */
function wetnessScore({ span: { figures } }: Side): number | null {
  return figures.precipMm === null ? null : figures.precipMm + (figures.precipProbMax ?? 0) / 1000;
}

const windScale = (key: 'windMaxKmh' | 'gustMaxKmh'): Scale => ({
  ends: ['windy', 'calm'],
  scoreOf: ({ span }) => span.figures[key],
  least: 4,
  notable: 10,
  figureOf: ({ figures }) => figure('speed', figures[key]),
  measure: 'windKmh',
});

export const SCALES = {
  warmth: {
    ends: ['warm', 'cold'],
    scoreOf: ({ span }) => warmthOf(span),
    least: 0,
    notable: 2,
    figureOf: (span) => figure('temperature', warmthOf(span)),
    measure: 'tempC',
  },
  wetness: {
    ends: ['wet', 'dry'],
    scoreOf: wetnessScore,
    least: 0.5,
    notable: 0.5,
    figureOf: ({ figures }) => figure('rain', figures.precipMm),
    measure: 'precipMm',
  },
  wind: windScale('windMaxKmh'),
  gusts: windScale('gustMaxKmh'),
  cloud: {
    ends: ['cloudy', 'sunny'],
    scoreOf: ({ span }) => cloudCoverOf(span) ?? importanceOf(span.figures.weatherCode) * 20,
    least: 15,
    notable: 25,
    figureOf: briefOf,
  },
  fineness: {
    ends: ['fine', 'wet'],
    scoreOf: ({ span, scene }, subject) => suitabilityOf(isActivity(subject) ? subject : 'outdoors', span, scene),
    least: 0.5,
    notable: 2,
    figureOf: briefOf,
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
  gusts: [SCALES.gusts, TOP],
  calm: [SCALES.wind, BOTTOM],
  cloud: [SCALES.cloud, TOP],
  sun: [SCALES.cloud, BOTTOM],
  sunHours: [SCALES.cloud, BOTTOM],
  weather: [SCALES.fineness, TOP],
};

export const isComparable = (subject: Subject) => subject in PLACINGS || isActivity(subject);

/** Sorts sides from the one that has most of what was asked for. The worst weather is the wettest. */
export function rank(subject: Subject, isReversed: boolean, sides: Side[]) {
  const isWorst = isReversed && (subject === 'weather' || isActivity(subject));
  const [scale, end] = PLACINGS[isWorst ? 'rain' : subject] ?? [SCALES.fineness as Scale, TOP];
  const isFromTop = (end === TOP) !== (isReversed && !isWorst);
  const ranked = sides
    .flatMap((side) => {
      const [score, shown] = [scale.scoreOf(side, subject), scale.figureOf(side.span)];
      return score === null || !shown ? [] : [{ ...side, score, figure: shown }];
    })
    .sort((a, b) => (isFromTop ? b.score - a.score : a.score - b.score));
  const [quality, opposite] = isFromTop ? scale.ends : [scale.ends[BOTTOM], scale.ends[TOP]];
  return { scale, quality, opposite, ranked };
}
