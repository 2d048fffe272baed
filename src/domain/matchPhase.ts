import type { Match } from './types';

/** The state as a user reads it: the status, refined by the clock, the running series and a forfeit. */
export type MatchPhase = Match['status'] | 'upNext' | 'startingSoon' | 'awaitingUpdate' | 'forfeit';

type PhaseTraits = {
  hasScore: boolean;
  /** False when the match is not played at its start time, so that the time would mislead. */
  hasStartTime: boolean;
  /** The match is, or will be, on its channel. */
  hasStream: boolean;
};

/** What rows, brackets, the match screen, the stream and shares may say in each phase. */
export const PHASE_TRAITS: Record<MatchPhase, PhaseTraits> = {
  scheduled: { hasScore: false, hasStartTime: true, hasStream: true },
  upNext: { hasScore: false, hasStartTime: true, hasStream: true },
  startingSoon: { hasScore: false, hasStartTime: true, hasStream: true },
  awaitingUpdate: { hasScore: false, hasStartTime: true, hasStream: false },
  live: { hasScore: true, hasStartTime: true, hasStream: true },
  completed: { hasScore: true, hasStartTime: true, hasStream: false },
  forfeit: { hasScore: true, hasStartTime: false, hasStream: false },
  postponed: { hasScore: false, hasStartTime: false, hasStream: false },
  cancelled: { hasScore: false, hasStartTime: false, hasStream: false },
};

/** Pass the concealed match where the phase is shown, since a forfeit is part of the result. */
export function getMatchPhase(match: Match, now: number): MatchPhase {
  if (match.isForfeit) return 'forfeit';
  if (match.status !== 'scheduled') return match.status;
  if (match.isUpNext) return 'upNext';
  if (now >= Date.parse(match.overdueAt)) return 'awaitingUpdate';
  return now >= Date.parse(match.startTime) ? 'startingSoon' : 'scheduled';
}

export function isPostponedOrCancelled(phase: MatchPhase): phase is 'postponed' | 'cancelled' {
  return phase === 'postponed' || phase === 'cancelled';
}

/** When the series began, or else when it is due. */
export function getStartTime(match: Match): string {
  return match.actualStartTime ?? match.startTime;
}

export function getCurrentGameNumber(match: Match): number {
  return Math.min(match.scoreA + match.scoreB + 1, match.bestOf);
}

/** True while a live series waits for its next game. */
export function isBetweenGames(match: Match): boolean {
  return match.status === 'live' && match.liveGame === null && match.scoreA + match.scoreB > 0;
}

export function getLosingSide(match: Match): 'A' | 'B' | null {
  if (match.status !== 'completed' || match.scoreA === match.scoreB) return null;
  return match.scoreA < match.scoreB ? 'A' : 'B';
}
