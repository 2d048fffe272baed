import type { Queryable } from '../../db/pool.js';
import type { Match } from '../matches/schemas.js';
import type { Bracket } from './detailSchemas.js';

/** Live matches first. */
export async function listLiveAndOverduePostponedMatches(
  db: Queryable,
  splitId: string,
  now: Date,
): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where split_id = $1
        and (status = 'live' or status = 'postponed' and is_overdue(matches, $2))
      order by status <> 'live', start_time, id`,
    [splitId, now],
  );
  return rows.map(row => row.match);
}

/** Scheduled and postponed matches that are not overdue. */
export async function listScheduledMatches(
  db: Queryable,
  splitId: string,
  now: Date,
  limit: number,
): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where split_id = $1 and status in ('scheduled', 'postponed') and not is_overdue(matches, $2)
      order by start_time, id
      limit $3`,
    [splitId, now, limit],
  );
  return rows.map(row => row.match);
}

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
