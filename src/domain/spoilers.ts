import { INTERNATIONAL_LEAGUE_IDS } from './leagues';
import type { Match, NewsItem } from './types';

export type SpoilerSettings = {
  isEnabled: boolean;
  /** The protected leagues, or null for all of them. */
  leagueIds: string[] | null;
  revealedKeys: string[];
};

export const DEFAULT_SPOILER_SETTINGS: SpoilerSettings = {
  isEnabled: false,
  leagueIds: null,
  revealedKeys: [],
};

/** A match with every hidden field blanked, so that no component can show one by mistake. */
export type ShownMatch<T extends Match = Match> = T & { isScoreHidden: boolean; areTeamsHidden: boolean };

export function isLeagueProtected(settings: SpoilerSettings, leagueId: string): boolean {
  return settings.isEnabled && (settings.leagueIds === null || settings.leagueIds.includes(leagueId));
}

/**
 * Decides for content that aggregates several matches of teams from `homeLeagueIds`: form, head-to-head, news.
 * Any team can have played an international event, and an empty list can mean any league.
 */
export function isTeamHistoryProtected(settings: SpoilerSettings, homeLeagueIds: (string | null)[]): boolean {
  const knownLeagueIds = homeLeagueIds.filter(leagueId => leagueId !== null);
  if (knownLeagueIds.length === 0) return settings.isEnabled && settings.leagueIds?.length !== 0;
  return [...knownLeagueIds, ...INTERNATIONAL_LEAGUE_IDS].some(id => isLeagueProtected(settings, id));
}

function hasStarted(match: Match): boolean {
  return match.status === 'live' || match.status === 'completed';
}

/** Revealing the teams of a future match has its own key, so that its result is hidden when it comes. */
export function getMatchRevealKey(match: Match): string {
  return hasStarted(match) ? `match:${match.id}` : `teams:${match.id}`;
}

export function getNewsRevealKey(item: NewsItem): string {
  return `news:${item.id}`;
}

function isResultHidden(settings: SpoilerSettings, leagueId: string, matchId: string): boolean {
  return isLeagueProtected(settings, leagueId) && !settings.revealedKeys.includes(`match:${matchId}`);
}

function areTeamsHidden(settings: SpoilerSettings, match: Match): boolean {
  return (
    (match.teamA !== null || match.teamB !== null) &&
    isResultHidden(settings, match.leagueId, match.id) &&
    !settings.revealedKeys.includes(`teams:${match.id}`) &&
    match.previousMatchIds.some(matchId => isResultHidden(settings, match.leagueId, matchId))
  );
}

export function concealMatch<T extends Match>(settings: SpoilerSettings, match: T): ShownMatch<T> {
  const isProtected = isResultHidden(settings, match.leagueId, match.id);
  const hidesTeams = areTeamsHidden(settings, match);
  return {
    ...match,
    ...(isProtected && { scoreA: 0, scoreB: 0, games: [], isForfeit: false }),
    ...(hidesTeams && { teamA: null, teamB: null, teamAId: null, teamBId: null }),
    isScoreHidden: isProtected && hasStarted(match),
    areTeamsHidden: hidesTeams,
  };
}

/**
 * For lists selected by team, where the presence of a playoff match tells who won the round before.
 * The list has every match of `selectedLeagueIds` whoever plays, so those matches stay.
 */
export function omitRevealingMatches<T extends Match>(
  settings: SpoilerSettings,
  matches: T[],
  selectedLeagueIds: string[] = [],
): T[] {
  return matches.filter(
    match => selectedLeagueIds.includes(match.leagueId) || !areTeamsHidden(settings, match),
  );
}

export function isNewsHidden(settings: SpoilerSettings, item: NewsItem): boolean {
  return (
    (item.category === 'result' || item.category === 'highlight') &&
    isTeamHistoryProtected(settings, item.leagueIds) &&
    !settings.revealedKeys.includes(getNewsRevealKey(item))
  );
}
