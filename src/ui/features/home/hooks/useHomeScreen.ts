import { useNavigation } from '@react-navigation/native';

import { useFavouriteIds } from '@data/queries/favourites';
import { useHome } from '@data/queries/home';
import type { Resource } from '@data/queries/resource';
import { useStoreSelector } from '@data/store/hooks';
import { selectUserId } from '@data/store/session';
import type { Home, Match } from '@domain/types';
import { useSpoilerFreeMatches } from '@ui/shared/spoilers/useSpoilers';

const NEXT_MATCH_COUNT = 5;
const RESULT_COUNT = 3;

type HomeScreenState = {
  resource: Resource<Home>;
  /** Where "Add favourites to personalise" goes relative to the lists, or null when the user has a favourite. */
  promptPosition: 'before' | 'after' | null;
  liveMatches: Match[];
  nextMatches: Match[];
  recentResults: Match[];
  openBrowse: () => void;
  openCalendar: () => void;
  openNews: () => void;
};

/** A match that is listed because of one of its teams would reveal that the team advanced. */
function useListedMatches(matches: Match[], home: Home | undefined): Match[] {
  const spoilerFreeMatches = useSpoilerFreeMatches(matches, home?.listedLeagueIds);
  return home?.isPersonalised ? spoilerFreeMatches : matches;
}

/** Puts the series of favourite teams first, unless that position would tell who is playing. */
function useLiveMatches(matches: Match[]): Match[] {
  // A live update ends a series before the lists are fetched again.
  const liveMatches = matches.filter(match => match.status === 'live');
  const teamIds = useFavouriteIds('team');
  const favouriteMatches = useSpoilerFreeMatches(liveMatches).filter(match =>
    teamIds.some(teamId => teamId === match.teamAId || teamId === match.teamBId),
  );
  return [...new Set([...favouriteMatches, ...liveMatches])];
}

export function useHomeScreen(): HomeScreenState {
  const navigation = useNavigation();
  const resource = useHome();
  const isGuest = useStoreSelector(selectUserId) === null;
  const isPersonalised = resource.data?.isPersonalised ?? false;
  const liveMatches = useLiveMatches(resource.data?.liveMatches ?? []);
  const nextMatches = useListedMatches(resource.data?.nextMatches ?? [], resource.data);
  const recentResults = useListedMatches(resource.data?.recentResults ?? [], resource.data);
  const promptPosition = isGuest ? 'after' : 'before';

  return {
    resource,
    promptPosition: isPersonalised ? null : promptPosition,
    liveMatches,
    nextMatches: nextMatches.slice(0, NEXT_MATCH_COUNT),
    recentResults: recentResults.slice(0, RESULT_COUNT),
    openBrowse: () => navigation.navigate('Search'),
    openCalendar: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
    openNews: () => navigation.navigate('Tabs', { screen: 'News' }),
  };
}
