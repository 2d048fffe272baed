import type { BaseDependencies } from '../../baseDependencies.js';
import { listMatchesByIds } from './queries.js';
import type { Match } from './schemas.js';

/** The result has a record for each of `ids` that exists, and can have others. */
export type MatchLoader = (ids: string[]) => Promise<ReadonlyMap<string, Match>>;

/** Shares match records between personal responses, until any process changes content. */
export function createCachedMatchLoader({
  pool,
  pubSub,
}: Pick<BaseDependencies, 'pool' | 'pubSub'>): MatchLoader {
  let currentCache = new Map<string, Match>();

  function replaceCache(): void {
    currentCache = new Map();
  }
  pubSub.subscribe('content_changed', replaceCache);
  pubSub.onReconnect(replaceCache);

  return async ids => {
    // A load that began before a change may have read the old rows, and finishes in the discarded cache.
    const cache = currentCache;
    const missingIds = ids.filter(id => !cache.has(id));
    if (missingIds.length > 0) {
      for (const match of await listMatchesByIds(pool, missingIds)) cache.set(match.id, match);
    }
    return cache;
  };
}
