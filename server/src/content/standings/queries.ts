import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import type { StageTable, StandingRow } from './schemas.js';

/** The table of the stage, or the split's overall table without `stageId`. */
export async function listStandingRows(
  db: Queryable,
  splitId: string,
  stageId?: string,
): Promise<StandingRow[]> {
  const { rows } = await db.query<{ standing: StandingRow }>(
    `select build_standing_json(standing_rows) as standing
       from standing_rows
      where split_id = $1 and stage_id is not distinct from $2
      order by rank, (select search_name from teams where id = team_id), team_id`,
    [splitId, stageId],
  );
  return rows.map(row => row.standing);
}

async function hasSplit(db: Queryable, splitId: string): Promise<boolean> {
  const { rowCount } = await db.query('select from splits where id = $1', [splitId]);
  return rowCount === 1;
}

async function hasStage(db: Queryable, splitId: string, stageId: string): Promise<boolean> {
  const { rowCount } = await db.query('select from stages where split_id = $1 and id = $2', [
    splitId,
    stageId,
  ]);
  return rowCount === 1;
}

/** Throws 404 for an unknown split or stage. */
export async function loadStandings(
  db: Queryable,
  splitId: string,
  stageId?: string,
): Promise<StandingRow[]> {
  if (stageId && !(await hasStage(db, splitId, stageId))) {
    throw createNotFoundError(`stage of split "${splitId}"`, stageId);
  }
  if (!(await hasSplit(db, splitId))) throw createNotFoundError('split', splitId);
  return listStandingRows(db, splitId, stageId);
}

/** Empty when the split's only table is a round robin, since that equals the overall table. */
export async function listStageTables(db: Queryable, splitId: string): Promise<StageTable[]> {
  const { rows: stages } = await db.query<{ stageId: string; name: string }>(
    `with ranked_stages as (
       select *
         from stages
        where split_id = $1 and exists (select from stage_standings where stage_id = stages.id))
     select id as "stageId", name
       from ranked_stages
      where kind = 'swiss' or (select count(*) from ranked_stages) > 1
      order by starts_at, name, id`,
    [splitId],
  );
  return Promise.all(
    stages.map(async stage => ({ ...stage, rows: await listStandingRows(db, splitId, stage.stageId) })),
  );
}

export async function findStandingRow(
  db: Queryable,
  splitId: string,
  teamId: string,
): Promise<StandingRow | null> {
  const { rows } = await db.query<{ standing: StandingRow }>(
    `select build_standing_json(standing_rows) as standing
       from standing_rows
      where split_id = $1 and stage_id is null and team_id = $2`,
    [splitId, teamId],
  );
  return rows[0]?.standing ?? null;
}

/** The team's row in the current split of its home league. */
export async function findCurrentStandingRow(db: Queryable, teamId: string): Promise<StandingRow | null> {
  const { rows } = await db.query<{ standing: StandingRow }>(
    `select build_standing_json(standing_rows) as standing
       from standing_rows
      where team_id = $1
        and stage_id is null
        and split_id = (select current_split_id
                          from teams
                          join leagues on leagues.id = teams.league_id
                         where teams.id = $1)`,
    [teamId],
  );
  return rows[0]?.standing ?? null;
}
