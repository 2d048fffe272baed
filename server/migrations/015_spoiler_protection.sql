-- Up Migration

-- Shared by the table matches of a phase whose groups follow from earlier results.
alter table matches add seeded_phase_id text;

update splits set is_outdated = true;

create or replace function build_match_json(match matches) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', match.id,
    'leagueId', match.league_id,
    'splitId', match.split_id,
    'splitName', (select name from splits where splits.id = match.split_id),
    'stageId', match.stage_id,
    'stage', (select name from stages where stages.id = match.stage_id),
    'round', match.round,
    'teamAId', match.team_a_id,
    'teamBId', match.team_b_id,
    'startTime', format_timestamp(match.start_time),
    'actualStartTime', format_timestamp(match.started_at),
    'overdueAt', format_timestamp(match.start_time + get_overdue_interval()),
    'bestOf', match.best_of,
    'status', match.status,
    'scoreA', match.score_a,
    'scoreB', match.score_b,
    'games', array(select jsonb_build_object('number', game -> 'number', 'winnerTeamId', game -> 'winnerTeamId')
                     from jsonb_array_elements(match.games) as game),
    'liveGame', (select jsonb_build_object('startTime', game -> 'startTime')
                   from jsonb_path_query(match.games, '$[*] ? (@.status == "live")') as game
                  limit 1),
    'twitchChannel', match.twitch_channel,
    'isForfeit', match.is_forfeit,
    'isScoreDelayed', match.status = 'live' and match.is_score_delayed,
    'isUpNext', is_up_next(match),
    'previousMatchIds', match.previous_match_ids,
    'hasSeededTeam', match.has_seeded_team,
    'seededPhaseId', match.seeded_phase_id,
    'updatedAt', format_timestamp(match.updated_at),
    'league', (select build_league_summary_json(leagues) from leagues where leagues.id = match.league_id),
    'teamA', (select build_team_json(teams) from teams where teams.id = match.team_a_id),
    'teamB', (select build_team_json(teams) from teams where teams.id = match.team_b_id));

-- Unchanged, but its * is expanded on creation and must include the new column.
create or replace function list_live_matches(team_ids text[], league_ids text[]) returns setof matches
  language sql stable parallel safe
  begin atomic
    select *
      from matches
     where status = 'live' and is_in_scope(matches, team_ids, league_ids)
     order by start_time, id
     limit 50;
  end;

-- The app shows at most five matches of a list, and may omit those with derived teams and those of any seeded
-- phase. A list with team_ids therefore continues past match_count until it has five others, with up to five
-- matches of each seeded phase before them.
create or replace function list_next_matches(team_ids text[], league_ids text[], match_count integer, now timestamptz)
  returns table (id text, start_time timestamptz)
  language sql stable parallel safe
  begin atomic
    with candidates as not materialized (
      select id, start_time, seeded_phase_id, has_derived_teams(matches) as is_derived
        from matches
       where status = 'scheduled' and is_in_scope(matches, team_ids, league_ids) and not is_overdue(matches, now)),
    unseeded as (
      select id, start_time
        from candidates
       where team_ids is not null and not is_derived and seeded_phase_id is null
       order by start_time, id
       limit 5),
    seeded as (
      select id, start_time, row_number() over (partition by seeded_phase_id order by start_time, id) as number
        from candidates
       where team_ids is not null and seeded_phase_id is not null
         and start_time <= coalesce((select max(start_time) from unseeded having count(*) = 5), 'infinity'))
    (select id, start_time from candidates order by start_time, id limit match_count)
     union
    select id, start_time from unseeded
     union
    select id, start_time from seeded where number <= 5;
  end;

-- The latest results, continued as in list_next_matches.
create or replace function list_results(team_ids text[], league_ids text[], match_count integer)
  returns table (id text, end_time timestamptz)
  language sql stable parallel safe
  begin atomic
    with candidates as not materialized (
      select id, coalesce(ended_at, start_time) as end_time, seeded_phase_id, has_derived_teams(matches) as is_derived
        from matches
       where status = 'completed' and is_in_scope(matches, team_ids, league_ids)),
    unseeded as (
      select id, end_time
        from candidates
       where team_ids is not null and not is_derived and seeded_phase_id is null
       order by end_time desc, id desc
       limit 5),
    seeded as (
      select id, end_time, row_number() over (partition by seeded_phase_id order by end_time desc, id desc) as number
        from candidates
       where team_ids is not null and seeded_phase_id is not null
         and end_time >= coalesce((select min(end_time) from unseeded having count(*) = 5), '-infinity'))
    (select id, end_time from candidates order by end_time desc, id desc limit match_count)
     union
    select id, end_time from unseeded
     union
    select id, end_time from seeded where number <= 5;
  end;

create index matches_seeded_next_index on matches (start_time)
  where status = 'scheduled' and seeded_phase_id is not null;
create index matches_seeded_result_index on matches (coalesce(ended_at, start_time))
  where status = 'completed' and seeded_phase_id is not null;

-- The five latest items that are tagged with any of the teams or players, or with a team of any of the leagues,
-- and the five latest of them that tell no result, which the app shows in their place while it hides spoilers.
-- Only the latest tags of each team and player are read, however many seasons are stored.
create or replace function list_related_news(team_ids text[], league_ids text[], player_ids text[])
  returns table (id text, published_at timestamptz)
  language sql stable parallel safe
  begin atomic
    select distinct items.*
      from (values (true), (false)) as lists (includes_results)
     cross join lateral (
             select tags.*
               from teams
              cross join lateral (select news_id, published_at
                                    from news_teams
                                   where team_id = teams.id
                                     and (includes_results
                                          or (select category from news where id = news_id) in ('roster', 'announcement'))
                                   order by published_at desc, news_id desc
                                   limit 5) tags
              where teams.id = any (team_ids) or teams.league_id = any (league_ids)
              union
             select tags.*
               from unnest(player_ids) as players (id)
              cross join lateral (select news_id, published_at
                                    from news_players
                                   where player_id = players.id
                                     and (includes_results
                                          or (select category from news where id = news_id) in ('roster', 'announcement'))
                                   order by published_at desc, news_id desc
                                   limit 5) tags
              order by published_at desc, news_id desc
              limit 5) items
     order by published_at desc, news_id desc;
  end;

-- A favourite's nextTableMatch also passes over a seeded phase.
create or replace function find_next_match_json(team_id text, includes_derived boolean, now timestamptz) returns jsonb
  language sql stable parallel safe
  return (select build_match_json(matches)
            from matches
           where team_id in (team_a_id, team_b_id)
             and (status = 'live' or status = 'scheduled' and not is_overdue(matches, now))
             and (includes_derived or not has_derived_teams(matches) and seeded_phase_id is null)
           order by status <> 'live', start_time, id
           limit 1);

create or replace function build_favourite_target_json(target_kind text, target_id text, now timestamptz) returns jsonb
  language sql stable parallel safe
  return case target_kind
    when 'league' then jsonb_build_object(
      'league', (select build_league_json(leagues) from leagues where id = target_id))
    when 'player' then jsonb_build_object(
      'player', (select build_player_with_team_json(players) from players where id = target_id))
    when 'team' then (
      select jsonb_build_object(
               'team', (select build_team_json(teams) from teams where id = target_id),
               'nextMatch', next_match,
               'nextTableMatch', case when next_match -> 'hasSeededTeam' = 'true' or next_match -> 'previousMatchIds' <> '[]'
                                           or next_match ->> 'seededPhaseId' is not null
                                      then find_next_match_json(target_id, false, now)
                                 end)
        from find_next_match_json(target_id, true, now) as next_match)
  end;

-- Down Migration

create or replace function find_next_match_json(team_id text, includes_derived boolean, now timestamptz) returns jsonb
  language sql stable parallel safe
  return (select build_match_json(matches)
            from matches
           where team_id in (team_a_id, team_b_id)
             and (status = 'live' or status = 'scheduled' and not is_overdue(matches, now))
             and (includes_derived or not has_derived_teams(matches))
           order by status <> 'live', start_time, id
           limit 1);

create or replace function build_favourite_target_json(target_kind text, target_id text, now timestamptz) returns jsonb
  language sql stable parallel safe
  return case target_kind
    when 'league' then jsonb_build_object(
      'league', (select build_league_json(leagues) from leagues where id = target_id))
    when 'player' then jsonb_build_object(
      'player', (select build_player_with_team_json(players) from players where id = target_id))
    when 'team' then (
      select jsonb_build_object(
               'team', (select build_team_json(teams) from teams where id = target_id),
               'nextMatch', next_match,
               'nextTableMatch', case when next_match -> 'hasSeededTeam' = 'true' or next_match -> 'previousMatchIds' <> '[]'
                                      then find_next_match_json(target_id, false, now)
                                 end)
        from find_next_match_json(target_id, true, now) as next_match)
  end;

create or replace function build_match_json(match matches) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', match.id,
    'leagueId', match.league_id,
    'splitId', match.split_id,
    'splitName', (select name from splits where splits.id = match.split_id),
    'stageId', match.stage_id,
    'stage', (select name from stages where stages.id = match.stage_id),
    'round', match.round,
    'teamAId', match.team_a_id,
    'teamBId', match.team_b_id,
    'startTime', format_timestamp(match.start_time),
    'actualStartTime', format_timestamp(match.started_at),
    'overdueAt', format_timestamp(match.start_time + get_overdue_interval()),
    'bestOf', match.best_of,
    'status', match.status,
    'scoreA', match.score_a,
    'scoreB', match.score_b,
    'games', array(select jsonb_build_object('number', game -> 'number', 'winnerTeamId', game -> 'winnerTeamId')
                     from jsonb_array_elements(match.games) as game),
    'liveGame', (select jsonb_build_object('startTime', game -> 'startTime')
                   from jsonb_path_query(match.games, '$[*] ? (@.status == "live")') as game
                  limit 1),
    'twitchChannel', match.twitch_channel,
    'isForfeit', match.is_forfeit,
    'isScoreDelayed', match.status = 'live' and match.is_score_delayed,
    'isUpNext', is_up_next(match),
    'previousMatchIds', match.previous_match_ids,
    'hasSeededTeam', match.has_seeded_team,
    'updatedAt', format_timestamp(match.updated_at),
    'league', (select build_league_summary_json(leagues) from leagues where leagues.id = match.league_id),
    'teamA', (select build_team_json(teams) from teams where teams.id = match.team_a_id),
    'teamB', (select build_team_json(teams) from teams where teams.id = match.team_b_id));

create or replace function list_next_matches(team_ids text[], league_ids text[], match_count integer, now timestamptz)
  returns table (id text, start_time timestamptz)
  language sql stable parallel safe
  begin atomic
    with candidates as not materialized (
      select id, start_time, has_derived_teams(matches) as is_derived
        from matches
       where status = 'scheduled' and is_in_scope(matches, team_ids, league_ids) and not is_overdue(matches, now))
    (select id, start_time from candidates order by start_time, id limit match_count)
     union
    (select id, start_time from candidates where team_ids is not null and not is_derived order by start_time, id limit 5);
  end;

create or replace function list_results(team_ids text[], league_ids text[], match_count integer)
  returns table (id text, end_time timestamptz)
  language sql stable parallel safe
  begin atomic
    with candidates as not materialized (
      select id, coalesce(ended_at, start_time) as end_time, has_derived_teams(matches) as is_derived
        from matches
       where status = 'completed' and is_in_scope(matches, team_ids, league_ids))
    (select id, end_time from candidates order by end_time desc, id desc limit match_count)
     union
    (select id, end_time from candidates where team_ids is not null and not is_derived order by end_time desc, id desc limit 5);
  end;

create or replace function list_related_news(team_ids text[], league_ids text[], player_ids text[])
  returns table (id text, published_at timestamptz)
  language sql stable parallel safe
  begin atomic
    select tags.*
      from teams
     cross join lateral (select news_id, published_at from news_teams where team_id = teams.id
                          order by published_at desc, news_id desc limit 5) tags
     where teams.id = any (team_ids) or teams.league_id = any (league_ids)
     union
    select tags.*
      from unnest(player_ids) as players (id)
     cross join lateral (select news_id, published_at from news_players where player_id = players.id
                          order by published_at desc, news_id desc limit 5) tags
     order by published_at desc, news_id desc
     limit 5;
  end;

drop function list_live_matches;

alter table matches drop seeded_phase_id;

create function list_live_matches(team_ids text[], league_ids text[]) returns setof matches
  language sql stable parallel safe
  begin atomic
    select *
      from matches
     where status = 'live' and is_in_scope(matches, team_ids, league_ids)
     order by start_time, id
     limit 50;
  end;
