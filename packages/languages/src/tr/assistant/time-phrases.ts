import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { atTime, lower, untilTime } from '../grammar';

const PARTS: Record<DayPart, [today: string, tomorrow: string, afterWeekday: string]> = {
  earlyHours: ['bugün sabaha karşı', 'yarın sabaha karşı', 'sabaha karşı'],
  earlyMorning: ['bu sabah erken saatlerde', 'yarın sabah erken saatlerde', 'sabahı erken saatlerde'],
  morning: ['bu sabah', 'yarın sabah', 'sabahı'],
  midday: ['bugün öğle saatlerinde', 'yarın öğle saatlerinde', 'öğle saatlerinde'],
  afternoon: ['bugün öğleden sonra', 'yarın öğleden sonra', 'öğleden sonra'],
  lateAfternoon: ['bugün akşamüstü', 'yarın akşamüstü', 'akşamüstü'],
  evening: ['bu akşam', 'yarın akşam', 'akşamı'],
  night: ['bu akşam ve gece', 'yarın akşam ve gece', 'akşamı ve gecesi'],
  lateNight: ['bu gece', 'yarın gece', 'gecesi'],
  daytime: ['bugün gündüz', 'yarın gündüz', 'gündüz'],
};

const FROM_DAY = [
  'pazartesiden',
  'salıdan',
  'çarşambadan',
  'perşembeden',
  'cumadan',
  'cumartesiden',
  'pazardan',
] as const;
const TO_DAY = ['pazartesiye', 'salıya', 'çarşambaya', 'perşembeye', 'cumaya', 'cumartesiye', 'pazara'] as const;

/** "Günü" falls away before a part of the day, and is said once in a list: "salı sabahı", "salı ve cuma günü". */
const bare = (day: string) => day.replace(/ günü$/, '');

export const time: TimePhrases = {
  now: 'şu anda',
  today: 'bugün',
  restOfToday: 'günün geri kalanında',
  tomorrow: 'yarın',
  weekdays: [
    'pazartesi günü',
    'salı günü',
    'çarşamba günü',
    'perşembe günü',
    'cuma günü',
    'cumartesi günü',
    'pazar günü',
  ],
  weekend: 'hafta sonu',
  sameTime: '',
  part: ({ part, day, daysAhead }) =>
    daysAhead === 0 || daysAhead === 1 ? PARTS[part][daysAhead] : `${bare(day)} ${PARTS[part][2]}`,
  at: (clock) => `saat ${atTime(clock)}`,
  between: (from, to) => `saat ${from} ile ${to} arasında`,
  // The ablative is the locative and an n: "13:00’ten".
  from: (clock) => `saat ${atTime(clock)}n itibaren`,
  until: (clock) => `saat ${untilTime(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last) => `${FROM_DAY[first]} ${TO_DAY[last]} kadar`,
  inMinutes: { other: 'yaklaşık # dakika sonra' },
  nextHours: { other: 'önümüzdeki # saat içinde' },
  nextDays: { other: 'önümüzdeki # gün içinde' },
  hours: { other: '# saat' },
  minutes: { other: '# dakika' },
};

export const join: Joiners = {
  space: ' ',
  list: (items) => `${items.slice(0, -1).map(bare).join(', ')} ve ${items.at(-1)}`,
  // A spoken span names its unit once: "2 ile 5 derece arasında".
  range: (from, to) => `${from.replace(/ (\S+t )?derece$/, '')} ile ${to} arasında`,
  brief: (sky, temperature) => `${lower(sky)} ve ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
