import { loadHome } from '../content/home/home.js';
import type { Home } from '../content/home/schemas.js';
import { listMatchPage, type MatchFilter } from '../content/matches/matchPage.js';
import type { MatchScope } from '../content/matches/queries.js';
import type { Match } from '../content/matches/schemas.js';
import type { Page } from '../content/paging.js';
import type { SharedRecords } from '../content/sharedRecords.js';
import type { Queryable } from '../db/pool.js';
import { findFavouriteIds, type FavouriteIds } from './favourites/queries.js';

/** The favourite teams; without any, the favourite players' teams and the favourite leagues. */
function getHomeMatchScope({ teamIds, playerTeamIds, leagueIds }: FavouriteIds): MatchScope {
  return teamIds.length > 0 ? { teamIds, leagueIds: [] } : { teamIds: playerTeamIds, leagueIds };
}

function getFullMatchScope({ teamIds, playerTeamIds, leagueIds }: FavouriteIds): MatchScope {
  return { teamIds: [...teamIds, ...playerTeamIds], leagueIds };
}

export async function loadUserHome(
  db: Queryable,
  records: SharedRecords,
  userId: string,
  now: Date,
): Promise<Home> {
  const favouriteIds = await findFavouriteIds(db, userId);
  if (!favouriteIds) return loadHome(db, records, now);

  const scopes = {
    matches: getHomeMatchScope(favouriteIds),
    catchUp: getFullMatchScope(favouriteIds),
    news: favouriteIds,
  };
  return loadHome(db, records, now, scopes);
}

/** The matches of the favourite teams, the favourite players' teams and the favourite leagues. */
export async function listFavouriteMatchPage(
  db: Queryable,
  userId: string,
  filter: MatchFilter,
): Promise<Page<Match>> {
  const favouriteIds = await findFavouriteIds(db, userId);
  if (!favouriteIds) return { items: [], nextCursor: null };

  return listMatchPage(db, filter, getFullMatchScope(favouriteIds));
}
