import { z } from 'zod';
import { getCyclicItem } from '../season/random';
import { findSeriesWinner } from '../season/series';
import type { GameTimes, MatchState, Team } from '../season/types';

export const sideSchema = z.enum(['A', 'B']);
export const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export const matchActionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['start', 'postpone', 'cancel']) }),
  z.object({ action: z.enum(['advance', 'forfeit']), winner: sideSchema }),
  z.object({ action: z.literal('correct'), games: z.array(sideSchema) }),
  z.object({ action: z.literal('reschedule'), startTime: timeSchema }),
]);

export type MatchAction = z.output<typeof matchActionSchema>;

const UNPLAYED = { gameWinners: [], gameTimes: [], startedAt: null };

function assertMatchState(match: MatchState, isAllowed: boolean, action: string): void {
  if (isAllowed) return;
  throw new RangeError(
    `Cannot ${action} match ${match.id} with status ${match.status} and ${match.teams.length} teams`,
  );
}

function getSideTeam(match: MatchState, side: z.output<typeof sideSchema>): Team {
  return getCyclicItem(match.teams, side === 'A' ? 0 : 1);
}

/** Sets the games won so far. Unless they decide the series, its next game is running. */
function applyGameWinners(match: MatchState, gameWinners: Team[], now: number): MatchState {
  if (findSeriesWinner(gameWinners.slice(0, -1), match.bestOf)) {
    throw new RangeError(`Invalid games: a best of ${match.bestOf} ends before game ${gameWinners.length}`);
  }
  const getStart = (index: number): number => match.gameTimes[index]?.startedAt ?? now;
  const gameTimes = gameWinners.map((_, index): GameTimes => ({
    startedAt: getStart(index),
    endedAt: match.gameTimes[index]?.endedAt ?? now,
  }));
  const winner = findSeriesWinner(gameWinners, match.bestOf);
  if (winner) {
    return { ...match, status: 'finished', gameWinners, gameTimes, winner, endedAt: match.endedAt ?? now };
  }
  return {
    ...match,
    status: 'running',
    gameWinners,
    gameTimes: [...gameTimes, { startedAt: getStart(gameWinners.length), endedAt: null }],
    winner: null,
    endedAt: null,
  };
}

export function applyAction(match: MatchState, command: MatchAction, now: number): MatchState {
  const isPending = match.status === 'not_started' || match.status === 'postponed';
  const isRunning = match.status === 'running';
  const hasBothTeams = match.teams.length === 2;
  switch (command.action) {
    case 'start':
      assertMatchState(match, isPending && hasBothTeams, command.action);
      return applyGameWinners({ ...match, startedAt: now }, [], now);
    case 'advance':
      assertMatchState(match, isRunning, command.action);
      return applyGameWinners(match, [...match.gameWinners, getSideTeam(match, command.winner)], now);
    case 'correct': {
      assertMatchState(match, isRunning || match.status === 'finished', command.action);
      const gameWinners = command.games.map(side => getSideTeam(match, side));
      return applyGameWinners(match, gameWinners, now);
    }
    case 'forfeit':
      assertMatchState(match, (isPending || isRunning) && hasBothTeams, command.action);
      return { ...match, ...UNPLAYED, status: 'canceled', winner: getSideTeam(match, command.winner) };
    case 'postpone':
    case 'cancel':
      assertMatchState(match, isPending || isRunning, command.action);
      return { ...match, ...UNPLAYED, status: command.action === 'cancel' ? 'canceled' : 'postponed' };
    case 'reschedule':
      assertMatchState(match, isPending, command.action);
      return { ...match, status: 'not_started', scheduledAt: command.startTime };
  }
}
