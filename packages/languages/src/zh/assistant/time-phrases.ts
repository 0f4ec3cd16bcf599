import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith } from '../../assistant/wording';

const WEEKDAYS = ['周一', '周二', '周三', '周四', '周五', '周六', '周日'] as const;
const PARTS: Record<DayPart, string> = {
  earlyHours: '凌晨',
  earlyMorning: '早晨',
  morning: '上午',
  midday: '中午',
  afternoon: '下午',
  lateAfternoon: '傍晚',
  evening: '晚上',
  night: '晚上',
  lateNight: '夜里',
  daytime: '白天',
};

export const time: TimePhrases = {
  now: '现在',
  today: '今天',
  restOfToday: '今天接下来',
  tomorrow: '明天',
  weekdays: WEEKDAYS,
  weekend: '这个周末',
  sameTime: '',
  part: ({ part, day, daysAhead }) => (daysAhead === 0 && PARTS[part] === '晚上' ? '今晚' : `${day}${PARTS[part]}`),
  at: (clock) => clock,
  between: (from, to) => `${from}至${to}`,
  from: (clock) => `${clock}以后`,
  until: (clock) => `${clock}以前`,
  dayAndHours: (day, hours) => `${day}${hours}`,
  dayRange: (first, last) => `${WEEKDAYS[first]}到${WEEKDAYS[last]}`,
  inMinutes: { other: '约#分钟后' },
  nextHours: { other: '未来#小时' },
  nextDays: { other: '未来#天' },
  hours: { other: '#小时' },
  minutes: { other: '#分钟' },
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
