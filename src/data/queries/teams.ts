import { queryOptions } from '@tanstack/react-query';

import type { Team, TeamDetail } from '@domain/types';

import type { ApiClient } from '../api/client';
import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

async function fetchTeams(api: ApiClient, cursor?: string): Promise<Team[]> {
  const { items, nextCursor } = await api.GET('/teams', { params: { query: { cursor } } });
  return nextCursor ? [...items, ...(await fetchTeams(api, nextCursor))] : items;
}

/** The teams of every regional league's current split, by league and name. */
export function useTeams(): Resource<Team[]> {
  const api = usePublicApi();
  return useResource(
    queryOptions({ queryKey: createQueryKey(null, 'teams'), queryFn: () => fetchTeams(api) }),
  );
}

export function useTeam(id: string): Resource<TeamDetail> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'team', id),
      queryFn: () => api.GET('/teams/{id}', { params: { path: { id } } }),
    }),
  );
}
