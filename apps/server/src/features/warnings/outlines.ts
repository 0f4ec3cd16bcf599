import { type Position, roundTo } from '@weather/core';
import pointInPolygon from 'point-in-polygon';
import simplify from 'simplify-js';
import * as v from 'valibot';

/** Rings of `lon, lat, lon, lat, ...`. A position inside two of them is in a hole. */
export type Outline = number[][];

/** About 300 m. Some outlines come with thousands of corners. */
const TOLERANCE_DEGREES = 0.003;
/** About a kilometre each way, so that a harbour town is not lost to a rough coastline. */
const REACH_DEGREES = [0, -0.01, 0.01];

/** From pairs of longitude and latitude. */
export function toRing(corners: number[][]): number[] {
  const kept = simplify(
    corners.map(([x = 0, y = 0]) => ({ x, y })),
    TOLERANCE_DEGREES,
  );
  return kept.flatMap(({ x, y }) => [roundTo(x, 3), roundTo(y, 3)]);
}

const rings = v.array(v.array(v.array(v.number())));

/** A GeoJSON geometry. */
export const OutlineSchema = v.pipe(
  v.variant('type', [
    v.object({ type: v.literal('Polygon'), coordinates: rings }),
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(rings) }),
  ]),
  v.transform(
    (shape): Outline => (shape.type === 'Polygon' ? shape.coordinates : shape.coordinates.flat()).map(toRing),
  ),
);

const holds = (outline: Outline, lon: number, lat: number) =>
  outline.filter((ring) => pointInPolygon([lon, lat], ring)).length % 2 === 1;

export const reaches = (outline: Outline, { lat, lon }: Position) =>
  REACH_DEGREES.some((north) => REACH_DEGREES.some((east) => holds(outline, lon + east, lat + north)));
