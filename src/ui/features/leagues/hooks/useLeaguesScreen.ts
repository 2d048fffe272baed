import { useLeagues } from '@data/queries/leagues';
import type { Resource } from '@data/queries/resource';
import type { LeagueOverview } from '@domain/types';

type LeaguesScreenState = {
  resource: Resource<LeagueOverview[]>;
  /** The regional leagues, after the international event that plays before all of them, if any. */
  leadingLeagues: LeagueOverview[];
  internationalEvents: LeagueOverview[];
};

function findRunningEvent(leagues: LeagueOverview[]): LeagueOverview | undefined {
  const [nextMatch] = leagues
    .flatMap(league => league.featuredMatch ?? [])
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  return leagues.find(league => league.kind === 'international' && league.featuredMatch === nextMatch);
}

export function useLeaguesScreen(): LeaguesScreenState {
  const resource = useLeagues();
  const leagues = resource.data ?? [];
  const runningEvent = findRunningEvent(leagues);
  const regionalLeagues = leagues.filter(league => league.kind === 'regional');
  return {
    resource,
    leadingLeagues: runningEvent ? [runningEvent, ...regionalLeagues] : regionalLeagues,
    internationalEvents: leagues.filter(league => league.kind === 'international' && league !== runningEvent),
  };
}
