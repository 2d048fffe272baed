import type { Queryable } from '../../db/pool.js';
import type { Split } from '../leagues/schemas.js';
import type { TeamStatistics } from './schemas.js';
import { selectSplitId } from './splitSelection.js';

const CHAMPION_COUNT = 5;

type Totals = Omit<TeamStatistics, 'splits' | 'splitId' | 'picks' | 'bans'>;

async function listPlayedSplits(db: Queryable, teamId: string): Promise<Split[]> {
  const { rows } = await db.query<{ split: Split }>(
    `select (select build_split_json(splits) from splits where id = split_id) as split
       from game_teams
      where team_id = $1
      group by split_id
      order by max(start_time) desc`,
    [teamId],
  );
  return rows.map(row => row.split);
}

async function findTotals(db: Queryable, teamId: string, splitId: string): Promise<Totals | undefined> {
  const { rows } = await db.query<Totals>(
    `select count(*)::int as "gameCount",
            count(*) filter (where is_winner)::int as "winCount",
            jsonb_build_object('gameCount', count(*) filter (where side = 'blue'),
                               'winCount', count(*) filter (where side = 'blue' and is_winner)) as "blueSide",
            jsonb_build_object('gameCount', count(*) filter (where side = 'red'),
                               'winCount', count(*) filter (where side = 'red' and is_winner)) as "redSide",
            avg(length_seconds)::int as "averageLengthSeconds"
       from game_teams
      where team_id = $1 and split_id = $2`,
    [teamId, splitId],
  );
  return rows[0];
}

async function listPicks(db: Queryable, teamId: string, splitId: string): Promise<TeamStatistics['picks']> {
  const { rows } = await db.query<TeamStatistics['picks'][number]>(
    `select (select build_champion_json(champions) from champions where id = champion_id) as champion,
            count(*)::int as "gameCount",
            count(*) filter (where is_winner)::int as "winCount"
       from player_games
      where team_id = $1 and split_id = $2 and champion_id is not null
      group by champion_id
      order by "gameCount" desc, "winCount" desc, champion_id
      limit $3`,
    [teamId, splitId, CHAMPION_COUNT],
  );
  return rows;
}

async function listBans(db: Queryable, teamId: string, splitId: string): Promise<TeamStatistics['bans']> {
  const { rows } = await db.query<TeamStatistics['bans'][number]>(
    `select (select build_champion_json(champions) from champions where id = champion_id) as champion,
            count(*)::int as "gameCount"
       from game_teams, unnest(ban_ids) as champion_id
      where team_id = $1 and split_id = $2
      group by champion_id
      order by "gameCount" desc, champion_id
      limit $3`,
    [teamId, splitId, CHAMPION_COUNT],
  );
  return rows;
}

export async function loadTeamStatistics(
  db: Queryable,
  teamId: string,
  requestedSplitId: string | undefined,
): Promise<TeamStatistics | null> {
  const splits = await listPlayedSplits(db, teamId);
  const splitId = selectSplitId(splits, requestedSplitId, `team "${teamId}"`);
  if (!splitId) return null;

  const [totals, picks, bans] = await Promise.all([
    findTotals(db, teamId, splitId),
    listPicks(db, teamId, splitId),
    listBans(db, teamId, splitId),
  ]);
  return totals ? { splits, splitId, ...totals, picks, bans } : null;
}
