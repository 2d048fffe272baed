-- Up Migration

-- A user without a row has the defaults: every toggle on and a lead time of 15 minutes.
create table notification_prefs (
  user_id uuid primary key references users on delete cascade,
  enabled boolean not null,
  match_start boolean not null,
  match_start_lead_min smallint not null check (match_start_lead_min in (0, 15, 60)),
  results boolean not null,
  highlights boolean not null,
  news boolean not null,
  players boolean not null
);

create table device_registrations (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  channel_id text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  updated_at timestamptz not null
);

create index device_registrations_user_index on device_registrations (user_id);

create table notification_events (
  id bigint generated always as identity primary key,
  event_key text not null unique,
  type text not null
    check (type in ('match-start', 'match-result', 'match-cancelled', 'news', 'player-team')),
  -- The match, news item or player. It has no foreign key, because a cascade would orphan deliveries.
  subject_id text not null,
  -- The new team of a player-team event.
  team_id text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  -- The inputs of the latest fan-out; the event is fanned out again when they differ.
  dispatched_state text
);

create index notification_events_expiry_index on notification_events (expires_at);

-- One row per event and recipient. Foreign keys would double the cost of a fan-out, so account
-- deletion and event expiry delete these rows explicitly.
create table notification_deliveries (
  event_id bigint not null,
  user_id uuid not null,
  delivered_at timestamptz not null,
  primary key (event_id, user_id)
);

-- The outbox: deliveries that have not been handed to the PushDelivery adapter yet.
create table push_batches (
  id bigint generated always as identity primary key,
  event_id bigint not null references notification_events on delete cascade,
  user_ids uuid[] not null,
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null default '-infinity'
);

-- Random ids do not compress.
alter table push_batches alter column user_ids set storage external;

-- Users whose favourites, reminders or preferences changed since the dispatcher's last pass.
create table start_alert_checks (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade
);

-- Down Migration

drop table start_alert_checks, push_batches, notification_deliveries, notification_events,
  device_registrations, notification_prefs;
