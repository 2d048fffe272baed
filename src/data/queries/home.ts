import { queryOptions } from '@tanstack/react-query';

import type { Home } from '@domain/types';

import { useViewer } from '../dataContext';
import { PINNED_QUERY_META } from './cachePersistence';
import { getPollDelayMs } from './polling';
import { ALWAYS_STALE, createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export function useHome(): Resource<Home> {
  const { api, userId } = useViewer();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(userId, 'home'),
      queryFn: () => api.GET('/home'),
      staleTime: ALWAYS_STALE,
      refetchInterval: getPollDelayMs,
      meta: PINNED_QUERY_META,
    }),
  );
}
