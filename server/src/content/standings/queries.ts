import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import type { StandingRow } from './schemas.js';

/** `stageId` is the id of a stage or of one of its tables. Without it, the rows are the default tables'. */
async function listStandingRows(db: Queryable, splitId: string, stageId?: string): Promise<StandingRow[]> {
  const { rows } = await db.query<{ standing: StandingRow }>(
    `select build_standing_json(standing_rows) as standing
       from standing_rows
      where split_id = $1 and coalesce($2 in (stage_id, table_id), is_default)
      order by position, rank, (select search_name from teams where id = team_id), team_id`,
    [splitId, stageId],
  );
  return rows.map(row => row.standing);
}

async function hasSplit(db: Queryable, splitId: string): Promise<boolean> {
  const { rowCount } = await db.query('select from splits where id = $1', [splitId]);
  return rowCount === 1;
}

async function hasStage(db: Queryable, splitId: string, stageId: string): Promise<boolean> {
  const { rowCount } = await db.query(
    `select from stages where split_id = $1 and id = $2
     union
     select from standing_tables where split_id = $1 and id = $2`,
    [splitId, stageId],
  );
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

/** The team's row in its group of the match's stage, or else in its latest table of the split. */
export async function findMatchStandingRow(
  db: Queryable,
  match: { splitId: string; stageId: string },
  teamId: string,
): Promise<StandingRow | null> {
  const { rows } = await db.query<{ standing: StandingRow }>(
    `select build_standing_json(standing_rows) as standing
       from standing_rows
      where split_id = $1 and team_id = $3
      order by stage_id = $2 desc, phase_number desc
      limit 1`,
    [match.splitId, match.stageId, teamId],
  );
  return rows[0]?.standing ?? null;
}

/** The team's row in its group of the current split of its home league. */
export async function findCurrentStandingRow(db: Queryable, teamId: string): Promise<StandingRow | null> {
  const { rows } = await db.query<{ standing: StandingRow }>(
    `select build_standing_json(standing_rows) as standing
       from standing_rows
      where team_id = $1
        and is_default
        and split_id = (select current_split_id
                          from teams
                          join leagues on leagues.id = teams.league_id
                         where teams.id = $1)`,
    [teamId],
  );
  return rows[0]?.standing ?? null;
}
