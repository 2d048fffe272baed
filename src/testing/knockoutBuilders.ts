import type { Bracket, Match, Team } from '@domain/types';

import { buildMatch, buildTeam, getTimeFromNow } from './builders';

type KnockoutMatch = Bracket['matches'][number];

export const wolves = buildTeam();
export const ravens = buildTeam({ id: 'ravens', name: 'Lisbon Ravens', code: 'RVN' });
export const foxes = buildTeam({ id: 'foxes', name: 'Ember Foxes', code: 'FOX' });

/** A match played by the winners of `winnersOf` and the losers of `losersOf`. */
export function buildKnockoutMatch(
  id: string,
  {
    winnersOf = [],
    losersOf = [],
    ...overrides
  }: Partial<Match> & { winnersOf?: string[]; losersOf?: string[] } = {},
): KnockoutMatch {
  return {
    ...buildMatch({
      id,
      stage: 'Playoffs',
      bestOf: 5,
      previousMatchIds: [...winnersOf, ...losersOf],
      ...overrides,
    }),
    stakes: null,
    sources: [
      ...winnersOf.map(matchId => ({ matchId, outcome: 'winner' as const, round: null, isPlayed: false })),
      ...losersOf.map(matchId => ({ matchId, outcome: 'loser' as const, round: null, isPlayed: false })),
    ],
  };
}

/** Yesterday's semifinal between the Wolves and the Ravens, and the final that its winner plays against the Foxes. */
export function buildPlayoffs(winner: Team): { semifinal: KnockoutMatch; final: KnockoutMatch } {
  const score = winner === wolves ? { scoreA: 3, scoreB: 1 } : { scoreA: 2, scoreB: 3 };
  return {
    semifinal: buildKnockoutMatch('semifinal', {
      round: 'Semifinal',
      status: 'completed',
      startTime: getTimeFromNow(-24 * 60),
      ...score,
    }),
    final: buildKnockoutMatch('final', {
      round: 'Final',
      winnersOf: ['semifinal'],
      teamA: winner,
      teamB: foxes,
    }),
  };
}
