import { queryOptions, useQueryClient } from '@tanstack/react-query';

import type { Match, MatchDetail, Page } from '@domain/types';

import { usePublicApi, useViewer } from '../dataContext';
import { selectClockOffsetMs } from '../store/clock';
import { useStoreSelector } from '../store/hooks';
import { usePagedResource } from './pagedResource';
import { getPollDelayMs, POLL_INTERVAL_MS } from './polling';
import { ALWAYS_STALE, createQueryKey, getListStaleTime } from './queryClient';
import { useResource, type PagedResource, type Resource } from './resource';
import { createCalendarKey, findStoredCalendar } from './storedCalendar';

// A series often starts early when the previous one ends quickly.
const POLL_LEAD_MS = 60 * 60_000;

export interface MatchFilter {
  leagueIds?: string[];
  teamId?: string | null;
  /** Inclusive ISO time. */
  from?: string;
  /** Exclusive ISO time. */
  to?: string;
  /** Ignored for a guest. */
  favouritesOnly?: boolean;
  /** Marks the list from today onwards. When it cannot load, the latest one cached on an earlier day is shown. */
  isDefaultRange?: boolean;
}

const LIST_QUERIES = {
  results: { status: 'completed', order: 'desc' },
  // The first page has every live match.
  upcoming: { status: 'scheduled,postponed', order: 'asc' },
} as const;

type MatchListName = keyof typeof LIST_QUERIES;

/** When the list cannot load, it is answered from a cached list that contains it. */
export function useMatches(filter: MatchFilter): PagedResource<Match> {
  const { from, to, favouritesOnly, isDefaultRange = false } = filter;
  const queryClient = useQueryClient();
  const publicApi = usePublicApi();
  const viewer = useViewer();

  const { api, userId } = favouritesOnly ? viewer : { api: publicApi, userId: null };
  const leagueIds = [...(filter.leagueIds ?? [])].sort();
  const teamId = filter.teamId ?? undefined;
  const parameters = { leagueIds, teamId, from, to, isDefaultRange };
  const league = leagueIds.join(',') || undefined;
  const favourites = userId ? 'true' : undefined;
  // A series that runs past midnight stays in today's list.
  const includeOngoing = isDefaultRange ? 'true' : undefined;
  const resource = usePagedResource({
    queryKey: createCalendarKey(userId, parameters),
    fetchPage: cursor =>
      api.GET('/matches', {
        params: { query: { league, team: teamId, from, to, includeOngoing, favourites, cursor } },
      }),
  });

  if (resource.data || !resource.failure) return resource;
  const stored = findStoredCalendar(queryClient, userId, parameters);
  if (!stored) return resource;
  const failure = { ...resource.failure, updatedAt: stored.updatedAt };
  return { ...resource, data: stored.matches, hasMore: stored.hasMore, failure };
}

/** Continues the results or upcoming matches whose first page came with the league. */
export function useSplitMatches(
  splitId: string,
  list: MatchListName,
  firstPage: Page<Match>,
): PagedResource<Match> {
  const api = usePublicApi();
  const leagueId = firstPage.items[0]?.leagueId ?? '';

  // A refetch starts from the league's own first page, because a live change moves the cursor that follows it.
  async function fetchPage(cursor: string | undefined): Promise<Page<Match>> {
    if (cursor) return api.GET('/matches', { params: { query: { splitId, ...LIST_QUERIES[list], cursor } } });
    const league = await api.GET('/leagues/{id}', { params: { path: { id: leagueId }, query: { splitId } } });
    return league[list];
  }

  return usePagedResource({
    queryKey: createQueryKey(null, 'matches', { leagueId, splitId, list }),
    fetchPage,
    firstPage,
  });
}

export function useTeamMatchList(teamId: string, list: MatchListName): PagedResource<Match> {
  const api = usePublicApi();
  return usePagedResource({
    queryKey: createQueryKey(null, 'matches', { teamId, list }),
    fetchPage: cursor =>
      api.GET('/teams/{id}/matches', { params: { path: { id: teamId }, query: { list, cursor } } }),
  });
}

/** The delay until a match needs polling: 0 when it is live or about to be, Infinity when it never will. */
function getDelayUntilPollingMs(match: Match | undefined, clockOffsetMs: number): number {
  if (match?.status === 'live' || match?.isUpNext) return 0;
  if (match?.status !== 'scheduled') return Infinity;
  return Math.max(0, Date.parse(match.startTime) - POLL_LEAD_MS - (Date.now() + clockOffsetMs));
}

export function useMatch(id: string): Resource<MatchDetail> {
  const api = usePublicApi();
  const clockOffsetMs = useStoreSelector(selectClockOffsetMs);
  return useResource(
    queryOptions<MatchDetail>({
      queryKey: createQueryKey(null, 'match', id),
      queryFn: () => api.GET('/matches/{id}', { params: { path: { id } } }),
      staleTime: query =>
        getDelayUntilPollingMs(query.state.data, clockOffsetMs) === 0
          ? ALWAYS_STALE
          : getListStaleTime(query),
      refetchInterval: query => {
        const delayMs = getDelayUntilPollingMs(query.state.data, clockOffsetMs);
        if (delayMs < POLL_INTERVAL_MS) return getPollDelayMs(query);
        return delayMs !== Infinity && Math.min(delayMs, POLL_LEAD_MS);
      },
    }),
  );
}
