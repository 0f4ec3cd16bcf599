import * as v from 'valibot';
import { orNull, timestamp, webAddress } from './fields';
import { CreditSchema } from './forecast';

/** From the mildest to the gravest, as in the Common Alerting Protocol. */
export const SEVERITIES = ['unknown', 'minor', 'moderate', 'severe', 'extreme'] as const;

export const WARNING_KINDS = [
  'wind',
  'rain',
  'flood',
  'thunder',
  'snow',
  'ice',
  'heat',
  'cold',
  'fog',
  'fire',
  'cyclone',
  'tornado',
  'coast',
  'avalanche',
  'air',
  'other',
] as const;
export type WarningKind = (typeof WARNING_KINDS)[number];

/** Every text is the issuer's own, in the language `lang`, and is only ever shown as text. */
export const WarningSchema = v.object({
  id: v.string(),
  kind: v.picklist(WARNING_KINDS),
  severity: v.picklist(SEVERITIES),
  event: v.string(),
  headline: orNull(v.string()),
  description: orNull(v.string()),
  instruction: orNull(v.string()),
  area: orNull(v.string()),
  lang: v.string(),
  startsAt: timestamp,
  /** `null` when the issuer gives no end. */
  endsAt: orNull(timestamp),
  /** When the message lapses unless renewed. It ends a warning that has no `endsAt`. */
  expiresAt: timestamp,
  issuer: v.string(),
  url: orNull(webAddress),
  credit: CreditSchema,
});
export type Warning = v.InferOutput<typeof WarningSchema>;

export const WarningReportSchema = v.object({
  /** False where no feed covers the place: an empty list then says nothing about its safety. */
  covered: v.boolean(),
  warnings: v.array(WarningSchema),
  fetchedAt: timestamp,
});
export type WarningReport = v.InferOutput<typeof WarningReportSchema>;
