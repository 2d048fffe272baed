-- Up Migration

-- When events were last published, so that a stream that reconnects gets those that it missed.

-- No foreign key: a deletion is announced too.
create table match_announcements (
  match_id text primary key,
  announced_at timestamptz not null default clock_timestamp()
);
create index on match_announcements (announced_at);

-- Rows are appended. Updating one row per user could deadlock the ingest with that user's request.
create table follow_announcements (
  user_id uuid not null references users on delete cascade,
  announced_at timestamptz not null default clock_timestamp()
);
create index on follow_announcements (user_id);
