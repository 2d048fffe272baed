import { INTERNATIONAL_LEAGUE_IDS } from './leagues';
import { isInScope, type MatchScope } from './matchScope';
import { countDecidedGames, revealKeys } from './reveals';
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

/**
 * A match with every hidden field blanked, so that no component can show one by mistake.
 * `areTeamsHidden` is true when either team is.
 */
export type ShownMatch<T extends Match = Match> = T & { isScoreHidden: boolean; areTeamsHidden: boolean };

export function isLeagueProtected(settings: SpoilerSettings, leagueId: string): boolean {
  return settings.isEnabled && (settings.leagueIds === null || settings.leagueIds.includes(leagueId));
}

/**
 * Decides for content that aggregates several matches of teams from `homeLeagueIds`: form, head-to-head, titles.
 * Any team can have played an international event, and an empty list can mean any league.
 */
export function isTeamHistoryProtected(settings: SpoilerSettings, homeLeagueIds: (string | null)[]): boolean {
  const knownLeagueIds = homeLeagueIds.filter(leagueId => leagueId !== null);
  if (knownLeagueIds.length === 0) return settings.isEnabled && settings.leagueIds?.length !== 0;
  return [...knownLeagueIds, ...INTERNATIONAL_LEAGUE_IDS].some(id => isLeagueProtected(settings, id));
}

export function isProtectedOnlyAsInternational(
  settings: SpoilerSettings,
  homeLeagueIds: (string | null)[],
): boolean {
  const knownLeagueIds = homeLeagueIds.filter(leagueId => leagueId !== null);
  return (
    knownLeagueIds.length > 0 &&
    !knownLeagueIds.some(leagueId => isLeagueProtected(settings, leagueId)) &&
    isTeamHistoryProtected(settings, knownLeagueIds)
  );
}

// Each row looks up several keys among thousands, so a stored array is indexed once.
const keySets = new WeakMap<string[], Set<string>>();

export function isRevealed({ revealedKeys }: SpoilerSettings, key: string): boolean {
  const keySet = keySets.get(revealedKeys) ?? new Set(revealedKeys);
  keySets.set(revealedKeys, keySet);
  return keySet.has(key);
}

function isResultHidden(settings: SpoilerSettings, match: Match): boolean {
  return isLeagueProtected(settings, match.leagueId) && !isRevealed(settings, revealKeys.result(match.id));
}

function isScoreHidden(settings: SpoilerSettings, match: Match): boolean {
  const liveScoreKey = revealKeys.liveScore(match.id, countDecidedGames(match));
  return isResultHidden(settings, match) && !(match.status === 'live' && isRevealed(settings, liveScoreKey));
}

/** Also true for a game that was never played, so that the answer does not reveal the length of the series. */
export function isGameHidden(settings: SpoilerSettings, match: Match, gameNumber: number): boolean {
  return isScoreHidden(settings, match) && !isRevealed(settings, revealKeys.game(match.id, gameNumber));
}

/** A team is known from every result that decides the match, from its own previous result, or with its phase. */
function isTeamHidden(settings: SpoilerSettings, match: Match, teamId: string | null): boolean {
  if (teamId === null || !isResultHidden(settings, match)) return false;
  if (match.seededPhaseId !== null) return !isRevealed(settings, revealKeys.phase(match.seededPhaseId));
  const knownMatchIds = match.previousMatchIds.filter(id => isRevealed(settings, revealKeys.result(id)));
  if (!match.hasSeededTeam && knownMatchIds.length === match.previousMatchIds.length) return false;
  return (
    !isRevealed(settings, revealKeys.bothTeams(match.id)) &&
    ![match.id, ...knownMatchIds].some(id => isRevealed(settings, revealKeys.team(id, teamId)))
  );
}

export function concealMatch<T extends Match>(settings: SpoilerSettings, match: T): ShownMatch<T> {
  const hidesScore = isScoreHidden(settings, match);
  const hidesTeamA = isTeamHidden(settings, match, match.teamAId);
  const hidesTeamB = isTeamHidden(settings, match, match.teamBId);
  return {
    ...match,
    ...(hidesScore && {
      scoreA: 0,
      scoreB: 0,
      games: match.games.filter(game => !isGameHidden(settings, match, game.number)),
      liveGame: null,
      isForfeit: false,
    }),
    ...(hidesTeamA && { teamA: null, teamAId: null }),
    ...(hidesTeamB && { teamB: null, teamBId: null }),
    isScoreHidden: hidesScore && (match.status === 'live' || match.status === 'completed'),
    areTeamsHidden: hidesTeamA || hidesTeamB,
  };
}

/** True when only a hidden team puts the match in `scope`, so that listing it would reveal who advanced. */
export function isListingRevealing(settings: SpoilerSettings, match: Match, scope: MatchScope): boolean {
  const shownMatch = concealMatch(settings, match);
  return shownMatch.areTeamsHidden && !isInScope(shownMatch, scope);
}

/** A story is about its teams' leagues or a recent international event. Without a team it can be about any. */
function isNewsProtected(settings: SpoilerSettings, { leagueIds, eventLeagueIds }: NewsItem): boolean {
  if (leagueIds.length === 0) return isTeamHistoryProtected(settings, []);
  return [...leagueIds, ...eventLeagueIds].some(leagueId => isLeagueProtected(settings, leagueId));
}

export function isResultStory({ category }: NewsItem): boolean {
  return category === 'result' || category === 'highlight';
}

export function isNewsHidden(settings: SpoilerSettings, item: NewsItem): boolean {
  return (
    isResultStory(item) && isNewsProtected(settings, item) && !isRevealed(settings, revealKeys.news(item))
  );
}
