import {
  dateOf,
  endOf,
  HOUR,
  type Hour,
  isFalling,
  type LocalTime,
  rainLikelihood,
  rainSoon,
  rowsAhead,
  startOf,
  summarise,
} from '@weather/core';
import type { Fall } from '@weather/languages/assistant/concepts';
import { type Calendar, localTimeAt } from '../spans/calendar';
import { daySpan, hoursOf, pointSpan, type Span } from '../spans/span';
import { nowcastChart } from './charts';
import { type Answer, atMoment, type Fact, figure, present, type TimeName } from './fact';
import { dampSpells, fallIn, isSnowy } from './fall';
import { fallChart, wetnessOf, whetherItFalls } from './rain';
import type { Scene } from './scene';

const NOWCAST_HOURS = 2;

/** The next two hours by the quarter, where the provider has them. */
export function fallingSoon(asked: Fall, { nowcast, calendar }: Scene): Answer | undefined {
  const soon = nowcast && rainSoon(nowcast, calendar.now);
  if (!soon || (asked === 'snow' && !soon.snow)) return undefined;
  const what = soon.snow ? 'snow' : 'rain';
  const throughout = { as: 'nextHours', count: NOWCAST_HOURS } as const;
  if (soon.change === 'dry') return { facts: [{ say: 'noFall', what, when: throughout }] };

  const chart = nowcastChart(soon);
  if (!('inMinutes' in soon)) return { facts: [{ say: 'continues', what, when: throughout }], chart };
  const when = { as: 'inMinutes', count: soon.inMinutes } as const;
  return {
    facts: [soon.change === 'starts' ? { say: 'starts', what, isLikely: true, when } : { say: 'stops', what, when }],
    chart,
  };
}

/** The span's first wet spell, which may go on past its end. */
function firstSpell(asked: Fall, span: Span, { hourly }: Calendar): Hour[] {
  const spellsIn = (rows: Hour[]) => dampSpells(wetnessOf(asked, { ...span, rows }).rows);
  const [spell = []] = spellsIn(span.rows);
  const last = spell.at(-1);
  if (!last || last.time !== span.rows.at(-1)?.time) return spell;
  const [rest = []] = spellsIn(rowsAhead(hourly, endOf(last)));
  return rest[0] && startOf(rest[0]) === endOf(last) ? [...spell, ...rest] : spell;
}

/** When the span's first wet spell starts and stops. What was asked for comes first. */
export function whenItFalls(asked: Fall, span: Span, scene: Scene, wantsEnd: boolean): Answer {
  const { calendar } = scene;
  const soon = span.from <= calendar.now ? fallingSoon(asked, scene) : undefined;
  if (soon?.facts[0]?.say === (wantsEnd ? 'stops' : 'starts')) return soon;

  const spell = firstSpell(asked, span, calendar);
  const [first] = spell;
  const last = spell.at(-1);
  if (!first || !last || span.rows.length === 1) return whetherItFalls(asked, span, calendar);

  const day = span.days?.find((candidate) => candidate.rows.some((row) => row.time === first.time));
  const chart = fallChart(asked, day ?? span, calendar);
  const what = asked === 'snow' ? asked : fallIn(spell);
  const { precipProbMax, precipMm } = summarise(spell);
  const isLikely = rainLikelihood(precipProbMax, precipMm) === 'likely';
  const ends = last.time === calendar.hourly.at(-1)?.time ? undefined : localTimeAt(calendar, endOf(last));

  if (startOf(first) <= calendar.now) {
    const end: Fact = ends ? { say: 'stops', what, when: atMoment(ends) } : { say: 'continues', what, when: span.name };
    const start: Fact = isFalling(calendar.current?.weatherCode ?? null)
      ? { say: 'fallNow', what, isFalling: true }
      : { say: 'fall', what, isLikely, when: { as: 'now' } };
    return { facts: wantsEnd ? [end] : [start, end], chart };
  }
  const otherEnd = (time: LocalTime): TimeName =>
    dateOf(ends ?? '') === dateOf(first.time) ? { as: 'at', time } : atMoment(time);
  if (wantsEnd && ends && isLikely)
    return {
      facts: [{ say: 'stops', what, when: atMoment(ends), starts: otherEnd(first.time) }],
      chart,
      chosen: pointSpan(calendar, endOf(last)),
    };
  const isDryNow = wantsEnd && span.from <= calendar.now;
  const start: Fact = {
    say: 'starts',
    what,
    isLikely,
    when: atMoment(first.time),
    stops: ends ? otherEnd(ends) : undefined,
  };
  return {
    facts: present<Fact>(isDryNow && { say: 'fallNow', what, isFalling: false }, start),
    chart,
    chosen: pointSpan(calendar, startOf(first)),
  };
}

/** A dry afternoon is little use to know of if the rain starts as it ends. */
export function fallJustAfter(asked: Fall, { shape, to, dates }: Span, calendar: Calendar): Fact | undefined {
  const day = (shape === 'hours' || shape === 'point') && calendar.days.find(({ date }) => date === dates[0]);
  if (!day) return undefined;
  const isJustAfter = (row: Hour) => startOf(row) >= to && startOf(row) < to + HOUR;
  const spell = dampSpells(wetnessOf(asked, daySpan(calendar, day)).rows).find(
    ([first]) => first && isJustAfter(first),
  );
  const hours = spell && hoursOf(spell, calendar);
  if (!spell || !hours) return undefined;
  const { precipProbMax, precipMm } = summarise(spell);
  const isLikely = rainLikelihood(precipProbMax, precipMm) === 'likely';
  return { say: 'fall', what: fallIn(spell), isLikely, when: hours, chance: figure('percent', precipProbMax) };
}

export function whetherItFallsNow(asked: Fall, span: Span): Fact {
  const isSnowing = span.rows.some(isSnowy);
  const falls = isFalling(span.figures.weatherCode) && (asked === 'rain' || isSnowing);
  return { say: 'fallNow', what: falls && isSnowing ? 'snow' : asked, isFalling: falls };
}
