import type { Queryable } from '../../db/pool.js';
import { listLiveMatches, listNextMatches, listResults } from '../matches/queries.js';
import { listNewsPage, RELATED_NEWS_COUNT } from '../news/queries.js';
import { HOME_MATCH_COUNT, type Home } from './schemas.js';

export async function loadGuestHome(db: Queryable, now: Date): Promise<Home> {
  const [liveMatches, nextMatches, recentResults, newsPage] = await Promise.all([
    listLiveMatches(db),
    listNextMatches(db, now, { limit: HOME_MATCH_COUNT }),
    listResults(db, { limit: HOME_MATCH_COUNT }),
    listNewsPage(db, { limit: RELATED_NEWS_COUNT }),
  ]);
  return { isPersonalised: false, liveMatches, nextMatches, recentResults, news: newsPage.items };
}
