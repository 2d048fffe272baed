import {
  applyQueuedChanges,
  exceedsFavouriteLimit,
  omitDetailFields,
  type FavouriteTarget,
  type FollowTarget,
} from '@domain/followChanges';

import type { DataLayer } from '../dataContext';
import { createQueryKey } from '../queries/queryClient';
import { additionRefused, queueChange, selectQueue } from '../store/queue';
import { selectUserId } from '../store/session';
import { signInPrompted } from '../store/signIn';

/** Queues a favourite or reminder change. A guest is asked to sign in, and an addition over the limit is refused. */
export function setFollowed(
  { store, queryClient }: DataLayer,
  target: FollowTarget,
  isActive: boolean,
): void {
  const state = store.getState();
  const userId = selectUserId(state);
  if (userId === null) {
    store.dispatch(signInPrompted(omitDetailFields(target)));
    return;
  }

  const confirmed = queryClient.getQueryData<FavouriteTarget[]>(createQueryKey(userId, 'favourites')) ?? [];
  const favourites = applyQueuedChanges(confirmed, selectQueue(state));
  if (isActive && target.kind !== 'reminder' && exceedsFavouriteLimit(favourites, target)) {
    store.dispatch(additionRefused({ target, reason: 'limit' }));
    return;
  }
  store.dispatch(queueChange(userId, omitDetailFields(target), isActive));
}
