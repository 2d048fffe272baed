import type { Queryable } from '../../db/pool.js';
import { listLiveMatchIds, listNextMatchIds, listResultIds, type MatchScope } from '../matches/queries.js';
import { listLatestNewsIds, listRelatedNewsIds, type NewsScope } from '../news/queries.js';
import type { SharedRecords } from '../sharedRecords.js';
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

/** Without `scopes`, the guest's Home. Live matches are the same for everyone. */
export async function loadHome(
  db: Queryable,
  { loadMatches, loadNews }: SharedRecords,
  now: Date,
  scopes?: HomeScopes,
): Promise<Home> {
  const [liveMatches, nextMatches, recentResults, catchUp, news] = await Promise.all([
    listLiveMatchIds(db).then(loadMatches),
    listNextMatchIds(db, now, MATCH_COUNT, scopes?.matches).then(loadMatches),
    listResultIds(db, MATCH_COUNT, scopes?.matches).then(loadMatches),
    listCatchUpSeries(db, loadMatches, now, scopes?.catchUp),
    (scopes ? listRelatedNewsIds(db, scopes.news) : listLatestNewsIds(db)).then(loadNews),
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
