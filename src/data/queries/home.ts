import type { Home } from '@domain/types';

import { readBody } from '../api/client';
import { useSessionApi } from '../dataContext';
import { useStoreSelector } from '../store/hooks';
import { selectUserId } from '../store/session';
import { PINNED_QUERY_META } from './cachePersistence';
import { ALWAYS_STALE, createQueryKey } from './queryClient';
import { POLL_INTERVAL_MS, useResource, type Resource } from './resource';

export function useHome(): Resource<Home> {
  const api = useSessionApi();
  return useResource({
    queryKey: createQueryKey(useStoreSelector(selectUserId), 'home'),
    queryFn: () => readBody(api.GET('/home')),
    staleTime: ALWAYS_STALE,
    refetchInterval: POLL_INTERVAL_MS,
    meta: PINNED_QUERY_META,
  });
}
