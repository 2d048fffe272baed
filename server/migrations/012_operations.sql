-- Up Migration

-- The provider sometimes deletes a match and creates it again under a new id.
alter table matches
  add created_at timestamptz not null default now(),
  -- Equal for matches of one league between the same teams or, while a team is undecided, of the same round.
  add pairing_key text not null generated always as (
    case when team_a_id is null or team_b_id is null then league_id || ':' || coalesce(round, '')
         else league_id || ':' || least(team_a_id, team_b_id) || ':' || greatest(team_a_id, team_b_id)
    end) stored;

create index matches_pairing_index on matches using hash (pairing_key);

-- The reminders of deleted matches, which wait for the match to be created again.
create table orphaned_reminders (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  pairing_key text not null,
  start_time timestamptz not null,
  match_created_at timestamptz not null
);

create index orphaned_reminders_user_index on orphaned_reminders (user_id);

alter table matches
  add started_at timestamptz,
  add is_score_delayed boolean not null default false;

create index matches_result_index on matches (coalesce(ended_at, start_time), id) where status = 'completed';

-- Down Migration

drop index matches_result_index;
alter table matches drop is_score_delayed, drop started_at;
drop table orphaned_reminders;
alter table matches drop pairing_key, drop created_at;
