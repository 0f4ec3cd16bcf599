import type { DayPart } from '../../assistant/concepts';
import type { Joiners, TimePhrases } from '../../assistant/replies';
import { listWith, lower } from '../../assistant/wording';
import { inSentence, withUhr } from '../grammar';

/** A part stands apart after "heute" and "morgen", and is written onto a weekday: "am Freitagabend". */
const PARTS: Record<DayPart, [apart: string, onWeekday: string]> = {
  earlyHours: ['in den frühen Morgenstunden', ' in den frühen Morgenstunden'],
  earlyMorning: ['früh', ' früh'],
  morning: ['Vormittag', 'vormittag'],
  midday: ['Mittag', 'mittag'],
  afternoon: ['Nachmittag', 'nachmittag'],
  lateAfternoon: ['am späten Nachmittag', ' spätnachmittags'],
  evening: ['Abend', 'abend'],
  night: ['Abend und in der Nacht', 'abend und in der Nacht'],
  lateNight: ['Nacht', 'nacht'],
  daytime: ['tagsüber', ' tagsüber'],
};

export const time: TimePhrases = {
  now: 'zurzeit',
  today: 'heute',
  restOfToday: 'für den Rest des Tages',
  tomorrow: 'morgen',
  weekdays: ['am Montag', 'am Dienstag', 'am Mittwoch', 'am Donnerstag', 'am Freitag', 'am Samstag', 'am Sonntag'],
  weekend: 'am Wochenende',
  sameTime: '',
  part: ({ part, day, daysAhead }) => {
    if (daysAhead <= 1) return `${day} ${PARTS[part][0]}`;
    // "Nacht" is feminine, so it takes no "am".
    return (part === 'lateNight' ? day.replace('am ', '') : day) + PARTS[part][1];
  },
  at: (clock) => `um ${withUhr(clock)}`,
  between: (from, to) => `von ${from} bis ${withUhr(to)}`,
  from: (clock) => `ab ${withUhr(clock)}`,
  until: (clock) => `bis ${withUhr(clock)}`,
  dayAndHours: (day, hours) => `${day} ${hours}`,
  dayRange: (first, last, labels) => `von ${labels[first]} bis ${labels[last]}`,
  inMinutes: { other: 'in etwa # Minuten' },
  nextHours: { one: 'in der nächsten Stunde', other: 'in den nächsten # Stunden' },
  nextDays: { other: 'in den nächsten # Tagen' },
  hours: { one: 'eine Stunde', other: '# Stunden' },
  minutes: { one: 'eine Minute', other: '# Minuten' },
};

export const join: Joiners = {
  space: ' ',
  list: listWith(', ', ' und '),
  // Aloud, the unit is said once.
  range: (from, to) => `${from.replace(/ Grad.*/, '')} bis ${to}`,
  brief: (sky, temperature) => `${inSentence(sky)} bei ${temperature}`,
  aside: (text, remark) => `${text} (${lower(remark)})`,
  label: (name, text) => `${name}: ${text}`,
  place: (town, area) => `${town}, ${area}`,
};
