import type { Queryable } from '../../db/pool.js';
import type { CatchUpSeries, Home } from './schemas.js';

interface HomeSelection extends Pick<Home, 'isPersonalised' | 'listedTeamIds' | 'listedLeagueIds'> {
  liveIds: string[];
  nextIds: string[];
  resultIds: string[];
  newsIds: string[];
  catchUpContexts: (Omit<CatchUpSeries, 'match'> & { matchId: string })[];
}

/**
 * Every open phone polls this, so it is one prepared statement. Without a favourite, the scope is null, which selects
 * every league. The next matches and results are those of the favourite teams; without any, of the favourite players'
 * teams and the favourite leagues. They hold more matches than the app shows: the extra ones replace those that
 * spoiler protection removes. The catch-up list is ordered by start time, because the end time reveals the length of a series.
 */
export async function selectHomeContent(
  db: Queryable,
  userId: string | null,
  now: Date,
): Promise<HomeSelection> {
  const { rows } = await db.query<{ selection: HomeSelection }>({
    name: 'select-home-content',
    text: `with scope as materialized (
             select team_ids, league_ids, player_ids, team_ids || player_team_ids as all_team_ids,
                    case when team_ids = '{}' then player_team_ids else team_ids end as listed_team_ids,
                    case when team_ids = '{}' then league_ids else '{}' end as listed_league_ids
               from (select $1::uuid as user_id) viewer
               left join favourite_scopes using (user_id))
           select json_build_object(
                    'isPersonalised', team_ids is not null,
                    'listedTeamIds', coalesce(listed_team_ids, '{}'),
                    'listedLeagueIds', listed_league_ids,
                    'liveIds', array(select id from list_live_matches(null, null)),
                    'nextIds', array(select id
                                       from list_next_matches(listed_team_ids, listed_league_ids, 10, $2)
                                      order by start_time, id),
                    'resultIds', array(select id
                                         from list_results(listed_team_ids, listed_league_ids, 10)
                                        order by end_time desc, id desc),
                    'catchUpContexts', array(
                      select json_build_object(
                               'matchId', id, 'rankA', prior_rank_a, 'rankB', prior_rank_b,
                               'isElimination', stakes -> 'loser' ->> 'kind' is not distinct from 'elimination')
                        from matches
                       where status = 'completed' and start_time > $2 - interval '7 days'
                         and is_in_scope(matches, all_team_ids, league_ids)
                       order by start_time desc, id desc),
                    'newsIds', case when team_ids is null
                                    then array(select id from news order by published_at desc, id desc limit 5)
                                    else array(select id from list_related_news(team_ids, league_ids, player_ids))
                               end) as selection
             from scope`,
    values: [userId, now],
  });
  return rows[0]?.selection as HomeSelection;
}
