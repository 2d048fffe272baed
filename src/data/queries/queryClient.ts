import { QueryClient, QueryObserver, type QueryKey, type queryOptions } from '@tanstack/react-query';

const LIST_STALE_TIME_MS = 60_000;

/** Unlike 0, this stale time also expires data whose fetch time lies ahead of a device clock that was set back. */
export const ALWAYS_STALE = -Infinity;

export type ResourceName =
  | 'home'
  | 'leagues'
  | 'league'
  | 'matches'
  | 'match'
  | 'match-games'
  | 'replays'
  | 'team'
  | 'player'
  | 'favourites'
  | 'teams'
  | 'news'
  | 'news-item'
  | 'search'
  | 'players'
  | 'about'
  | 'account'
  | 'messages'
  | 'scheduled-alerts'
  | 'notification-prefs';

/** The part of a query that the cache's rules read. */
export interface CachedQuery {
  queryKey: QueryKey;
  state: { data: unknown };
}

/** The result of `queryOptions()`, whose key carries the type of its data. */
export type TypedQuery<Data> = ReturnType<typeof queryOptions<Data>>;

/** The first part of every key is the user whose data it holds, or null for public content. */
export function createQueryKey(userId: string | null, resource: ResourceName, ...parts: unknown[]): QueryKey {
  return [userId, resource, ...parts];
}

export function getResourceName({ queryKey }: CachedQuery): ResourceName {
  return queryKey[1] as ResourceName;
}

export function isPersonal({ queryKey }: CachedQuery): boolean {
  return queryKey[0] !== null;
}

export function getListStaleTime({ state }: { state: { dataUpdatedAt: number } }): number {
  return state.dataUpdatedAt > Date.now() ? ALWAYS_STALE : LIST_STALE_TIME_MS;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure is shown at once with Retry. The persisted cache is limited by size instead of age.
      queries: { staleTime: getListStaleTime, gcTime: Infinity, retry: false },
      // A mutation fails without a connection instead of pausing: only the queue defers changes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Observes a query outside React. Calls `onData` whenever its data is fetched, changed or not, or patched. */
export function subscribeToQuery<Data>(
  queryClient: QueryClient,
  options: TypedQuery<Data>,
  onData: (data: Data) => unknown,
): () => void {
  const observer = new QueryObserver(queryClient, {
    ...options,
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  });
  return observer.subscribe(({ data }) => data !== undefined && onData(data));
}

export function removeOtherUsersQueries(queryClient: QueryClient, userId: string | null): void {
  queryClient.removeQueries({
    predicate: ({ queryKey: [ownerId] }) => ownerId !== null && ownerId !== userId,
  });
}
