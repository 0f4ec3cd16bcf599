import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listOf } from '../grammar';

const PARTS: Record<DayPart, string> = {
  earlyHours: '새벽',
  earlyMorning: '아침',
  morning: '오전',
  midday: '점심 무렵',
  afternoon: '오후',
  lateAfternoon: '늦은 오후',
  evening: '저녁',
  night: '밤',
  lateNight: '늦은 밤',
  daytime: '낮',
};

export const time: TimePhrases = {
  now: '현재',
  today: '오늘',
  restOfToday: '오늘 남은 시간 동안',
  tomorrow: '내일',
  weekdays: ['월요일', '화요일', '수요일', '목요일', '금요일', '토요일', '일요일'],
  weekend: '이번 주말',
  sameTime: '',
  part: ({ part, day }) => `${day} ${PARTS[part]}`,
  at: (clock) => clock,
  between: (from, to) => `${from}부터 ${to === '00:00' ? '자정' : to}까지`,
  from: (clock) => `${clock} 이후`,
  until: (clock) => `${clock}까지`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `${labels[first]}부터 ${labels[last]}까지`,
  inMinutes: { other: '약 #분 후' },
  nextHours: { other: '앞으로 #시간 동안' },
  nextDays: { other: '앞으로 #일 동안' },
  hours: { other: '#시간' },
  minutes: { other: '#분' },
};

export const join: Joiners = {
  space: ' ',
  list: listOf,
  range: (from, to) => `${from}에서 ${to}`,
  brief: (sky, temperature) => `${sky}(${temperature})`,
  aside: (text, remark) => `${text}(${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${area} ${town}`,
};
