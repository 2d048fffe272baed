import { createConditions } from '../../db/conditions.js';
import { buildMatchJson } from '../contentJson.js';
import { selectValues, type Queryable } from '../../db/pool.js';
import { addMilliseconds, HOUR_MS } from '../../time.js';
import { createPage, encodeTimeCursor, type Page, type TimeCursor } from '../paging.js';
import type { FormResult } from '../standings/schemas.js';
import type { Match } from './schemas.js';

/** A scheduled match stops counting as a next match this long after its start time. */
const OVERDUE_AFTER_MS = 6 * HOUR_MS;
const MAX_LIVE_MATCH_COUNT = 50;

/** The matches of any of these teams, TBD opponents included, or of any of these leagues. */
export interface MatchScope {
  teamIds?: string[];
  leagueIds?: string[];
}

export interface MatchFilter {
  scope?: MatchScope;
  leagueIds?: string[];
  /** Each of these teams plays, and both teams are decided. */
  opponentIds?: string[];
  splitId?: string;
  statuses?: Match['status'][];
  from?: Date;
  to?: Date;
  order?: 'asc' | 'desc';
  cursor?: TimeCursor;
  limit: number;
}

export async function listMatches(db: Queryable, filter: MatchFilter): Promise<Match[]> {
  const { scope, leagueIds, opponentIds = [], splitId, statuses, from, to, order = 'asc', cursor } = filter;
  const { add, addOneOf, bind, toSql, values } = createConditions();

  if (scope) {
    const teamIds = bind(scope.teamIds ?? []);
    add(`team_a_id = any (${teamIds}) or team_b_id = any (${teamIds})
         or league_id = any (${bind(scope.leagueIds ?? [])})`);
  }
  for (const teamId of opponentIds) {
    add(`${bind(teamId)} in (team_a_id, team_b_id) and team_a_id is not null and team_b_id is not null`);
  }
  if (leagueIds) addOneOf('league_id', leagueIds);
  if (statuses) addOneOf('status', statuses);
  if (splitId) add(`split_id = ${bind(splitId)}`);
  if (from) add(`start_time >= ${bind(from)}`);
  if (to) add(`start_time < ${bind(to)}`);
  if (cursor)
    add(`(start_time, id) ${order === 'asc' ? '>' : '<'} (${bind(cursor.time)}, ${bind(cursor.id)})`);

  return selectValues(
    db,
    `select ${buildMatchJson('matches')}
       from matches
      where ${toSql()}
      order by start_time ${order}, id ${order}
      limit ${bind(filter.limit)}`,
    values,
  );
}

export async function listMatchPage(db: Queryable, filter: MatchFilter): Promise<Page<Match>> {
  const rows = await listMatches(db, { ...filter, limit: filter.limit + 1 });
  return createPage(rows, filter.limit, match => encodeTimeCursor(match.startTime, match.id));
}

export function listLiveMatches(db: Queryable, filter?: Partial<MatchFilter>): Promise<Match[]> {
  return listMatches(db, { limit: MAX_LIVE_MATCH_COUNT, ...filter, statuses: ['live'] });
}

export function getOverdueThreshold(now: Date): Date {
  return addMilliseconds(now, -OVERDUE_AFTER_MS);
}

export function listNextMatches(db: Queryable, now: Date, filter: MatchFilter): Promise<Match[]> {
  return listMatches(db, { ...filter, statuses: ['scheduled'], from: getOverdueThreshold(now) });
}

/** Newest first. */
export function listResults(db: Queryable, filter: MatchFilter): Promise<Match[]> {
  return listMatches(db, { ...filter, statuses: ['completed'], order: 'desc' });
}

/** Ordered by start time. An unknown id is left out. */
export function listMatchesByIds(db: Queryable, ids: string[]): Promise<Match[]> {
  return selectValues(
    db,
    `select ${buildMatchJson('matches')}
       from matches
      where id = any ($1)
      order by start_time, id`,
    [ids],
  );
}

/** The team's last five results in any competition, oldest first. */
export function listTeamForm(db: Queryable, teamId: string, before?: string): Promise<FormResult[]> {
  return selectValues(
    db,
    `select case when (score_a > score_b) = (team_a_id is not distinct from $1) then 'win' else 'loss' end
       from (select id, start_time, team_a_id, score_a, score_b
               from matches
              where $1 in (team_a_id, team_b_id)
                and status = 'completed'
                and score_a <> score_b
                and start_time < $2
              order by start_time desc, id desc
              limit 5) latest
      order by start_time, id`,
    [teamId, before ?? 'infinity'],
  );
}
