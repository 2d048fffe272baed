import type { Queryable } from '../../db/pool.js';
import type { Split } from '../leagues/schemas.js';
import type { Player } from '../players/schemas.js';
import type { FormerTeam, PlayerStatistics } from './schemas.js';
import { selectSplitId } from './splitSelection.js';

const RECENT_GAME_COUNT = 10;

type Totals = Omit<PlayerStatistics, 'splits' | 'splitId' | 'champions' | 'recentGames'>;

async function listPlayedSplits(db: Queryable, playerId: string): Promise<Split[]> {
  const { rows } = await db.query<{ split: Split }>(
    `select (select build_split_json(splits) from splits where id = split_id) as split
       from game_players
      where player_id = $1
      group by split_id
      order by max(start_time) desc`,
    [playerId],
  );
  return rows.map(row => row.split);
}

async function findTotals(db: Queryable, playerId: string, splitId: string): Promise<Totals | undefined> {
  const { rows } = await db.query<Totals>(
    `select game_count as "gameCount", win_count as "winCount", kda,
            creep_score_per_minute as "creepScorePerMinute", kill_participation as "killParticipation"
       from player_split_totals
      where player_id = $1 and split_id = $2`,
    [playerId, splitId],
  );
  return rows[0];
}

async function listChampions(
  db: Queryable,
  playerId: string,
  splitId: string,
): Promise<PlayerStatistics['champions']> {
  const { rows } = await db.query<PlayerStatistics['champions'][number]>(
    `select (select build_champion_json(champions) from champions where id = champion_id) as champion,
            count(*)::int as "gameCount",
            count(*) filter (where is_winner)::int as "winCount",
            compute_kda(sum(takedowns), sum(rated_deaths)) as kda
       from player_games
      where player_id = $1 and split_id = $2 and champion_id is not null
      group by champion_id
      order by "gameCount" desc, "winCount" desc, champion_id`,
    [playerId, splitId],
  );
  return rows;
}

async function listRecentGames(
  db: Queryable,
  playerId: string,
  splitId: string,
): Promise<PlayerStatistics['recentGames']> {
  const { rows } = await db.query<PlayerStatistics['recentGames'][number]>(
    `select (select build_match_json(matches) from matches where id = match_id) as match,
            game_number as number, team_id as "teamId", is_winner as "isWin",
            (select build_champion_json(champions) from champions where id = champion_id) as champion,
            kills, deaths, assists
       from player_games
      where player_id = $1 and split_id = $2
      order by start_time desc, game_number desc
      limit $3`,
    [playerId, splitId, RECENT_GAME_COUNT],
  );
  return rows;
}

/** The teams for which the player has played a game, except the current one. Latest first. */
export async function listFormerTeams(db: Queryable, player: Player): Promise<FormerTeam[]> {
  const { rows } = await db.query<FormerTeam>(
    `select (select build_team_json(teams) from teams where id = team_id) as team,
            format_timestamp(min(start_time)) as "firstGameTime",
            format_timestamp(max(start_time)) as "lastGameTime"
       from game_players
      where player_id = $1 and team_id is distinct from $2
      group by team_id
      order by max(start_time) desc`,
    [player.id, player.teamId],
  );
  return rows;
}

export async function loadPlayerStatistics(
  db: Queryable,
  playerId: string,
  requestedSplitId: string | undefined,
): Promise<PlayerStatistics | null> {
  const splits = await listPlayedSplits(db, playerId);
  const splitId = selectSplitId(splits, requestedSplitId, `player "${playerId}"`);
  if (!splitId) return null;

  const [totals, champions, recentGames] = await Promise.all([
    findTotals(db, playerId, splitId),
    listChampions(db, playerId, splitId),
    listRecentGames(db, playerId, splitId),
  ]);
  return totals ? { splits, splitId, ...totals, champions, recentGames } : null;
}
