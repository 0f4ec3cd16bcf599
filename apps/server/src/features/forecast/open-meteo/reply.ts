import { HOUR, KMH_PER, MM_PER_INCH, roundTo } from '@weather/core';
import * as v from 'valibot';

const label = v.union([v.number(), v.pipe(v.string(), v.isoDateTime())]);
const value = v.nullable(v.number());
const series = v.optional(v.objectWithRest({ time: v.array(label) }, v.array(value)));
const units = v.optional(v.record(v.string(), v.string()), {});

export const OpenMeteoReplySchema = v.object({
  utc_offset_seconds: v.number(),
  elevation: v.nullish(v.number(), null),
  current: v.optional(v.objectWithRest({ time: label }, value)),
  current_units: units,
  hourly: series,
  hourly_units: units,
  minutely_15: series,
  minutely_15_units: units,
});
export type OpenMeteoReply = v.InferOutput<typeof OpenMeteoReplySchema>;

/** A variable in °C, km/h or mm, or `null` where the reply lacks it. */
export type Read<Variable extends string> = (variable: Variable) => number | null;

const CONVERSIONS: Record<string, (value: number) => number> = {
  '°F': (degrees) => (degrees - 32) / 1.8,
  'm/s': (speed) => speed * KMH_PER.ms,
  'mp/h': (speed) => speed * KMH_PER.mph,
  kn: (speed) => speed * KMH_PER.kn,
  cm: (depth) => depth * 10,
  inch: (depth) => depth * MM_PER_INCH,
};

function inOurUnits(figure: number | null | undefined, unit = ''): number | null {
  const convert = CONVERSIONS[unit];
  return typeof figure === 'number' && convert ? roundTo(convert(figure), 1) : (figure ?? null);
}

export const readCurrent =
  (reply: OpenMeteoReply): Read<string> =>
  (variable) =>
    inOurUnits(reply.current?.[variable], reply.current_units[variable]);

/** A block's steps, each at its true instant. */
export function stepsOf(reply: OpenMeteoReply, block: 'hourly' | 'minutely_15'): { at: number; read: Read<string> }[] {
  const offset = reply.utc_offset_seconds * 1000;
  // Hours are read with the offset cut to whole hours, but labelled with all of it.
  const slip = block === 'hourly' ? offset % HOUR : 0;
  const unitOf = reply[`${block}_units`];
  return (reply[block]?.time ?? []).map((time, index) => ({
    at: slip + (typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - offset),
    read: (variable) => inOurUnits(reply[block]?.[variable]?.[index], unitOf[variable]),
  }));
}
