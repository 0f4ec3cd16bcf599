import { HOUR, type LocalDate, MINUTE, type Position, type Sun } from '@weather/core';
import { getPosition, getTimes } from 'suncalc';
import { startOfDayIn, timeIn } from '../../platform/zones';
import type { Point } from '../places';

/** The altitude that `getPosition` gives at the moment that `getTimes` calls sunrise. */
const HORIZON_DEGREES = -0.35;

export const isSunUp = ({ lat, lon }: Position, instant: number) =>
  getPosition(new Date(instant), lat, lon).altitude > HORIZON_DEGREES;

/** The rise before the date's noon and the set after it, which in the far north may come after midnight. */
export function sunOn({ lat, lon, timezone }: Point, date: LocalDate): Sun {
  const noon = new Date(startOfDayIn(timezone, date) + 12 * HOUR);
  const { sunrise, sunset, alwaysUp, alwaysDown } = getTimes(noon, lat, lon);
  if (alwaysUp || alwaysDown) return { sunrise: null, sunset: null, polar: alwaysUp ? 'day' : 'night' };
  const toTheMinute = (time: Date | null) => time && timeIn(timezone, Math.round(time.getTime() / MINUTE) * MINUTE);
  return { sunrise: toTheMinute(sunrise), sunset: toTheMinute(sunset), polar: null };
}
