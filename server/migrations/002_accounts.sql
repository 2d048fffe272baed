-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Normalised by the API, so equality is the only comparison needed.
  email text not null unique,
  -- Null for an account that signs in by link only.
  password_hash text,
  -- True once a link sent to the address has been redeemed.
  is_email_verified boolean not null default false,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now(),
  -- Until then, a session created by a link may set a password without the current one.
  password_reset_expires_at timestamptz
);

create index sessions_user_index on sessions (user_id);
create index sessions_last_used_index on sessions (last_used_at);

create table magic_links (
  id uuid primary key,
  email text not null,
  intent text not null check (intent in ('sign-in', 'sign-up')),
  request_secret_hash bytea not null,
  -- Null until the mail job creates the token.
  token_hash bytea unique,
  token_expires_at timestamptz,
  requested_at timestamptz not null,
  last_attempt_at timestamptz not null,
  is_sent boolean not null default false
);

create index magic_links_email_index on magic_links (email);

create table attempt_counters (
  key_hash bytea primary key,
  attempt_count integer not null,
  window_ends_at timestamptz not null
);

create index attempt_counters_window_index on attempt_counters (window_ends_at);

-- Current favourites only. target_id is a team, league or player id; those rows are never deleted.
create table favourites (
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('team', 'league', 'player')),
  target_id text not null,
  created_at timestamptz not null default now(),
  primary key (user_id, kind, target_id)
);

create index favourites_target_index on favourites (kind, target_id, user_id);

create table match_reminders (
  user_id uuid not null references users on delete cascade,
  match_id text not null references matches on delete cascade,
  primary key (user_id, match_id)
);

create index match_reminders_match_index on match_reminders (match_id, user_id);

-- The time of the latest accepted change to a favourite or reminder.
-- A row that outlives its favourite or reminder is the tombstone of the removal.
create table follow_changes (
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('team', 'league', 'player', 'match')),
  target_id text not null,
  changed_at timestamptz not null,
  primary key (user_id, kind, target_id)
);

-- Down Migration

drop table follow_changes, match_reminders, favourites, attempt_counters, magic_links, sessions, users;
