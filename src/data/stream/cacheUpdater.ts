import type { Query, QueryClient } from '@tanstack/react-query';

import type { FollowTarget } from '@domain/followChanges';
import type { Match } from '@domain/types';

import { listCopies } from '../queries/matchLocations';
import { patchMatch } from './patchMatch';
import * as policy from './refreshPolicy';

/** Applies the stream's events to the query cache, by the rules of `refreshPolicy.ts`. */
export interface CacheUpdater {
  applyMatch(match: Match): void;
  applyDeletion(matchId: string): void;
  applyFollowChange(): void;
  /** `isComplete` says that the server has sent every missed event. */
  applyResumption(isComplete: boolean): void;
  stop(): void;
}

type DelayFunction = (spreadMs: number) => number;

interface CacheUpdaterOptions {
  queryClient: QueryClient;
  getFollows(): FollowTarget[];
  getSpreadMs(): number;
}

export function createCacheUpdater({
  queryClient,
  getFollows,
  getSpreadMs,
}: CacheUpdaterOptions): CacheUpdater {
  const queryCache = queryClient.getQueryCache();
  const pendingQueries = new Set<Query>();
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  /** Skips a query that a poll has since refetched. One that is not in use is refetched when its screen opens. */
  function refetchPendingQueries(): void {
    refetchTimer = undefined;
    void queryClient.refetchQueries(
      { type: 'active', predicate: query => pendingQueries.has(query) && query.state.isInvalidated },
      { cancelRefetch: false },
    );
    pendingQueries.clear();
  }

  function scheduleRefetch(query: Query, getDelayMs: DelayFunction): void {
    query.invalidate();
    pendingQueries.add(query);
    refetchTimer ??= setTimeout(refetchPendingQueries, getDelayMs(getSpreadMs()));
  }

  /** A response in flight may predate the event, so `update` runs again once that response is stored. */
  function updateQueries(update: (query: Query) => void): void {
    for (const query of queryCache.getAll()) {
      update(query);
      if (query.state.fetchStatus !== 'fetching') continue;
      query.promise?.then(() => update(query)).catch(() => undefined);
    }
  }

  function applyMatch(match: Match): void {
    const cachedCopies = queryCache.getAll().flatMap(query => listCopies(query, match.id));
    const mayChangeLists = policy.mayChangeLists(match, cachedCopies);

    updateQueries(query => {
      if (mayChangeLists && policy.isOutdatedByMatch(query, match, getFollows())) {
        if (policy.isRefetchedAfterMatch(query)) scheduleRefetch(query, policy.getRefetchDelayMs);
        else query.invalidate();
      }
      const data = patchMatch(query, match);
      // Unlike setQueryData, this keeps the fetch time and the error, which describe the rest of the data.
      if (data !== query.state.data) query.setState({ data });
    });
  }

  function refetchOutdated(isOutdated: (query: Query) => boolean, getDelayMs: DelayFunction): void {
    updateQueries(query => {
      if (isOutdated(query)) scheduleRefetch(query, getDelayMs);
    });
  }

  return {
    applyMatch,
    applyDeletion: matchId =>
      refetchOutdated(query => policy.isOutdatedByDeletion(query, matchId), policy.getRefetchDelayMs),
    applyFollowChange: () => refetchOutdated(policy.isOutdatedByFollowChange, policy.getRefetchDelayMs),
    applyResumption: isComplete =>
      isComplete
        ? refetchOutdated(policy.isOutdatedByOutage, policy.getRefetchDelayMs)
        : refetchOutdated(policy.isOutdatedByMissedEvents, policy.getCatchUpDelayMs),
    stop: () => clearTimeout(refetchTimer),
  };
}
