import { QueryClient, type QueryKey } from '@tanstack/react-query';

const LIST_STALE_TIME_MS = 60_000;

/** Unlike 0, this stale time also expires data whose fetch time lies ahead of a device clock that was set back. */
export const ALWAYS_STALE = -Infinity;

const MATCH_RESOURCES = [
  'home',
  'leagues',
  'league',
  'matches',
  'match',
  'team',
  'player',
  'favourites',
] as const;

type ResourceName =
  | (typeof MATCH_RESOURCES)[number]
  | 'teams'
  | 'news'
  | 'news-item'
  | 'search'
  | 'about'
  | 'reminders'
  | 'notification-prefs';

/** The first part of every key is the user whose data it holds, or null for public content. */
export function createQueryKey(userId: string | null, resource: ResourceName, ...parts: unknown[]): QueryKey {
  return [userId, resource, ...parts];
}

export function containsMatches({ queryKey }: { queryKey: QueryKey }): boolean {
  return MATCH_RESOURCES.some(resource => resource === queryKey[1]);
}

export function containsPersonalMatches(query: { queryKey: QueryKey }): boolean {
  return query.queryKey[0] !== null && containsMatches(query);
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

export function removeOtherUsersQueries(queryClient: QueryClient, userId: string | null): void {
  queryClient.removeQueries({
    predicate: ({ queryKey: [ownerId] }) => ownerId !== null && ownerId !== userId,
  });
}
