-- Up Migration

-- Each build_*_json function turns a table row into the API record of the same name, for example:
--   select jsonb_pretty(build_match_json(matches)) from matches where status = 'live';
-- A record's fields are those of its schema in src/content.

create function format_timestamp(input timestamptz) returns text
  language sql stable parallel safe
  return to_char(input at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Leagues

create function build_league_summary_json(league leagues) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', league.id,
    'code', league.code,
    'kind', league.kind,
    'logoUrl', '/media/' || league.logo_hash,
    'accentColor', league.accent_color,
    'logoBackground', league.logo_background);

create function build_league_json(league leagues) returns jsonb
  language sql stable parallel safe
  return build_league_summary_json(league) || jsonb_build_object(
    'name', league.name,
    'region', league.region,
    'currentSplitId', league.current_split_id);

-- Teams and players

create function build_team_json(team teams) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', team.id,
    'name', team.name,
    'code', team.code,
    'leagueId', team.league_id,
    'region', team.region,
    'logoUrl', '/media/' || team.logo_hash,
    'accentColor', team.accent_color,
    'logoBackground', team.logo_background);

create function build_player_json(player players) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', player.id,
    'handle', player.handle,
    'fullName', player.full_name,
    'role', player.role,
    'teamId', player.team_id,
    'nationality', player.nationality,
    'photoUrl', '/media/' || player.photo_hash);

create function build_player_with_team_json(player players) returns jsonb
  language sql stable parallel safe
  return build_player_json(player) || jsonb_build_object(
    'team', (select build_team_json(teams) from teams where teams.id = player.team_id));

-- Splits and titles

-- Each split's champion: the provider's, or else the winner of its final.
create view split_champions as
  select split_id, league_id, split_name, starts_at, is_regular, team_id
    from split_winners
   union all
  select id, league_id, name, starts_at, is_regular, final_winner_team_id
    from splits
   where final_winner_team_id is not null and not exists (select from split_winners where split_id = splits.id);

create function build_split_json(split splits) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', split.id,
    'leagueId', split.league_id,
    'name', split.name,
    'startsAt', format_timestamp(split.starts_at),
    'endsAt', format_timestamp(split.ends_at),
    'championTeamId', (select team_id from split_champions where split_id = split.id),
    'champion', (select build_team_json(teams)
                   from split_champions
                   join teams on teams.id = split_champions.team_id
                  where split_champions.split_id = split.id));

-- Standings

create view standing_rows as
  select standings.*, split_id, stage_id, position, phase_number, is_default, is_ranked,
         case when is_group then name end as group_name
    from standings
    join standing_tables on standing_tables.id = standings.table_id;

create function build_standing_json(standing standing_rows) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'splitId', standing.split_id,
    'teamId', standing.team_id,
    'groupName', standing.group_name,
    'rank', standing.rank,
    'isRanked', standing.is_ranked,
    'wins', standing.wins,
    'losses', standing.losses,
    'gameDiff', standing.game_diff,
    'form', standing.form,
    'remainingMatchCount', standing.remaining_match_count,
    'qualification', standing.qualification,
    'team', (select build_team_json(teams) from teams where teams.id = standing.team_id));

-- Games

create view games as
  select matches.id as match_id, game.number, game.status, game."winnerTeamId" as winner_team_id,
         game."startTime" as start_time, game."lengthSeconds" as length_seconds, game."isComplete" as is_complete
    from matches,
         jsonb_to_recordset(matches.games) as game (
           number smallint, status text, "winnerTeamId" text, "startTime" timestamptz, "lengthSeconds" integer,
           "isComplete" boolean);

-- The games that can have statistics.
create view decided_games as
  select match_id, number, winner_team_id, split_id, length_seconds,
         coalesce(games.start_time, matches.start_time) as start_time
    from games
    join matches on matches.id = games.match_id
   where winner_team_id is not null and matches.status <> 'cancelled';

create function build_champion_json(champion champions) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object('id', champion.id, 'name', champion.name, 'imageUrl', '/media/' || champion.image_hash);

create function build_game_player_json(line game_players) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'player', (select build_player_json(players) from players where id = line.player_id),
    'role', line.role,
    'champion', (select build_champion_json(champions) from champions where id = line.champion_id),
    'kills', line.kills,
    'deaths', line.deaths,
    'assists', line.assists,
    'creepScore', line.creep_score);

create function build_game_team_json(team game_teams, ordered_roles text[]) returns jsonb
  language sql stable strict parallel safe
  return jsonb_build_object(
    'teamId', team.team_id,
    'side', team.side,
    'kills', team.kills,
    'gold', team.gold,
    'towers', team.towers,
    'dragons', team.dragons,
    'barons', team.barons,
    'inhibitors', team.inhibitors,
    'bans', array(select (select build_champion_json(champions) from champions where id = ban_id)
                    from unnest(team.ban_ids) as ban_id),
    'players', array(select build_game_player_json(game_players)
                       from game_players
                      where (match_id, game_number, team_id) = (team.match_id, team.game_number, team.team_id)
                      order by array_position(ordered_roles, role), player_id));

-- Statistics. A ratio counts only the games that have all of its terms, and is null without any.

create function compute_kda(takedowns bigint, deaths bigint) returns double precision
  language sql immutable parallel safe
  return round(takedowns::numeric / greatest(deaths, 1), 2);

-- takedowns (kills + assists) and rated_deaths are both null when one of the three counts is.
create view player_games as
  select game_players.*, is_winner, length_seconds, game_teams.kills as team_kills,
         case when deaths is not null then game_players.kills + assists end as takedowns,
         case when game_players.kills + assists is not null then deaths end as rated_deaths
    from game_players
    join game_teams using (split_id, team_id, match_id, game_number);

create view player_split_totals as
  select split_id, player_id,
         count(*)::int as game_count,
         count(*) filter (where is_winner)::int as win_count,
         compute_kda(sum(takedowns), sum(rated_deaths)) as kda,
         round(avg(kills), 2)::double precision as kills_per_game,
         round(60.0 * sum(creep_score) filter (where length_seconds is not null)
                 / sum(length_seconds) filter (where creep_score is not null),
               2)::double precision as creep_score_per_minute,
         round(1.0 * sum(takedowns) filter (where team_kills is not null)
                 / nullif(sum(team_kills) filter (where takedowns is not null), 0),
               4)::double precision as kill_participation
    from player_games
   group by split_id, player_id;

-- Matches

-- A match that has not begun stops counting as a next match this long after its start time.
create function get_overdue_interval() returns interval
  language sql immutable parallel safe
  return interval '6 hours';

create function is_overdue(match matches, now timestamptz) returns boolean
  language sql stable parallel safe
  return match.start_time < now - get_overdue_interval();

-- True from a match's start time until an hour after its end.
create function is_ongoing(match matches, now timestamptz) returns boolean
  language sql stable parallel safe
  return match.status = 'live'
      or match.status = 'scheduled' and match.start_time <= now and not is_overdue(match, now)
      or match.status = 'completed' and match.ended_at > now - interval '1 hour';

-- True for a match of any of the teams or leagues. Null team_ids stand for no restriction.
create function is_in_scope(match matches, team_ids text[], league_ids text[]) returns boolean
  language sql immutable parallel safe
  return team_ids is null
      or match.team_a_id = any (team_ids)
      or match.team_b_id = any (team_ids)
      or match.league_id = any (league_ids);

-- True when other results decide the match's teams. The app can then leave the match out of a team's list,
-- so a list with a limit also carries enough matches for which this is false.
create function has_derived_teams(match matches) returns boolean
  language sql immutable parallel safe
  return match.has_seeded_team or cardinality(match.previous_match_ids) > 0;

-- True for the first scheduled match after a live series of its league, within 6 hours of that series.
create function is_up_next(match matches) returns boolean
  language sql stable parallel safe
  return match.status = 'scheduled' and exists (
    select
      from matches live
     where live.league_id = match.league_id
       and live.status = 'live'
       and live.start_time < match.start_time
       and live.start_time >= match.start_time - interval '6 hours'
       and match.id = (select scheduled.id
                         from matches scheduled
                        where scheduled.league_id = live.league_id
                          and scheduled.status = 'scheduled'
                          and scheduled.start_time > live.start_time
                        order by scheduled.start_time, scheduled.id
                        limit 1));

create function build_match_json(match matches) returns jsonb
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

create function build_knockout_match_json(match matches) returns jsonb
  language sql stable parallel safe
  return build_match_json(match) || jsonb_build_object(
    'stakes', match.stakes,
    'sources', array(
      select link || jsonb_build_object('round', source.round, 'isPlayed', source.status is not distinct from 'completed')
        from jsonb_array_elements(match.sources) with ordinality as links (link, link_number)
        left join matches source on source.id = link ->> 'matchId'
       order by source.start_time, link_number));

create function list_live_matches(team_ids text[], league_ids text[]) returns setof matches
  language sql stable parallel safe
  begin atomic
    select *
      from matches
     where status = 'live' and is_in_scope(matches, team_ids, league_ids)
     order by start_time, id
     limit 50;
  end;

-- The app shows at most five matches of a list, and may omit those with derived teams. A list with team_ids
-- therefore continues past match_count until it has five others.
create function list_next_matches(team_ids text[], league_ids text[], match_count integer, now timestamptz)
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

-- The latest results, continued as in list_next_matches.
create function list_results(team_ids text[], league_ids text[], match_count integer)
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

-- News

-- The five latest items that are tagged with any of the teams or players, or with a team of any of the leagues.
-- Only the latest tags of each team and player are read, however many seasons are stored.
create function list_related_news(team_ids text[], league_ids text[], player_ids text[])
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

-- The leagues of an item's tagged teams, and of its tagged players' teams.
create function list_news_league_ids(item news) returns text[]
  language sql stable parallel safe
  return array(
    select distinct league_id
      from teams
     where league_id is not null
       and id in (select team_id
                    from news_teams
                   where news_id = item.id
                   union
                  select team_id
                    from news_players
                    join players on players.id = news_players.player_id
                   where news_id = item.id)
     order by league_id);

create function build_news_json(item news) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', item.id,
    'title', item.title,
    'body', case when char_length(left(item.body, 301)) > 300 then left(item.body, 299) || '…' else item.body end,
    'imageUrl', '/media/' || item.image_hash,
    'category', item.category,
    'sourceUrl', item.source_url,
    'publishedAt', format_timestamp(item.published_at),
    'teamIds', array(select team_id from news_teams where news_id = item.id order by team_id),
    'playerIds', array(select player_id from news_players where news_id = item.id order by player_id),
    'leagueIds', list_news_league_ids(item),
    'eventLeagueIds', array(
      select id
        from leagues
       where kind = 'international'
         and exists (select
                       from matches
                      where league_id = leagues.id
                        and start_time between item.published_at - interval '14 days' and item.published_at)
       order by id));

-- Favourites

create function find_next_match_json(team_id text, includes_derived boolean, now timestamptz) returns jsonb
  language sql stable parallel safe
  return (select build_match_json(matches)
            from matches
           where team_id in (team_a_id, team_b_id)
             and (status = 'live' or status = 'scheduled' and not is_overdue(matches, now))
             and (includes_derived or not has_derived_teams(matches))
           order by status <> 'live', start_time, id
           limit 1);

-- The fields of a Favourite that depend on its kind.
create function build_favourite_target_json(target_kind text, target_id text, now timestamptz) returns jsonb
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

-- Search

-- Lower is better: equal, prefix, prefix of a later word, substring. Null when name lacks the term.
create function rank_search_hit(name text, term text) returns integer
  language sql immutable parallel safe
  return case when name = term then 0
              when starts_with(name, term) then 1
              when strpos(name, ' ' || term) > 0 then 2
              when strpos(name, term) > 0 then 3
         end;

-- Down Migration

drop function list_related_news, list_results, list_next_matches, list_live_matches;
drop view player_split_totals, player_games, decided_games, games;
drop function compute_kda, build_game_team_json, build_game_player_json, build_champion_json;
drop function build_knockout_match_json,
  rank_search_hit, build_favourite_target_json, find_next_match_json, build_news_json, list_news_league_ids, build_match_json,
  is_up_next, has_derived_teams, is_in_scope, is_ongoing, is_overdue, get_overdue_interval, build_standing_json, build_player_with_team_json,
  build_player_json, build_team_json, build_split_json, build_league_json, build_league_summary_json,
  format_timestamp;
drop view split_champions, standing_rows;
