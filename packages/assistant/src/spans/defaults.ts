import { hourOf } from '@weather/core';
import type { Subject } from '@weather/languages/assistant/concepts';
import type { Matter } from '../question/question';
import { isActivity } from '../question/subjects';
import { dayAhead, THIS_WEEK, type When } from '../question/time/when';
import { type Calendar, localTimeAt } from './calendar';
import { isNight } from './hours';

const TODAY: When = { days: dayAhead(0) };
const TOMORROW: When = { days: dayAhead(1) };
const TONIGHT: When = { ...TODAY, part: 'night' };
const NOW: When = { moment: 'now' };

/** From this hour, what is left of today is not what anyone plans for. */
const LATE_HOUR = 21;

const USUAL_TIMES: Partial<Record<Subject, When>> = {
  weather: NOW,
  temperature: NOW,
  hot: NOW,
  cold: NOW,
  feelsLike: NOW,
  wind: NOW,
  calm: NOW,
  gusts: NOW,
  humidity: NOW,
  air: NOW,
  frost: THIS_WEEK,
  snow: THIS_WEEK,
  thunder: THIS_WEEK,
  storm: THIS_WEEK,
  hail: THIS_WEEK,
  heatWave: THIS_WEEK,
  windscreen: TONIGHT,
  stargazing: TONIGHT,
  watering: { days: { kind: 'ahead', first: 0, count: 2 } },
  warnings: THIS_WEEK,
  high: TODAY,
  low: TODAY,
  sunset: TODAY,
  daylight: TODAY,
};

/** The time that a question means when it names none. */
export function usualTime(
  { subjects: [subject = 'weather', second], ask, byDay, quantity }: Matter,
  calendar: Calendar,
): When {
  if (subject === 'sunrise')
    return !second && Date.parse(calendar.days[0]?.sunrise ?? '') < calendar.now ? TOMORROW : TODAY;
  const usual = USUAL_TIMES[subject];
  const searches = ask === 'when' || ask === 'stops' || ask === 'best' || ask === 'most' || ask === 'turns';
  if (byDay || quantity || (searches && usual !== TODAY)) return THIS_WEEK;
  if (usual && ask !== 'byHour') return usual;
  if (hourOf(localTimeAt(calendar, calendar.now)) < LATE_HOUR) return TODAY;
  return isActivity(subject) || ['sun', 'uv', 'sunscreen', 'sunglasses', 'pollen'].includes(subject)
    ? TOMORROW
    : TONIGHT;
}

/** "Warmer tomorrow?" means warmer than today, and "is it getting warmer?" sets today against tomorrow. */
export function timesToCompare(whens: When[]): When[] {
  const [when = TOMORROW] = whens;
  if (whens.length > 1) return whens;
  const isToday = when.days
    ? when.days.kind === 'ahead' && when.days.first === 0 && when.days.count === 1
    : !when.daysLater;
  if (!isToday) return [when, isNight(when.part) ? { ...TODAY, part: when.part } : TODAY];
  return when.part || when.clock || when.ahead || (when.moment && when.moment !== 'now') ? [when, NOW] : [when];
}
