import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { counted } from '../grammar';

const PARTS: Record<DayPart, string> = {
  earlyHours: 'nad ranem',
  earlyMorning: 'wcześnie rano',
  morning: 'rano',
  midday: 'około południa',
  afternoon: 'po południu',
  lateAfternoon: 'późnym popołudniem',
  evening: 'wieczorem',
  night: 'wieczorem i w nocy',
  lateNight: 'w nocy',
  daytime: 'w ciągu dnia',
};

/** In the genitive, to follow „od” and „do”. */
const OF_DAY = ['poniedziałku', 'wtorku', 'środy', 'czwartku', 'piątku', 'soboty', 'niedzieli'] as const;

/** A spoken span names its unit once, in the genitive: „od 2 do 4 stopni”. */
const withoutUnit = (degrees: string) => degrees.replace(/ stop.*/, '');
const genitive = (degrees: string) => degrees.replace('stopnie', 'stopni').replace('stopień', 'stopnia');

export const time: TimePhrases = {
  now: 'teraz',
  today: 'dziś',
  restOfToday: 'do końca dnia',
  tomorrow: 'jutro',
  weekdays: ['w poniedziałek', 'we wtorek', 'w środę', 'w czwartek', 'w piątek', 'w sobotę', 'w niedzielę'],
  weekend: 'w weekend',
  sameTime: '',
  part: ({ part, day }) => `${day} ${PARTS[part]}`,
  at: (clock) => `o ${clock}`,
  between: (from, to) => `od ${from} do ${to}`,
  from: (clock) => `od ${clock}`,
  until: (clock) => `do ${clock}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last) => `od ${OF_DAY[first]} do ${OF_DAY[last]}`,
  inMinutes: { one: 'za około minutę', many: 'za około # minut', other: 'za około # minuty' },
  nextHours: { one: 'w ciągu najbliższej godziny', other: 'w ciągu najbliższych # godzin' },
  nextDays: { other: 'w ciągu najbliższych # dni' },
  hours: counted(['godzina', 'godziny', 'godzin', 'godziny']),
  minutes: counted(['minuta', 'minuty', 'minut', 'minuty']),
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' i '),
  range: (from, to) => `od ${withoutUnit(from)} do ${genitive(to)}`,
  brief: (sky, temperature) => `${lower(sky)} i ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}. ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
