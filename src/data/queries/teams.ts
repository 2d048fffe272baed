import { queryOptions } from '@tanstack/react-query';

import type { Team, TeamDetail } from '@domain/types';

import type { ApiClient } from '../api/client';
import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

type TeamScope = 'current' | 'all';

async function fetchTeams(api: ApiClient, scope: TeamScope, cursor?: string): Promise<Team[]> {
  const { items, nextCursor } = await api.GET('/teams', { params: { query: { scope, cursor } } });
  return nextCursor ? [...items, ...(await fetchTeams(api, scope, nextCursor))] : items;
}

/** The teams of every regional league's current split, or with `all` every team that has a match. */
export function useTeams(scope: TeamScope = 'current'): Resource<Team[]> {
  const api = usePublicApi();
  return useResource(
    queryOptions({ queryKey: createQueryKey(null, 'teams', scope), queryFn: () => fetchTeams(api, scope) }),
  );
}

/** `splitId` selects the statistics, by default those of the latest split. */
export function useTeam(id: string, splitId?: string): Resource<TeamDetail> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'team', id, splitId ?? null),
      queryFn: () => api.GET('/teams/{id}', { params: { path: { id }, query: { splitId } } }),
    }),
  );
}
