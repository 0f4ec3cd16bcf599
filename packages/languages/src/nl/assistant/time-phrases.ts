import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { withUur } from '../grammar';

/** Most parts are written onto their day: "morgenochtend", "vrijdagavond". */
const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['vandaag in de vroege uren', ' in de vroege uren'],
  earlyMorning: ['vanochtend vroeg', 'ochtend vroeg'],
  morning: ['vanochtend', 'ochtend'],
  midday: ['vandaag rond het middaguur', ' rond het middaguur'],
  afternoon: ['vanmiddag', 'middag'],
  lateAfternoon: ['aan het eind van de middag', ' aan het eind van de middag'],
  evening: ['vanavond', 'avond'],
  night: ['vanavond en vannacht', 'avond en -nacht'],
  lateNight: ['vannacht', 'nacht'],
  daytime: ['vandaag overdag', ' overdag'],
};

export const time: TimePhrases = {
  now: 'op dit moment',
  today: 'vandaag',
  restOfToday: 'de rest van de dag',
  tomorrow: 'morgen',
  weekdays: ['maandag', 'dinsdag', 'woensdag', 'donderdag', 'vrijdag', 'zaterdag', 'zondag'],
  weekend: 'dit weekend',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 ? PARTS[part][0] : day + PARTS[part][1]),
  at: (clock) => `om ${withUur(clock)}`,
  between: (from, to) => `van ${from} tot ${withUur(to)}`,
  from: (clock) => `vanaf ${withUur(clock)}`,
  until: (clock) => `tot ${withUur(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => lower(`van ${labels[first]} tot en met ${labels[last]}`),
  inMinutes: { other: 'over ongeveer # minuten' },
  nextHours: { one: 'het komende uur', other: 'de komende # uur' },
  nextDays: { other: 'de komende # dagen' },
  hours: { other: '# uur' },
  minutes: { one: '# minuut', other: '# minuten' },
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' en '),
  // Aloud, the unit is said once.
  range: (from, to) => `${from.replace(/ gra(ad|den).*/, '')} tot ${to}`,
  brief: (sky, temperature) => `${lower(sky)} bij ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
