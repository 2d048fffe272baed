import { buildLeagueJson, buildMatchJson, buildSplitJson } from '../contentJson.js';
import { selectValue, selectValues, type Queryable } from '../../db/pool.js';
import { getOverdueThreshold } from '../matches/queries.js';
import type { Bracket, LeagueOverview } from './detailSchemas.js';
import type { League, Split } from './schemas.js';

export function findLeague(db: Queryable, id: string): Promise<League | null> {
  return selectValue(db, `select ${buildLeagueJson('leagues')} from leagues where id = $1`, [id]);
}

export function listLeagueOverviews(
  db: Queryable,
  kind: League['kind'] | 'all',
  now: Date,
): Promise<LeagueOverview[]> {
  return selectValues(
    db,
    `select ${buildLeagueJson('leagues')}::jsonb || jsonb_build_object(
              'currentSplit', (select ${buildSplitJson('splits')} from splits where id = leagues.current_split_id),
              'featuredMatch', (select ${buildMatchJson('matches')} from matches where id = featured.id))
       from leagues
      cross join lateral (
              select coalesce(
                (select id from matches
                  where league_id = leagues.id and status = 'live'
                  order by start_time, id limit 1),
                (select id from matches
                  where league_id = leagues.id and status = 'scheduled' and start_time >= $2
                  order by start_time, id limit 1)) as id) featured
      where $1 in (kind, 'all')
      order by position`,
    [kind, getOverdueThreshold(now)],
  );
}

/** The current split and those that have matches, newest first. */
export function listSplits(db: Queryable, league: League): Promise<Split[]> {
  return selectValues(
    db,
    `select ${buildSplitJson('splits')}
       from splits
      where league_id = $1
        and (id = $2 or (select true from matches where split_id = splits.id limit 1))
      order by starts_at desc nulls last, id desc`,
    [league.id, league.currentSplitId],
  );
}

export async function listBrackets(db: Queryable, splitId: string): Promise<Bracket[]> {
  const brackets = await selectValues<Bracket>(
    db,
    `select json_build_object(
              'stageId', id,
              'name', name,
              'matches', array(select ${buildMatchJson('matches')}::jsonb || jsonb_build_object('sources', sources)
                                 from matches
                                where stage_id = stages.id
                                order by start_time, id))
       from stages
      where split_id = $1 and kind = 'knockout'
      order by starts_at, name, id`,
    [splitId],
  );
  return brackets.filter(bracket => bracket.matches.length > 0);
}
