import { getLosingSide, isBetweenGames } from './matchPhase';
import type { Match, Player, Team } from './types';

export type SeriesGame = { number: number; winner: Team | null; isInProgress: boolean };

/** Lists the games played so far and the one in progress. The feed also lists games that may never be played. */
export function listSeriesGames(match: Match): SeriesGame[] {
  const isLive = match.status === 'live';
  if (match.isForfeit || (!isLive && match.status !== 'completed')) return [];

  const playedCount = match.scoreA + match.scoreB;
  return Array.from(
    { length: Math.min(playedCount + Number(isLive && !isBetweenGames(match)), match.bestOf) },
    (_, index) => {
      const winnerId = match.games.find(game => game.number === index + 1)?.winnerTeamId;
      return {
        number: index + 1,
        winner: [match.teamA, match.teamB].find(team => team !== null && team.id === winnerId) ?? null,
        isInProgress: index === playedCount,
      };
    },
  );
}

/** Counts the series in `meetings` that `teamId` won, on either side. */
export function countSeriesWins(meetings: Match[], teamId: string): number {
  return meetings.filter(match => getLosingSide(match) === (match.teamAId === teamId ? 'B' : 'A')).length;
}

type RosterPair<T> = { role: Player['role']; playerA: T | null; playerB: T | null };

const ROLE_ORDER: Player['role'][] = ['top', 'jungle', 'mid', 'bot', 'support', null, 'coach'];

/** Pairs two rosters by role. Substitutes get further rows, and a role that neither team fills gets none. */
export function pairRosters<T extends Pick<Player, 'role'>>(rosterA: T[], rosterB: T[]): RosterPair<T>[] {
  return ROLE_ORDER.flatMap(role => {
    const playersA = rosterA.filter(player => player.role === role);
    const playersB = rosterB.filter(player => player.role === role);
    return Array.from({ length: Math.max(playersA.length, playersB.length) }, (_, index) => ({
      role,
      playerA: playersA[index] ?? null,
      playerB: playersB[index] ?? null,
    }));
  });
}
