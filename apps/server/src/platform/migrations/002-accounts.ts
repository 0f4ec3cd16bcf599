export const accounts = `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  email_bounced boolean not null default false,
  created_at timestamptz not null
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references accounts on delete cascade,
  signed_in_at timestamptz not null,
  expires_at timestamptz,
  check ((user_id is null) = (expires_at is null))
);
create index on devices (user_id) where user_id is not null;

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references accounts on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  aaguid uuid not null,
  created_at timestamptz not null
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge text primary key,
  device_id uuid unique references devices on delete cascade,
  expires_at timestamptz not null
);

create table email_challenges (
  id uuid primary key,
  email text not null,
  code_hash bytea not null,
  known_device text,
  tries smallint not null default 0,
  expires_at timestamptz not null
);
create index on email_challenges (email);

create table sign_in_limits (
  key bytea primary key,
  uses integer not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);

create table synced_settings (
  user_id uuid primary key references accounts on delete cascade,
  units text,
  wind_unit text,
  clock text,
  lang text,
  active_place_id text,
  updated_at timestamptz not null
);

create table saved_places (
  user_id uuid not null references accounts on delete cascade,
  place_id text not null,
  rank double precision not null,
  removed boolean not null,
  updated_at timestamptz not null,
  primary key (user_id, place_id)
);
`;
