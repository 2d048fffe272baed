import type { Queryable } from '../../db/pool.js';

export interface DueMatch {
  id: string;
  teamIds: (string | null)[];
  startTime: Date;
  updatedAt: Date;
  games: unknown[];
}

/** Lists the matches whose statistics are unread, have changed or are due for a check. Newest first. */
export async function listDueMatches(db: Queryable, now: Date, limit: number): Promise<DueMatch[]> {
  const { rows } = await db.query<DueMatch>(
    `select id, array[team_a_id, team_b_id] as "teamIds", start_time as "startTime", updated_at as "updatedAt", games
       from matches
       left join statistics_reads on match_id = matches.id
      where case when match_id is null then games @> '[{"isComplete": true}]'
                 else match_updated_at <> updated_at or match_games <> games or next_read_at <= $1
            end
      order by start_time desc, id desc
      limit $2`,
    [now, limit],
  );
  return rows;
}

/** Does nothing when the match has been deleted meanwhile. */
export async function recordRead(db: Queryable, match: DueMatch, nextReadAt: Date | null): Promise<void> {
  await db.query(
    `insert into statistics_reads (match_id, match_updated_at, match_games, next_read_at)
     select id, $2, $3, $4
       from matches
      where id = $1
         on conflict (match_id) do update
        set match_updated_at = $2, match_games = $3, next_read_at = $4`,
    [match.id, match.updatedAt, JSON.stringify(match.games), nextReadAt],
  );
}
