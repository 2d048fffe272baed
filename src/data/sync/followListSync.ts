import { QueryObserver } from '@tanstack/react-query';

import type { FollowTarget } from '@domain/followChanges';

import type { DataLayer, Viewer } from '../dataContext';
import { getFollowListQuery } from '../queries/follows';
import { POLL_INTERVAL_MS } from '../queries/resource';
import { combineStopFunctions, type StopFunction } from '../stopFunction';
import { startForEachSession } from './sessionScope';

/** Keeps both lists fresh for every star and bell, which only read them. */
export function startFollowListSync(dataLayer: DataLayer): StopFunction {
  function observeList(viewer: Viewer, kind: FollowTarget['kind']): StopFunction {
    return new QueryObserver(dataLayer.queryClient, {
      ...getFollowListQuery(viewer, kind),
      // The stored list can lag behind a change that was sent just before the app was killed.
      refetchOnMount: 'always',
      refetchInterval: query => (query.state.error ? POLL_INTERVAL_MS : false),
    }).subscribe(() => undefined);
  }

  return startForEachSession(dataLayer, viewer =>
    combineStopFunctions(observeList(viewer, 'team'), observeList(viewer, 'reminder')),
  );
}
