export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** ISO 8601 with the place's offset, so that its wall clock is read with no time-zone database. */
export type LocalTime = string;
/** `YYYY-MM-DD` in the place's calendar. */
export type LocalDate = string;
/** Monday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const twoDigits = (value: number) => String(value).padStart(2, '0');

export const dateOf = (time: LocalTime): LocalDate => time.slice(0, 10);
export const hourOf = (time: LocalTime) => Number(time.slice(11, 13));
export const minuteOf = (time: LocalTime) => Number(time.slice(14, 16));

export function offsetMinutesOf(time: LocalTime): number {
  if (time.endsWith('Z')) return 0;
  const minutes = Number(time.slice(-5, -3)) * 60 + Number(time.slice(-2));
  return time.at(-6) === '-' ? -minutes : minutes;
}

export function toLocalTime(instant: number, offsetMinutes: number): LocalTime {
  const wallClock = new Date(instant + offsetMinutes * MINUTE).toISOString().slice(0, 19);
  const size = Math.abs(offsetMinutes);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOf(new Date(Date.parse(date) + days * DAY).toISOString());

export const daysBetween = (from: LocalDate, to: LocalDate) => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (date: LocalDate) => ((new Date(date).getUTCDay() + 6) % 7) as Weekday;
