import { buildStandingJson } from '../contentJson.js';
import { selectValue, selectValues, type Queryable } from '../../db/pool.js';
import type { StageTable, StandingRow } from './schemas.js';

const TABLE_ORDER =
  'standing.rank, (select search_name from teams where id = standing.team_id), standing.team_id';

const STAGE_ROWS = `array(select ${buildStandingJson('standing', 'stages.split_id')}
                            from stage_standings standing
                           where standing.stage_id = stages.id
                           order by ${TABLE_ORDER})`;

/** Null when the split does not exist. */
export function findSplitStandings(db: Queryable, splitId: string): Promise<StandingRow[] | null> {
  return selectValue(
    db,
    `select array(select ${buildStandingJson('standing')}
                    from standings standing
                   where standing.split_id = splits.id
                   order by ${TABLE_ORDER})
       from splits
      where id = $1`,
    [splitId],
  );
}

/** Null when the split has no such stage. */
export function findStageStandings(
  db: Queryable,
  splitId: string,
  stageId: string,
): Promise<StandingRow[] | null> {
  return selectValue(db, `select ${STAGE_ROWS} from stages where split_id = $1 and id = $2`, [
    splitId,
    stageId,
  ]);
}

/** Empty when the split's only table is a round robin, since that equals the overall table. */
export function listStageTables(db: Queryable, splitId: string): Promise<StageTable[]> {
  return selectValues(
    db,
    `select json_build_object('stageId', id, 'name', name, 'rows', ${STAGE_ROWS})
       from (select *, count(*) over () as table_count
               from stages
              where split_id = $1
                and exists (select from stage_standings where stage_id = stages.id)) stages
      where table_count > 1 or kind = 'swiss'
      order by starts_at, name, id`,
    [splitId],
  );
}

export function findStandingRow(db: Queryable, splitId: string, teamId: string): Promise<StandingRow | null> {
  return selectValue(
    db,
    `select ${buildStandingJson('standings')}
       from standings
      where split_id = $1 and team_id = $2`,
    [splitId, teamId],
  );
}

/** The team's row in the current split of its home league. */
export function findCurrentStandingRow(db: Queryable, teamId: string): Promise<StandingRow | null> {
  return selectValue(
    db,
    `select ${buildStandingJson('standings')}
       from teams
       join leagues on leagues.id = teams.league_id
       join standings on standings.split_id = leagues.current_split_id and standings.team_id = teams.id
      where teams.id = $1`,
    [teamId],
  );
}
