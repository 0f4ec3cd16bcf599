import {
  type AirReport,
  type ForecastSnapshot,
  isWet,
  type LocalDate,
  type Measures,
  type Place,
  type WarningReport,
} from '@weather/core';
import type { Gear } from '@weather/languages/assistant/concepts';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import { airFact, pollenFact } from './facts/air';
import { skyOf, uvFact } from './facts/atmosphere';
import { type Fact, figure, names, note, onDays, present, temperatures } from './facts/fact';
import { needFor } from './facts/gear';
import { partsOf } from './facts/overview';
import { mainHours, wetnessOf } from './facts/rain';
import type { Scene } from './facts/scene';
import { sunFact } from './facts/sun';
import { distinctKinds, hazardFact, warningFact, warningsDuring } from './facts/warnings';
import { windFact } from './facts/wind';
import { calendarOf } from './spans/calendar';
import { daySpan, type Span } from './spans/span';
import { createVoice } from './words/voice';

export interface SummaryRequest {
  place: Place;
  forecast: ForecastSnapshot;
  date: LocalDate;
  measures: Measures;
  warnings?: WarningReport;
  air?: AirReport;
}

export interface DailySummary {
  title: string;
  /** It fits a lock screen. */
  body: string;
  /** Further sentences, for an email. */
  details: string[];
  /** The morning, afternoon and evening, as far as they are still ahead. */
  course: ReturnType<typeof courseRow>[];
}

type Voice = ReturnType<typeof createVoice>;

/** The first that is needed is the one thing worth doing. */
const ADVICE: [Gear, 'yes' | 'maybe'][] = [
  ['umbrella', 'yes'],
  ['gloves', 'yes'],
  ['umbrella', 'maybe'],
  ['sunscreen', 'yes'],
  ['coat', 'yes'],
];
/** The first band of each scale in which sensitive people should take care. */
const POOR_AIR_BAND = { european: 3, us: 2 };

function adviceFor(span: Span): Fact | undefined {
  const isSnowy = wetnessOf('rain', span).what === 'snow';
  const advice = ADVICE.find(([what, need]) => needFor(what, span) === need && !(isSnowy && what === 'umbrella'));
  return advice && { say: 'gear', what: advice[0], need: advice[1] };
}

function fallIn(span: Span, { calendar }: Scene): Fact | undefined {
  const wetness = wetnessOf('rain', span);
  const { what, likelihood, chance } = wetness;
  if (isWet(likelihood))
    return { say: 'summaryFall', what, isLikely: likelihood === 'likely', hours: mainHours(wetness, calendar), chance };
  return likelihood === 'unlikely' ? note('dry') : undefined;
}

/** Poor air or much pollen. */
function airThatMatters(quality: Fact, pollen: Fact, span: Span): Fact | undefined {
  if (quality.say === 'air' && quality.band.as === 'airBand' && quality.band.band >= POOR_AIR_BAND[quality.band.scale])
    return quality;
  const [worst] = pollen.say === 'pollen' && pollen.levels?.as === 'pollen' ? pollen.levels.levels : [];
  return worst && ['high', 'veryHigh'].includes(worst.level)
    ? { say: 'pollen', when: span.name, levels: { as: 'pollen', levels: [worst] } }
    : undefined;
}

function courseRow(label: string, span: Span, { word, format }: Voice) {
  const { weatherCode, isDay, minC, maxC, precipProbMax, precipMm, beaufort } = span.figures;
  const temperature = temperatures(minC, maxC);
  const rain = figure('percent', precipProbMax) ?? figure('rain', precipMm);
  return {
    label,
    weatherCode,
    isDay,
    sky: word(skyOf(span)),
    temperature: temperature ? word(temperature) : '',
    rain: rain ? word(rain) : '',
    wind: beaufort === null ? '' : `${beaufort} ${format.terms.beaufortUnit}`,
  };
}

/** One day's forecast as a message. `undefined` if the forecast does not cover that day. */
export function dailySummary(
  language: AssistantLanguage,
  { place, forecast, date, measures, warnings, air }: SummaryRequest,
  now: number,
): DailySummary | undefined {
  const calendar = calendarOf(forecast, now);
  const day = calendar.days.find((candidate) => candidate.date === date);
  const span = day && {
    ...daySpan(calendar, day),
    name: language.replies.time.sameTime === '' ? ({ as: 'sameTime' } as const) : onDays(date),
  };
  const temperature = span && temperatures(span.figures.minC, span.figures.maxC);
  if (!day || !span || !temperature) return undefined;

  const scene = { place, calendar, warnings, air };
  const voice = createVoice({ language, measures, medium: 'written' });
  const official = distinctKinds(warningsDuring(span, scene));
  const [force, speed] = [figure('whole', span.figures.beaufort), figure('speed', span.figures.windMaxKmh)];
  const [quality, pollen] = [airFact(span, air), pollenFact(span, air)];
  const notableAir = airThatMatters(quality, pollen, span);
  const body = present<Fact>(
    official.length > 0 && {
      say: 'summaryWarning',
      kinds: { as: 'warningKinds', kinds: official.map(({ kind }) => kind) },
    },
    { say: 'summarySky', sky: skyOf(span), temperature },
    fallIn(span, scene),
    force && speed && { say: 'summaryWind', force, speed },
    adviceFor(span),
    (official.length > 0 ? undefined : hazardFact(span)) ?? notableAir,
  );
  const details = present<Fact>(
    ...official.map((warning) => warningFact(warning, calendar)),
    windFact(span),
    uvFact(span),
    ...[quality, pollen].filter(({ say }) => say !== 'note' && say !== body.at(-1)?.say),
    !day.polar && sunFact('sunrise', day, span.name),
    sunFact('sunset', day, span.name),
    !warnings && note('warningsUnavailable'),
  );
  return {
    title: voice.say({ say: 'summaryTitle', weekday: { as: 'weekday', date }, place: names(place.name) }),
    body: body.map(voice.say).join(language.replies.join.space),
    details: details.filter(({ say }) => say !== 'missing').map(voice.say),
    course: partsOf(span, calendar).map((part) => courseRow(language.replies.partLabels[part.part], part.span, voice)),
  };
}
