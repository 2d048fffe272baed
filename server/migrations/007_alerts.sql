-- Up Migration

alter table favourites
  add column alert_level text not null default 'all' check (alert_level in ('all', 'results', 'playoffs', 'muted')),
  add check (alert_level <> 'playoffs' or kind = 'league');

-- A fan-out reads its recipients from the index alone.
drop index favourites_target_index;
create index favourites_target_index on favourites (kind, target_id, user_id) include (alert_level);

-- A subject can now have several events of a type, of which the latest replaces the others.
alter table notification_events
  -- The fan-out waits until then.
  add column due_at timestamptz not null default '-infinity',
  -- match-start: the start time that its recipients were told. Set when the match first changes afterwards.
  add column announced_start_time timestamptz,
  -- match-result: whether an earlier event announced another winner.
  add column is_correction boolean not null default false,
  -- player-team: the team that the player's followers know.
  add column previous_team_id text;

create index notification_events_subject_index on notification_events (type, subject_id, id);

-- team_id now also holds the winner of a match-result event.
update notification_events
   set team_id = case when score_a > score_b then team_a_id when score_b > score_a then team_b_id end
  from matches
 where type = 'match-result' and matches.id = subject_id and status = 'completed';

-- Down Migration

drop index notification_events_subject_index;
alter table notification_events
  drop column due_at, drop column announced_start_time, drop column is_correction, drop column previous_team_id;
alter table favourites drop column alert_level;
create index favourites_target_index on favourites (kind, target_id, user_id);
