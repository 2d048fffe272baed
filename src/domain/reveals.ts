import type { Match, NewsItem } from './types';

/** Each key names one fact that the user has seen. Keys are stored on the phone, so their format is fixed. */
export const revealKeys = {
  /** The final score, and with it everything else about the match. */
  result: (matchId: string) => `match:${matchId}`,
  /** The score of a live series after `decidedGameCount` games. */
  liveScore: (matchId: string, decidedGameCount: number) => `score:${matchId}:${decidedGameCount}`,
  game: (matchId: string, gameNumber: number) => `game:${matchId}:${gameNumber}`,
  /** That the team plays the match. */
  team: (matchId: string, teamId: string) => `team:${matchId}:${teamId}`,
  /** The teams of every match of a seeded phase. */
  phase: (phaseId: string) => `phase:${phaseId}`,
  /** Stored by version 1.0, which did not record the teams' ids. */
  bothTeams: (matchId: string) => `teams:${matchId}`,
  news: (item: NewsItem) => `news:${item.id}`,
};

/** True for a knockout, Swiss or tiebreaker match, whose teams follow from other results. */
function hasDerivedTeams(match: Match): boolean {
  return match.hasSeededTeam || match.previousMatchIds.length > 0;
}

export function countDecidedGames(match: Match): number {
  return match.scoreA + match.scoreB;
}

export function listTeamRevealKeys(match: Match): string[] {
  const teamIds = [match.teamAId, match.teamBId].filter(teamId => teamId !== null);
  if (match.seededPhaseId !== null && teamIds.length > 0) return [revealKeys.phase(match.seededPhaseId)];
  return hasDerivedTeams(match) ? teamIds.map(teamId => revealKeys.team(match.id, teamId)) : [];
}

function listScoreRevealKeys(match: Match): string[] {
  if (match.status === 'completed') return [revealKeys.result(match.id)];
  if (match.status !== 'live') return [];
  const gameCount = countDecidedGames(match);
  const gameKeys = Array.from({ length: gameCount }, (_, index) => revealKeys.game(match.id, index + 1));
  return [revealKeys.liveScore(match.id, gameCount), ...gameKeys];
}

/** The keys of the match's current state: later games, and a team that is still undecided, stay hidden. */
export function listMatchRevealKeys(match: Match): string[] {
  return [...listTeamRevealKeys(match), ...listScoreRevealKeys(match)];
}

/** The deciding game reveals the series, as does a game that is undecided or was never played. */
export function listGameRevealKeys(match: Match, gameNumber: number): string[] {
  const lastGameNumber = countDecidedGames(match) + (match.status === 'completed' ? 0 : 1);
  if (match.isForfeit || gameNumber >= lastGameNumber) return listMatchRevealKeys(match);
  return [...listTeamRevealKeys(match), revealKeys.game(match.id, gameNumber)];
}

/** The keys among `keys` that reveal any part of the match. */
export function findMatchRevealKeys(keys: string[], matchId: string): string[] {
  return keys.filter(key => !/^(news|phase):/.test(key) && key.split(':')[1] === matchId);
}
