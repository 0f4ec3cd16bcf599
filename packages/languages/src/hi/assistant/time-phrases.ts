import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith } from '../../assistant/wording';
import { atTime, oClock } from '../grammar';

const PARTS: Record<DayPart, string> = {
  earlyHours: 'तड़के',
  earlyMorning: 'सुबह-सुबह',
  morning: 'सुबह',
  midday: 'दोपहर के आसपास',
  afternoon: 'दोपहर में',
  lateAfternoon: 'दोपहर बाद',
  evening: 'शाम',
  night: 'रात',
  lateNight: 'रात',
  daytime: 'दिन में',
};

const bare = (day: string) => day.replace(/ को$/, '');

export const time: TimePhrases = {
  now: 'अभी',
  today: 'आज',
  restOfToday: 'आज बाकी दिन',
  tomorrow: 'कल',
  weekdays: ['सोमवार को', 'मंगलवार को', 'बुधवार को', 'गुरुवार को', 'शुक्रवार को', 'शनिवार को', 'रविवार को'],
  weekend: 'इस वीकेंड',
  sameTime: '',
  part: ({ part, day }) => `${bare(day)} ${PARTS[part]}`,
  at: atTime,
  between: (from, to) => `${from} से ${oClock(to)} तक`,
  from: (clock) => `${oClock(clock)} के बाद`,
  until: (clock) => `${oClock(clock)} तक`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `${labels[first]} से ${labels[last]} तक`,
  inMinutes: { other: 'करीब # मिनट में' },
  nextHours: { one: 'अगले एक घंटे में', other: 'अगले # घंटों में' },
  nextDays: { other: 'अगले # दिनों में' },
  hours: { one: '# घंटा', other: '# घंटे' },
  minutes: { other: '# मिनट' },
};

const isWeekday = (item = '') => time.weekdays.includes(item);

/** Weekdays in a row share one postposition: "सोमवार और मंगलवार को". */
const sharingPostposition = (items: string[]) =>
  items.map((item, index) => (isWeekday(items[index + 1]) ? bare(item) : item));

export const join: Joiners = {
  space: ' ',
  list: (items) => listWith(', ', ' और ')(sharingPostposition(items)),
  range: (from, to) => `${from} से ${to}`,
  brief: (sky, temperature) => `${sky} और ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
