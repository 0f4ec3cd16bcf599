import * as v from 'valibot';
import { orNull, timestamp } from './fields';
import { CreditSchema } from './forecast';

export const POLLENS = ['alder', 'birch', 'grass', 'mugwort', 'olive', 'ragweed'] as const;
export type Pollen = (typeof POLLENS)[number];

const AirHourSchema = v.object({
  time: timestamp,
  index: orNull(v.number()),
  /** Grains per cubic metre of each plant in the air, or `null` where pollen is not forecast. */
  pollen: orNull(v.record(v.picklist(POLLENS), v.number())),
});
export type AirHour = v.InferOutput<typeof AirHourSchema>;

export const AirReportSchema = v.object({
  fetchedAt: timestamp,
  scale: v.picklist(['european', 'us']),
  hourly: v.array(AirHourSchema),
  credit: CreditSchema,
});
export type AirReport = v.InferOutput<typeof AirReportSchema>;
export type AirScale = AirReport['scale'];
