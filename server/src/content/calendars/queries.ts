import type { Queryable } from '../../db/pool.js';
import type { MatchScope } from '../matches/queries.js';
import type { Match } from '../matches/schemas.js';

export interface CalendarMatch {
  match: Match;
  endTime: Date;
  /** As if no match was forfeited. */
  spoilerFreeEndTime: Date;
  /** True when earlier results decide the teams. */
  areTeamsSpoilers: boolean;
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
            least(start_time + best_of * interval '1 hour', next_match.played_start_time) as "endTime",
            least(start_time + best_of * interval '1 hour', next_match.any_start_time) as "spoilerFreeEndTime",
            has_derived_teams(matches) or seeded_phase_id is not null as "areTeamsSpoilers"
       from matches
      cross join lateral (
              select min(following.start_time) filter (where not following.is_forfeit) as played_start_time,
                     min(following.start_time) as any_start_time
                from matches following
               where following.league_id = matches.league_id
                 and following.start_time >= matches.start_time + (matches.best_of + 1) / 2 * interval '30 minutes'
                 and following.start_time < matches.start_time + matches.best_of * interval '1 hour'
                 and following.status not in ('postponed', 'cancelled')) as next_match
      where is_in_scope(matches, $1, $2) and start_time >= $3
      order by start_time, id
      limit $4`,
    [scope.teamIds, scope.leagueIds, from, limit],
  );
  return rows;
}

/** Records the contents that differ from the stored ones. Each revision is at least a second later than the last. */
export async function upsertRevisions(
  db: Queryable,
  contentByMatchId: Record<string, unknown>,
  now: Date,
): Promise<void> {
  await db.query(
    `insert into calendar_revisions (match_id, content, revised_at)
     select incoming.key, incoming.value, $2
       from jsonb_each($1) incoming
       join matches on matches.id = incoming.key
       left join calendar_revisions stored on stored.match_id = incoming.key
      where stored.content is distinct from incoming.value
      order by incoming.key
        for key share of matches
         on conflict (match_id) do update
        set content = excluded.content,
            revised_at = greatest(excluded.revised_at, calendar_revisions.revised_at + interval '1 second')`,
    [JSON.stringify(contentByMatchId), now],
  );
}

export async function listRevisionTimes(db: Queryable, matchIds: string[]): Promise<Map<string, Date>> {
  const { rows } = await db.query<{ matchId: string; revisedAt: Date }>(
    `select match_id as "matchId", revised_at as "revisedAt"
       from calendar_revisions
      where match_id = any($1)`,
    [matchIds],
  );
  return new Map(rows.map(row => [row.matchId, row.revisedAt]));
}
