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

-- One row for each user who has a favourite. player_team_ids are the current teams of the favourite players.
create view favourite_scopes as
  select user_id,
         coalesce(array_agg(target_id order by target_id) filter (where kind = 'team'), '{}') as team_ids,
         coalesce(array_agg(target_id order by target_id) filter (where kind = 'league'), '{}') as league_ids,
         coalesce(array_agg(target_id order by target_id) filter (where kind = 'player'), '{}') as player_ids,
         coalesce(array_agg(team_id order by team_id) filter (where team_id is not null), '{}') as player_team_ids
    from favourites
    left join players on kind = 'player' and players.id = target_id
   group by user_id;

-- Down Migration

drop view favourite_scopes;
drop table follow_announcements, match_announcements;
