import { median, sum } from 'es-toolkit';
import type { Queryable } from '../../db/pool.js';
import type { Leader, SplitStatistics } from './schemas.js';

const LEADER_COUNT = 5;
const CHAMPION_COUNT = 10;
const MIN_LEADER_GAME_COUNT = 3;

type Measure = keyof SplitStatistics['leaders'];

async function listTeamGameCounts(db: Queryable, splitId: string): Promise<number[]> {
  const { rows } = await db.query<{ gameCount: number }>(
    `select count(*)::int as "gameCount"
       from game_teams
      where split_id = $1
      group by team_id`,
    [splitId],
  );
  return rows.map(row => row.gameCount);
}

async function listLeaders(
  db: Queryable,
  splitId: string,
  minimumGameCount: number,
): Promise<(Leader & { measure: Measure })[]> {
  const { rows } = await db.query<Leader & { measure: Measure }>(
    `with ranked as (
       select player_id, game_count, measure, value,
              row_number() over (partition by measure order by value desc, game_count desc, player_id) as rank
         from player_split_totals,
              lateral (values ('kda', kda),
                              ('killsPerGame', kills_per_game),
                              ('creepScorePerMinute', creep_score_per_minute),
                              ('killParticipation', kill_participation)) as measures (measure, value)
        where split_id = $1 and game_count >= $2 and value is not null)
     select measure, value, game_count as "gameCount",
            (select build_player_json(players) from players where id = player_id) as player,
            (select build_team_json(teams)
               from teams
              where id = (select team_id
                            from game_players
                           where player_id = ranked.player_id and split_id = $1
                           order by start_time desc
                           limit 1)) as team
       from ranked
      where rank <= $3
      order by rank`,
    [splitId, minimumGameCount, LEADER_COUNT],
  );
  return rows;
}

async function listChampions(db: Queryable, splitId: string): Promise<SplitStatistics['champions']> {
  const { rows } = await db.query<SplitStatistics['champions'][number]>(
    `select (select build_champion_json(champions) from champions where id = champion_id) as champion,
            count(*) filter (where not is_ban)::int as "gameCount",
            count(*) filter (where not is_ban and is_winner)::int as "winCount",
            count(*) filter (where is_ban)::int as "banCount"
       from (select champion_id, is_winner, false as is_ban from player_games where split_id = $1
              union all
             select unnest(ban_ids), is_winner, true from game_teams where split_id = $1) as drafts
      where champion_id is not null
      group by champion_id
      order by count(*) desc, "gameCount" desc, champion_id
      limit $2`,
    [splitId, CHAMPION_COUNT],
  );
  return rows;
}

/** A leader has played at least half as many games as the split's median team. */
export async function loadSplitStatistics(db: Queryable, splitId: string): Promise<SplitStatistics | null> {
  const teamGameCounts = await listTeamGameCounts(db, splitId);
  if (teamGameCounts.length === 0) return null;

  const minimumGameCount = Math.max(MIN_LEADER_GAME_COUNT, Math.ceil(median(teamGameCounts) / 2));
  const [leaders, champions] = await Promise.all([
    listLeaders(db, splitId, minimumGameCount),
    listChampions(db, splitId),
  ]);
  const selectLeaders = (measure: Measure): Leader[] => leaders.filter(leader => leader.measure === measure);
  return {
    gameCount: sum(teamGameCounts) / 2,
    minimumGameCount,
    leaders: {
      kda: selectLeaders('kda'),
      killsPerGame: selectLeaders('killsPerGame'),
      creepScorePerMinute: selectLeaders('creepScorePerMinute'),
      killParticipation: selectLeaders('killParticipation'),
    },
    champions,
  };
}
