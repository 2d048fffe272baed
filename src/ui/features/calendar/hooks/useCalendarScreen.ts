import { useState } from 'react';

import { useFavouriteScope } from '@data/queries/favourites';
import { useMatches } from '@data/queries/matches';
import type { PagedResource } from '@data/queries/resource';
import { useStoreSelector } from '@data/store/hooks';
import { selectUserId } from '@data/store/session';
import { listCalendarEntries, type CalendarEntry } from '@domain/calendarEntries';
import { DEFAULT_CALENDAR_FILTER, getCalendarRange, type CalendarFilter } from '@domain/calendarFilter';
import type { DayKey } from '@domain/days';
import { getTeamScope, type MatchScope } from '@domain/matchScope';
import type { Match } from '@domain/types';
import { useSkipOmittedPages } from '@ui/shared/spoilers/useSkipOmittedPages';
import { useMatchListing } from '@ui/shared/spoilers/useSpoilers';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

type CalendarSheet = 'date' | 'team';

type CalendarScreenState = {
  resource: PagedResource<Match>;
  entries: CalendarEntry[];
  /** Null when the filters cannot omit a match. */
  omittedMatches: Match[] | null;
  /** Changes with the filters, so that a new list starts at its top. An extended list keeps its position. */
  listKey: string;
  filter: CalendarFilter;
  selectedDay: DayKey;
  isSignedIn: boolean;
  isFiltered: boolean;
  isSingleDay: boolean;
  openedSheet: CalendarSheet | null;
  setOpenedSheet: (sheet: CalendarSheet | null) => void;
  selectDay: (day: DayKey) => void;
  updateFilter: (changes: Partial<CalendarFilter>) => void;
  showFollowingDays: () => void;
  clearFilters: () => void;
};

/** Null when no filter selects by team. */
function useFilterScope({ team, favouritesOnly }: CalendarFilter): MatchScope | null {
  const favouriteScope = useFavouriteScope();
  if (team !== null) return getTeamScope(team.id);
  return favouritesOnly ? favouriteScope : null;
}

export function useCalendarScreen(): CalendarScreenState {
  const { today, timeZone } = useTimeFormatter();
  const isSignedIn = useStoreSelector(selectUserId) !== null;
  const [storedFilter, setStoredFilter] = useState(DEFAULT_CALENDAR_FILTER);
  const [openedSheet, setOpenedSheet] = useState<CalendarSheet | null>(null);
  const [singleDayMatches, setSingleDayMatches] = useState<Match[]>();

  const filter = { ...storedFilter, favouritesOnly: isSignedIn && storedFilter.favouritesOnly };
  const { leagueIds, team, favouritesOnly } = filter;
  const selectedDay = filter.day ?? today;
  const isDefaultRange = selectedDay === today;
  const range = getCalendarRange(filter, today, timeZone);
  const teamId = team?.id;

  const requested = useMatches({ ...range, leagueIds, teamId, favouritesOnly, isDefaultRange });
  // The single day stays on screen while the following days load.
  const isExtending =
    singleDayMatches !== undefined && requested.data === undefined && requested.failure === null;
  const resource = isExtending ? { ...requested, data: singleDayMatches, isLoadingMore: true } : requested;
  const scope = useFilterScope(filter);
  const { listedMatches, omittedMatches } = useMatchListing(resource.data ?? [], scope);
  const entries = listCalendarEntries(listedMatches, timeZone);
  useSkipOmittedPages(resource, entries.length);

  function updateFilter(changes: Partial<CalendarFilter>): void {
    setStoredFilter(current => ({ ...current, ...changes }));
    setSingleDayMatches(undefined);
    setOpenedSheet(null);
  }

  function showFollowingDays(): void {
    updateFilter({ includesFollowingDays: true });
    setSingleDayMatches(resource.data);
  }

  return {
    resource,
    entries,
    omittedMatches: scope && omittedMatches,
    listKey: JSON.stringify([range.from, leagueIds, teamId, favouritesOnly]),
    filter,
    selectedDay,
    isSignedIn,
    isFiltered: !isDefaultRange || leagueIds.length > 0 || team !== null || favouritesOnly,
    isSingleDay: range.to !== undefined,
    openedSheet,
    setOpenedSheet,
    selectDay: day => updateFilter({ day: day === today ? null : day, includesFollowingDays: false }),
    updateFilter,
    showFollowingDays,
    clearFilters: () => updateFilter(DEFAULT_CALENDAR_FILTER),
  };
}
