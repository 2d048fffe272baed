import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  applyQueuedChanges,
  isSameTarget,
  type FavouriteTarget,
  type FollowTarget,
} from '@domain/followChanges';

import { getViewer, useViewer, type DataLayer, type Viewer } from '../dataContext';
import { useStoreSelector } from '../store/hooks';
import { selectQueue } from '../store/queue';
import { selectSession } from '../store/session';
import { PINNED_QUERY_META } from './cachePersistence';
import { createQueryKey, type TypedQuery } from './queryClient';

/** The favourites and reminders that the server has confirmed. */
export function getFollowsQuery({ api, userId }: Viewer): TypedQuery<FollowTarget[]> {
  return queryOptions({
    queryKey: createQueryKey(userId, 'favourites'),
    async queryFn(): Promise<FollowTarget[]> {
      const { items, reminderMatchIds } = await api.GET('/favourites');
      return [...items, ...reminderMatchIds.map(matchId => ({ kind: 'reminder' as const, matchId }))];
    },
    enabled: userId !== null,
    meta: PINNED_QUERY_META,
  });
}

/** Reads the cached list. Empty for a guest, and until the list has loaded. */
export function getConfirmedFollows(dataLayer: DataLayer): FollowTarget[] {
  const viewer = getViewer(dataLayer, selectSession(dataLayer.store.getState()));
  return dataLayer.queryClient.getQueryData(getFollowsQuery(viewer).queryKey) ?? [];
}

/** Queued changes included. Sends no request. */
export function listFavourites(dataLayer: DataLayer): FavouriteTarget[] {
  return applyQueuedChanges(getConfirmedFollows(dataLayer), selectQueue(dataLayer.store.getState()));
}

/** Whether the favourite or reminder is set, queued changes included. Sends no request. */
export function isFollowed(dataLayer: DataLayer, target: FollowTarget): boolean {
  const queuedChange = selectQueue(dataLayer.store.getState()).find(change =>
    isSameTarget(change.target, target),
  );
  return (
    queuedChange?.isActive ??
    getConfirmedFollows(dataLayer).some(confirmed => isSameTarget(confirmed, target))
  );
}

/** `isFollowed` for a component. Renders only when the answer changes. */
export function useIsFollowed(target: FollowTarget): boolean {
  const isQueuedActive = useStoreSelector(
    state => selectQueue(state).find(change => isSameTarget(change.target, target))?.isActive,
  );
  const { data: isConfirmed = false } = useQuery({
    ...getFollowsQuery(useViewer()),
    enabled: false,
    select: targets => targets.some(confirmed => isSameTarget(confirmed, target)),
  });
  return isQueuedActive ?? isConfirmed;
}
