export const summaries = `
create table schedules (
  id bigint generated always as identity primary key,
  user_id uuid references accounts on delete cascade,
  guest_id uuid references devices on delete cascade,
  edited_on uuid not null,
  kind text not null,
  enabled boolean not null,
  local_time text not null,
  weekdays smallint[] not null,
  timezone text not null,
  channels text[] not null,
  place_id text collate "C" not null,
  lang text not null,
  units text not null,
  wind_unit text,
  clock text,
  stopped_by_bounce boolean not null default false,
  updated_at timestamptz not null,
  next_at timestamptz,
  check (num_nonnulls(user_id, guest_id) = 1),
  check (enabled = (next_at is not null))
);
create unique index schedules_of_account on schedules (user_id, kind) where user_id is not null;
create unique index schedules_of_guest on schedules (guest_id, kind) where guest_id is not null;
create index schedules_due on schedules (next_at, place_id) where next_at is not null;

create table push_tokens (
  device_id uuid primary key references devices on delete cascade,
  platform text not null,
  token text collate "C" not null unique,
  sandbox boolean not null,
  updated_at timestamptz not null
);

create table deliveries (
  schedule_id bigint not null references schedules on delete cascade,
  local_date date not null,
  recipient uuid not null,
  carrier text collate "C" not null,
  due_at timestamptz not null,
  failures smallint not null default 0,
  try_at timestamptz,
  sent_at timestamptz,
  primary key (schedule_id, local_date, recipient)
);
create index deliveries_waiting on deliveries (carrier, try_at) where try_at is not null;
`;
