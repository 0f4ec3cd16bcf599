import { latitude, longitude, type Position, shortText } from '@weather/core';
import * as v from 'valibot';
import { urlSetting } from '../../platform/setting-types';

export const REACH_KM = 50;

const NUMBER = 'must be a decimal number such as 52.37';
export const numeric = v.union(
  [v.number(), v.pipe(v.string(), v.trim(), v.decimal(NUMBER), v.transform(Number))],
  NUMBER,
);

export const label = v.pipe(
  v.union([v.string(), v.number()], 'must be text'),
  v.transform((text) =>
    String(text)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  ),
  v.nonEmpty('must not be empty'),
);

/** A camera as a catalogue or a list names it. `key` is unique among its operator's cameras. */
export const EntrySchema = v.object({
  key: v.pipe(label, shortText(150)),
  title: v.pipe(label, shortText(500)),
  lat: v.pipe(numeric, latitude),
  lon: v.pipe(numeric, longitude),
  imageUrl: v.pipe(
    shortText(2000),
    urlSetting('https', 'http'),
    v.transform((url) => new URL(url).href),
  ),
});
export type Entry = v.InferOutput<typeof EntrySchema>;

export interface Camera extends Entry {
  id: string;
  operator: Operator;
}

export interface PastFrame {
  imageUrl: string;
  /** Left out, the frame is dated by its own Last-Modified. */
  capturedAt?: number;
}

/** An operator's server. A reply that does not fit its schema is a failure. */
export interface Site {
  origin: string;
  text(path: string): Promise<string>;
  json<Output>(path: string, schema: v.GenericSchema<unknown, Output>): Promise<Output>;
  xml<Output>(path: string, schema: v.GenericSchema<unknown, Output>): Promise<Output>;
}

/** Whoever runs a camera, and on what terms. */
export interface Operator {
  /** Starts its cameras' ids. */
  slug?: string;
  credit: string;
  /** The deployer vouches for its addresses, so they may be private ones. */
  trusted?: boolean;
  /** How often its cameras take a picture. */
  intervalMs?: number;
  /** The least time between two requests for one camera's still. */
  restMs?: number;
  /** Its cameras show little of the weather, so any other in reach comes first. */
  lastResort?: boolean;
  site?: { origin: string; callsPerMinute?: number; headers?: Record<string, string> };
  /** The operator's own word on when the present picture was taken. */
  capturedAt?(camera: Entry, site: Site): Promise<number | 'off'>;
  pastFrames?(camera: Entry, site: Site): Promise<PastFrame[]>;
}

/** An operator whose catalogue we import. */
export interface OpenOperator extends Operator {
  slug: string;
  site: NonNullable<Operator['site']>;
  /** Its terms forbid periodic collection, so only the first import and the command read its catalogue. */
  importedOnce?: boolean;
  /** Entries that turn out not to be valid are left out afterwards. */
  catalogue(site: Site, known: { bundled: Entry[]; now: number }): Promise<v.InferInput<typeof EntrySchema>[]>;
}

export interface Cameras {
  /** Those within reach, the best first. */
  near(position: Position, most: number): Camera[];
  byId(id: string): Camera | undefined;
}

export function cameraOf(operator: Operator, { key, title, lat, lon, imageUrl }: Entry): Camera {
  return { id: operator.slug ? `${operator.slug}:${key}` : key, key, title, lat, lon, imageUrl, operator };
}
