import {
  applyQueuedChanges,
  exceedsFavouriteLimit,
  omitDetailFields,
  type FollowTarget,
} from '@domain/followChanges';

import { getViewer, type DataLayer } from '../dataContext';
import { getFollowsQuery } from '../queries/follows';
import { additionRefused, queueChange, selectQueue } from '../store/queue';
import { selectSession } from '../store/session';
import { signInPrompted } from '../store/signIn';

/** Queues a favourite or reminder change. A guest is asked to sign in, and an addition over the limit is refused. */
export function setFollowed(dataLayer: DataLayer, target: FollowTarget, isActive: boolean): void {
  const { store, queryClient } = dataLayer;
  const state = store.getState();
  const viewer = getViewer(dataLayer, selectSession(state));
  if (viewer.userId === null) {
    store.dispatch(signInPrompted([omitDetailFields(target)]));
    return;
  }

  const confirmed = queryClient.getQueryData(getFollowsQuery(viewer).queryKey) ?? [];
  const favourites = applyQueuedChanges(confirmed, selectQueue(state));
  if (isActive && target.kind !== 'reminder' && exceedsFavouriteLimit(favourites, target)) {
    store.dispatch(additionRefused({ target, reason: 'limit' }));
    return;
  }
  store.dispatch(queueChange(viewer.userId, omitDetailFields(target), isActive));
}

/** Adds every target. A guest is asked to sign in once, for all of them. */
export function followTargets(dataLayer: DataLayer, targets: FollowTarget[]): void {
  const { store } = dataLayer;
  if (selectSession(store.getState())) targets.forEach(target => setFollowed(dataLayer, target, true));
  else store.dispatch(signInPrompted(targets));
}
