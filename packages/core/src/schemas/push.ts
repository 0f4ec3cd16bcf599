import * as v from 'valibot';
import { PushPlatformSchema } from '../api/service';
import type { Lang } from '../lang';
import { localDate, shortText } from './fields';
import { PlaceIdSchema } from './place';
import { ScheduleKindSchema } from './schedule';

/** The app creates this Android notification channel, and each push names it. */
export const SUMMARY_CHANNEL_ID = 'summaries';

export const PushTargetSchema = v.object({
  platform: PushPlatformSchema,
  /** The gateway's device token. A browser's is its subscription, as JSON. */
  token: v.pipe(shortText(2000), v.regex(/^[ -~]+$/, 'must be printable ASCII')),
  /** An iOS development build, which only Apple's sandbox reaches. */
  sandbox: v.optional(v.boolean('must be true or false'), false),
});
export type PushTarget = v.InferOutput<typeof PushTargetSchema>;

/** What a tap needs. `date` is the day described. */
export const PushDataSchema = v.object({ placeId: PlaceIdSchema, kind: ScheduleKindSchema, date: localDate });
type PushData = v.InferOutput<typeof PushDataSchema>;

export interface PushMessage {
  notification: { title: string; body: string };
  data: PushData;
  lang: Lang;
  /** A push replaces an earlier one with the same id. */
  collapseId: string;
}
