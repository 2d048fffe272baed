import type { Queryable } from '../../db/pool.js';
import type { FormResult } from '../standings/schemas.js';
import type { Match, MatchDetail } from './schemas.js';

const MAX_LIVE_MATCH_COUNT = 50;

/** The app shows at most this many matches of a list, and may omit all but the table matches. */
const TABLE_MATCH_COUNT = 5;

/** The matches of any of these teams, TBD opponents included, or of any of these leagues. */
export interface MatchScope {
  teamIds: string[];
  leagueIds: string[];
}

export async function findPatchAndStreams(
  db: Queryable,
  matchId: string,
): Promise<Pick<MatchDetail, 'patch' | 'streams'> | undefined> {
  const { rows } = await db.query<Pick<MatchDetail, 'patch' | 'streams'>>(
    'select patch, streams from matches where id = $1',
    [matchId],
  );
  return rows[0];
}

/** In the order of `ids`. An unknown id is left out. */
export async function listMatchesByIds(db: Queryable, ids: string[]): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where id = any ($1)
      order by array_position($1, id)`,
    [ids],
  );
  return rows.map(row => row.match);
}

export async function listLiveMatchIds(db: Queryable, scope?: MatchScope): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>({
    name: 'list-live-match-ids',
    text: `select id
             from matches
            where status = 'live' and is_in_scope(matches, $1, $2)
            order by start_time, id
            limit $3`,
    values: [scope?.teamIds, scope?.leagueIds, MAX_LIVE_MATCH_COUNT],
  });
  return rows.map(row => row.id);
}

export async function listLiveMatches(db: Queryable, scope?: MatchScope): Promise<Match[]> {
  return listMatchesByIds(db, await listLiveMatchIds(db, scope));
}

/** With `scope`, table matches past `limit` follow until the list has five of them. */
export async function listNextMatchIds(
  db: Queryable,
  now: Date,
  limit: number,
  scope?: MatchScope,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>({
    name: 'list-next-match-ids',
    text: `with candidates as not materialized (
             select id, start_time, has_derived_teams(matches) as is_derived
               from matches
              where status = 'scheduled' and is_in_scope(matches, $1, $2) and not is_overdue(matches, $3))
           (select * from candidates order by start_time, id limit $4)
            union
           (select * from candidates where not is_derived order by start_time, id limit $5)
            order by start_time, id`,
    values: [scope?.teamIds, scope?.leagueIds, now, limit, scope ? TABLE_MATCH_COUNT : 0],
  });
  return rows.map(row => row.id);
}

/** The last to end comes first. With `scope`, table matches past `limit` follow until the list has five of them. */
export async function listResultIds(db: Queryable, limit: number, scope?: MatchScope): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>({
    name: 'list-result-ids',
    text: `with candidates as not materialized (
             select id, coalesce(ended_at, start_time) as end_time, has_derived_teams(matches) as is_derived
               from matches
              where status = 'completed' and is_in_scope(matches, $1, $2))
           (select * from candidates order by end_time desc, id desc limit $3)
            union
           (select * from candidates where not is_derived order by end_time desc, id desc limit $4)
            order by end_time desc, id desc`,
    values: [scope?.teamIds, scope?.leagueIds, limit, scope ? TABLE_MATCH_COUNT : 0],
  });
  return rows.map(row => row.id);
}

export async function listResults(db: Queryable, limit: number, scope: MatchScope): Promise<Match[]> {
  return listMatchesByIds(db, await listResultIds(db, limit, scope));
}

/** The earlier results between the two teams of `match`, newest first. Empty while a team is undecided. */
export async function listHeadToHead(db: Queryable, match: Match, limit: number): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from matches
      where (team_a_id = $1 and team_b_id = $2 or team_a_id = $2 and team_b_id = $1)
        and status = 'completed'
        and start_time < $3
      order by start_time desc, id desc
      limit $4`,
    [match.teamAId, match.teamBId, match.startTime, limit],
  );
  return rows.map(row => row.match);
}

/** The team's last five results in any competition, oldest first. */
export async function listTeamForm(db: Queryable, teamId: string, before?: string): Promise<FormResult[]> {
  const { rows } = await db.query<{ result: FormResult }>(
    `select case when team_a_id = $1 and score_a > score_b then 'win'
                 when team_b_id = $1 and score_b > score_a then 'win'
                 else 'loss'
            end as result
       from matches
      where $1 in (team_a_id, team_b_id)
        and status = 'completed'
        and score_a <> score_b
        and ($2::timestamptz is null or start_time < $2)
      order by start_time desc, id desc
      limit 5`,
    [teamId, before],
  );
  return rows.map(row => row.result).reverse();
}
