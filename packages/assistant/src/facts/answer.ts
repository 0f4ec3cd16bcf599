import { HOUR } from '@weather/core';
import type { Fall, Subject, Topic, WeatherEvent } from '@weather/languages/assistant/concepts';
import { isActivity, isGear } from '../question/matter';
import type { Matter } from '../question/question';
import type { Span } from '../spans/span';
import { answerActivity, answerBestTime } from './activities';
import { airFact, pollenFact } from './air';
import { eventFact, gustsFact, humidityFact, skyFact, uvFact, windDropsFact, windFact } from './atmosphere';
import { chartOf } from './charts';
import { answerExtreme, isComparable } from './choosing';
import { type Answer, type Fact, factsOr, note, present } from './fact';
import { answerClothes, answerGear, needFor } from './gear';
import { answerWeather, FEW_DAYS, overviewFact, widened } from './overview';
import { fallFact, howMuchFalls, tellsOfFall, whetherItFalls } from './rain';
import { fallingSoon, whenItFalls, whetherItFallsNow } from './rain-timing';
import type { Scene } from './scene';
import { sunFact } from './sun';
import { extremeFact, feelsLikeFact, temperatureFact } from './temperature';
import { answerWarnings } from './warnings';

type Answerer = (span: Span, scene: Scene, matter: Matter) => Answer;
type Teller = (span: Span, scene: Scene) => Fact | undefined;

const NOWCAST_MS = 2 * HOUR;

const figuresOf = (fact: Fact | undefined) =>
  JSON.stringify(Object.values({ ...fact, when: undefined }).filter((value) => typeof value === 'object'));
const isNews = (fact: Fact, said: Fact | undefined) => figuresOf(fact) !== figuresOf(said);

/** One sentence for the span, or for each of its few days. About now, the rest of the day is added. */
const telling =
  (tell: Teller, measure?: Parameters<typeof chartOf>[0]): Answerer =>
  (span, scene) => ({
    facts: (span.days && span.days.length <= FEW_DAYS ? span.days : [span]).flatMap((part) =>
      factsOr(tell(part, scene), part.name),
    ),
    extras: present(measure && span.shape === 'now' && tell(widened(span, scene.calendar), scene)).filter((later) =>
      isNews(later, tell(span, scene)),
    ),
    chart: measure && chartOf(measure, span, scene.calendar),
  });

const falling =
  (what: Fall): Answerer =>
  (span, scene, { ask, byDay }) => {
    const { calendar } = scene;
    if (ask === 'howMuch') return howMuchFalls(what, widened(span, calendar), calendar);
    if (ask === 'stops' || (ask === 'when' && !byDay))
      return whenItFalls(what, widened(span, calendar), scene, ask === 'stops');
    const soon = span.from <= calendar.now ? fallingSoon(what, scene) : undefined;
    if (span.shape === 'now') {
      const later = soon?.facts ?? [fallFact(what, widened(span, calendar), calendar)];
      const isWetNow = later[0]?.say === 'stops' || later[0]?.say === 'continues';
      return {
        facts: [isWetNow ? { say: 'fallNow', what, isFalling: true } : whetherItFallsNow(what, span)],
        extras: later,
        chart: soon?.chart,
      };
    }
    if (soon && span.name.as === 'nextHours' && span.to <= calendar.now + NOWCAST_MS) return soon;
    const answer = whetherItFalls(what, span, calendar);
    return soon?.chart && !span.days ? { ...answer, extras: soon.facts } : answer;
  };

const happening =
  (events: WeatherEvent[], detail: Teller): Answerer =>
  (span, scene) => {
    const facts = events.map((what) => eventFact(what, span, scene.calendar));
    const expected = facts.filter(({ say }) => say === 'event');
    return { facts: expected.length > 0 ? expected : facts, extras: present(detail(span, scene)) };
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

const temperature = telling(temperatureFact, 'tempC');
const wind: Answerer = (span, scene, matter) => {
  const answer = telling(windFact, 'windKmh')(span, scene, matter);
  const drop = matter.ask === 'stops' && windDropsFact(span);
  return drop ? { ...answer, facts: [drop], extras: answer.facts } : answer;
};
const lowOf: Teller = (span) => (span.rows.length === 1 ? temperatureFact(span) : extremeFact('low', span));
const anyFall: Teller = (span, { calendar }) => [fallFact('rain', span, calendar)].find(tellsOfFall);

const sky: Answerer = (span, scene, matter) =>
  span.days && span.days.length > FEW_DAYS
    ? answerExtreme(matter.subjects.includes('cloud') ? 'cloud' : 'sun', false, { span, scene })
    : telling((part) => skyFact(part, scene.calendar))(span, scene, matter);

const uv: Answerer = (span, scene, matter) => {
  const answer = telling(uvFact, 'uvIndex')(span, scene, matter);
  const need = needFor('sunscreen', span);
  return need && need !== 'no' ? { ...answer, extras: [{ say: 'gear', what: 'sunscreen', need }] } : answer;
};

const TOPICS: Record<Topic, Answerer> = {
  weather: (span, { calendar }) => answerWeather(span, calendar),
  temperature,
  hot: temperature,
  cold: temperature,
  high: telling((span, { calendar }) => extremeFact('high', widened(span, calendar)), 'tempC'),
  low: telling((span, { calendar }) => extremeFact('low', widened(span, calendar))),
  feelsLike: telling(feelsLikeFact),
  rain: falling('rain'),
  dry: (span, scene, matter) =>
    falling('rain')(span, scene, matter.ask === 'when' ? { ...matter, ask: 'stops' } : matter),
  snow: falling('snow'),
  thunder: happening(['thunder'], anyFall),
  storm: happening(['thunder', 'gale'], windFact),
  fog: happening(['fog'], (span) => (span.days ? undefined : overviewFact(span))),
  frost: happening(['frost'], lowOf),
  ice: happening(['ice'], lowOf),
  sun: sky,
  cloud: sky,
  wind,
  calm: wind,
  beaufort: wind,
  gusts: (span, scene, matter) => ({
    ...telling(gustsFact, 'windKmh')(span, scene, matter),
    ...(!gustsFact(span) && { extras: present(windFact(span)) }),
  }),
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

/** "When is it warmest?" and "which day is sunny?" pick one; "when will it rain?" has an answer of its own. */
function picksOne(subject: Subject, span: Span, { ask, byDay }: Matter): boolean {
  if (!isComparable(subject) || (span.rows.length <= 1 && !span.days)) return false;
  if (ask === 'most') return subject !== 'high' || byDay || !!span.days;
  if (subject === 'rain' || subject === 'weather') return false;
  return (
    (ask === 'when' && (subject !== 'dry' || byDay)) || (ask === 'stops' && ['hot', 'cold', 'cloud'].includes(subject))
  );
}

/** The facts that answer a question about one subject, for one span at one place. */
export function answerAbout(subject: Subject, span: Span, scene: Scene, matter: Matter): Answer {
  const { ask, byDay, isReversed } = matter;
  const activity = subject === 'weather' && !isReversed && (ask === 'best' || ask === 'most') ? 'outdoors' : subject;
  if (isActivity(activity)) {
    const chooses = span.days || ask === 'best' || ask === 'most' || ask === 'when';
    return chooses
      ? answerBestTime(activity, span, scene, ask === 'when' && !byDay)
      : answerActivity(activity, span, scene);
  }
  if (isGear(activity)) return answerGear(activity, span, scene.calendar);
  if (activity === 'clothes') return answerClothes(span);
  if (picksOne(activity, span, matter))
    return answerExtreme(activity, isReversed !== (ask === 'stops'), { span, scene });
  return TOPICS[activity](span, scene, matter);
}
