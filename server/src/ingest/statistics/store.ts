import type { Queryable } from '../../db/pool.js';
import type { PlayerRecord } from '../records.js';
import { insertChampionVersions } from './championQueries.js';
import type { GamePlayerRecord, GameTeamRecord, StatisticsBundle } from './mapping.js';

async function insertMissingPlayers(db: Queryable, players: PlayerRecord[]): Promise<void> {
  await db.query(
    `insert into players (id, handle, role, nationality, photo_source_url, full_name, birth_date)
     select *
       from jsonb_to_recordset($1) as incoming (
              id text, handle text, role text, nationality text, "photoSourceUrl" text, "fullName" text,
              "birthDate" date)
         on conflict do nothing`,
    [JSON.stringify(players)],
  );
}

/** Deletes the games that are being replaced, and those that the match no longer has a winner for. */
async function deleteOutdatedGames(db: Queryable, matchId: string, replacedNumbers: number[]): Promise<void> {
  await db.query(
    `delete from game_teams
      where match_id = $1
        and (game_number = any ($2) or game_number not in (select number from decided_games where match_id = $1))`,
    [matchId, replacedNumbers],
  );
}

/** The winner, start and length are those of the stored match, so that no screen contradicts its score. */
async function insertGameTeams(db: Queryable, matchId: string, teams: GameTeamRecord[]): Promise<void> {
  await db.query(
    `insert into game_teams (
              match_id, game_number, team_id, split_id, start_time, length_seconds, is_winner,
              side, kills, gold, towers, dragons, barons, inhibitors, ban_ids)
     select match_id, number, "teamId", split_id, start_time, length_seconds, winner_team_id = "teamId",
            side, kills, gold, towers, dragons, barons, inhibitors,
            array(select champion_id
                    from champion_versions
                   where id = any ("banVersionIds")
                   order by array_position("banVersionIds", id))
       from jsonb_to_recordset($2) as incoming (
              "gameNumber" smallint, "teamId" text, side text, "banVersionIds" bigint[], kills smallint,
              gold integer, towers smallint, dragons smallint, barons smallint, inhibitors smallint)
       join decided_games on match_id = $1 and number = "gameNumber"`,
    [matchId, JSON.stringify(teams)],
  );
}

async function insertGamePlayers(db: Queryable, matchId: string, lines: GamePlayerRecord[]): Promise<void> {
  await db.query(
    `insert into game_players (
              match_id, game_number, player_id, team_id, split_id, start_time,
              role, champion_id, kills, deaths, assists, creep_score)
     select match_id, game_number, "playerId", team_id, split_id, start_time,
            role, (select champion_id from champion_versions where id = "championVersionId"),
            incoming.kills, deaths, assists, "creepScore"
       from jsonb_to_recordset($2) as incoming (
              "gameNumber" smallint, "playerId" text, "teamId" text, role text, "championVersionId" bigint,
              kills smallint, deaths smallint, assists smallint, "creepScore" smallint)
       join game_teams on (match_id, game_number, team_id) = ($1, "gameNumber", "teamId")`,
    [matchId, JSON.stringify(lines)],
  );
}

/** Replaces the games in `bundle`. A stored game that it omits is kept while the match has that game. */
export async function storeStatistics(
  db: Queryable,
  matchId: string,
  bundle: StatisticsBundle,
): Promise<void> {
  await insertChampionVersions(db, bundle.championVersions);
  await insertMissingPlayers(db, bundle.players);
  await deleteOutdatedGames(
    db,
    matchId,
    bundle.gameTeams.map(team => team.gameNumber),
  );
  await insertGameTeams(db, matchId, bundle.gameTeams);
  await insertGamePlayers(db, matchId, bundle.gamePlayers);
}
