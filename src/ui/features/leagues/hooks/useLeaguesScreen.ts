import { useLeagues } from '@data/queries/leagues';
import type { Resource } from '@data/queries/resource';
import type { LeagueOverview } from '@domain/types';

type LeaguesScreenState = {
  resource: Resource<LeagueOverview[]>;
  regionalLeagues: LeagueOverview[];
  internationalEvents: LeagueOverview[];
};

export function useLeaguesScreen(): LeaguesScreenState {
  const resource = useLeagues();
  const leagues = resource.data ?? [];
  return {
    resource,
    regionalLeagues: leagues.filter(league => league.kind === 'regional'),
    internationalEvents: leagues.filter(league => league.kind === 'international'),
  };
}
