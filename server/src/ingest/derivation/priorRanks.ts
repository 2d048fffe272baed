import { compareByGameDiff, computeStandings } from './standings.js';
import type { SplitMatch } from './types.js';

/** The ranks of a match's teams when it began. */
export interface PriorRanks {
  matchId: string;
  rankA: number;
  rankB: number;
}

/** Covers the completed `matches` between two of `teamIds` that both had a result in `countedMatches`. */
export function listPriorRanks(
  teamIds: string[],
  matches: SplitMatch[],
  countedMatches: SplitMatch[],
): PriorRanks[] {
  return matches.flatMap(({ id, status, startTime, teamAId, teamBId }) => {
    if (status !== 'completed') return [];
    const earlierMatches = countedMatches.filter(match => match.startTime < startTime);
    const rows = computeStandings(teamIds, earlierMatches, compareByGameDiff);
    const [rowA, rowB] = [teamAId, teamBId].map(teamId =>
      rows.find(row => row.teamId === teamId && row.wins + row.losses > 0),
    );
    return rowA && rowB ? [{ matchId: id, rankA: rowA.rank, rankB: rowB.rank }] : [];
  });
}
