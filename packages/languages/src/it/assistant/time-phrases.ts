import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { atHour, fromHour } from '../grammar';

const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['oggi prima dell’alba', 'prima dell’alba'],
  earlyMorning: ['stamattina presto', 'mattina presto'],
  morning: ['stamattina', 'mattina'],
  midday: ['oggi verso mezzogiorno', 'verso mezzogiorno'],
  afternoon: ['oggi pomeriggio', 'pomeriggio'],
  lateAfternoon: ['oggi nel tardo pomeriggio', 'nel tardo pomeriggio'],
  evening: ['stasera', 'sera'],
  night: ['stanotte', 'notte'],
  lateNight: ['stanotte', 'notte'],
  daytime: ['oggi durante il giorno', 'durante il giorno'],
};

export const time: TimePhrases = {
  now: 'in questo momento',
  today: 'oggi',
  restOfToday: 'nel resto della giornata',
  tomorrow: 'domani',
  weekdays: ['lunedì', 'martedì', 'mercoledì', 'giovedì', 'venerdì', 'sabato', 'domenica'],
  weekend: 'nel fine settimana',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 ? PARTS[part][0] : `${day} ${PARTS[part][1]}`),
  at: atHour,
  between: (from, to) => `${fromHour(from)} ${atHour(to)}`,
  from: (clock) => `${fromHour(clock)} in poi`,
  until: (clock) => `fino ${atHour(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => lower(`da ${labels[first]} a ${labels[last]}`),
  inMinutes: { one: 'tra circa un minuto', other: 'tra circa # minuti' },
  nextHours: { one: 'nella prossima ora', other: 'nelle prossime # ore' },
  nextDays: { other: 'nei prossimi # giorni' },
  hours: { one: '# ora', other: '# ore' },
  minutes: { one: '# minuto', other: '# minuti' },
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' e '),
  range: (from, to) => `tra ${from} e ${to}`,
  brief: (sky, temperature) => `${temperature} (${lower(sky)})`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
