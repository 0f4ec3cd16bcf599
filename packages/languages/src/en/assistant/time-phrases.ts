import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';

const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['in the early hours today', 'in the early hours'],
  earlyMorning: ['early this morning', 'in the early morning'],
  morning: ['this morning', 'morning'],
  midday: ['around midday today', 'around midday'],
  afternoon: ['this afternoon', 'afternoon'],
  lateAfternoon: ['late this afternoon', 'in the late afternoon'],
  evening: ['this evening', 'evening'],
  night: ['tonight', 'night'],
  lateNight: ['overnight', 'night'],
  daytime: ['during the day today', 'during the day'],
};

export const time: TimePhrases = {
  now: 'right now',
  today: 'today',
  restOfToday: 'for the rest of today',
  tomorrow: 'tomorrow',
  weekdays: ['on Monday', 'on Tuesday', 'on Wednesday', 'on Thursday', 'on Friday', 'on Saturday', 'on Sunday'],
  weekend: 'this weekend',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 ? PARTS[part][0] : `${day} ${PARTS[part][1]}`),
  at: (clock) => `at ${clock}`,
  between: (from, to) => `from ${from} to ${to}`,
  from: (clock) => `from ${clock}`,
  until: (clock) => `until ${clock}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `from ${labels[first]} to ${labels[last]}`,
  inMinutes: { other: 'in about # minutes' },
  nextHours: { one: 'over the next hour', other: 'over the next # hours' },
  nextDays: { other: 'over the next # days' },
  hours: { one: '# hour', other: '# hours' },
  minutes: { one: '# minute', other: '# minutes' },
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' and '),
  range: (from, to) => `${from} to ${to}`,
  brief: (sky, temperature) => `${lower(sky)} and ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
