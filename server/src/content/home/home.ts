import type { Queryable } from '../../db/pool.js';
import { attachMatches } from '../matches/attachMatches.js';
import type { SharedRecords } from '../sharedRecords.js';
import { selectHomeContent, type HomeScopes } from './queries.js';
import type { Home } from './schemas.js';

/** Without `scopes`, the guest's Home. Live matches are the same for everyone. */
export async function loadHome(
  db: Queryable,
  { loadMatches, loadNews }: SharedRecords,
  now: Date,
  scopes?: HomeScopes,
): Promise<Home> {
  const { liveIds, nextIds, resultIds, catchUpContexts, newsIds } = await selectHomeContent(db, now, scopes);
  const [liveMatches, nextMatches, recentResults, catchUp, news] = await Promise.all([
    loadMatches(liveIds),
    loadMatches(nextIds),
    loadMatches(resultIds),
    attachMatches(catchUpContexts, loadMatches),
    loadNews(newsIds),
  ]);
  return {
    isPersonalised: scopes !== undefined,
    listedTeamIds: scopes?.matches.teamIds ?? [],
    listedLeagueIds: scopes?.matches.leagueIds ?? [],
    liveMatches,
    nextMatches,
    recentResults,
    catchUp,
    news,
  };
}
