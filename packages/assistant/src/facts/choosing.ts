import { degreesIn, startOf, type Units } from '@weather/core';
import type { KindOfDay, Subject } from '@weather/languages/assistant/concepts';
import { pointSpan, type Span } from '../spans/span';
import { isClear } from './atmosphere';
import { chartOf } from './charts';
import { type Answer, type Fact, factsOr, names, onDays, present } from './fact';
import { conditionsFact } from './overview';
import { fallFact, tellsOfFall, wetnessOf } from './rain';
import { rank, SCALES } from './scales';
import type { Side } from './scene';
import { feelOf } from './temperature';
import { breezeOf } from './wind';

const KINDS_OF_DAY: Record<KindOfDay, (day: Span) => boolean> = {
  sunny: ({ figures }) => figures.isDay && isClear(figures.weatherCode),
  dry: (day) => wetnessOf('rain', day).likelihood === 'unlikely',
  warm: ({ figures }) => ['warm', 'hot'].includes(feelOf(figures.maxC ?? 0)),
  calm: ({ figures }) => figures.beaufort !== null && ['calm', 'light'].includes(breezeOf(figures.beaufort)),
};

/** Every such day of a span, and so the next one first. */
export function answerDaysThatAre(kind: KindOfDay, { name: when, days = [] }: Span): Answer {
  const found = days.filter(KINDS_OF_DAY[kind]);
  const dates = found.flatMap((day) => day.dates);
  return {
    chosen: found[0],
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
  const best = name.as === 'dayAndHours' && !span.days ? name.hours : name;
  const when = span.days && span.name.as === 'dayAndHours' ? span.name.day : span.name;
  return {
    facts: [{ say: 'extreme', quality, when, best, figure: winner.figure }],
    chart: scale.measure && chartOf(scale.measure, span, calendar, winner.span.rows),
    chosen: winner.span,
  };
}

/** "When does it get warmer?" gets the first day that clearly beats the span's first. */
export function answerTurn(subject: Subject, isReversed: boolean, { span, scene }: Side): Answer {
  const days = span.days ?? [];
  const { scale, quality, ranked } = rank(
    subject,
    isReversed,
    days.map((day) => ({ span: day, scene })),
  );
  const start = ranked.find((side) => side.span === days[0]);
  if (!start) return { facts: factsOr(undefined, span.name) };

  const beyond = ranked
    .slice(0, ranked.indexOf(start))
    .filter(({ score }) => Math.abs(score - start.score) >= scale.notable);
  const chosen = days.find((day) => beyond.some((side) => side.span === day));
  const { name: when, rows } = chosen ?? span;
  return {
    facts: present<Fact>({ say: 'turn', quality, isFound: !!chosen, when }, conditionsFact(chosen ?? span)),
    chart: chartOf(scale.measure ?? 'tempC', span, scene.calendar, rows),
    chosen,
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
