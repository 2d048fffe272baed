import type { Queryable } from '../../db/pool.js';
import { listLiveMatches, listNextMatches, listResults, type MatchScope } from '../matches/queries.js';
import { listNewsPage, listRelatedNews, RELATED_NEWS_COUNT, type NewsScope } from '../news/queries.js';
import type { Home } from './schemas.js';

/** More than the app shows: the spare rows replace those that spoiler protection removes. */
const MATCH_COUNT = 10;

export async function loadGuestHome(db: Queryable, now: Date): Promise<Home> {
  const [liveMatches, nextMatches, recentResults, { items: news }] = await Promise.all([
    listLiveMatches(db),
    listNextMatches(db, now, MATCH_COUNT),
    listResults(db, MATCH_COUNT),
    listNewsPage(db, { limit: RELATED_NEWS_COUNT }),
  ]);
  return {
    isPersonalised: false,
    listedTeamIds: [],
    listedLeagueIds: [],
    liveMatches,
    nextMatches,
    recentResults,
    news,
  };
}

/** Live matches are the same for everyone, whatever the scope. */
export async function loadPersonalisedHome(
  db: Queryable,
  matchScope: MatchScope,
  newsScope: NewsScope,
  now: Date,
): Promise<Home> {
  const [liveMatches, nextMatches, recentResults, news] = await Promise.all([
    listLiveMatches(db),
    listNextMatches(db, now, MATCH_COUNT, matchScope),
    listResults(db, MATCH_COUNT, matchScope),
    listRelatedNews(db, newsScope),
  ]);
  const { teamIds: listedTeamIds, leagueIds: listedLeagueIds } = matchScope;
  return {
    isPersonalised: true,
    listedTeamIds,
    listedLeagueIds,
    liveMatches,
    nextMatches,
    recentResults,
    news,
  };
}
