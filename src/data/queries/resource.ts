import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { getErrorCode } from '../api/errors';
import { useIsOnline } from '../useIsOnline';
import type { TypedQuery } from './queryClient';

export interface ResourceFailure {
  /** `offline`: no connection. `unreachable`: a request failed on a connected device. */
  kind: 'offline' | 'unreachable' | 'not-found';
  /** When `data` was fetched, in milliseconds; 0 without data. */
  updatedAt: number;
}

export interface Resource<Data> {
  data: Data | undefined;
  failure: ResourceFailure | null;
  /** Fetches again unless the data is fresh. */
  refresh(): Promise<void>;
  /** Fetches again, fresh or not. */
  retry(): Promise<void>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

interface QueryResult<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
}

function getFailureKind(isOnline: boolean, error: Error | null): ResourceFailure['kind'] | null {
  if (!isOnline) return 'offline';
  if (!error) return null;
  return getErrorCode(error) === 'not_found' ? 'not-found' : 'unreachable';
}

/** An offline fetch pauses until the connection returns, so the caller stops waiting when the device is offline. */
function fetchWhileOnline(startFetch: () => Promise<unknown>): Promise<void> {
  if (!onlineManager.isOnline()) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = onlineManager.subscribe(() => resolve());
    void startFetch().finally(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function useQueryResource<Data>(
  queryKey: QueryKey,
  { data, dataUpdatedAt, error }: QueryResult<Data>,
  refetch: () => Promise<unknown>,
): Resource<Data> {
  const queryClient = useQueryClient();
  const kind = getFailureKind(useIsOnline(), error);

  function refetchIfStale(): Promise<unknown> {
    const isStale = queryClient.getQueryCache().find({ queryKey })?.isStale();
    return isStale || error ? refetch() : Promise.resolve();
  }

  return {
    data,
    failure: kind && { kind, updatedAt: dataUpdatedAt },
    refresh: () => fetchWhileOnline(refetchIfStale),
    retry: () => fetchWhileOnline(refetch),
  };
}

/** Observes a query while its screen is focused, so a covered screen neither polls nor renders. */
export function useResource<Data>(options: TypedQuery<Data>): Resource<Data> {
  const result = useQuery({ ...options, subscribed: useIsFocused(), notifyOnChangeProps: ['data', 'error'] });
  return useQueryResource(options.queryKey, result, () => result.refetch({ cancelRefetch: false }));
}

/** `resource`, whose refresh also covers `other`, which the same screen shows. */
export function joinRefresh<Data>(resource: Resource<Data>, other: Resource<unknown>): Resource<Data> {
  return {
    ...resource,
    refresh: async () => {
      await Promise.all([resource.refresh(), other.refresh()]);
    },
  };
}
