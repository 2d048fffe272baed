import type { MatchRecord } from '../records.js';

const FORM_LENGTH = 5;

export type TableMatch = Pick<
  MatchRecord,
  'teamAId' | 'teamBId' | 'status' | 'scoreA' | 'scoreB' | 'isTiebreaker'
>;

export interface Standing {
  teamId: string;
  rank: number;
  wins: number;
  losses: number;
  gameDiff: number;
  form: ('win' | 'loss')[];
}

/** Own score minus opponent score, for each result of each team. A team without a result has none. */
function collectScoreMargins(matches: TableMatch[]): Map<string, number[]> {
  const marginsByTeamId = new Map<string, number[]>();
  for (const match of matches) {
    const margin = match.scoreA - match.scoreB;
    const isCounted = match.status === 'completed' && !match.isTiebreaker && margin !== 0;
    const sides = [
      { teamId: match.teamAId, ownMargin: margin },
      { teamId: match.teamBId, ownMargin: -margin },
    ];
    for (const { teamId, ownMargin } of sides) {
      if (teamId === null) continue;
      const margins = marginsByTeamId.get(teamId) ?? [];
      if (isCounted) margins.push(ownMargin);
      marginsByTeamId.set(teamId, margins);
    }
  }
  return marginsByTeamId;
}

/** `matches` are in start order. Teams with equal wins and gameDiff share a rank: 1, 2, 2, 4. */
export function computeStandings(matches: TableMatch[]): Standing[] {
  const rows = [...collectScoreMargins(matches)].map(([teamId, margins]) => ({
    teamId,
    wins: margins.filter(margin => margin > 0).length,
    losses: margins.filter(margin => margin < 0).length,
    gameDiff: margins.reduce((sum, margin) => sum + margin, 0),
    form: margins.slice(-FORM_LENGTH).map(margin => (margin > 0 ? ('win' as const) : ('loss' as const))),
  }));
  return rows
    .map(row => ({
      ...row,
      rank: 1 + rows.filter(other => (other.wins - row.wins || other.gameDiff - row.gameDiff) > 0).length,
    }))
    .toSorted((a, b) => a.rank - b.rank);
}
