import { useNavigation } from '@react-navigation/native';

import { useCachedFavourites, useFavouriteIds, useFavouriteScope } from '@data/queries/favourites';
import { useHome } from '@data/queries/home';
import type { Resource } from '@data/queries/resource';
import { useStoreSelector } from '@data/store/hooks';
import { selectUserId } from '@data/store/session';
import { getHomeLeagueId, getTeamScope, isInScope } from '@domain/matchScope';
import type { Home, Match } from '@domain/types';
import { useIsTeamHistoryProtected, useMatchListing } from '@ui/shared/spoilers/useSpoilers';

import { useCatchUp, type CatchUp } from './useCatchUp';

const NEXT_MATCH_COUNT = 5;
const RESULT_COUNT = 3;

type HomeScreenState = {
  resource: Resource<Home>;
  /** Where "Add favourites to personalise" goes relative to the lists, or null when the user has a favourite. */
  promptPosition: 'before' | 'after' | null;
  liveMatches: Match[];
  nextMatches: Match[];
  recentResults: Match[];
  catchUp: CatchUp;
  /** At most one: a later match would reveal how this one ended. */
  omittedMatches: Match[];
  canOmitMatches: boolean;
  favouriteLeagueIds: (string | null)[];
  openBrowse: () => void;
  openCalendar: () => void;
  openNews: () => void;
};

/** Puts the series of favourite teams first, unless that position would reveal who is playing. */
function useLiveMatches(matches: Match[]): Match[] {
  // A live update ends a series before the lists are fetched again.
  const liveMatches = matches.filter(match => match.status === 'live');
  const scope = getTeamScope(...useFavouriteIds('team'));
  const favouriteMatches = useMatchListing(liveMatches, scope).listedMatches.filter(match =>
    isInScope(match, scope),
  );
  return [...new Set([...favouriteMatches, ...liveMatches])];
}

/** The server's order, by end time, reveals which of two simultaneous series was longer. */
function orderResults(results: Match[], isProtected: boolean): Match[] {
  if (!isProtected) return results;
  return [...results].sort((a, b) => b.startTime.localeCompare(a.startTime) || b.id.localeCompare(a.id));
}

export function useHomeScreen(): HomeScreenState {
  const navigation = useNavigation();
  const resource = useHome();
  const isGuest = useStoreSelector(selectUserId) === null;
  const isProtected = useIsTeamHistoryProtected([]);
  const home = resource.data;
  const scope = home?.isPersonalised
    ? { teamIds: home.listedTeamIds, leagueIds: home.listedLeagueIds }
    : null;
  const liveMatches = useLiveMatches(home?.liveMatches ?? []);
  const next = useMatchListing(home?.nextMatches ?? [], scope);
  const results = useMatchListing(orderResults(home?.recentResults ?? [], isProtected), scope);
  const catchUp = useCatchUp(home);
  const omittedMatch =
    catchUp.omittedMatches.at(-1) ?? next.omittedMatches[0] ?? results.omittedMatches.at(-1);
  const followsTeams = useFavouriteScope().teamIds.length > 0;
  const promptPosition = isGuest ? 'after' : 'before';

  return {
    resource,
    promptPosition: home?.isPersonalised ? null : promptPosition,
    liveMatches,
    nextMatches: next.listedMatches.slice(0, NEXT_MATCH_COUNT),
    recentResults: results.listedMatches.slice(0, RESULT_COUNT),
    catchUp,
    omittedMatches: omittedMatch ? [omittedMatch] : [],
    canOmitMatches: isProtected && followsTeams,
    favouriteLeagueIds: useCachedFavourites().map(getHomeLeagueId),
    openBrowse: () => navigation.navigate('Search'),
    openCalendar: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
    openNews: () => navigation.navigate('Tabs', { screen: 'News' }),
  };
}
