import type { Queryable } from '../../db/pool.js';
import type { StageTable } from './detailSchemas.js';

export async function listStageTables(db: Queryable, splitId: string): Promise<StageTable[]> {
  const { rows } = await db.query<StageTable>(
    `select id as "stageId",
            name,
            phase_number as "phaseNumber",
            phase_name as "phaseName",
            is_default as "isDefault",
            qualifying_line as "qualifyingLine",
            swiss_round || jsonb_build_object('matches', array(
              select build_match_json(matches)
                from matches
               where id in (select jsonb_array_elements_text(swiss_round -> 'matchIds'))
               order by start_time, id)) as "swissRound",
            array(select build_standing_json(standing_rows)
                    from standing_rows
                   where table_id = standing_tables.id
                   order by rank, (select search_name from teams where id = team_id), team_id) as rows
       from standing_tables
      where split_id = $1
      order by position`,
    [splitId],
  );
  return rows;
}
