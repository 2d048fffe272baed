import type { InfiniteData } from '@tanstack/react-query';

import type { FollowTarget } from '@domain/followChanges';
import type {
  Home,
  LeagueDetail,
  LeagueOverview,
  Match,
  MatchDetail,
  MatchGames,
  MatchReplays,
  Page,
  PlayerDetail,
  ScheduledAlert,
  TeamDetail,
} from '@domain/types';

import { getResourceName, isPersonal, type CachedQuery, type ResourceName } from './queryClient';

type MatchLocation = Match | Match[] | null | undefined;

/** Where the data of each resource holds matches. Live events update the matches that are listed here. */
const MATCH_LOCATIONS: Partial<Record<ResourceName, (data: never) => MatchLocation[]>> = {
  home: (home: Home) => [
    home.liveMatches,
    home.nextMatches,
    home.recentResults,
    home.catchUp.map(series => series.match),
  ],
  leagues: (leagues: LeagueOverview[]) => leagues.map(league => league.featuredMatch),
  league: (league: LeagueDetail) => [
    league.results.items,
    league.upcoming.items,
    ...league.stageTables.map(table => table.swissRound?.matches),
    ...league.brackets.map(bracket => bracket.matches),
  ],
  matches: ({ pages }: InfiniteData<Page<Match>>) => pages.map(page => page.items),
  match: (match: MatchDetail) => [match, match.headToHead, match.otherLiveMatches],
  'match-games': ({ match }: MatchGames) => [match],
  replays: (replays: MatchReplays) => [replays.match],
  team: (team: TeamDetail) => [team.upcomingMatches, team.recentResults],
  player: (player: PlayerDetail) => [
    player.recentMatches,
    player.statistics?.recentGames.map(game => game.match),
  ],
  favourites: (follows: FollowTarget[]) =>
    follows.flatMap(target => (target.kind === 'team' ? [target.nextMatch, target.nextTableMatch] : [])),
  'scheduled-alerts': (alerts: ScheduledAlert[]) => alerts.map(alert => alert.match),
};

export function containsMatches(query: CachedQuery): boolean {
  return getResourceName(query) in MATCH_LOCATIONS;
}

export function containsPersonalMatches(query: CachedQuery): boolean {
  return isPersonal(query) && containsMatches(query);
}

/** The matches inside `data`, which is the data of a query of `resource`. */
export function listMatches(resource: ResourceName, data: unknown): Match[] {
  if (data === undefined) return [];
  const locations = MATCH_LOCATIONS[resource]?.(data as never) ?? [];
  return locations.flatMap(location => location ?? []);
}

export function listCopies(query: CachedQuery, matchId: string): Match[] {
  return listMatches(getResourceName(query), query.state.data).filter(match => match.id === matchId);
}
