import { dateOf, endOf, isFalling, rainLikelihood, rainSoon, startOf, summarise } from '@weather/core';
import type { Fall } from '@weather/languages/assistant/concepts';
import { localTimeAt } from '../spans/calendar';
import type { Span } from '../spans/span';
import { nowcastChart } from './charts';
import { type Answer, atMoment, type Fact, present } from './fact';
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

/** When the span's first wet spell starts and stops. What was asked for comes first. */
export function whenItFalls(asked: Fall, span: Span, scene: Scene, wantsEnd: boolean): Answer {
  const { calendar } = scene;
  const soon = span.from <= calendar.now ? fallingSoon(asked, scene) : undefined;
  if (soon?.facts[0]?.say === (wantsEnd ? 'stops' : 'starts')) return soon;

  const { rows } = wetnessOf(asked, span);
  const [spell = []] = dampSpells(rows);
  const [first] = spell;
  const last = spell.at(-1);
  if (!first || !last || rows.length === 1) return whetherItFalls(asked, span, calendar);

  const what = asked === 'snow' ? asked : fallIn(spell);
  const { precipProbMax, precipMm } = summarise(spell);
  const isLikely = rainLikelihood(precipProbMax, precipMm) === 'likely';
  const isUnderWay = startOf(first) <= calendar.now;
  const isFallingNow = isUnderWay && isFalling(calendar.current?.weatherCode ?? null);
  const start: Fact = isUnderWay
    ? { say: 'fall', what, isLikely, when: { as: 'now' } }
    : { say: 'starts', what, isLikely, when: atMoment(first.time) };
  const ends = localTimeAt(calendar, endOf(last));
  const end: Fact =
    last === rows.at(-1)
      ? { say: 'continues', what, when: span.name }
      : {
          say: 'stops',
          what,
          when: !isUnderWay && dateOf(ends) === dateOf(first.time) ? { as: 'at', time: ends } : atMoment(ends),
        };
  const isDryNow = wantsEnd && !isUnderWay && span.from <= calendar.now;
  const facts = present<Fact>(
    isDryNow && { say: 'fallNow', what, isFalling: false },
    isFallingNow ? { say: 'fallNow', what, isFalling: true } : start,
    (end.say === 'stops' || first === rows[0]) && end,
  );
  const day = span.days?.find((candidate) => candidate.rows.some((row) => row.time === first.time));
  return { facts: wantsEnd && isUnderWay ? facts.slice(-1) : facts, chart: fallChart(asked, day ?? span, calendar) };
}

export function whetherItFallsNow(asked: Fall, span: Span): Fact {
  const isSnowing = span.rows.some(isSnowy);
  const falls = isFalling(span.figures.weatherCode) && (asked === 'rain' || isSnowing);
  return { say: 'fallNow', what: falls && isSnowing ? 'snow' : asked, isFalling: falls };
}
