// Each function returns one SQL expression that builds an API record from the row alias that it is given.
// Related rows come from primary key lookups, so a query needs no join to use one.

function formatTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function listArtworkFields(alias: string): string {
  return `'logoUrl', '/media/' || ${alias}.logo_hash,
          'accentColor', ${alias}.accent_color,
          'logoBackground', ${alias}.logo_background`;
}

export function buildLeagueJson(league: string): string {
  return `json_build_object(
    'id', ${league}.id,
    'code', ${league}.code,
    'kind', ${league}.kind,
    'name', ${league}.name,
    'region', ${league}.region,
    'currentSplitId', ${league}.current_split_id,
    ${listArtworkFields(league)})`;
}

export function buildSplitJson(split: string): string {
  return `json_build_object(
    'id', ${split}.id,
    'leagueId', ${split}.league_id,
    'name', ${split}.name,
    'startsAt', ${formatTimestamp(`${split}.starts_at`)},
    'endsAt', ${formatTimestamp(`${split}.ends_at`)})`;
}

export function buildTeamJson(team: string): string {
  return `json_build_object(
    'id', ${team}.id,
    'name', ${team}.name,
    'code', ${team}.code,
    'leagueId', ${team}.league_id,
    'region', ${team}.region,
    ${listArtworkFields(team)})`;
}

function buildTeamJsonById(idColumn: string): string {
  return `(select ${buildTeamJson('json_team')} from teams json_team where json_team.id = ${idColumn})`;
}

function listPlayerFields(player: string): string {
  return `'id', ${player}.id,
          'handle', ${player}.handle,
          'role', ${player}.role,
          'teamId', ${player}.team_id,
          'nationality', ${player}.nationality,
          'photoUrl', '/media/' || ${player}.photo_hash`;
}

export function buildPlayerJson(player: string): string {
  return `json_build_object(${listPlayerFields(player)})`;
}

export function buildPlayerWithTeamJson(player: string): string {
  return `json_build_object(${listPlayerFields(player)}, 'team', ${buildTeamJsonById(`${player}.team_id`)})`;
}

/** `standing` is a row of `standings` or `stage_standings`. */
export function buildStandingJson(standing: string, splitIdColumn = `${standing}.split_id`): string {
  return `json_build_object(
    'splitId', ${splitIdColumn},
    'teamId', ${standing}.team_id,
    'rank', ${standing}.rank,
    'wins', ${standing}.wins,
    'losses', ${standing}.losses,
    'gameDiff', ${standing}.game_diff,
    'form', ${standing}.form,
    'team', ${buildTeamJsonById(`${standing}.team_id`)})`;
}

/** True for the first scheduled match after a live series of its league, within 6 hours of that series. */
function buildIsUpNext(match: string): string {
  return `${match}.status = 'scheduled' and exists (
    select
      from matches json_live
     where json_live.league_id = ${match}.league_id
       and json_live.status = 'live'
       and json_live.start_time < ${match}.start_time
       and json_live.start_time >= ${match}.start_time - interval '6 hours'
       and ${match}.id = (select json_next.id
                            from matches json_next
                           where json_next.league_id = json_live.league_id
                             and json_next.status = 'scheduled'
                             and json_next.start_time > json_live.start_time
                           order by json_next.start_time, json_next.id
                           limit 1))`;
}

export function buildMatchJson(match: string): string {
  return `json_build_object(
    'id', ${match}.id,
    'leagueId', ${match}.league_id,
    'splitId', ${match}.split_id,
    'splitName', (select json_split.name from splits json_split where json_split.id = ${match}.split_id),
    'stageId', ${match}.stage_id,
    'stage', (select json_stage.name from stages json_stage where json_stage.id = ${match}.stage_id),
    'round', ${match}.round,
    'teamAId', ${match}.team_a_id,
    'teamBId', ${match}.team_b_id,
    'startTime', ${formatTimestamp(`${match}.start_time`)},
    'bestOf', ${match}.best_of,
    'status', ${match}.status,
    'scoreA', ${match}.score_a,
    'scoreB', ${match}.score_b,
    'games', ${match}.games,
    'twitchChannel', ${match}.twitch_channel,
    'isForfeit', ${match}.is_forfeit,
    'isUpNext', ${buildIsUpNext(match)},
    'previousMatchIds', ${match}.previous_match_ids,
    'updatedAt', ${formatTimestamp(`${match}.updated_at`)},
    'league', (select json_build_object(
                        'id', json_league.id,
                        'code', json_league.code,
                        'kind', json_league.kind,
                        ${listArtworkFields('json_league')})
                 from leagues json_league
                where json_league.id = ${match}.league_id),
    'teamA', ${buildTeamJsonById(`${match}.team_a_id`)},
    'teamB', ${buildTeamJsonById(`${match}.team_b_id`)})`;
}

export function buildNewsJson(news: string): string {
  const teamIds = `select team_id from news_teams where news_id = ${news}.id`;
  const playerIds = `select player_id from news_players where news_id = ${news}.id`;
  const playerTeamIds = `select team_id from players where id = any (array(${playerIds}))`;
  return `json_build_object(
    'id', ${news}.id,
    'title', ${news}.title,
    'body', ${news}.body,
    'imageUrl', '/media/' || ${news}.image_hash,
    'category', ${news}.category,
    'sourceUrl', ${news}.source_url,
    'publishedAt', ${formatTimestamp(`${news}.published_at`)},
    'teamIds', array(${teamIds} order by team_id),
    'playerIds', array(${playerIds} order by player_id),
    'leagueIds', array(select distinct league_id
                         from teams
                        where id = any (array(${teamIds} union all ${playerTeamIds}))
                          and league_id is not null
                        order by league_id))`;
}
