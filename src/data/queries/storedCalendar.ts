import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Match, Page } from '@domain/types';

import { mergePages } from './pagedResource';
import { createQueryKey } from './queryClient';

export interface CalendarParameters {
  /** Empty selects every league. */
  leagueIds: string[];
  teamId?: string;
  from?: string;
  to?: string;
  isDefaultRange: boolean;
}

interface StoredList {
  matches: Match[];
  hasMore: boolean;
  updatedAt: number;
}

/** `userId` is set for the list of that user's favourites. */
export function createCalendarKey(userId: string | null, parameters: Partial<CalendarParameters>): QueryKey {
  return createQueryKey(userId, 'matches', 'calendar', parameters);
}

function isWithin(time: string, { from, to }: CalendarParameters): boolean {
  return (!from || Date.parse(time) >= Date.parse(from)) && (!to || Date.parse(time) < Date.parse(to));
}

function includesFilters(stored: CalendarParameters, { leagueIds, teamId }: CalendarParameters): boolean {
  const includesLeagues =
    stored.leagueIds.length === 0 ||
    (leagueIds.length > 0 && leagueIds.every(id => stored.leagueIds.includes(id)));
  return includesLeagues && (!stored.teamId || stored.teamId === teamId);
}

/** A single day must be loaded to its end. A list without an end only needs its start. */
function includesRange(stored: CalendarParameters, list: StoredList, requested: CalendarParameters): boolean {
  if (requested.isDefaultRange) return stored.isDefaultRange;
  if (!requested.from || !isWithin(requested.from, stored) || (stored.to && stored.to !== requested.to))
    return false;
  const lastStartTime = list.matches.at(-1)?.startTime ?? '';
  return !list.hasMore || Date.parse(lastStartTime) >= Date.parse(requested.to ?? requested.from);
}

/** The default list keeps its earlier days, so that it is not empty on a phone that stayed offline. */
function isSelected(match: Match, requested: CalendarParameters): boolean {
  const { leagueIds, teamId, isDefaultRange } = requested;
  const teamIds = [match.teamAId, match.teamBId];
  return (
    (isDefaultRange || isWithin(match.startTime, requested)) &&
    (leagueIds.length === 0 || leagueIds.includes(match.leagueId)) &&
    (!teamId || (teamIds.includes(teamId) && !teamIds.includes(null)))
  );
}

/** Answers `requested` from the latest cached list that contains it. */
export function findStoredCalendar(
  queryClient: QueryClient,
  userId: string | null,
  requested: CalendarParameters,
): StoredList | undefined {
  const [latest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: createCalendarKey(userId, {}), predicate: query => query.state.data !== undefined })
    .flatMap(({ queryKey, state }) => {
      const stored = queryKey.at(-1) as CalendarParameters;
      const { pages } = state.data as InfiniteData<Page<Match>>;
      const list = {
        matches: mergePages(pages),
        hasMore: Boolean(pages.at(-1)?.nextCursor),
        updatedAt: state.dataUpdatedAt,
      };
      return includesFilters(stored, requested) && includesRange(stored, list, requested) ? [list] : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt);

  return (
    latest && {
      matches: latest.matches.filter(match => isSelected(match, requested)),
      hasMore: latest.hasMore && !requested.to,
      updatedAt: latest.updatedAt,
    }
  );
}
