export const providerCache = `
  create table provider_cache (
    key text primary key,
    value bytea,
    fetched_at timestamptz not null default 'epoch',
    fresh_until timestamptz not null default 'epoch',
    kept_until timestamptz not null,
    leased_until timestamptz not null default 'epoch'
  );
  create index provider_cache_kept_until on provider_cache (kept_until);

  create table provider_quotas (
    name text,
    window_ms integer,
    ends_at timestamptz not null,
    used integer not null,
    primary key (name, window_ms)
  );
`;
