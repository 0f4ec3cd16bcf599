import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { atHour, fromHour, untilHour } from '../grammar';

const PARTS: Record<DayPart, string> = {
  earlyHours: 'de madrugada',
  earlyMorning: 'de manhã cedo',
  morning: 'de manhã',
  midday: 'por volta do meio-dia',
  afternoon: 'à tarde',
  lateAfternoon: 'no fim da tarde',
  evening: 'no começo da noite',
  night: 'à noite',
  lateNight: 'durante a noite',
  daytime: 'durante o dia',
};

export const time: TimePhrases = {
  now: 'agora',
  today: 'hoje',
  restOfToday: 'no resto do dia',
  tomorrow: 'amanhã',
  weekdays: ['na segunda', 'na terça', 'na quarta', 'na quinta', 'na sexta', 'no sábado', 'no domingo'],
  weekend: 'neste fim de semana',
  sameTime: '',
  part: ({ part, day }) => `${day} ${PARTS[part]}`,
  at: atHour,
  between: (from, to) => `${fromHour(from)} ${atHour(to)}`,
  from: (clock) => `a partir ${fromHour(clock)}`,
  until: untilHour,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => lower(`de ${labels[first]} a ${labels[last]}`).replace(/-feira/g, ''),
  inMinutes: { one: 'em cerca de # minuto', other: 'em cerca de # minutos' },
  nextHours: { one: 'na próxima hora', other: 'nas próximas # horas' },
  nextDays: { other: 'nos próximos # dias' },
  hours: { one: '# hora', other: '# horas' },
  minutes: { one: '# minuto', other: '# minutos' },
};

export const join: Joiners = {
  space: ' ',
  hoursAnd: ' e ',
  list: listWith(', ', ' e '),
  range: (from, to) => `de ${from} a ${to}`,
  brief: (sky, temperature) => `${temperature} (${lower(sky)})`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
