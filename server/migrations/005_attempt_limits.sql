-- Up Migration

-- A counter lasts 15 minutes, so the old ones are not carried over.
drop table attempt_counters;

-- The columns and their order are those that rate-limiter-flexible expects.
create table attempt_counters (
  -- A hash of the action and of the email address or client.
  key text primary key,
  points integer not null default 0,
  -- The end of the window, in milliseconds since the epoch.
  expire bigint
);

create index attempt_counters_expire_index on attempt_counters (expire);

-- Down Migration

drop table attempt_counters;

create table attempt_counters (
  key_hash bytea primary key,
  attempt_count integer not null,
  window_ends_at timestamptz not null
);

create index attempt_counters_window_index on attempt_counters (window_ends_at);
