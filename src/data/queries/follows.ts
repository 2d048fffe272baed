import { useQuery, type QueryKey } from '@tanstack/react-query';

import { isSameTarget, type FavouriteTarget, type FollowTarget } from '@domain/followChanges';

import { readBody, type ApiClient } from '../api/client';
import { useSessionApi } from '../dataContext';
import { useStoreSelector } from '../store/hooks';
import { selectQueue } from '../store/queue';
import { selectUserId } from '../store/session';
import { PINNED_QUERY_META } from './cachePersistence';
import { createQueryKey } from './queryClient';
import { POLL_INTERVAL_MS } from './resource';

interface FollowListQuery<Target = FollowTarget> {
  queryKey: QueryKey;
  queryFn(): Promise<Target[]>;
  enabled: boolean;
  meta: typeof PINNED_QUERY_META;
}

/** The favourites that the server has confirmed. */
export function getFavouritesQuery(api: ApiClient, userId: string | null): FollowListQuery<FavouriteTarget> {
  return {
    queryKey: createQueryKey(userId, 'favourites'),
    queryFn: async () => (await readBody(api.GET('/favourites'))).items,
    enabled: userId !== null,
    meta: PINNED_QUERY_META,
  };
}

/** The reminders that the server has confirmed. */
function getRemindersQuery(api: ApiClient, userId: string | null): FollowListQuery {
  return {
    queryKey: createQueryKey(userId, 'reminders'),
    queryFn: async () => {
      const { items } = await readBody(api.GET('/reminders'));
      return items.map(({ matchId }) => ({ kind: 'reminder', matchId }));
    },
    enabled: userId !== null,
    meta: PINNED_QUERY_META,
  };
}

/** The confirmed list that `target` belongs to. */
export function getFollowListQuery(
  api: ApiClient,
  userId: string | null,
  target: FollowTarget,
): FollowListQuery {
  return target.kind === 'reminder' ? getRemindersQuery(api, userId) : getFavouritesQuery(api, userId);
}

function useListRefresh(options: FollowListQuery): void {
  useQuery({
    ...options,
    // The stored list can lag behind a change that was sent just before the app was killed.
    refetchOnMount: 'always',
    refetchInterval: query => (query.state.error ? POLL_INTERVAL_MS : false),
    notifyOnChangeProps: [],
  });
}

/** Keeps both lists fresh for every star and bell, which only read them. Mounted once. */
export function useFollowListRefresh(): void {
  const api = useSessionApi();
  const userId = useStoreSelector(selectUserId);
  useListRefresh(getFavouritesQuery(api, userId));
  useListRefresh(getRemindersQuery(api, userId));
}

/** Whether the favourite or reminder is set, queued changes included. Renders only when the answer changes. */
export function useIsFollowed(target: FollowTarget): boolean {
  const api = useSessionApi();
  const userId = useStoreSelector(selectUserId);
  const isQueuedActive = useStoreSelector(
    state => selectQueue(state).find(change => isSameTarget(change.target, target))?.isActive,
  );
  const { data: isConfirmed = false } = useQuery({
    ...getFollowListQuery(api, userId, target),
    enabled: false,
    select: targets => targets.some(confirmed => isSameTarget(confirmed, target)),
  });
  return isQueuedActive ?? isConfirmed;
}
