import {
  queryOptions,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Match, MatchDetail, Page } from '@domain/types';

import { usePublicApi, useViewer } from '../dataContext';
import { selectClockOffsetMs } from '../store/clock';
import { useStoreSelector } from '../store/hooks';
import { ALWAYS_STALE, createQueryKey, getListStaleTime } from './queryClient';
import {
  mergePages,
  POLL_INTERVAL_MS,
  usePagedResource,
  useResource,
  type PagedResource,
  type Resource,
} from './resource';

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
  upcoming: { status: 'live,scheduled,postponed', order: 'asc' },
} as const;

type MatchListName = keyof typeof LIST_QUERIES;

function findLatestList(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
): { matches: Match[]; updatedAt: number } | undefined {
  const [latest] = queryClient
    .getQueriesData<InfiniteData<Page<Match>>>({ queryKey: keyPrefix })
    .flatMap(([queryKey, data]) =>
      data ? [{ data, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 }] : [],
    )
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return latest && { matches: mergePages(latest.data), updatedAt: latest.updatedAt };
}

export function useMatches(filter: MatchFilter): PagedResource<Match> {
  const { leagueIds = [], teamId, from, to, favouritesOnly, isDefaultRange = false } = filter;
  const queryClient = useQueryClient();
  const publicApi = usePublicApi();
  const viewer = useViewer();

  const { api, userId } = favouritesOnly ? viewer : { api: publicApi, userId: null };
  const league = [...leagueIds].sort().join(',') || undefined;
  const team = teamId ?? undefined;
  const favourites = userId ? 'true' : undefined;
  const keyPrefix = createQueryKey(userId, 'matches', league ?? null, team ?? null, isDefaultRange);
  const resource = usePagedResource({
    queryKey: [...keyPrefix, from ?? null, to ?? null],
    fetchPage: cursor =>
      api.GET('/matches', { params: { query: { league, team, from, to, favourites, cursor } } }),
  });

  if (!isDefaultRange || resource.data || !resource.failure) return resource;
  const latest = findLatestList(queryClient, keyPrefix);
  if (!latest) return resource;
  return { ...resource, data: latest.matches, failure: { ...resource.failure, updatedAt: latest.updatedAt } };
}

/** Continues the results or upcoming matches whose first page came with the league. */
export function useSplitMatches(
  splitId: string,
  list: MatchListName,
  firstPage: Page<Match>,
): PagedResource<Match> {
  const api = usePublicApi();
  const resource = usePagedResource({
    queryKey: createQueryKey(null, 'matches', { splitId, list }, firstPage.nextCursor),
    startCursor: firstPage.nextCursor,
    fetchPage: cursor =>
      api.GET('/matches', { params: { query: { splitId, ...LIST_QUERIES[list], cursor } } }),
  });
  return {
    ...resource,
    data: mergePages({ pages: [firstPage, { items: resource.data ?? [], nextCursor: null }] }),
  };
}

export function useTeamMatchList(teamId: string, list: MatchListName): PagedResource<Match> {
  const api = usePublicApi();
  return usePagedResource({
    queryKey: createQueryKey(null, 'matches', { teamId, list }),
    fetchPage: cursor =>
      api.GET('/matches', { params: { query: { team: teamId, ...LIST_QUERIES[list], cursor } } }),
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
        return delayMs !== Infinity && Math.min(Math.max(delayMs, POLL_INTERVAL_MS), POLL_LEAD_MS);
      },
    }),
  );
}
