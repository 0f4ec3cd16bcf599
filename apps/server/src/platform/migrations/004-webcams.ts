export const webcams = `
  create table webcam_imports (
    operator text primary key,
    imported_at timestamptz not null,
    cameras integer not null
  );

  create table webcams (
    operator text not null references webcam_imports on delete cascade,
    key text not null,
    title text not null,
    lat double precision not null,
    lon double precision not null,
    image_url text not null,
    primary key (operator, key)
  );

  -- Only a cache, so it is kept out of the write-ahead log.
  create unlogged table webcam_sightings (
    camera_id text primary key,
    probed_at timestamptz not null,
    sighting jsonb not null,
    bytes bytea
  );
`;
