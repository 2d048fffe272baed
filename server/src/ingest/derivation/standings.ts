import { getWinnerId, hasTeam, isPending } from './matches.js';
import type { SplitMatch } from './types.js';

const FORM_LENGTH = 5;

interface TeamTotals {
  teamId: string;
  wins: number;
  losses: number;
  gameDiff: number;
  form: ('win' | 'loss')[];
  remainingMatchCount: number;
}

export type Standing = TeamTotals & { rank: number };

/** Negative when `a` ranks above `b`. */
type Comparator = (a: TeamTotals, b: TeamTotals) => number;

export const compareByGameDiff: Comparator = (a, b) => b.wins - a.wins || b.gameDiff - a.gameDiff;
export const compareAsEqual: Comparator = () => 0;
export const compareByLosses: Comparator = (a, b) => b.wins - a.wins || a.losses - b.losses;

function sumResults(teamId: string, matches: SplitMatch[]): TeamTotals {
  const ownMatches = matches.filter(match => hasTeam(match, teamId));
  const margins = ownMatches
    .filter(match => getWinnerId(match) !== null)
    .map(match => (match.teamAId === teamId ? match.scoreA - match.scoreB : match.scoreB - match.scoreA));
  return {
    teamId,
    wins: margins.filter(margin => margin > 0).length,
    losses: margins.filter(margin => margin < 0).length,
    gameDiff: margins.reduce((sum, margin) => sum + margin, 0),
    form: margins.slice(-FORM_LENGTH).map(margin => (margin > 0 ? 'win' : 'loss')),
    remainingMatchCount: ownMatches.filter(isPending).length,
  };
}

/** `matches` are in start order. Teams that `compare` finds equal share a rank: 1, 2, 2, 4. */
export function computeStandings(teamIds: string[], matches: SplitMatch[], compare: Comparator): Standing[] {
  const rows = teamIds.map(teamId => sumResults(teamId, matches));
  return rows
    .map(row => ({ ...row, rank: 1 + rows.filter(other => compare(other, row) < 0).length }))
    .toSorted((a, b) => a.rank - b.rank);
}
