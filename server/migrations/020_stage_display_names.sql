-- Up Migration

-- The name that users see, which follows the stage's format. Null until the split is derived.
alter table stages add display_name text;

update splits set is_outdated = true;

create or replace function build_match_json(match matches) returns jsonb
  language sql stable parallel safe
  return jsonb_build_object(
    'id', match.id,
    'leagueId', match.league_id,
    'splitId', match.split_id,
    'splitName', (select name from splits where splits.id = match.split_id),
    'stageId', match.stage_id,
    'stage', (select coalesce(display_name, name) from stages where stages.id = match.stage_id),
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

-- Down Migration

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

alter table stages drop display_name;
