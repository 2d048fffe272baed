import type { Query, QueryClient } from '@tanstack/react-query';

import { getResourceName, type ResourceName } from './queryClient';

/** Marks the matching queries stale and refetches those in use. A response in flight is discarded as too old. */
export function invalidateQueries(queryClient: QueryClient, predicate: (query: Query) => boolean): void {
  // The library would reuse a first load in flight instead of refetching.
  void queryClient.cancelQueries({ predicate: query => query.state.data === undefined && predicate(query) });
  void queryClient.invalidateQueries({ predicate });
}

export function invalidateResources(queryClient: QueryClient, resources: ResourceName[]): void {
  invalidateQueries(queryClient, query => resources.includes(getResourceName(query)));
}
