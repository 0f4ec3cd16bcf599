import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith } from '../../assistant/wording';
import { atTime, oClock } from '../grammar';

const PARTS: Record<DayPart, string> = {
  earlyHours: 'तड़के',
  morning: 'सुबह',
  midday: 'दोपहर के आसपास',
  afternoon: 'दोपहर में',
  evening: 'शाम',
  night: 'रात',
  daytime: 'दिन में',
};

export const time: TimePhrases = {
  now: 'अभी',
  today: 'आज',
  restOfToday: 'आज बाकी दिन',
  tomorrow: 'कल',
  weekdays: ['सोमवार को', 'मंगलवार को', 'बुधवार को', 'गुरुवार को', 'शुक्रवार को', 'शनिवार को', 'रविवार को'],
  weekend: 'इस वीकेंड',
  sameTime: '',
  part: ({ part, day }) => `${day.replace(/ को$/, '')} ${PARTS[part]}`,
  at: atTime,
  between: (from, to) => `${from} से ${oClock(to)} तक`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `${labels[first]} से ${labels[last]} तक`,
  inMinutes: { other: 'करीब # मिनट में' },
  nextHours: { one: 'अगले एक घंटे में', other: 'अगले # घंटों में' },
  nextDays: { other: 'अगले # दिनों में' },
  hours: { one: '# घंटा', other: '# घंटे' },
  minutes: { other: '# मिनट' },
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' और '),
  range: (from, to) => `${from} से ${to}`,
  brief: (sky, temperature) => `${sky} और ${temperature}`,
  aside: (text, remark) => `${text} (${remark})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
