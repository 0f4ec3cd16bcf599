import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { theHour } from '../grammar';

const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['esta madrugada', 'de madrugada'],
  earlyMorning: ['hoy a primera hora', 'a primera hora'],
  morning: ['esta mañana', 'por la mañana'],
  midday: ['hoy a mediodía', 'a mediodía'],
  afternoon: ['esta tarde', 'por la tarde'],
  lateAfternoon: ['hoy a media tarde', 'a media tarde'],
  evening: ['hoy al final del día', 'al final del día'],
  night: ['esta noche', 'por la noche'],
  lateNight: ['ya entrada la noche', 'ya entrada la noche'],
  daytime: ['hoy durante el día', 'durante el día'],
};

export const time: TimePhrases = {
  now: 'ahora mismo',
  today: 'hoy',
  restOfToday: 'en lo que queda de hoy',
  tomorrow: 'mañana',
  weekdays: ['el lunes', 'el martes', 'el miércoles', 'el jueves', 'el viernes', 'el sábado', 'el domingo'],
  weekend: 'este fin de semana',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 ? PARTS[part][0] : `${day} ${PARTS[part][1]}`),
  at: (clock) => `a ${theHour(clock)}`,
  between: (from, to) => `entre ${theHour(from)} y ${theHour(to)}`,
  from: (clock) => `a partir de ${theHour(clock)}`,
  until: (clock) => `hasta ${theHour(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => lower(`del ${labels[first]} al ${labels[last]}`),
  inMinutes: { other: 'en unos # minutos' },
  nextHours: { one: 'en la próxima hora', other: 'en las próximas # horas' },
  nextDays: { other: 'en los próximos # días' },
  hours: { one: '# hora', other: '# horas' },
  minutes: { one: '# minuto', other: '# minutos' },
};

export const join: Joiners = {
  space: ' ',
  hoursAnd: ' y ',
  list: listWith(', ', ' y '),
  range: (from, to) => `entre ${from} y ${to}`,
  brief: (sky, temperature) => `${lower(sky)} y ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
