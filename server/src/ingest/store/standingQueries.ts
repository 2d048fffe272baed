import type { Queryable } from '../../db/pool.js';
import type { Table } from '../derivation/tables.js';

async function replaceTables(db: Queryable, splitId: string, tables: Table[]): Promise<void> {
  await db.query(
    `with incoming as (
            select *
              from jsonb_to_recordset($2) as standing_table (
                     id text, "stageId" text, name text, position smallint, "phaseNumber" smallint, "phaseName" text,
                     "isDefault" boolean, "isGroup" boolean, "isRanked" boolean, "qualifyingLine" jsonb,
                     "swissRound" jsonb)),
          deleted as (
            delete from standing_tables
             where split_id = $1 and id not in (select id from incoming))
     insert into standing_tables (
              split_id, id, stage_id, name, position, phase_number, phase_name,
              is_default, is_group, is_ranked, qualifying_line, swiss_round)
     select $1, * from incoming
     except
     select split_id, id, stage_id, name, position, phase_number, phase_name,
            is_default, is_group, is_ranked, qualifying_line, swiss_round
       from standing_tables
      where split_id = $1
         on conflict (id) do update
        set split_id = excluded.split_id, name = excluded.name, position = excluded.position,
            phase_number = excluded.phase_number, phase_name = excluded.phase_name,
            is_default = excluded.is_default, is_group = excluded.is_group, is_ranked = excluded.is_ranked,
            qualifying_line = excluded.qualifying_line, swiss_round = excluded.swiss_round`,
    [splitId, JSON.stringify(tables.map(({ rows, ...table }, position) => ({ ...table, position })))],
  );
}

async function replaceRows(db: Queryable, table: Table): Promise<void> {
  await db.query(
    `with incoming as (
            select *
              from jsonb_to_recordset($2) as standing (
                     "teamId" text, rank smallint, wins smallint, losses smallint, "gameDiff" smallint, form text[],
                     "remainingMatchCount" smallint, qualification text)),
          deleted as (
            delete from standings
             where table_id = $1 and team_id not in (select "teamId" from incoming))
     insert into standings (
              table_id, team_id, rank, wins, losses, game_diff, form, remaining_match_count, qualification)
     select $1, * from incoming
     except
     select table_id, team_id, rank, wins, losses, game_diff, form, remaining_match_count, qualification
       from standings
      where table_id = $1
         on conflict (table_id, team_id) do update
        set rank = excluded.rank, wins = excluded.wins, losses = excluded.losses, game_diff = excluded.game_diff,
            form = excluded.form, remaining_match_count = excluded.remaining_match_count,
            qualification = excluded.qualification`,
    [table.id, JSON.stringify(table.rows)],
  );
}

/** Makes `tables` the split's only tables. */
export async function replaceStandings(db: Queryable, splitId: string, tables: Table[]): Promise<void> {
  await replaceTables(db, splitId, tables);
  for (const table of tables) await replaceRows(db, table);
}
