import type { Match } from './types';

/** The status as a user reads it: a scheduled match is refined by the clock and the running series. */
export type MatchPhase = Match['status'] | 'upNext' | 'startingSoon' | 'awaitingUpdate';

export function getMatchPhase(match: Match, now: number): MatchPhase {
  if (match.status !== 'scheduled') return match.status;
  if (match.isUpNext) return 'upNext';
  if (now >= Date.parse(match.overdueAt)) return 'awaitingUpdate';
  return now >= Date.parse(match.startTime) ? 'startingSoon' : 'scheduled';
}

export function isPostponedOrCancelled(phase: MatchPhase): phase is 'postponed' | 'cancelled' {
  return phase === 'postponed' || phase === 'cancelled';
}

export function getCurrentGameNumber(match: Match): number {
  return Math.min(match.scoreA + match.scoreB + 1, match.bestOf);
}

export function getLosingSide(match: Match): 'A' | 'B' | null {
  if (match.status !== 'completed' || match.scoreA === match.scoreB) return null;
  return match.scoreA < match.scoreB ? 'A' : 'B';
}
