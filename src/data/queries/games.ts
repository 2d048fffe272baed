import { queryOptions } from '@tanstack/react-query';

import { countDecidedGames } from '@domain/reveals';
import type { MatchGames } from '@domain/types';

import { usePublicApi } from '../dataContext';
import { ALWAYS_STALE, createQueryKey, getListStaleTime } from './queryClient';
import { useResource, type Resource } from './resource';

/** A game's statistics arrive some minutes after its result, without an event. */
function isAwaitingStatistics(data: MatchGames | undefined): boolean {
  return data !== undefined && data.games.length < countDecidedGames(data.match);
}

/** The match, and those of its games that have statistics. */
export function useMatchGames(id: string): Resource<MatchGames> {
  const api = usePublicApi();
  return useResource(
    queryOptions<MatchGames>({
      queryKey: createQueryKey(null, 'match-games', id),
      queryFn: () => api.GET('/matches/{id}/games', { params: { path: { id } } }),
      staleTime: query => (isAwaitingStatistics(query.state.data) ? ALWAYS_STALE : getListStaleTime(query)),
    }),
  );
}
