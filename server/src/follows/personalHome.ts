import { createContentCache } from '../plugins/contentCache.js';
import type { Dependencies } from '../dependencies.js';
import type { FavouriteIds } from './favourites/favouriteIds.js';
import {
  listLiveMatches,
  listNextMatches,
  listResults,
  type MatchScope,
} from '../content/matches/queries.js';
import type { Match } from '../content/matches/schemas.js';
import { listRelatedNews, RELATED_NEWS_COUNT } from '../content/news/queries.js';
import type { NewsItem } from '../content/news/schemas.js';
import { createFragmentList, mergeFragments, type Fragment, type FragmentList } from './fragments.js';
import { HOME_MATCH_COUNT, type Home } from '../content/home/schemas.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

type HomeSections = Record<Exclude<keyof Home, 'isPersonalised'>, Fragment[]>;

/** One scope per favourite team; without any, one per favourite player's team and favourite league. */
function listMatchScopes({ teamIds, playerTeamIds, leagueIds }: FavouriteIds): [key: string, MatchScope][] {
  const hasTeam = teamIds.length > 0;
  return [
    ...(hasTeam ? teamIds : playerTeamIds).map((id): [string, MatchScope] => [
      `team:${id}`,
      { teamIds: [id] },
    ]),
    ...(hasTeam ? [] : leagueIds).map((id): [string, MatchScope] => [`league:${id}`, { leagueIds: [id] }]),
  ];
}

/**
 * Users differ only in which lists they combine. So each team's, league's and player's lists are cached as
 * public content, and a request merges those of its favourites without querying matches or news.
 */
export function createPersonalHomeLoader(
  dependencies: Dependencies,
): (favourites: FavouriteIds) => Promise<HomeSections> {
  const { pool, clock } = dependencies;
  const cache = createContentCache<FragmentList>(dependencies, MAX_CACHE_BYTES);

  function getList(
    key: string,
    load: () => Promise<(Match | NewsItem)[]>,
  ): FragmentList | Promise<FragmentList> {
    return cache.get(key, async () => createFragmentList(await load()));
  }

  return async favourites => {
    const scopes = listMatchScopes(favourites);
    const limit = HOME_MATCH_COUNT;
    const newsLists = (['team', 'league', 'player'] as const).flatMap(kind =>
      favourites[`${kind}Ids`].map(id =>
        getList(`news:${kind}:${id}`, () => listRelatedNews(pool, kind, id)),
      ),
    );
    const nextLists = scopes.map(([key, scope]) =>
      getList(`next:${key}`, () => listNextMatches(pool, clock.now(), { scope, limit })),
    );
    const resultLists = scopes.map(([key, scope]) =>
      getList(`results:${key}`, () => listResults(pool, { scope, limit })),
    );

    const [live, next, results, news] = await Promise.all([
      getList('live', () => listLiveMatches(pool)),
      Promise.all(nextLists),
      Promise.all(resultLists),
      Promise.all(newsLists),
    ]);
    return {
      liveMatches: live.fragments,
      nextMatches: mergeFragments(next, 'asc', limit),
      recentResults: mergeFragments(results, 'desc', limit),
      news: mergeFragments(news, 'desc', RELATED_NEWS_COUNT),
    };
  };
}
