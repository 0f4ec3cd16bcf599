import {
  createFormatter,
  daysBetween,
  degreesIn,
  directionOf,
  type LocalDate,
  type Measures,
  type Medium,
  uvBandOf,
  weekdayOf,
} from '@weather/core';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Fact, Figure } from '../facts/fact';

export interface Audience {
  language: AssistantLanguage;
  measures: Measures;
  medium: Medium;
  /** Left out, days go by their weekday alone, so that the text stays true when it is read late. */
  today?: LocalDate;
  /** A scale was asked for, so temperatures say theirs. */
  namesScale?: boolean;
}

/** Keeps a Latin name from reordering the right-to-left sentence around it. */
const isolate = (name: string) => `\u2068${name}\u2069`;

/** Closes the gap that an unsaid time leaves, and drops the second full stop of "7 p. m..". */
const tidied = (sentence: string) => sentence.replace(/^[ ,，、،]+| +(?=[ ,.:،])|\.(?=\.$)/g, '');

const capitalised = (text: string, lang: string) =>
  text.replace(/^[¿¡]?\p{Ll}/u, (start) => start.toLocaleUpperCase(lang));

/** Puts figures and facts into one language's words, for the eye or for the ear. */
export function createVoice({ language: { terms, replies }, measures, medium, today, namesScale }: Audience) {
  const format = createFormatter(terms, measures, medium);
  const { time, join, sentences } = replies;
  const degrees = namesScale ? format.temperatureWithScale : format.temperature;
  const list = (items: string[]) => (items.length > 1 ? join.list(items) : (items[0] ?? ''));
  const daysAhead = (date: LocalDate) => (today ? daysBetween(today, date) : Number.NaN);
  const day = (date: LocalDate) => [time.today, time.tomorrow][daysAhead(date)] ?? time.weekdays[weekdayOf(date)];
  const name = (text: string) =>
    medium === 'written' && directionOf(terms.lang) === 'rtl' && /[a-z]/i.test(text) ? isolate(text) : text;

  function lengthOfTime(minutes: number) {
    const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
    return [hours > 0 && format.count(hours, time.hours), rest > 0 && format.count(rest, time.minutes)]
      .filter(Boolean)
      .join(join.hoursAnd ?? join.space);
  }

  function word(figure: Figure): string {
    switch (figure.as) {
      case 'now':
      case 'restOfToday':
      case 'weekend':
      case 'sameTime':
        return time[figure.as] ?? '';
      case 'inMinutes':
      case 'nextHours':
      case 'nextDays':
        return format.count(figure.count, time[figure.as]);
      case 'days':
        return list(figure.dates.map(day));
      case 'times':
        return list(figure.times.map(word));
      case 'dayRange':
        return time.dayRange(weekdayOf(figure.first), weekdayOf(figure.last), terms.weekdays);
      case 'part':
        return time.part({ part: figure.part, day: day(figure.date), daysAhead: daysAhead(figure.date) });
      case 'at':
      case 'from':
      case 'until':
        return time[figure.as](format.time(figure.time));
      case 'between':
        return time.between(format.time(figure.from), format.time(figure.to));
      case 'dayAndHours':
        return time.dayAndHours(word(figure.day), word(figure.hours));
      case 'date':
      case 'weekday':
        return format[figure.as](figure.date);
      case 'temperature':
        return degrees(figure.value);
      case 'temperatures':
        return degreesIn(measures.units, figure.from) === degreesIn(measures.units, figure.to)
          ? degrees(figure.to)
          : join.range(degrees(figure.from), degrees(figure.to));
      case 'gap':
        return format.temperatureGap(figure.from, figure.to);
      case 'whole':
        return format.number(Math.round(figure.value));
      case 'minutes':
        return lengthOfTime(figure.value);
      case 'uvBand':
        return terms.uvBands[uvBandOf(figure.value)];
      case 'sky':
        return format.condition(figure.code, figure.isDay);
      case 'brief':
        return join.brief(format.condition(figure.code, figure.isDay), degrees(figure.celsius));
      case 'scaled':
        return createFormatter(terms, { ...measures, units: figure.units }, medium).temperatureWithScale(
          figure.celsius,
        );
      case 'force':
        return `${figure.value}${join.space}${terms.beaufortUnit}`;
      case 'airBand':
        return terms.airBands[figure.scale][figure.band];
      case 'pollen':
        return list(
          figure.levels.map(({ plant, level }) => join.aside(terms.pollens[plant], terms.pollenLevels[level])),
        );
      case 'hazards':
        return list(figure.hazards.map((hazard) => terms.hazards[hazard]));
      case 'warningKinds':
        return list(figure.kinds.map((kind) => terms.warningKinds[kind]));
      case 'names':
        return list(figure.names.map(name));
      default:
        return format[figure.as](figure.value);
    }
  }

  function say(fact: Fact): string {
    const worded: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(fact)) worded[key] = typeof value === 'object' ? word(value) : value;
    return capitalised(tidied(sentences[fact.say](worded as never)), terms.lang);
  }

  return { format, word, say, name, list };
}
