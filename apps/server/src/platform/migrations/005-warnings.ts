export const warnings = `
  create table warning_feeds (
    source text,
    feed text,
    asked_at timestamptz not null,
    primary key (source, feed)
  );
`;
