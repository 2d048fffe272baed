import type { Queryable } from '../../db/pool.js';
import { createPage, encodeTimeCursor, type Page, type TimeCursor } from '../paging.js';
import type { MatchScope } from './queries.js';
import type { Match } from './schemas.js';

/** The query parameters of `GET /matches`. */
export interface MatchFilter {
  league?: string[];
  /** Leaves out matches whose other team is not decided. */
  team?: string;
  splitId?: string;
  status?: Match['status'][];
  from?: Date;
  to?: Date;
  /** Adds the matches of the day before `from` that are ongoing at this time. */
  ongoingAt?: Date;
  order: 'asc' | 'desc';
  cursor?: TimeCursor;
  limit: number;
}

export function getMatchCursor(match: Match): string {
  return encodeTimeCursor(match.startTime, match.id);
}

export async function listMatchPage(
  db: Queryable,
  { league, team, splitId, status, from, to, ongoingAt, order, cursor, limit }: MatchFilter,
  scope?: MatchScope,
): Promise<Page<Match>> {
  // PostgreSQL plans the statement with its values, so unused conditions and sort keys cost nothing.
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where is_in_scope(matches, $1, $2)
        and ($3::text[] is null or league_id = any ($3))
        and ($4::text is null or $4 in (team_a_id, team_b_id) and team_a_id is not null and team_b_id is not null)
        and ($5::text is null or split_id = $5)
        and ($6::text[] is null or status = any ($6))
        and ($7::timestamptz is null or start_time >= $7 - interval '1 day'
                                        and (start_time >= $7 or $13::timestamptz is not null and is_ongoing(matches, $13)))
        and ($8::timestamptz is null or start_time < $8)
        and ($9::timestamptz is null or case $11 when 'asc' then (start_time, id) > ($9, $10)
                                                 when 'desc' then (start_time, id) < ($9, $10) end)
      order by case $11 when 'asc' then start_time end,
               case $11 when 'asc' then id end,
               start_time desc,
               id desc
      limit $12`,
    [
      scope?.teamIds,
      scope?.leagueIds,
      league,
      team,
      splitId,
      status,
      from,
      to,
      cursor?.time,
      cursor?.id,
      order,
      limit + 1,
      ongoingAt,
    ],
  );
  const matches = rows.map(row => row.match);
  return createPage(matches, limit, getMatchCursor);
}

/** Newest first, TBD opponents included. */
export function listTeamResultPage(
  db: Queryable,
  teamId: string,
  page: Pick<MatchFilter, 'cursor' | 'limit'>,
): Promise<Page<Match>> {
  const scope = { teamIds: [teamId], leagueIds: [] };
  return listMatchPage(db, { ...page, status: ['completed'], order: 'desc' }, scope);
}
