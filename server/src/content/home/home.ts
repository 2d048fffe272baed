import type { Queryable } from '../../db/pool.js';
import type { MatchLoader } from '../matches/matchCache.js';
import { listLiveMatches, listNextMatches, listResults, type MatchScope } from '../matches/queries.js';
import { listNewsPage, listRelatedNews, RELATED_NEWS_COUNT, type NewsScope } from '../news/queries.js';
import { listCatchUpSeries } from './catchUp.js';
import type { Home } from './schemas.js';

/** More than the app shows: the spare rows replace those that spoiler protection removes. */
const MATCH_COUNT = 10;

interface HomeScopes {
  /** Selects the next matches and the recent results. */
  matches: MatchScope;
  catchUp: MatchScope;
  news: NewsScope;
}

export async function loadGuestHome(db: Queryable, loadMatches: MatchLoader, now: Date): Promise<Home> {
  const [liveMatches, nextMatches, recentResults, catchUp, { items: news }] = await Promise.all([
    listLiveMatches(db),
    listNextMatches(db, now, MATCH_COUNT),
    listResults(db, MATCH_COUNT),
    listCatchUpSeries(db, loadMatches, now),
    listNewsPage(db, { limit: RELATED_NEWS_COUNT }),
  ]);
  return {
    isPersonalised: false,
    listedTeamIds: [],
    listedLeagueIds: [],
    liveMatches,
    nextMatches,
    recentResults,
    catchUp,
    news,
  };
}

/** Live matches are the same for everyone, whatever the scope. */
export async function loadPersonalisedHome(
  db: Queryable,
  loadMatches: MatchLoader,
  scopes: HomeScopes,
  now: Date,
): Promise<Home> {
  const [liveMatches, nextMatches, recentResults, catchUp, news] = await Promise.all([
    listLiveMatches(db),
    listNextMatches(db, now, MATCH_COUNT, scopes.matches),
    listResults(db, MATCH_COUNT, scopes.matches),
    listCatchUpSeries(db, loadMatches, now, scopes.catchUp),
    listRelatedNews(db, scopes.news),
  ]);
  const { teamIds: listedTeamIds, leagueIds: listedLeagueIds } = scopes.matches;
  return {
    isPersonalised: true,
    listedTeamIds,
    listedLeagueIds,
    liveMatches,
    nextMatches,
    recentResults,
    catchUp,
    news,
  };
}
