import { type DayPart, PART_HOURS, type PartHours } from '@weather/languages/assistant/concepts';
import type { When } from '../question/time/when';

export const DAY_MINUTES = 1440;
const DIAL_MINUTES = DAY_MINUTES / 2;
/** With nothing else to go by, "at 3" is in the afternoon. */
const WAKING_MINUTES = 6 * 60;
const INTO_PART_MINUTES = 2 * 60;

/** An hour said with a part of the day is the one nearest to this: 午後10時 is 22:00, and "2 at night" is past midnight. */
const CENTRE_HOURS: Record<DayPart, number> = {
  earlyHours: 3,
  earlyMorning: 6,
  morning: 6.9,
  midday: 13,
  afternoon: 17.9,
  lateAfternoon: 17.9,
  evening: 20,
  night: 22.5,
  lateNight: 23.9,
  daytime: 12.5,
};

export const isNight = (part: DayPart | undefined) => part === 'night' || part === 'lateNight';

export const minutesOfPart = (part: DayPart, own?: PartHours) =>
  (own?.[part] ?? PART_HOURS[part]).map((hour) => hour * 60) as [from: number, to: number];

/** What a clock time may mean, in minutes from the start of its day, the likeliest first. */
export function readingsOf({ clock, part, until }: When): number[] {
  if (!clock) return [];
  const onDial = clock.minutes % DIAL_MINUTES;
  // In "3 to 5 pm" the half of the day is said once.
  const endsLaterOnDial = until?.clock && until.clock.half !== 'day' && until.clock.minutes % DIAL_MINUTES > onDial;
  const half = clock.half ?? (endsLaterOnDial ? until.clock?.half : undefined);
  const known = half && { day: clock.minutes, am: onDial, pm: onDial + DIAL_MINUTES }[half];
  const near = part ?? (endsLaterOnDial ? until.part : undefined);
  if (near) {
    const readings =
      known === undefined ? [onDial, onDial + DIAL_MINUTES, onDial + DAY_MINUTES] : [known, known + DAY_MINUTES];
    if (!part) readings.length = Math.min(readings.length, 2);
    const distance = (minutes: number) => Math.abs(minutes - CENTRE_HOURS[near] * 60);
    return readings.sort((a, b) => distance(a) - distance(b)).slice(0, 1);
  }
  if (known !== undefined) return [known];
  return onDial < WAKING_MINUTES ? [onDial + DIAL_MINUTES] : [onDial, onDial + DIAL_MINUTES];
}

/** The first reading of a span's end that lies after its start. "Until the evening" ends a little way into it. */
export function endAfter(start: number, until: When, isOpenStart: boolean): number {
  if (!until.clock && !until.part) return DAY_MINUTES;
  const readings =
    until.part && !until.clock
      ? [minutesOfPart(until.part)[isOpenStart ? 0 : 1] + (isOpenStart ? INTO_PART_MINUTES : 0)]
      : readingsOf(until);
  const eitherHalf = until.clock && !until.clock.half && !until.part && !isOpenStart ? DIAL_MINUTES : DAY_MINUTES;
  const later = readings.flatMap((minutes) => [minutes, minutes + eitherHalf]).filter((minutes) => minutes > start);
  return Math.min(...later, start + DAY_MINUTES);
}
