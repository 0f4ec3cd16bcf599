import type { Channel, ClockStyle, Lang, PushPlatform, ScheduleKind, Units, Weekday, WindUnit } from '@weather/core';
import type { Generated, Selectable } from 'kysely';

/** What takes a summary to its reader. Each has a queue of its own, so that a slow one holds up no other. */
export type Carrier = PushPlatform | 'email';

interface SchedulesTable {
  id: Generated<string>;
  /** The owner is an account or else a guest's device. */
  user_id: string | null;
  guest_id: string | null;
  /** The device that made the last edit, which may be gone. */
  edited_on: string;
  kind: ScheduleKind;
  enabled: boolean;
  local_time: string;
  weekdays: Weekday[];
  timezone: string;
  channels: Channel[];
  place_id: string;
  lang: Lang;
  units: Units;
  wind_unit: WindUnit | null;
  clock: ClockStyle | null;
  /** A bounce took email off this schedule, so turning the address on again puts it back. */
  stopped_by_bounce: Generated<boolean>;
  updated_at: Date;
  next_at: Date | null;
}
export type ScheduleRow = Selectable<SchedulesTable>;

/** The ledger: one row for each schedule, local date and recipient. */
interface DeliveriesTable {
  schedule_id: string;
  local_date: string;
  /** A device, or the nil UUID for the account's mailbox. */
  recipient: string;
  carrier: Carrier;
  due_at: Date;
  failures: Generated<number>;
  /** When it is next up for sending, which for one being sent is the end of its lease. `null` once it is over. */
  try_at: Date | null;
  sent_at: Date | null;
}

declare module '../../platform/tables' {
  interface Tables {
    schedules: SchedulesTable;
    deliveries: DeliveriesTable;
  }
}
