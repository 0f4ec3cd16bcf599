import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';

/** "Sore" begins only at three, so the hours from twelve to six take two words. */
const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['dini hari ini', 'dini hari'],
  earlyMorning: ['pagi ini', 'pagi-pagi'],
  morning: ['pagi ini', 'pagi'],
  midday: ['siang ini', 'siang'],
  afternoon: ['siang hingga sore ini', 'siang hingga sore'],
  lateAfternoon: ['sore ini', 'sore'],
  evening: ['malam ini', 'malam'],
  night: ['malam ini', 'malam'],
  lateNight: ['larut malam nanti', 'larut malam'],
  daytime: ['pagi hingga sore ini', 'pagi hingga sore'],
};

export const time: TimePhrases = {
  now: 'saat ini',
  today: 'hari ini',
  restOfToday: 'di sisa hari ini',
  tomorrow: 'besok',
  weekdays: ['hari Senin', 'hari Selasa', 'hari Rabu', 'hari Kamis', 'hari Jumat', 'hari Sabtu', 'hari Minggu'],
  weekend: 'akhir pekan ini',
  sameTime: '',
  part: ({ part, day, daysAhead }) =>
    daysAhead === 0 ? PARTS[part][0] : `${day.replace('hari ', '')} ${PARTS[part][1]}`,
  at: (clock) => `pukul ${clock}`,
  between: (from, to) => `pukul ${from} hingga ${to}`,
  from: (clock) => `mulai pukul ${clock}`,
  until: (clock) => `hingga pukul ${clock}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `dari ${labels[first]} hingga ${labels[last]}`,
  inMinutes: { other: 'sekitar # menit lagi' },
  nextHours: { other: 'dalam # jam ke depan' },
  nextDays: { other: 'dalam # hari ke depan' },
  hours: { other: '# jam' },
  minutes: { other: '# menit' },
};

export const join: Joiners = {
  space: ' ',
  list: (items) => listWith(', ', items.length > 2 ? ', dan ' : ' dan ')(items),
  // Aloud, the unit is said once.
  range: (from, to) => `${from.replace(/ derajat.*/, '')} hingga ${to}`,
  brief: (sky, temperature) => `${lower(sky)} dengan suhu ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
