import { queryOptions, useQuery } from '@tanstack/react-query';

import { isSameTarget, type FavouriteTarget, type FollowTarget } from '@domain/followChanges';

import { useViewer, type Viewer } from '../dataContext';
import { useStoreSelector } from '../store/hooks';
import { selectQueue } from '../store/queue';
import { PINNED_QUERY_META } from './cachePersistence';
import { createQueryKey, type TypedQuery } from './queryClient';

/** The favourites that the server has confirmed. */
export function getFavouritesQuery({ api, userId }: Viewer): TypedQuery<FavouriteTarget[]> {
  return queryOptions<FavouriteTarget[]>({
    queryKey: createQueryKey(userId, 'favourites'),
    queryFn: async () => (await api.GET('/favourites')).items,
    enabled: userId !== null,
    meta: PINNED_QUERY_META,
  });
}

/** The reminders that the server has confirmed. */
function getRemindersQuery({ api, userId }: Viewer): TypedQuery<FollowTarget[]> {
  return queryOptions<FollowTarget[]>({
    queryKey: createQueryKey(userId, 'reminders'),
    queryFn: async () => {
      const { items } = await api.GET('/reminders');
      return items.map(({ matchId }) => ({ kind: 'reminder', matchId }));
    },
    enabled: userId !== null,
    meta: PINNED_QUERY_META,
  });
}

/** The confirmed list that targets of `kind` belong to. */
export function getFollowListQuery(viewer: Viewer, kind: FollowTarget['kind']): TypedQuery<FollowTarget[]> {
  if (kind === 'reminder') return getRemindersQuery(viewer);
  return getFavouritesQuery(viewer) as TypedQuery<FollowTarget[]>;
}

/** Whether the favourite or reminder is set, queued changes included. Renders only when the answer changes. */
export function useIsFollowed(target: FollowTarget): boolean {
  const viewer = useViewer();
  const isQueuedActive = useStoreSelector(
    state => selectQueue(state).find(change => isSameTarget(change.target, target))?.isActive,
  );
  const { data: isConfirmed = false } = useQuery({
    ...getFollowListQuery(viewer, target.kind),
    enabled: false,
    select: targets => targets.some(confirmed => isSameTarget(confirmed, target)),
  });
  return isQueuedActive ?? isConfirmed;
}
