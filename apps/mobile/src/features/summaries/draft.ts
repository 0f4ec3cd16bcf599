import {
  type Channel,
  EVERY_WEEKDAY,
  type Lang,
  type Place,
  SCHEDULE_KINDS,
  type ScheduleEdit,
  type ScheduleKind,
} from '@weather/core';
import { leadingSchedule, type Schedule, scheduleOf } from '../../state/summaries/schedules';

export type Timing = Pick<ScheduleEdit, 'enabled' | 'localTime' | 'weekdays'>;

/** The form: a timing for each kind, and what the two share. */
export interface Draft extends Record<ScheduleKind, Timing> {
  channels: Channel[];
  placeId: string;
  lang: Lang;
}

const USUAL_TIMES = { today: '07:00', tomorrow: '20:00' };

export function draftOf(schedules: Schedule[], usual: { place: Place; lang: Lang }): Draft {
  function timingOf(kind: ScheduleKind): Timing {
    const {
      enabled = false,
      localTime = USUAL_TIMES[kind],
      weekdays = [...EVERY_WEEKDAY],
    } = scheduleOf(schedules, kind) ?? {};
    return { enabled, localTime, weekdays };
  }
  const leading = leadingSchedule(schedules);
  return {
    today: timingOf('today'),
    tomorrow: timingOf('tomorrow'),
    channels: leading?.channels ?? ['push'],
    placeId: leading?.placeId ?? usual.place.id,
    lang: leading?.lang ?? usual.lang,
  };
}

export function partOf(draft: Draft, kind: ScheduleKind) {
  const { channels, placeId, lang } = draft;
  return { kind, ...draft[kind], channels, placeId, lang };
}

export const changedKinds = (draft: Draft, saved: Draft) =>
  SCHEDULE_KINDS.filter((kind) => JSON.stringify(partOf(draft, kind)) !== JSON.stringify(partOf(saved, kind)));

export const hasAnyOn = ({ today, tomorrow }: Draft) => today.enabled || tomorrow.enabled;
