import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith } from '../../assistant/wording';

const WEEKDAYS = ['週一', '週二', '週三', '週四', '週五', '週六', '週日'] as const;
const PARTS: Record<DayPart, string> = {
  earlyHours: '凌晨',
  earlyMorning: '清晨',
  morning: '上午',
  midday: '中午',
  afternoon: '下午',
  lateAfternoon: '傍晚',
  evening: '晚上',
  night: '晚上',
  lateNight: '深夜',
  daytime: '白天',
};

export const time: TimePhrases = {
  now: '現在',
  today: '今天',
  restOfToday: '今天接下來',
  tomorrow: '明天',
  weekdays: WEEKDAYS,
  weekend: '這個週末',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 && PARTS[part] === '晚上' ? '今晚' : `${day}${PARTS[part]}`),
  at: (clock) => clock,
  between: (from, to) => `${from}到${to}`,
  from: (clock) => `${clock}以後`,
  until: (clock) => `${clock}以前`,
  dayAndHours: (day, hours) => `${day}${hours}`,
  dayRange: (first, last) => `${WEEKDAYS[first]}到${WEEKDAYS[last]}`,
  inMinutes: { other: '約#分鐘後' },
  nextHours: { other: '未來#小時' },
  nextDays: { other: '未來#天' },
  hours: { other: '#小時' },
  minutes: { other: '#分鐘' },
};

export const join: Joiners = {
  space: '',
  list: listWith('、', '和'),
  range: (from, to) => `${from}到${to}`,
  brief: (sky, temperature) => `${sky}、${temperature}`,
  aside: (text, remark) => `${text}（${remark}）`,
  label: (name, text) => `${name}：${text}`,
  place: (town, area) => `${town}（${area}）`,
};
