import * as v from 'valibot';
import { optionalLangTag, orNull, shortText, timestamp } from '../schemas/fields';
import { PushTargetSchema } from '../schemas/push';
import { ChannelSchema, NotificationScheduleSchema, ScheduleEditSchema, ScheduleKindSchema } from '../schemas/schedule';
import { defineRoutes } from './route';

const ofKind = v.object({ kind: ScheduleKindSchema });
const unsubscribeLink = {
  path: '/unsubscribe/:token',
  access: 'anonymous',
  params: v.object({ token: shortText(100) }),
  query: v.object({ lang: optionalLangTag }),
} as const;

export const summaryRoutes = defineRoutes({
  schedules: {
    method: 'GET',
    path: '/schedules',
    summary: "The account's schedules, or those of a guest's device",
    access: 'device',
    response: v.array(NotificationScheduleSchema),
  },
  saveSchedule: {
    method: 'PUT',
    path: '/schedules/:kind',
    summary: 'Saves a schedule unless a later edit stands, and gives the one that now stands',
    access: 'device',
    params: ofKind,
    body: ScheduleEditSchema,
    response: NotificationScheduleSchema,
  },
  sendSummaryNow: {
    method: 'POST',
    path: '/schedules/:kind/send',
    summary: "Sends a saved schedule's summary at once, besides the day's own",
    access: 'device',
    params: ofKind,
    response: v.object({ sentBy: v.array(ChannelSchema) }),
  },
  previewSummary: {
    method: 'POST',
    path: '/summaries/:kind/preview',
    summary: 'When such a schedule would next deliver, and what it would say on the present forecast',
    access: 'anonymous',
    params: ofKind,
    body: v.omit(ScheduleEditSchema, ['enabled', 'channels', 'updatedAt']),
    response: v.object({ nextAt: timestamp, notification: orNull(v.object({ title: v.string(), body: v.string() })) }),
  },
  savePushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: "Sets this device's push token, in place of any other",
    access: 'device',
    body: PushTargetSchema,
  },
  resumeEmail: { method: 'DELETE', path: '/account/bounce', summary: 'Turns email on again after a bounce' },
  unsubscribePage: { ...unsubscribeLink, method: 'GET', summary: 'A page that asks whether to stop the emails' },
  unsubscribe: { ...unsubscribeLink, method: 'POST', summary: 'Stops the emails in one click (RFC 8058)' },
});
