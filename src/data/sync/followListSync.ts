import { QueryObserver } from '@tanstack/react-query';

import type { DataLayer } from '../dataContext';
import { getFollowsQuery } from '../queries/follows';
import { getPollDelayMs } from '../queries/polling';
import type { StopFunction } from '../stopFunction';
import { startForEachSession } from './sessionScope';

/** Keeps the confirmed list fresh for every star and bell, which only read it. */
export function startFollowListSync(dataLayer: DataLayer): StopFunction {
  return startForEachSession(dataLayer, viewer =>
    new QueryObserver(dataLayer.queryClient, {
      ...getFollowsQuery(viewer),
      refetchInterval: query => query.state.error !== null && getPollDelayMs(query),
    }).subscribe(() => undefined),
  );
}
