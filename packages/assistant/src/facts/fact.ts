import {
  type AirBand,
  type AirScale,
  type ChatChart,
  dateOf,
  daysBetween,
  type Hazard,
  type LocalDate,
  type LocalTime,
  type Pollen,
  type PollenLevel,
  type Units,
  type WarningKind,
} from '@weather/core';
import type { DayPart } from '@weather/languages/assistant/concepts';
import type { Note, Sentences } from '@weather/languages/assistant/replies';
import type { Span } from '../spans/span';

/** A time, which a language turns into an adverbial. */
export type TimeName =
  | { as: 'now' | 'restOfToday' | 'weekend' | 'sameTime' }
  | { as: 'inMinutes' | 'nextHours' | 'nextDays'; count: number }
  | { as: 'days'; dates: LocalDate[] }
  | { as: 'dayRange'; first: LocalDate; last: LocalDate }
  | { as: 'part'; date: LocalDate; part: DayPart }
  | { as: 'at' | 'from' | 'until'; time: LocalTime }
  | { as: 'between'; from: LocalTime; to: LocalTime }
  | { as: 'dayAndHours'; day: Figure; hours: Figure }
  | { as: 'times'; times: Figure[] };

export type Scalar =
  | 'temperature'
  | 'percent'
  | 'speed'
  | 'rain'
  | 'snow'
  | 'whole'
  | 'force'
  | 'beaufortName'
  | 'windFrom'
  | 'uvBand'
  | 'minutes';

/** A value in the snapshot's own units, which becomes words only once the reader and the medium are known. */
export type Figure =
  | TimeName
  | { as: Scalar; value: number }
  | { as: 'temperatures' | 'gap'; from: number; to: number }
  | { as: 'sky'; code: number | null; isDay: boolean }
  | { as: 'brief'; code: number | null; isDay: boolean; celsius: number }
  | { as: 'scaled'; celsius: number; units: Units }
  | { as: 'airBand'; scale: AirScale; band: AirBand }
  | { as: 'pollen'; levels: { plant: Pollen; level: PollenLevel }[] }
  | { as: 'hazards'; hazards: Hazard[] }
  | { as: 'warningKinds'; kinds: WarningKind[] }
  | { as: 'date' | 'weekday'; date: LocalDate }
  | { as: 'names'; names: string[] };

type Unworded<Values> = { [Key in keyof Values]: string extends Values[Key] ? Figure : Values[Key] };

/** One thing to say: the name of a sentence, with figures where the sentence takes words. */
export type Fact = {
  [Name in keyof Sentences]: { say: Name } & Unworded<Parameters<Sentences[Name]>[0]>;
}[keyof Sentences];

export interface Answer {
  facts: Fact[];
  /** Said if the reply has room, the most useful first. */
  extras?: Fact[];
  /** Leads the facts, where they are all that the reply says. */
  verdict?: Fact;
  chart?: ChatChart;
  /** The time that it singles out, which the next question may mean. */
  chosen?: Span;
}

export function figure(as: Scalar, value: number): Figure;
export function figure(as: Scalar, value: number | null): Figure | undefined;
export function figure(as: Scalar, value: number | null): Figure | undefined {
  return value === null ? undefined : { as, value };
}

export const temperatures = (from: number | null, to: number | null): Figure | undefined =>
  from === null || to === null ? undefined : { as: 'temperatures', from, to };

export const names = (...list: string[]): Figure => ({ as: 'names', names: list });

export function onDays(...dates: LocalDate[]): TimeName {
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  const isRun = dates.length > 2 && daysBetween(first, last) === dates.length - 1;
  return isRun ? { as: 'dayRange', first, last } : { as: 'days', dates };
}

export const onDay = (date: LocalDate, hours: TimeName): TimeName => ({ as: 'dayAndHours', day: onDays(date), hours });
export const atMoment = (time: LocalTime) => onDay(dateOf(time), { as: 'at', time });

export const note = (name: Note): Fact => ({ say: 'note', note: name });

/** An answer of one sentence, or the plain word that the forecast lacks the figure. */
export const factsOr = (fact: Fact | undefined, when: TimeName): Fact[] => [fact ?? { say: 'missing', when }];

export const present = <Item>(...items: (Item | undefined | false)[]) => items.filter((item): item is Item => !!item);
