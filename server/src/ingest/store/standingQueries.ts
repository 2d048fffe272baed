import type { Queryable } from '../../db/pool.js';
import type { Standing } from '../derivation/standings.js';

/** Makes `standings` the split's only rows. */
export async function replaceSplitStandings(
  db: Queryable,
  splitId: string,
  standings: Standing[],
): Promise<void> {
  await db.query(
    `with incoming as (
            select *
              from jsonb_to_recordset($2) as standing (
                     "teamId" text, rank smallint, wins smallint, losses smallint, "gameDiff" smallint, form text[])),
          deleted as (
            delete from standings
             where split_id = $1 and team_id not in (select "teamId" from incoming))
     insert into standings (split_id, team_id, rank, wins, losses, game_diff, form)
     select $1, * from incoming
     except
     select split_id, team_id, rank, wins, losses, game_diff, form
       from standings
      where split_id = $1
         on conflict (split_id, team_id) do update
        set rank = excluded.rank, wins = excluded.wins, losses = excluded.losses,
            game_diff = excluded.game_diff, form = excluded.form`,
    [splitId, JSON.stringify(standings)],
  );
}

/** Makes `standings` the stage's only rows. */
export async function replaceStageStandings(
  db: Queryable,
  stageId: string,
  standings: Standing[],
): Promise<void> {
  await db.query(
    `with incoming as (
            select *
              from jsonb_to_recordset($2) as standing (
                     "teamId" text, rank smallint, wins smallint, losses smallint, "gameDiff" smallint, form text[])),
          deleted as (
            delete from stage_standings
             where stage_id = $1 and team_id not in (select "teamId" from incoming))
     insert into stage_standings (stage_id, team_id, rank, wins, losses, game_diff, form)
     select $1, * from incoming
     except
     select stage_id, team_id, rank, wins, losses, game_diff, form
       from stage_standings
      where stage_id = $1
         on conflict (stage_id, team_id) do update
        set rank = excluded.rank, wins = excluded.wins, losses = excluded.losses,
            game_diff = excluded.game_diff, form = excluded.form`,
    [stageId, JSON.stringify(standings)],
  );
}
