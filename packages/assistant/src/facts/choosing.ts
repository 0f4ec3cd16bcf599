import { degreesIn, startOf, type Units } from '@weather/core';
import type { KindOfDay, Subject } from '@weather/languages/assistant/concepts';
import { pointSpan, type Span } from '../spans/span';
import { isClear } from './atmosphere';
import { chartOf } from './charts';
import { type Answer, type Fact, factsOr, names, onDays } from './fact';
import { fallFact, tellsOfFall, wetnessOf } from './rain';
import { rank, SCALES } from './scales';
import type { Side } from './scene';
import { feelOf } from './temperature';

const KINDS_OF_DAY: Record<KindOfDay, (day: Span) => boolean> = {
  sunny: ({ figures }) => figures.isDay && isClear(figures.weatherCode),
  dry: (day) => wetnessOf('rain', day).likelihood === 'unlikely',
  warm: ({ figures }) => ['warm', 'hot'].includes(feelOf(figures.maxC ?? 0)),
};

/** Every such day of a span, and so the next one first. */
export function answerDaysThatAre(kind: KindOfDay, { name: when, days = [] }: Span): Answer {
  const dates = days.filter(KINDS_OF_DAY[kind]).flatMap((day) => day.dates);
  return {
    facts: [
      {
        say: 'daysThatAre',
        kind,
        isFound: dates.length > 0,
        when: dates.length > 0 && dates.length < days.length ? onDays(...dates) : when,
      },
    ],
  };
}

/** The warmest, wettest or windiest day of several, or hour of one. */
export function answerExtreme(subject: Subject, isReversed: boolean, { span, scene }: Side): Answer {
  const { calendar } = scene;
  const needsDaylight = (subject === 'sun' || subject === 'cloud') && span.figures.isDay;
  const hours = () =>
    span.rows.filter((row) => row.isDay || !needsDaylight).map((row) => pointSpan(calendar, startOf(row)));
  const { scale, quality, ranked } = rank(
    subject,
    isReversed,
    (span.days ?? hours()).map((part) => ({ span: part, scene })),
  );
  const [winner] = ranked;
  const overall = scale === SCALES.wetness ? fallFact('rain', span, calendar) : undefined;
  if (!winner || (overall && !tellsOfFall(overall))) return { facts: factsOr(overall, span.name) };

  const { name } = winner.span;
  const best = name.as === 'dayAndHours' && span.shape === 'day' ? name.hours : name;
  const when = span.days && span.name.as === 'dayAndHours' ? span.name.day : span.name;
  return {
    facts: [{ say: 'extreme', quality, when, best, figure: winner.figure }],
    chart: scale.measure && chartOf(scale.measure, span, calendar, winner.span.rows),
  };
}

/** Which of several days or places has more of something, with its figure and the runner-up's. */
export function compare(
  subject: Subject,
  isReversed: boolean,
  sides: Side[],
  units: Units,
): { fact: Fact; winner: Side } | undefined {
  const { scale, quality, opposite, ranked } = rank(subject, isReversed, sides);
  const [winner, second] = ranked;
  if (!winner || !second) return undefined;

  // "Warmer tomorrow?" is answered about tomorrow, whichever way it goes.
  const turnsRound = sides.length === 2 && winner.span !== sides[0]?.span && scale !== SCALES.fineness;
  const [told, other] = turnsRound ? [second, winner] : [winner, second];
  const isWarmth = scale === SCALES.warmth;
  const isTie = isWarmth
    ? degreesIn(units, winner.score) === degreesIn(units, second.score)
    : Math.abs(winner.score - second.score) < scale.least;
  const values = {
    quality: isTie ? undefined : [quality, opposite][Number(turnsRound)],
    gap: isWarmth && !isTie ? ({ as: 'gap', from: winner.score, to: second.score } as const) : undefined,
    when: told.span.name,
    figure: told.figure,
    otherFigure: other.figure,
  };
  const fact: Fact =
    told.scene === other.scene
      ? { say: 'compareTimes', ...values, other: other.span.name }
      : { say: 'comparePlaces', ...values, place: names(told.scene.place.name), other: names(other.scene.place.name) };
  return { fact, winner };
}
