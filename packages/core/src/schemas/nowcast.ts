import * as v from 'valibot';
import { orNull, timestamp } from './fields';

export const NowcastSchema = v.object({
  /** False where the provider has no true quarter-hour data. */
  covered: v.boolean(),
  fetchedAt: timestamp,
  /** What falls in the quarter hour that starts at `time`. */
  quarters: v.array(v.object({ time: timestamp, precipMm: orNull(v.number()), snow: v.boolean() })),
});
export type Nowcast = v.InferOutput<typeof NowcastSchema>;
export type Quarter = Nowcast['quarters'][number];
