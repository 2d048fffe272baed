import type { Queryable } from '../../db/pool.js';
import type { Bracket } from './detailSchemas.js';

export async function listBrackets(db: Queryable, splitId: string): Promise<Bracket[]> {
  const { rows } = await db.query<Bracket>(
    `select id as "stageId",
            name,
            array(select build_knockout_match_json(matches)
                    from matches
                   where stage_id = stages.id
                   order by start_time, id) as matches
       from stages
      where split_id = $1 and kind = 'knockout'
      order by (select min(start_time) from matches where stage_id = stages.id), name, id`,
    [splitId],
  );
  return rows.filter(bracket => bracket.matches.length > 0);
}
