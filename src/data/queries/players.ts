import type { PlayerDetail } from '@domain/types';

import { readBody } from '../api/client';
import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

export function usePlayer(id: string): Resource<PlayerDetail> {
  const api = usePublicApi();
  return useResource({
    queryKey: createQueryKey(null, 'player', id),
    queryFn: () => readBody(api.GET('/players/{id}', { params: { path: { id } } })),
  });
}
