import type { Queryable } from '../../db/pool.js';
import type { Match } from '../matches/schemas.js';
import type { LeagueOverview } from './detailSchemas.js';
import type { League, Split } from './schemas.js';

export async function findLeague(db: Queryable, id: string): Promise<League | null> {
  const { rows } = await db.query<{ league: League }>(
    `select build_league_json(leagues) as league
       from leagues
      where id = $1`,
    [id],
  );
  return rows[0]?.league ?? null;
}

/** A league's featured match is its live one, or else its next one. */
export async function listLeagueOverviews(
  db: Queryable,
  kind: League['kind'] | 'all',
  now: Date,
): Promise<LeagueOverview[]> {
  const { rows } = await db.query<{
    league: League;
    currentSplit: Split | null;
    featuredMatch: Match | null;
  }>(
    `select build_league_json(leagues) as league,
            (select build_split_json(splits) from splits where id = leagues.current_split_id) as "currentSplit",
            (select build_match_json(matches)
               from matches
              where league_id = leagues.id
                and (status = 'live' or status = 'scheduled' and not is_overdue(matches, $2))
              order by status <> 'live', start_time, id
              limit 1) as "featuredMatch"
       from leagues
      where $1 in (kind, 'all')
      order by position`,
    [kind, now],
  );
  return rows.map(({ league, ...overview }) => ({ ...league, ...overview }));
}

/** The current split and those that have matches, newest first. */
export async function listSplits(db: Queryable, league: League): Promise<Split[]> {
  const { rows } = await db.query<{ split: Split }>(
    `select build_split_json(splits) as split
       from splits
      where league_id = $1
        and (id = $2 or (select true from matches where split_id = splits.id limit 1))
      order by starts_at desc nulls last, id desc`,
    [league.id, league.currentSplitId],
  );
  return rows.map(row => row.split);
}
