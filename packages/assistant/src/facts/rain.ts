import {
  conditionOf,
  familyOf,
  type Hour,
  isWet,
  mainWetSpell,
  type RainLikelihood,
  rainLikelihood,
  summarise,
  wetSpells,
} from '@weather/core';
import type { Fall } from '@weather/languages/assistant/concepts';
import type { Calendar } from '../spans/calendar';
import { hoursOf, type Span } from '../spans/span';
import { chartOf } from './charts';
import { type Answer, type Fact, type Figure, figure, onDays, present } from './fact';
import { fallIn, isSnowy } from './fall';

/** How wet a span is. Asked about rain, it tells of whatever falls; asked about snow, of snow alone. */
export interface Wetness {
  what: Fall;
  likelihood: RainLikelihood;
  chance: Figure | undefined;
  amount: Figure | undefined;
  rows: Hour[];
}

const withSnowOnly = (row: Hour): Hour =>
  isSnowy(row) ? row : { ...row, precipProb: row.precipProb && 0, precipMm: 0 };

export function wetnessOf(asked: Fall, span: Span): Wetness {
  const isSnowyDay = familyOf(span.figures.weatherCode) === 'snow';
  const what = asked === 'snow' || isSnowyDay ? 'snow' : fallIn(span.rows);
  const rows = asked === 'snow' ? span.rows.map(withSnowOnly) : span.rows;
  if (asked === 'snow' && !isSnowyDay && !rows.some(isSnowy))
    return { what, likelihood: 'unlikely', chance: undefined, amount: undefined, rows };

  const { precipProbMax, precipMm, snowCm } = asked === 'snow' && rows.length > 0 ? summarise(rows) : span.figures;
  const depth = what === 'snow' ? snowCm : precipMm;
  return {
    what,
    likelihood: rainLikelihood(precipProbMax, precipMm),
    chance: figure('percent', precipProbMax || null),
    amount: figure(what, depth || null),
    rows,
  };
}

/** The hours of the main spell, unless it fills the span. */
export function mainHours({ rows }: Wetness, calendar: Calendar) {
  const spell = mainWetSpell(rows) ?? [];
  return spell.length < rows.length ? hoursOf(spell, calendar) : undefined;
}

function daysFact(asked: Fall, what: Fall, span: Span, days: Span[]): Fact | undefined {
  const datesThatAre = (likelihood: RainLikelihood) => {
    const dates = days.filter((day) => wetnessOf(asked, day).likelihood === likelihood).flatMap((day) => day.dates);
    return dates.length > 0 ? onDays(...dates) : undefined;
  };
  const [likely, possible] = [datesThatAre('likely'), datesThatAre('possible')];
  return (likely ?? possible) && { say: 'fallDays', what, when: span.name, likely, possible };
}

/** Whether it will rain or snow, in one sentence. */
export function fallFact(asked: Fall, span: Span, calendar: Calendar): Fact {
  const wetness = wetnessOf(asked, span);
  const { what, likelihood, chance, amount } = wetness;
  const when = span.name;
  const dry: Fact = { say: 'noFall', what: asked, when, chance };
  if (span.days)
    return daysFact(asked, what, span, span.days) ?? (likelihood === 'unknown' ? { say: 'missing', when } : dry);
  if (likelihood === 'unknown') return { say: 'missing', when };
  if (!isWet(likelihood)) return dry;
  const isInstant = span.shape === 'now' || span.shape === 'point';
  return {
    say: 'fall',
    what,
    isLikely: likelihood === 'likely',
    when,
    chance,
    hours: mainHours(wetness, calendar),
    amount: isInstant ? undefined : amount,
  };
}

export const tellsOfFall = ({ say }: Fact) => say === 'fall' || say === 'fallDays';

export function fallChart(asked: Fall, span: Span, calendar: Calendar) {
  const wetTimes = new Set(
    (span.days ?? [span]).flatMap((part) => wetSpells(wetnessOf(asked, part).rows).flat()).map((row) => row.time),
  );
  const marked = span.rows.filter((row) => wetTimes.has(row.time));
  return marked.length > 0
    ? chartOf(span.figures.precipProbMax === null ? 'precipMm' : 'precipProb', span, calendar, marked)
    : undefined;
}

export function whetherItFalls(asked: Fall, span: Span, calendar: Calendar): Answer {
  const fact = fallFact(asked, span, calendar);
  const rainInstead =
    asked === 'snow' && !tellsOfFall(fact) ? [fallFact('rain', span, calendar)].filter(tellsOfFall) : [];
  // A span that is named by its days would name them twice.
  const apart = span.name.as === 'days' ? span.days?.map((day) => fallFact(asked, day, calendar)) : undefined;
  return { facts: apart ?? [fact], extras: rainInstead, chart: fallChart(asked, span, calendar) };
}

/** The usual limits, in millimetres an hour. */
const HEAVY_RATE = 7.6;
const MODERATE_RATE = 2.5;

/** Never lighter than an hour's symbol says. */
function strengthOf(rows: Hour[]) {
  const rate = Math.max(...rows.map((row) => (row.precipMm ?? 0) / row.hours));
  const conditions = rows.map((row) => conditionOf(row.weatherCode));
  if (rate >= HEAVY_RATE || conditions.some((condition) => condition.startsWith('heavy'))) return 'heavy';
  return rate >= MODERATE_RATE || conditions.includes('rain') ? 'moderate' : 'light';
}

export function howMuchFalls(asked: Fall, span: Span, calendar: Calendar): Answer {
  const { what, amount } = wetnessOf(asked, span);
  const fact = fallFact(asked, span, calendar);
  if (!amount || !tellsOfFall(fact)) return whetherItFalls(asked, span, calendar);
  return {
    verdict: what === 'rain' && !span.days ? { say: 'rainStrength', strength: strengthOf(span.rows) } : undefined,
    facts: [{ say: 'amount', what, when: span.name, amount }],
    extras: fact.say === 'fall' ? present<Fact>(!fact.isLikely && { ...fact, amount: undefined }) : [fact],
    chart: chartOf(
      'precipMm',
      span,
      calendar,
      span.rows.filter((row) => row.precipMm),
    ),
  };
}
