import type { Queryable } from '../../db/pool.js';
import { createPage, type Page, type TimeCursor } from '../paging.js';
import { getMatchCursor } from './matchPage.js';
import type { Match } from './schemas.js';

interface UpcomingFilter {
  splitId?: string;
  /** Keeps matches against an undecided team. */
  teamId?: string;
  cursor?: TimeCursor;
  limit: number;
}

/** Live matches first. */
async function listLiveAndOverduePostponedMatches(
  db: Queryable,
  { splitId, teamId }: UpcomingFilter,
  now: Date,
): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where ($1::text is null or split_id = $1)
        and ($2::text is null or $2 in (team_a_id, team_b_id))
        and (status = 'live' or status = 'postponed' and is_overdue(matches, $3))
      order by status <> 'live', start_time, id`,
    [splitId, teamId, now],
  );
  return rows.map(row => row.match);
}

/** Scheduled and postponed matches that are not overdue. */
async function listScheduledPage(
  db: Queryable,
  { splitId, teamId, cursor, limit }: UpcomingFilter,
  now: Date,
): Promise<Page<Match>> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where ($1::text is null or split_id = $1)
        and ($2::text is null or $2 in (team_a_id, team_b_id))
        and status in ('scheduled', 'postponed')
        and not is_overdue(matches, $3)
        and ($4::timestamptz is null or (start_time, id) > ($4, $5))
      order by start_time, id
      limit $6`,
    [splitId, teamId, now, cursor?.time, cursor?.id, limit + 1],
  );
  const matches = rows.map(row => row.match);
  return createPage(matches, limit, getMatchCursor);
}

/**
 * The one definition of an Upcoming list: live matches, then postponed ones whose date has passed, then the
 * others that are not overdue. The first two kinds are all on the first page, in addition to `limit`.
 */
export async function listUpcomingPage(
  db: Queryable,
  filter: UpcomingFilter,
  now: Date,
): Promise<Page<Match>> {
  const [leadingMatches, { items, nextCursor }] = await Promise.all([
    filter.cursor ? [] : listLiveAndOverduePostponedMatches(db, filter, now),
    listScheduledPage(db, filter, now),
  ]);
  return { items: [...leadingMatches, ...items], nextCursor };
}
