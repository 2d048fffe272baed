import { useNavigation } from '@react-navigation/native';

import type { Resource } from '@data/queries/resource';
import { useTeam } from '@data/queries/teams';
import type { Match, TeamDetail } from '@domain/types';
import { useSpoilerFreeMatches, useTeamHistoryConcealment } from '@ui/shared/spoilers/useSpoilers';

const UPCOMING_COUNT = 3;
const RESULT_COUNT = 5;

type TeamScreenState = {
  resource: Resource<TeamDetail>;
  upcomingMatches: Match[];
  recentResults: Match[];
  isProtected: boolean;
  openMatchList: (list: 'upcoming' | 'results') => void;
};

export function useTeamScreen(teamId: string): TeamScreenState {
  const navigation = useNavigation();
  const resource = useTeam(teamId);
  const team = resource.data;
  return {
    resource,
    upcomingMatches: useSpoilerFreeMatches(team?.upcomingMatches ?? []).slice(0, UPCOMING_COUNT),
    recentResults: useSpoilerFreeMatches(team?.recentResults ?? []).slice(0, RESULT_COUNT),
    isProtected: useTeamHistoryConcealment([team?.leagueId ?? null]).isHidden,
    openMatchList: list => navigation.navigate('TeamMatches', { teamId, list }),
  };
}
