import * as v from 'valibot';
import { toAsciiDigits } from '../text/digits';
import { langTag, orNull, timestamp } from './fields';
import { ClockStyleSchema, UnitsSchema, WindUnitSchema } from './measures';
import { PlaceIdSchema } from './place';

export const SCHEDULE_KINDS = ['today', 'tomorrow'] as const;
export const ScheduleKindSchema = v.picklist(SCHEDULE_KINDS, 'must be today or tomorrow');
export type ScheduleKind = v.InferOutput<typeof ScheduleKindSchema>;

export const ChannelSchema = v.picklist(['push', 'email'], 'must be push or email');
export type Channel = v.InferOutput<typeof ChannelSchema>;

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6] as const;

const TIME_OF_DAY = 'must be a time from 00:00 to 23:59';
const timeOfDay = v.pipe(
  v.string(TIME_OF_DAY),
  v.maxLength(20, TIME_OF_DAY),
  v.transform((typed) => toAsciiDigits(typed.normalize('NFKC').trim()).replace(/^\d:/, '0$&')),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_OF_DAY),
);

const setOf = <Item extends v.GenericSchema>(item: Item, noun: string) =>
  v.pipe(
    v.array(item, `must be a list of ${noun}s`),
    v.nonEmpty(`must name at least one ${noun}`),
    v.maxLength(20, `holds too many ${noun}s`),
    v.transform((items) => [...new Set(items)]),
  );

export const ScheduleEditSchema = v.object({
  enabled: v.boolean('must be true or false'),
  /** On the place's own clock. */
  localTime: timeOfDay,
  /** Monday is 0. */
  weekdays: v.optional(setOf(v.picklist(EVERY_WEEKDAY, 'must be 0 (Monday) to 6'), 'weekday'), [...EVERY_WEEKDAY]),
  channels: setOf(ChannelSchema, 'channel'),
  placeId: PlaceIdSchema,
  lang: langTag,
  units: UnitsSchema,
  windUnit: v.optional(WindUnitSchema),
  clock: v.optional(ClockStyleSchema),
  updatedAt: timestamp,
});
export type ScheduleEdit = v.InferOutput<typeof ScheduleEditSchema>;

export const NotificationScheduleSchema = v.object({
  ...ScheduleEditSchema.entries,
  id: v.string(),
  userId: orNull(v.string()),
  deviceId: v.string(),
  kind: ScheduleKindSchema,
  timezone: v.string(),
  lastSentAt: orNull(timestamp),
  /** The next delivery, with the place's offset. `null` while the schedule is off. */
  nextAt: orNull(timestamp),
});
export type NotificationSchedule = v.InferOutput<typeof NotificationScheduleSchema>;
