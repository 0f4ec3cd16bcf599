import {
  type ForecastSnapshot,
  hazardsIn,
  isWet,
  rainLikelihood,
  STRONG_WIND_FORCE,
  type WarningReport,
  warningsBetween,
} from '@weather/core';
import type { Subject } from '@weather/languages/assistant/concepts';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Suggestions } from '@weather/languages/assistant/replies';
import { present } from '../facts/fact';
import { needFor } from '../facts/gear';
import type { Side } from '../facts/scene';
import type { Question } from '../question/question';
import { dayAhead } from '../question/time/when';
import { calendarOf } from '../spans/calendar';
import { resolve } from '../spans/resolve';
import type { Span } from '../spans/span';

export type Suggestion = keyof Suggestions;

const FOLLOW_UPS = 3;
const STARTERS = 4;

/** These stand alone, for when there is no answer to follow up. */
export const FRESH_STARTS: Suggestion[] = ['weatherTomorrow', 'umbrellaToday', 'weatherWeekend'];

const isWetSpan = ({ figures }: Span) => isWet(rainLikelihood(figures.precipProbMax, figures.precipMm));

/** Another time, then what else stands out in the span that was answered. */
export function followUps({ subjects, ask }: Question, { span, scene: { calendar } }: Side): Suggestion[] {
  const asked = (...any: Subject[]) => any.some((subject) => subjects.includes(subject));
  const isAboutRain = asked('rain', 'dry', 'umbrella', 'raincoat');
  const isToday = span.dates.length === 1 && span.dates[0] === calendar.today;
  return present<Suggestion>(
    isToday || span.name.as === 'weekend' ? 'andTomorrow' : 'andWeekend',
    isAboutRain ? isWetSpan(span) && !span.days && ask === 'whether' && 'rainStops' : 'rain',
    !asked('uv', 'sunscreen') && needFor('sunscreen', span) === 'yes' && 'sunscreen',
    !asked('wind', 'gusts', 'calm', 'weather') && 'andWind',
    asked('weather', 'temperature', 'hot', 'cold', 'high', 'low') ? 'clothes' : 'temperature',
    'bestDayOut',
  ).slice(0, FOLLOW_UPS);
}

/** Questions for an empty chat, which fit the day's weather. */
export function starters(
  { replies }: AssistantLanguage,
  { forecast, warnings }: { forecast: ForecastSnapshot; warnings?: WarningReport },
  now: number,
): string[] {
  const calendar = calendarOf(forecast, now);
  const today = resolve({ days: dayAhead(0) }, calendar);
  const tonight = resolve({ days: dayAhead(0), part: 'night' }, calendar);
  return present<Suggestion>(
    warningsBetween(warnings?.warnings ?? [], now).length > 0 && 'warnings',
    today && isWetSpan(today) && 'umbrellaToday',
    (today?.figures.beaufort ?? 0) >= STRONG_WIND_FORCE && 'windToday',
    hazardsIn(tonight?.rows ?? []).some(({ hazard }) => hazard === 'frost') && 'frostTonight',
    today && needFor('sunscreen', today) === 'yes' && 'sunscreen',
    'clothes',
    'weatherTomorrow',
    'bestDayOut',
    'weatherWeekend',
  )
    .slice(0, STARTERS)
    .map((suggestion) => replies.suggestions[suggestion]);
}
