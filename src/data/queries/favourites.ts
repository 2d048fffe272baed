import { useQuery } from '@tanstack/react-query';

import { applyQueuedChanges, filterByKind, getTargetId, type FavouriteTarget } from '@domain/followChanges';
import { getFavouriteScope, type MatchScope } from '@domain/matchScope';
import type { FavouriteKind } from '@domain/types';

import { useViewer } from '../dataContext';
import { useStoreSelector } from '../store/hooks';
import { selectQueue } from '../store/queue';
import { getFollowsQuery } from './follows';
import { getPollDelayMs } from './polling';
import { useResource, type Resource } from './resource';

/** The signed-in user's favourites, queued changes included. */
export function useFavourites(): Resource<FavouriteTarget[]> {
  const resource = useResource({
    ...getFollowsQuery(useViewer()),
    // A live event marks the teams' next matches as outdated, and leaves the request to this screen.
    refetchInterval: query => query.state.isInvalidated && getPollDelayMs(query),
  });
  const queue = useStoreSelector(selectQueue);
  const favourites = applyQueuedChanges(resource.data ?? [], queue);
  if (resource.data) return { ...resource, data: favourites };

  // Queued additions are listed even when the confirmed list has never loaded.
  const lastChange = queue.at(-1);
  if (!resource.failure || !lastChange || favourites.length === 0) return { ...resource, data: undefined };
  return { ...resource, data: favourites, failure: { ...resource.failure, updatedAt: lastChange.changedAt } };
}

/** Queued changes included. Empty for a guest. Sends no request. */
export function useCachedFavourites(): FavouriteTarget[] {
  const query = getFollowsQuery(useViewer());
  const { data: confirmed } = useQuery({ ...query, enabled: false });
  return applyQueuedChanges(confirmed ?? [], useStoreSelector(selectQueue));
}

export function useFavouriteIds(kind: FavouriteKind): string[] {
  return filterByKind(useCachedFavourites(), kind).map(getTargetId);
}

export function useFavouriteScope(): MatchScope {
  return getFavouriteScope(useCachedFavourites());
}
