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
const WarningTextSchema = v.object({
  lang: v.string(),
  event: v.string(),
  headline: orNull(v.string()),
  description: orNull(v.string()),
  instruction: orNull(v.string()),
});
export type WarningText = v.InferOutput<typeof WarningTextSchema>;

const WarningSchema = v.object({
  id: v.string(),
  kind: v.picklist(WARNING_KINDS),
  severity: v.picklist(SEVERITIES),
  ...WarningTextSchema.entries,
  /** The same warning in the issuer's other languages. */
  translations: v.optional(v.array(WarningTextSchema)),
  area: orNull(v.string()),
  issuedAt: v.optional(timestamp),
  startsAt: timestamp,
  /** `null` when the issuer gives no end. */
  endsAt: orNull(timestamp),
  /** When the message lapses unless renewed. It ends a warning that has no `endsAt`. */
  expiresAt: timestamp,
  issuer: v.string(),
  url: orNull(webAddress),
  credit: CreditSchema,
  /** A sentence that the feed's terms require beside the warning. */
  notice: v.optional(v.string()),
});
export type Warning = v.InferOutput<typeof WarningSchema>;

export const WarningReportSchema = v.object({
  /** False where the list may be incomplete, as when no feed covers the place. What it lists holds either way. */
  covered: v.boolean(),
  warnings: v.array(WarningSchema),
  fetchedAt: timestamp,
});
export type WarningReport = v.InferOutput<typeof WarningReportSchema>;
