import { queryOptions, useQueryClient } from '@tanstack/react-query';

import type { LeagueDetail, LeagueOverview } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

/** The regional leagues, then the international events. */
export function useLeagues(): Resource<LeagueOverview[]> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'leagues'),
      queryFn: async () => (await api.GET('/leagues', { params: { query: { kind: 'all' } } })).items,
    }),
  );
}

/** Without `splitId`, the league's current split. */
export function useLeague(id: string, splitId?: string): Resource<LeagueDetail> {
  const api = usePublicApi();
  // A link that names the current split opens from the cached request without one, also offline.
  const current = useQueryClient().getQueryState<LeagueDetail>(createQueryKey(null, 'league', id, null));
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'league', id, splitId ?? null),
      queryFn: () => api.GET('/leagues/{id}', { params: { path: { id }, query: { splitId } } }),
      initialData: current?.data?.split?.id === splitId ? current?.data : undefined,
      initialDataUpdatedAt: current?.dataUpdatedAt,
    }),
  );
}
