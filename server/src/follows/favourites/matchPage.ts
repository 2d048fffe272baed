import { listMatchPage, type MatchFilter } from '../../content/matches/matchPage.js';
import type { Match } from '../../content/matches/schemas.js';
import type { Page } from '../../content/paging.js';
import type { Queryable } from '../../db/pool.js';
import { findFavouriteScope } from './queries.js';

export async function listFavouriteMatchPage(
  db: Queryable,
  userId: string,
  filter: MatchFilter,
): Promise<Page<Match>> {
  const scope = await findFavouriteScope(db, userId);
  return scope ? listMatchPage(db, filter, scope) : { items: [], nextCursor: null };
}
