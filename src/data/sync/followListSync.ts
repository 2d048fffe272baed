import { QueryObserver } from '@tanstack/react-query';

import type { DataLayer } from '../dataContext';
import { getFollowsQuery } from '../queries/follows';
import { POLL_INTERVAL_MS } from '../queries/resource';
import type { StopFunction } from '../stopFunction';
import { startForEachSession } from './sessionScope';

/** Keeps the confirmed list fresh for every star and bell, which only read it. */
export function startFollowListSync(dataLayer: DataLayer): StopFunction {
  return startForEachSession(dataLayer, viewer =>
    new QueryObserver(dataLayer.queryClient, {
      ...getFollowsQuery(viewer),
      // The stored list can lag behind a change that was sent just before the app was killed.
      refetchOnMount: 'always',
      refetchInterval: query => (query.state.error ? POLL_INTERVAL_MS : false),
    }).subscribe(() => undefined),
  );
}
