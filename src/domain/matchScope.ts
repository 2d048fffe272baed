import type { FavouriteTarget, FollowTarget } from './followChanges';
import type { Match } from './types';

/** Selects the matches of any of these teams or leagues. */
export type MatchScope = { teamIds: string[]; leagueIds: string[] };

export function getTeamScope(...teamIds: (string | null | undefined)[]): MatchScope {
  return { teamIds: teamIds.filter(teamId => typeof teamId === 'string'), leagueIds: [] };
}

function getFollowedTeamId(favourite: FavouriteTarget): string | null {
  if (favourite.kind === 'league') return null;
  return favourite.kind === 'team' ? favourite.team.id : favourite.player.teamId;
}

/** The favourite teams, the favourite players' teams and the favourite leagues. */
export function getFavouriteScope(favourites: FavouriteTarget[]): MatchScope {
  return {
    ...getTeamScope(...favourites.map(getFollowedTeamId)),
    leagueIds: favourites.flatMap(favourite => (favourite.kind === 'league' ? favourite.league.id : [])),
  };
}

export function getHomeLeagueId(favourite: FavouriteTarget): string | null {
  if (favourite.kind === 'league') return favourite.league.id;
  return favourite.kind === 'team' ? favourite.team.leagueId : (favourite.player.team?.leagueId ?? null);
}

export function isInScope(match: Match, { teamIds, leagueIds }: MatchScope): boolean {
  return (
    leagueIds.includes(match.leagueId) || teamIds.some(id => id === match.teamAId || id === match.teamBId)
  );
}

export function involvesTarget(match: Match, target: FollowTarget): boolean {
  return target.kind === 'reminder'
    ? match.id === target.matchId
    : isInScope(match, getFavouriteScope([target]));
}
