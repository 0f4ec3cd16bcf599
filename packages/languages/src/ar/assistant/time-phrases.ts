import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith } from '../../assistant/wording';
import { counted } from '../grammar';

const PARTS: Record<DayPart, [today: string, afterDay: string]> = {
  earlyHours: ['فجر اليوم', 'فجرًا'],
  earlyMorning: ['اليوم في الصباح الباكر', 'في الصباح الباكر'],
  morning: ['صباح اليوم', 'صباحًا'],
  midday: ['ظهر اليوم', 'ظهرًا'],
  afternoon: ['بعد ظهر اليوم', 'بعد الظهر'],
  lateAfternoon: ['عصر اليوم', 'عصرًا'],
  evening: ['مساء اليوم', 'مساءً'],
  night: ['الليلة', 'ليلًا'],
  lateNight: ['الليلة', 'ليلًا'],
  daytime: ['نهار اليوم', 'نهارًا'],
};

export const time: TimePhrases = {
  now: 'الآن',
  today: 'اليوم',
  restOfToday: 'بقية اليوم',
  tomorrow: 'غدًا',
  weekdays: ['يوم الاثنين', 'يوم الثلاثاء', 'يوم الأربعاء', 'يوم الخميس', 'يوم الجمعة', 'يوم السبت', 'يوم الأحد'],
  weekend: 'في عطلة نهاية الأسبوع',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 ? PARTS[part][0] : `${day} ${PARTS[part][1]}`),
  at: (clock) => `عند الساعة ${clock}`,
  between: (from, to) => `من ${from} إلى ${to}`,
  from: (clock) => `ابتداءً من الساعة ${clock}`,
  until: (clock) => `حتى الساعة ${clock}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `من ${labels[first]} إلى ${labels[last]}`,
  inMinutes: { few: 'بعد نحو # دقائق', other: 'بعد نحو # دقيقة' },
  nextHours: {
    one: 'خلال الساعة القادمة',
    two: 'خلال الساعتين القادمتين',
    few: 'خلال # ساعات من الآن',
    other: 'خلال # ساعة من الآن',
  },
  nextDays: { two: 'خلال اليومين القادمين', other: 'على مدى # أيام' },
  hours: counted('ساعة', 'ساعتين', 'ساعات'),
  minutes: counted('دقيقة', 'دقيقتين', 'دقائق'),
};

export const join: Joiners = {
  space: ' ',
  hoursAnd: ' و',
  list: listWith(' و', ' و'),
  range: (from, to) => `بين ${from} و${to}`,
  brief: (sky, temperature) => `${sky} و${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}، ${area}`,
};
