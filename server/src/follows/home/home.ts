import { attachMatches } from '../../content/matches/attachMatches.js';
import type { SharedRecords } from '../../content/sharedRecords.js';
import type { Queryable } from '../../db/pool.js';
import { selectHomeContent } from './queries.js';
import type { Home } from './schemas.js';

/** `userId` is null for a guest. Live matches are the same for everyone. */
export async function loadHome(
  db: Queryable,
  { loadMatches, loadNews }: SharedRecords,
  userId: string | null,
  now: Date,
): Promise<Home> {
  const { liveIds, nextIds, resultIds, catchUpContexts, newsIds, ...scope } = await selectHomeContent(
    db,
    userId,
    now,
  );
  const [liveMatches, nextMatches, recentResults, catchUp, news] = await Promise.all([
    loadMatches(liveIds),
    loadMatches(nextIds),
    loadMatches(resultIds),
    attachMatches(catchUpContexts, loadMatches),
    loadNews(newsIds),
  ]);
  return { ...scope, liveMatches, nextMatches, recentResults, catchUp, news };
}
