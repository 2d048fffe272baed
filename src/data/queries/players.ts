import { queryOptions } from '@tanstack/react-query';

import type { PlayerDetail } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export function usePlayer(id: string): Resource<PlayerDetail> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'player', id),
      queryFn: () => api.GET('/players/{id}', { params: { path: { id } } }),
    }),
  );
}
