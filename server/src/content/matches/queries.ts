import type { Queryable } from '../../db/pool.js';
import type { FormResult } from '../standings/schemas.js';
import type { Match, MatchDetail } from './schemas.js';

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

export async function listLiveMatches(db: Queryable, scope?: MatchScope): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from list_live_matches($1, $2) as matches`,
    [scope?.teamIds, scope?.leagueIds],
  );
  return rows.map(row => row.match);
}

/** The last to end comes first. Table matches past `limit` follow until the list has five of them. */
export async function listResults(db: Queryable, limit: number, scope: MatchScope): Promise<Match[]> {
  const { rows } = await db.query<{ match: Match }>(
    `select build_match_json(matches) as match
       from list_results($1, $2, $3)
       join matches using (id)
      order by end_time desc, id desc`,
    [scope.teamIds, scope.leagueIds, limit],
  );
  return rows.map(row => row.match);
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
