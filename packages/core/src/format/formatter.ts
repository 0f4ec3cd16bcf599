import { directionOf } from '../lang';
import type { Measures } from '../schemas/measures';
import { hourOf, type LocalDate, type LocalTime, minuteOf, twoDigits, weekdayOf } from '../time';
import { conditionOf } from '../weather/conditions';
import { degreesIn, KM_PER_MILE, METRES_PER_FOOT, MM_PER_INCH, roundTo, speedIn } from '../weather/units';
import { compassPointOf } from '../weather/wind';
import type { Plural, Terms, Unit } from './terms';

export type Medium = 'written' | 'spoken';

/** Keeps sign, digits and symbol in order inside right-to-left text. */
export const isolateLeftToRight = (text: string) => `\u2066${text}\u2069`;

/** Turns the snapshot's figures into words and numbers, the same on screen, in text and aloud. */
export function createFormatter(terms: Terms, measures: Measures, medium: Medium = 'written') {
  const spoken = medium === 'spoken';
  const imperial = measures.units === 'imperial';
  const inOrder = !spoken && directionOf(terms.lang) === 'rtl' ? isolateLeftToRight : (text: string) => text;

  const number = (value: number) => String(value).replace('.', terms.decimalSeparator);
  const count = (value: number, forms: Plural) =>
    (forms[terms.pluralOf(value)] ?? forms.other).replace('#', number(value));
  const quantity = (value: number, unit: Unit) =>
    spoken ? count(value, terms.spokenUnits[unit]) : terms.writtenUnits[unit].replace('#', number(value));

  function signedDegrees(value: number, unit: Unit) {
    return spoken && value < 0 ? terms.spokenBelowZero(quantity(-value, unit)) : inOrder(quantity(value, unit));
  }

  /** Small amounts keep their decimals, and a trace never reads as nothing. */
  function depth(value: number, unit: Unit, decimals: number) {
    const rounded = roundTo(value, value < 1 ? decimals : decimals - 1);
    return quantity(value > 0 ? Math.max(rounded, 1 / 10 ** decimals) : 0, unit);
  }

  function clockTime(hour: number, minute: number) {
    if (spoken) return terms.spokenTime(hour, minute, measures.clock);
    if (measures.clock === '24h') return `${twoDigits(hour)}:${twoDigits(minute)}`;
    return terms.twelveHourTime(`${hour % 12 || 12}${minute ? `:${twoDigits(minute)}` : ''}`, hour);
  }

  return {
    terms,
    measures,
    medium,
    number,
    count,
    clockTime,
    temperature: (celsius: number) => signedDegrees(degreesIn(measures.units, celsius), 'degrees'),
    temperatureWithScale: (celsius: number) =>
      signedDegrees(degreesIn(measures.units, celsius), imperial ? 'fahrenheit' : 'celsius'),
    /** The gap between two temperatures as they are shown, so that the three figures add up. */
    temperatureGap: (aCelsius: number, bCelsius: number) =>
      signedDegrees(Math.abs(degreesIn(measures.units, aCelsius) - degreesIn(measures.units, bCelsius)), 'degrees'),
    percent: (value: number) => inOrder(quantity(roundTo(value), 'percent')),
    speed: (kmh: number) => quantity(speedIn(measures.windUnit, kmh), measures.windUnit),
    rain: (mm: number) => (imperial ? depth(mm / MM_PER_INCH, 'inch', 2) : depth(mm, 'mm', 1)),
    snow: (cm: number) => (imperial ? depth((cm * 10) / MM_PER_INCH, 'inch', 1) : depth(cm, 'cm', 1)),
    distance: (km: number) => (imperial ? depth(km / KM_PER_MILE, 'mile', 1) : depth(km, 'km', 1)),
    altitude: (metres: number) =>
      imperial ? quantity(roundTo(metres / METRES_PER_FOOT), 'foot') : quantity(roundTo(metres), 'metre'),
    time: (time: LocalTime) => clockTime(hourOf(time), minuteOf(time)),
    weekday: (date: LocalDate) => terms.weekdays[weekdayOf(date)],
    shortWeekday: (date: LocalDate) => terms.shortWeekdays[weekdayOf(date)],
    date: (date: LocalDate) =>
      terms.dayAndMonth(Number(date.slice(8)), terms.months[Number(date.slice(5, 7)) - 1] ?? ''),
    condition(code: number | null, isDay: boolean) {
      const condition = conditionOf(code);
      if (isDay && condition === 'clear') return terms.conditions.sunny;
      if (isDay && condition === 'mainlyClear') return terms.conditions.mainlySunny;
      return terms.conditions[condition];
    },
    beaufortName: (force: number) => terms.beaufortNames[Math.round(force)] ?? '',
    windFrom: (degrees: number) => terms.windFrom[compassPointOf(degrees)],
  };
}
export type Formatter = ReturnType<typeof createFormatter>;
