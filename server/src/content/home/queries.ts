import type { Queryable } from '../../db/pool.js';
import type { MatchScope } from '../matches/queries.js';
import type { NewsScope } from '../news/queries.js';
import type { CatchUpSeries } from './schemas.js';

export interface HomeScopes {
  /** Selects the next matches and the recent results. */
  matches: MatchScope;
  catchUp: MatchScope;
  news: Required<NewsScope>;
}

type SeriesContext = Omit<CatchUpSeries, 'match'> & { matchId: string };

interface HomeSelection {
  liveIds: string[];
  nextIds: string[];
  resultIds: string[];
  newsIds: string[];
  catchUpContexts: SeriesContext[];
}

/**
 * Every open phone polls this, so it is one prepared statement. The lists hold more matches than the app shows: the
 * spare ones replace those that spoiler protection removes. The catch-up list goes by start time, because the end
 * time tells the length of a series.
 */
export async function selectHomeContent(
  db: Queryable,
  now: Date,
  scopes?: HomeScopes,
): Promise<HomeSelection> {
  const { matches, catchUp, news } = scopes ?? {};
  const { rows } = await db.query<HomeSelection>({
    name: 'select-home-content',
    text: `select array(select id from list_live_matches(null, null)) as "liveIds",
                  array(select id from list_next_matches($2, $3, 10, $1) order by start_time, id) as "nextIds",
                  array(select id from list_results($2, $3, 10) order by end_time desc, id desc) as "resultIds",
                  array(select json_build_object(
                                 'matchId', id, 'rankA', prior_rank_a, 'rankB', prior_rank_b,
                                 'isElimination', stakes -> 'loser' ->> 'kind' is not distinct from 'elimination')
                          from matches
                         where status = 'completed' and start_time > $1 - interval '7 days'
                           and is_in_scope(matches, $4, $5)
                         order by start_time desc, id desc) as "catchUpContexts",
                  case when $6::text[] is null
                       then array(select id from news order by published_at desc, id desc limit 5)
                       else array(select id from list_related_news($6, $7, $8))
                  end as "newsIds"`,
    values: [
      now,
      matches?.teamIds,
      matches?.leagueIds,
      catchUp?.teamIds,
      catchUp?.leagueIds,
      news?.teamIds,
      news?.leagueIds,
      news?.playerIds,
    ],
  });
  return rows[0] as HomeSelection;
}
