import { onlineManager } from '@tanstack/react-query';

import { findNextChange, isSameTarget, type FollowChange, type FollowTarget } from '@domain/followChanges';
import type { Session } from '@domain/types';

import { getErrorCode } from '../api/errors';
import { getViewer, type DataLayer } from '../dataContext';
import { getFollowsQuery } from '../queries/follows';
import { invalidateQueries } from '../queries/invalidation';
import { containsPersonalMatches } from '../queries/matchLocations';
import { additionRefused, changeSettled, selectQueue } from '../store/queue';
import { selectSession } from '../store/session';
import { sendChange } from './sendChange';

// A retry cannot change these answers. Every other failure keeps the change in the queue.
const REFUSAL_REASONS: Record<string, 'limit' | 'unavailable' | undefined> = {
  favourite_limit: 'limit',
  not_found: 'unavailable',
  invalid_request: 'unavailable',
};

const flushesInProgress = new WeakMap<DataLayer, Promise<boolean>>();

function replaceTarget(
  list: FollowTarget[],
  target: FollowTarget,
  stored: FollowTarget | null,
): FollowTarget[] {
  if (!stored) return list.filter(item => !isSameTarget(item, target));
  if (!list.some(item => isSameTarget(item, target))) return [...list, stored];
  return list.map(item => (isSameTarget(item, target) ? stored : item));
}

async function settleChange(dataLayer: DataLayer, session: Session, change: FollowChange): Promise<void> {
  const { store, queryClient } = dataLayer;
  const { userId } = session.user;
  const { target } = change;
  const viewer = getViewer(dataLayer, session);
  const listQuery = getFollowsQuery(viewer);
  const { queryKey } = listQuery;

  // The answer is written into the confirmed list, which must exist for the star to stay on.
  await queryClient.ensureQueryData({ ...listQuery, networkMode: 'offlineFirst' });
  try {
    const stored = await sendChange(viewer.api, change);
    // A list that was requested before this change would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, list => list && replaceTarget(list, target, stored));
  } catch (error) {
    const reason = REFUSAL_REASONS[getErrorCode(error) ?? ''];
    if (!reason) throw error;
    if (change.isActive) store.dispatch(additionRefused({ target, reason }));
  }
  store.dispatch(changeSettled({ userId, change }));
}

async function sendQueuedChanges(dataLayer: DataLayer): Promise<boolean> {
  const { store, queryClient } = dataLayer;
  let settledCount = 0;
  try {
    while (onlineManager.isOnline()) {
      // The change and its token come from one state, so a change is never sent as another user.
      const state = store.getState();
      const session = selectSession(state);
      const change = findNextChange(selectQueue(state));
      if (!session || !change) break;
      await settleChange(dataLayer, session, change);
      settledCount += 1;
    }
  } catch {
    // The change stays queued, which the result reports.
  }

  if (settledCount > 0) invalidateQueries(queryClient, containsPersonalMatches);
  return selectQueue(store.getState()).length === 0;
}

/** Sends the signed-in user's changes one at a time. Resolves to whether the queue is empty afterwards. */
export function flushQueue(dataLayer: DataLayer): Promise<boolean> {
  const flush =
    flushesInProgress.get(dataLayer) ??
    sendQueuedChanges(dataLayer).finally(() => flushesInProgress.delete(dataLayer));
  flushesInProgress.set(dataLayer, flush);
  return flush;
}
