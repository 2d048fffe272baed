import { queryOptions } from '@tanstack/react-query';

import type { MatchReplays } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export function useMatchReplays(id: string): Resource<MatchReplays> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'replays', id),
      queryFn: () => api.GET('/matches/{id}/replays', { params: { path: { id } } }),
    }),
  );
}
