import { useTeamMatchList } from '@data/queries/matches';
import type { PagedResource } from '@data/queries/resource';
import { groupAdjacentMatches, type MatchGroup } from '@domain/matchGroups';
import { getTeamScope } from '@domain/matchScope';
import type { Match, Team } from '@domain/types';
import type { StackRoutes } from '@ui/shared/navigation/routes';
import { useSkipOmittedPages } from '@ui/shared/spoilers/useSkipOmittedPages';
import { useMatchListing } from '@ui/shared/spoilers/useSpoilers';

type TeamMatchesScreenState = {
  resource: PagedResource<Match>;
  /** Taken from the matches, so that the screen needs no second request. */
  team: Team | null | undefined;
  splitGroups: MatchGroup[];
  omittedMatches: Match[];
};

export function useTeamMatchesScreen({ teamId, list }: StackRoutes['TeamMatches']): TeamMatchesScreenState {
  const resource = useTeamMatchList(teamId, list);
  const { listedMatches: matches, omittedMatches } = useMatchListing(
    resource.data ?? [],
    getTeamScope(teamId),
  );
  useSkipOmittedPages(resource, matches.length);
  return {
    resource,
    team: matches.flatMap(match => [match.teamA, match.teamB]).find(team => team?.id === teamId),
    splitGroups: groupAdjacentMatches(matches, match => match.splitId),
    omittedMatches,
  };
}
