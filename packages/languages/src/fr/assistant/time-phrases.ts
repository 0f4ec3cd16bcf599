import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';

const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['cette nuit avant l’aube', 'avant l’aube'],
  earlyMorning: ['tôt ce matin', 'en début de matinée'],
  morning: ['ce matin', 'matin'],
  midday: ['ce midi', 'vers midi'],
  afternoon: ['cet après-midi', 'après-midi'],
  lateAfternoon: ['en fin d’après-midi', 'en fin d’après-midi'],
  evening: ['ce soir', 'soir'],
  night: ['ce soir et cette nuit', 'soir et dans la nuit'],
  lateNight: ['cette nuit', 'dans la nuit'],
  daytime: ['aujourd’hui en journée', 'en journée'],
};

/** Running text has "18 h" and "7 h 30". Spoken and twelve-hour times stay as they are. */
const inProse = (clock: string) => clock.replace(/^0?(\d+):(\d\d)$/, '$1\u00a0h\u00a0$2').replace(/\u00a000$/, '');
const asEnd = (clock: string) => (clock === '00:00' ? 'minuit' : inProse(clock));

export const time: TimePhrases = {
  now: 'en ce moment',
  today: 'aujourd’hui',
  restOfToday: 'd’ici la fin de la journée',
  tomorrow: 'demain',
  weekdays: ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'],
  weekend: 'ce week-end',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 ? PARTS[part][0] : `${day} ${PARTS[part][1]}`),
  at: (clock) => `à ${inProse(clock)}`,
  between: (from, to) => `entre ${inProse(from)} et ${asEnd(to)}`,
  from: (clock) => `à partir de ${inProse(clock)}`,
  until: (clock) => `jusqu’à ${asEnd(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => lower(`de ${labels[first]} à ${labels[last]}`),
  inMinutes: { one: 'dans environ une minute', other: 'dans environ # minutes' },
  nextHours: { one: 'dans l’heure qui vient', other: 'dans les # prochaines heures' },
  nextDays: { other: 'ces # prochains jours' },
  hours: { one: '# heure', other: '# heures' },
  minutes: { one: '# minute', other: '# minutes' },
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' et '),
  range: (from, to) => `de ${from} à ${to}`,
  brief: (sky, temperature) => `${temperature} (${lower(sky)})`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}\u00a0: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
