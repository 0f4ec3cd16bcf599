import { familyOf, type Hour, hazardsIn, spellsOf } from '@weather/core';
import type { WeatherEvent } from '@weather/languages/assistant/concepts';
import type { Calendar } from '../spans/calendar';
import { hoursOf, longest, type Span } from '../spans/span';
import { type Answer, type Fact, note, onDays, present } from './fact';
import { strongWindFact, windiestOf } from './wind';

function rowsWith(what: WeatherEvent, rows: Hour[]): Hour[] {
  if (what === 'fog') return rows.filter((row) => familyOf(row.weatherCode) === what);
  const shown = (hazard: string) => hazardsIn(rows).find((found) => found.hazard === hazard)?.rows ?? [];
  if (what !== 'ice') return shown(what);
  // Roads ice over in freezing rain, and wherever it freezes.
  const frosty = shown('frost');
  return rows.filter((row) => familyOf(row.weatherCode) === what || frosty.includes(row));
}

/** Whether it happens, and on which days or, if on one alone, in which hours. */
export function answerEvent(what: WeatherEvent, span: Span, calendar: Calendar): Answer {
  const when = span.name;
  const rows = rowsWith(what, span.rows);
  if (rows.length === 0)
    return { facts: [span.rows.length > 0 ? { say: 'noEvent', what, when } : { say: 'missing', when }] };

  const days = (span.days ?? [span]).filter((day) => day.rows.some((row) => rows.includes(row)));
  const [day = span, second] = days;
  if (second)
    return { facts: [{ say: 'event', what, when: onDays(...days.flatMap(({ dates }) => dates)) }], chosen: day };
  const spell = longest(spellsOf(day.rows, (row) => rows.includes(row)));
  const mainly = rows.length < day.rows.length ? hoursOf(spell, calendar) : undefined;
  return { facts: [{ say: 'event', what, when: day.name, mainly }], chosen: day };
}

const isExpected = (fact: Fact | undefined) => fact?.say === 'event';

/** Thunder, a gale, or the strong wind that most people would call one. */
export function answerStorm(span: Span, calendar: Calendar): Answer {
  const [thunder, gale] = [answerEvent('thunder', span, calendar), answerEvent('gale', span, calendar)];
  const facts = present(...[...thunder.facts, ...gale.facts].filter(isExpected), strongWindFact(span));
  if (facts.length === 0) return answerEvent('storm', span, calendar);
  return { facts, extras: thunder.chosen ? [] : thunder.facts, chosen: thunder.chosen ?? windiestOf(span) };
}

/** No provider forecasts hail, which falls from thunderclouds. */
export function answerHail(span: Span, calendar: Calendar): Answer {
  const thunder = answerEvent('thunder', span, calendar);
  const [fact] = thunder.facts;
  if (fact?.say === 'missing') return thunder;
  return { ...thunder, facts: [note(isExpected(fact) ? 'maybeHail' : 'noHail'), ...thunder.facts] };
}
