import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { counted, genitive, masculine } from '../grammar';

const PARTS: Record<DayPart, string> = {
  earlyHours: 'под утро',
  earlyMorning: 'рано утром',
  morning: 'утром',
  midday: 'около полудня',
  afternoon: 'во второй половине дня',
  lateAfternoon: 'ближе к вечеру',
  evening: 'вечером',
  night: 'вечером и ночью',
  lateNight: 'ночью',
  daytime: 'днём',
};

const FROM_DAY = [
  'с понедельника',
  'со вторника',
  'со среды',
  'с четверга',
  'с пятницы',
  'с субботы',
  'с воскресенья',
] as const;
const THROUGH_DAY = ['понедельник', 'вторник', 'среду', 'четверг', 'пятницу', 'субботу', 'воскресенье'] as const;
const ON_DAY = [
  'в понедельник',
  'во вторник',
  'в среду',
  'в четверг',
  'в пятницу',
  'в субботу',
  'в воскресенье',
] as const;

/** «В среду ночью» could be either of two nights, so forecasts say «в ночь со среды на четверг». */
function nightAfter(day: string): string | undefined {
  const index = (ON_DAY as readonly string[]).indexOf(day);
  return index < 0 ? undefined : `в ночь ${FROM_DAY[index]} на ${THROUGH_DAY[(index + 1) % 7]}`;
}

/** A spoken span names its unit once, at the end: «от 2 до 5 градусов». */
const withoutUnit = (figure: string) => figure.replace(/ градус.*/, '');

export const time: TimePhrases = {
  now: 'сейчас',
  today: 'сегодня',
  restOfToday: 'до конца дня',
  tomorrow: 'завтра',
  weekdays: [...ON_DAY],
  weekend: 'в выходные',
  sameTime: '',
  part: ({ part, day, daysAhead }) =>
    (part === 'lateNight' && daysAhead > 1 && nightAfter(day)) || `${day} ${PARTS[part]}`,
  at: (clock) => `в ${clock}`,
  between: (from, to) => `с ${genitive(from)} до ${genitive(to)}`,
  from: (clock) => `после ${genitive(clock)}`,
  until: (clock) => `до ${genitive(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last) => `${FROM_DAY[first]} по ${THROUGH_DAY[last]}`,
  inMinutes: { one: 'примерно через # минуту', many: 'примерно через # минут', other: 'примерно через # минуты' },
  nextHours: { one: 'в течение # часа', many: 'в ближайшие # часов', other: 'в ближайшие # часа' },
  nextDays: { one: 'в течение # дня', many: 'в ближайшие # дней', other: 'в ближайшие # дня' },
  hours: masculine('час'),
  minutes: counted('минута', 'минуты', 'минут'),
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' и '),
  range: (from, to) => `от ${withoutUnit(from)} до ${genitive(to)}`,
  brief: (sky, temperature) => `${lower(sky)} и ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}. ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
