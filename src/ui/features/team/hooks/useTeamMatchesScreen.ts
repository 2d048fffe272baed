import { useTeamMatchList } from '@data/queries/matches';
import type { PagedResource } from '@data/queries/resource';
import { groupAdjacentMatches, type MatchGroup } from '@domain/matchGroups';
import type { Match, Team } from '@domain/types';
import type { StackRoutes } from '@ui/shared/navigation/routes';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { useSpoilerFreeMatches } from '@ui/shared/spoilers/useSpoilers';

type TeamMatchesScreenState = {
  resource: PagedResource<Match>;
  /** Taken from the matches, so that the screen needs no second request. */
  team: Team | null | undefined;
  splitGroups: MatchGroup[];
  openLeague: (match: Match) => void;
};

export function useTeamMatchesScreen({ teamId, list }: StackRoutes['TeamMatches']): TeamMatchesScreenState {
  const openScreen = useOpenScreen();
  const resource = useTeamMatchList(teamId, list);
  const matches = useSpoilerFreeMatches(resource.data ?? []);
  return {
    resource,
    team: matches.flatMap(match => [match.teamA, match.teamB]).find(team => team?.id === teamId),
    splitGroups: groupAdjacentMatches(matches, match => match.splitId),
    openLeague: ({ leagueId, splitId }) => openScreen('League', { leagueId, splitId }),
  };
}
