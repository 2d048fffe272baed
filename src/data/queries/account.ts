import { queryOptions } from '@tanstack/react-query';

import type { Account } from '@domain/types';

import { useViewer } from '../dataContext';
import { ALWAYS_STALE, createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

/** Fetched whenever it is shown, because another phone can set a password or confirm the address. */
export function useAccount(): Resource<Account> {
  const { api, userId } = useViewer();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(userId, 'account'),
      queryFn: () => api.GET('/account'),
      enabled: userId !== null,
      staleTime: ALWAYS_STALE,
    }),
  );
}
