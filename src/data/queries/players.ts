import { queryOptions } from '@tanstack/react-query';

import type { PlayerDetail, PlayerWithTeam } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { createQueryKey } from './queryClient';
import { useResource, type Resource } from './resource';

/** `splitId` selects the statistics, by default those of the latest split. */
export function usePlayer(id: string, splitId?: string): Resource<PlayerDetail> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'player', id, splitId ?? null),
      queryFn: () => api.GET('/players/{id}', { params: { path: { id }, query: { splitId } } }),
    }),
  );
}

/** The players of a regional league's current teams, by team and role. One page holds any league. */
export function useLeaguePlayers(leagueId: string): Resource<PlayerWithTeam[]> {
  const api = usePublicApi();
  return useResource(
    queryOptions({
      queryKey: createQueryKey(null, 'players', leagueId),
      queryFn: async () => (await api.GET('/players', { params: { query: { league: leagueId } } })).items,
    }),
  );
}
