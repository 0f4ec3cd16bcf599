import { degreesIn, type Units } from '@weather/core';

export interface Point {
  x: number;
  y: number;
}

export const LINE_WIDTH = 2.5;

/** A smaller range is not stretched to the full height, so that a steady temperature looks steady. */
const LEAST_RANGE_DEGREES = 6;

interface Frame {
  units: Units;
  top: number;
  height: number;
}

/** Gives each temperature its height in the frame. Two that read the same stand level. */
export function temperatureScale(temperatures: readonly (number | null)[], { units, top, height }: Frame) {
  const shown = (celsius: number) => degreesIn(units, celsius);
  const values = temperatures.filter((celsius) => celsius !== null).map(shown);
  const warmest = Math.max(...values);
  const coldest = Math.min(...values);
  const range = Math.max(warmest - coldest, LEAST_RANGE_DEGREES);
  const middle = (warmest + coldest) / 2;
  return (celsius: number | null) =>
    celsius === null ? null : top + height * (0.5 - (shown(celsius) - middle) / range);
}

/** Level at each point, so that it never overshoots one. It is the curve that gifted-charts calls quadratic. */
function easeBetween(from: Point, to: Point): string {
  const x = (share: number) => from.x + (to.x - from.x) * share;
  return `Q${x(0.25)} ${from.y} ${x(0.5)} ${(from.y + to.y) / 2}Q${x(0.75)} ${to.y} ${to.x} ${to.y}`;
}

/** Path data that follows an `M` or an `L`. */
export function curveThrough(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      return previous ? easeBetween(previous, point) : `${point.x} ${point.y}`;
    })
    .join('');
}
