import { getSeededFraction } from './random';
import type { BestOf, PlannedMatch, Team } from './types';

const RATING_WEIGHT = 0.4;

export function countWins(gameWinners: Team[], team: Team): number {
  return gameWinners.filter(winner => winner === team).length;
}

export function findSeriesWinner(gameWinners: Team[], bestOf: BestOf): Team | undefined {
  return gameWinners.find(team => countWins(gameWinners, team) > bestOf / 2);
}

/** Decides every game of a match from its id and the ratings of its teams. */
export function planMatch(match: Omit<PlannedMatch, 'gameWinners' | 'winner' | 'loser'>): PlannedMatch {
  const [{ team: teamA }, { team: teamB }] = match.entrants;
  const teamAProbability = 0.5 + (teamA.rating - teamB.rating) * RATING_WEIGHT;
  const gameWinners: Team[] = [];
  let winner: Team | undefined;
  while (!winner) {
    const fraction = getSeededFraction(`game:${match.id}:${gameWinners.length}`);
    gameWinners.push(fraction < teamAProbability ? teamA : teamB);
    winner = findSeriesWinner(gameWinners, match.bestOf);
  }
  return { ...match, gameWinners, winner, loser: winner === teamA ? teamB : teamA };
}

export function countSeriesWins(matches: PlannedMatch[], team: Team): number {
  return matches.filter(match => match.winner === team && match.incident !== 'cancelled').length;
}

function countGameDiff(matches: PlannedMatch[], team: Team): number {
  return matches
    .filter(match => match.incident !== 'cancelled' && (match.winner === team || match.loser === team))
    .flatMap(match => (match.incident === 'forfeit' ? [match.winner, match.winner] : match.gameWinners))
    .reduce((sum, winner) => sum + (winner === team ? 1 : -1), 0);
}

/** Orders `teams` as a table of best-of-3 `matches` does: by series won, then by game difference. */
export function rankTeams(teams: Team[], matches: PlannedMatch[]): Team[] {
  return teams
    .map(team => ({ team, wins: countSeriesWins(matches, team), gameDiff: countGameDiff(matches, team) }))
    .sort((first, second) => second.wins - first.wins || second.gameDiff - first.gameDiff)
    .map(row => row.team);
}
