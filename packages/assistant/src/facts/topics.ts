import { type ChatChart, HOUR, startOf } from '@weather/core';
import type { Fall, Topic, WeatherEvent } from '@weather/languages/assistant/concepts';
import type { Question } from '../question/question';
import { pointSpan, type Span } from '../spans/span';
import { airFact, pollenFact } from './air';
import {
  clearsFact,
  cloudCoverOf,
  humidityFact,
  isClear,
  OVERCAST_PERCENT,
  skyFact,
  sunHoursFact,
  uvFact,
} from './atmosphere';
import { chartOf } from './charts';
import { answerDaysThatAre, answerExtreme } from './choosing';
import { answerEvent, answerHail, answerStorm } from './events';
import { type Answer, type Fact, factsOr, note, present } from './fact';
import { needFor } from './gear';
import { answerByHour, answerWeather, toldApart, widened } from './overview';
import { fallFact, howMuchFalls, whetherItFalls } from './rain';
import { fallingSoon, fallJustAfter, whenItFalls, whetherItFallsNow } from './rain-timing';
import { forceFact } from './reference';
import type { Scene } from './scene';
import { sunFact } from './sun';
import { extremeFact, feelsLikeFact, highLowFact, temperatureFact } from './temperature';
import { answerWarnings } from './warnings';
import { breezeOf, gustsFact, windDropsFact, windFact } from './wind';

type Answerer = (span: Span, scene: Scene, matter: Question) => Answer;
type Teller = (span: Span, scene: Scene) => Fact | undefined;

const NOWCAST_MS = 2 * HOUR;

/** One sentence for the span, or for each of its few days. */
const telling =
  (tell: Teller, measure?: ChatChart['measure']): Answerer =>
  (span, scene) => ({
    facts: toldApart(span).flatMap((part) => factsOr(tell(part, scene), part.name)),
    chart: measure && chartOf(measure, span, scene.calendar),
  });

const falling =
  (what: Fall): Answerer =>
  (span, scene, { ask, byDay, whens }) => {
    const { calendar } = scene;
    if (ask === 'howMuch') return howMuchFalls(what, widened(span, calendar), calendar);
    if (ask === 'stops' || (ask === 'when' && !byDay)) {
      const timing = whenItFalls(what, widened(span, calendar), scene, ask === 'stops');
      const wantsAll = span.days && whens.length > 0 && timing.chosen;
      return wantsAll ? { ...timing, extras: [fallFact(what, span, calendar)] } : timing;
    }
    const isImminent = span.from <= calendar.now || span.to <= calendar.now + NOWCAST_MS;
    const soon = isImminent ? fallingSoon(what, scene) : undefined;
    if (span.shape === 'now') {
      const later = soon?.facts ?? [fallFact(what, widened(span, calendar), calendar)];
      const isWetNow = later[0]?.say === 'stops' || later[0]?.say === 'continues';
      return {
        facts: [isWetNow ? { say: 'fallNow', what, isFalling: true } : whetherItFallsNow(what, span)],
        extras: later,
        chart: soon?.chart,
      };
    }
    if (soon && (span.name.as === 'nextHours' || span.shape === 'point') && span.to <= calendar.now + NOWCAST_MS)
      return soon;
    const answer = whetherItFalls(what, span, calendar);
    if (soon?.chart && !span.days) return { ...answer, extras: soon.facts };
    const after = answer.facts[0]?.say === 'noFall' && fallJustAfter(what, span, calendar);
    return after ? { ...answer, extras: [after] } : answer;
  };

const happening =
  (what: WeatherEvent, detail?: Teller): Answerer =>
  (span, scene) => {
    const answer = answerEvent(what, span, scene.calendar);
    return { ...answer, extras: present(detail?.(span, scene)) };
  };

const sunTimes =
  (what: 'sunrise' | 'sunset' | 'daylight'): Answerer =>
  (span, { calendar }) => {
    const days = calendar.days.filter(({ date }) => date === span.dates[0] || date === span.dates.at(-1));
    const times = days.flatMap((day) =>
      what === 'daylight' && !day.polar ? [sunFact('sunrise', day), sunFact('sunset', day)] : [],
    );
    return { facts: days.map((day) => sunFact(what, day)), extras: days.length === 1 ? times : [] };
  };

const temperature: Answerer = (span, scene, matter) => ({
  ...telling(temperatureFact, 'tempC')(span, scene, matter),
  extras: present(span.shape === 'now' && highLowFact(widened(span, scene.calendar))),
});

const extreme =
  (which: 'high' | 'low'): Answerer =>
  (span, scene, matter) => {
    if (span.shape === 'point') return temperature(span, scene, matter);
    // "And at night?" after the day's high does not want the night's.
    const wantsBoth =
      matter.subjects.includes('high') &&
      (matter.subjects.includes('low') || (span.shape === 'hours' && !span.figures.isDay));
    const tell: Teller = (part) => {
      if (part.days && matter.subjects.includes('high')) return temperatureFact(part);
      return wantsBoth ? highLowFact(part) : extremeFact(which, part);
    };
    return telling(tell, which === 'high' ? 'tempC' : undefined)(widened(span, scene.calendar), scene, matter);
  };

const wind: Answerer = (span, scene, matter) => {
  const answer = telling(windFact, 'windKmh')(span, scene, matter);
  const drop = matter.ask === 'stops' && windDropsFact(span, scene.calendar);
  if (drop) return { ...answer, facts: [drop] };
  if (span.days)
    return answer.facts.length > 1
      ? answer
      : { ...answer, extras: answerExtreme('wind', false, { span, scene }).facts };
  const { beaufort } = span.figures;
  const day = widened(span, scene.calendar);
  return {
    ...answer,
    verdict: beaufort === null ? undefined : { say: 'breeze', breeze: breezeOf(beaufort) },
    extras: present((day.figures.beaufort ?? 0) > (beaufort ?? 0) + 1 && windFact(day)),
  };
};

const lowOf: Teller = (span) => (span.rows.length === 1 ? temperatureFact(span) : extremeFact('low', span));

const sky: Answerer = (span, scene, matter) => {
  const clears = (matter.ask === 'stops' || matter.ask === 'when') && clearsFact(widened(span, scene.calendar));
  if (clears) return { facts: [clears], extras: present(!span.days && skyFact(span, scene.calendar)) };
  if (toldApart(span)[0]?.days) return answerDaysThatAre('sunny', span);
  const { facts } = telling((part) => skyFact(part, scene.calendar))(span, scene, matter);
  const { weatherCode, isDay } = span.figures;
  const needsVerdict =
    !matter.subjects.includes('cloud') && isDay && !span.days && weatherCode !== null && !isClear(weatherCode);
  return {
    facts: present(
      needsVerdict && note((cloudCoverOf(span) ?? 100) < OVERCAST_PERCENT ? 'someSun' : 'noSun'),
      ...facts,
    ),
  };
};

const sunHours: Answerer = (span, scene, matter) => {
  const facts = toldApart(widened(span, scene.calendar)).flatMap(
    (part) => sunHoursFact(part, scene.calendar) ?? sky(part, scene, matter).facts,
  );
  return { facts, extras: facts.length === 1 && span.days ? answerDaysThatAre('sunny', span).facts : [] };
};

const uv: Answerer = (span, scene, matter) => {
  const peak =
    ['most', 'when', 'turns'].includes(matter.ask) && span.rows.find((row) => row.uvIndex === span.figures.uvMax);
  const answer = telling(uvFact, 'uvIndex')(peak ? pointSpan(scene.calendar, startOf(peak)) : span, scene, matter);
  const need = needFor('sunscreen', span);
  return need && need !== 'no' ? { ...answer, extras: [{ say: 'gear', what: 'sunscreen', need }] } : answer;
};

export const TOPICS: Record<Topic, Answerer> = {
  weather: (span, { calendar }, { ask }) => (ask === 'byHour' ? answerByHour : answerWeather)(span, calendar),
  temperature,
  hot: temperature,
  cold: temperature,
  high: extreme('high'),
  low: extreme('low'),
  feelsLike: telling(feelsLikeFact),
  rain: falling('rain'),
  dry: (span, scene, matter) =>
    falling('rain')(span, scene, matter.ask === 'when' ? { ...matter, ask: 'stops' } : matter),
  snow: falling('snow'),
  thunder: happening('thunder'),
  storm: (span, { calendar }) => answerStorm(span, calendar),
  hail: (span, { calendar }) => answerHail(span, calendar),
  heatWave: happening('heat', (span, { calendar }) => extremeFact('high', widened(span, calendar))),
  fog: happening('fog'),
  frost: happening('frost', lowOf),
  ice: happening('ice', lowOf),
  sun: sky,
  cloud: sky,
  sunHours,
  wind,
  calm: wind,
  beaufort: (span, scene, matter) => ({
    ...wind(span, scene, matter),
    extras: present(span.shape === 'now' && span.figures.beaufort !== null && forceFact(span.figures.beaufort)),
  }),
  gusts: (span, scene, matter) =>
    matter.ask === 'stops'
      ? wind(span, scene, matter)
      : {
          ...telling(gustsFact, 'windKmh')(span, scene, matter),
          ...(!gustsFact(span) && { extras: present(windFact(span)) }),
        },
  humidity: telling(humidityFact),
  uv,
  sunrise: sunTimes('sunrise'),
  sunset: sunTimes('sunset'),
  daylight: sunTimes('daylight'),
  air: (span, { air }) => ({ facts: [airFact(span, air)] }),
  pollen: (span, { air }) => ({ facts: [pollenFact(span, air)] }),
  warnings: answerWarnings,
  lacking: () => ({ facts: [note('lacking')] }),
};
