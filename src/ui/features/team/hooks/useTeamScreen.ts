import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { joinRefresh, type Resource } from '@data/queries/resource';
import { useTeam } from '@data/queries/teams';
import { getTeamScope } from '@domain/matchScope';
import type { Match, TeamDetail, TeamStatistics } from '@domain/types';
import { useIsTeamHistoryProtected, useMatchListing } from '@ui/shared/spoilers/useSpoilers';
import type { SplitChoice } from '@ui/shared/statistics/ProfileStatistics';

const UPCOMING_COUNT = 3;
const RESULT_COUNT = 5;

type TeamScreenState = {
  resource: Resource<TeamDetail>;
  splitChoice: SplitChoice<TeamStatistics>;
  upcomingMatches: Match[];
  recentResults: Match[];
  omittedMatches: { upcoming: Match[]; results: Match[] };
  isProtected: boolean;
  openMatchList: (list: 'upcoming' | 'results') => void;
};

export function useTeamScreen(teamId: string): TeamScreenState {
  const navigation = useNavigation();
  const resource = useTeam(teamId);
  const [splitId, selectSplit] = useState<string>();
  const splitResource = useTeam(teamId, splitId);
  const team = resource.data;
  const upcoming = useMatchListing(team?.upcomingMatches ?? [], getTeamScope(teamId));
  const results = useMatchListing(team?.recentResults ?? [], getTeamScope(teamId));
  return {
    resource: joinRefresh(resource, splitResource),
    splitChoice: { splitId, selectSplit, resource: splitResource },
    upcomingMatches: upcoming.listedMatches.slice(0, UPCOMING_COUNT),
    recentResults: results.listedMatches.slice(0, RESULT_COUNT),
    omittedMatches: { upcoming: upcoming.omittedMatches, results: results.omittedMatches },
    isProtected: useIsTeamHistoryProtected([team?.leagueId ?? null]),
    openMatchList: list => navigation.navigate('TeamMatches', { teamId, list }),
  };
}
