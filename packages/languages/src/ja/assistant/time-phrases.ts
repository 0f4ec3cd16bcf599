import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';

const PARTS: Record<DayPart, string> = {
  earlyHours: '未明',
  earlyMorning: '朝',
  morning: '午前中',
  midday: '昼ごろ',
  afternoon: '午後',
  lateAfternoon: '夕方',
  evening: '晩',
  night: '夜',
  lateNight: '深夜',
  daytime: '日中',
};

export const time: TimePhrases = {
  now: '現在',
  today: '今日',
  restOfToday: '今日このあと',
  tomorrow: '明日',
  weekdays: ['月曜日', '火曜日', '水曜日', '木曜日', '金曜日', '土曜日', '日曜日'],
  weekend: '今週末',
  sameTime: '',
  part: ({ part, day, daysAhead }) =>
    daysAhead === 0 && (part === 'night' || part === 'evening') ? `今${PARTS[part]}` : `${day}の${PARTS[part]}`,
  at: (clock) => clock,
  between: (from, to) => `${from}から${to === '00:00' ? '24:00' : to}`,
  from: (clock) => `${clock}以降`,
  until: (clock) => `${clock}まで`,
  dayAndHours: (day, hours) => `${day}の${hours}`,
  dayRange: (first, last, labels) => `${labels[first]}から${labels[last]}`,
  inMinutes: { other: '約#分後' },
  nextHours: { other: 'この先#時間' },
  nextDays: { other: 'この先#日間' },
  hours: { other: '#時間' },
  minutes: { other: '#分' },
};

export const join: Joiners = {
  space: '',
  list: (items) => items.join(items.length === 2 ? 'と' : '、'),
  range: (from, to) => `${from}から${to}`,
  brief: (sky, temperature) => `${sky}で${temperature}`,
  aside: (text, remark) => `${text}（${remark}）`,
  label: (name, text) => `${name}：${text}`,
  place: (town, area) => `${town}（${area}）`,
};
