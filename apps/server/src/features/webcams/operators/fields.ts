import { timestamp } from '@weather/core';
import * as v from 'valibot';
import { rowsOf } from '../site';

export const instant = v.pipe(timestamp, v.transform(Date.parse));

/** A GeoJSON point. */
export const point = v.pipe(
  v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  v.transform(({ coordinates: [lon, lat] }) => ({ lat, lon })),
);

/** A GeoJSON collection, as each point's position beside its properties. */
export const featuresOf = <Properties extends object>(properties: v.GenericSchema<unknown, Properties>) =>
  v.pipe(
    v.object({ features: rowsOf(v.object({ geometry: point, properties })) }),
    v.transform(({ features }) => features.map((feature) => ({ position: feature.geometry, ...feature.properties }))),
  );

export const joined = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');
