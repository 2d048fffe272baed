import type { Queryable } from '../../db/pool.js';
import type { MatchScope } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';

export interface CalendarMatch {
  match: Match;
  endTime: Date;
}

/**
 * A match is given an hour for each game of its format, or less when its league's next match is due sooner.
 * One that is due before the shortest possible series could end is played in parallel.
 */
export async function listCalendarMatches(
  db: Queryable,
  scope: MatchScope,
  from: Date,
  limit: number,
): Promise<CalendarMatch[]> {
  const { rows } = await db.query<CalendarMatch>(
    `select build_match_json(matches) as match,
            least(start_time + best_of * interval '1 hour',
                  (select min(following.start_time)
                     from matches following
                    where following.league_id = matches.league_id
                      and following.start_time >= matches.start_time + (matches.best_of + 1) / 2 * interval '30 minutes'
                      and following.status not in ('postponed', 'cancelled')
                      and not following.is_forfeit)) as "endTime"
       from matches
      where is_in_scope(matches, $1, $2) and start_time >= $3
      order by start_time, id
      limit $4`,
    [scope.teamIds, scope.leagueIds, from, limit],
  );
  return rows;
}
