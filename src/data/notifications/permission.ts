import { createAction } from '@reduxjs/toolkit';

import type { DataLayer, Viewer } from '../dataContext';
import { getFollowsQuery } from '../queries/follows';
import { subscribeToQuery } from '../queries/queryClient';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { changeQueued } from '../store/queue';
import { subscribeToAction } from '../store/store';

export const permissionAnswered = createAction('notifications/permissionAnswered');

/** Shows the system prompt, unless it has been answered. */
export async function requestPermission({ store, services: { pushChannel } }: DataLayer): Promise<void> {
  if ((await pushChannel.permissionStatus()) !== 'undetermined') return;
  await pushChannel.requestPermission();
  store.dispatch(permissionAnswered());
}

/** Asks once, at the first star or bell, or on signing in to an account that has some. */
export function startPermissionPrompt(dataLayer: DataLayer, viewer: Viewer): StopFunction {
  const { store, queryClient } = dataLayer;
  let hasAsked = false;

  function requestPermissionOnce(): void {
    if (!hasAsked) void requestPermission(dataLayer);
    hasAsked = true;
  }

  return combineStopFunctions(
    subscribeToAction(store, changeQueued, ({ payload }) => {
      if (payload.change.isActive) requestPermissionOnce();
    }),
    subscribeToQuery(queryClient, { ...getFollowsQuery(viewer), enabled: false }, follows => {
      if (follows.length > 0) requestPermissionOnce();
    }),
  );
}
