import { findFinal } from './brackets.js';
import type { Cutoff, LaterSchedule } from './cutoff.js';
import { indexOpponents } from './groups.js';
import { isKnockoutRound, isPending, isTableMatch, listTeamIds } from './matches.js';
import type { Standing } from './standings.js';
import { findDecisiveResultCount } from './swiss.js';
import type { Phase, Qualification, SplitMatch } from './types.js';

/**
 * The most wins that each team can end with. Every pair of teams is taken to meet as often as any pair does,
 * so that a match that is cancelled or not listed yet still counts as winnable.
 */
function computeMaxWins(rows: Standing[], matches: SplitMatch[]): number[] {
  const opponents = indexOpponents(matches.filter(match => match.status !== 'cancelled'));
  const meetingCounts = [...opponents.values()].flatMap(ids =>
    ids.map(id => ids.filter(otherId => otherId === id).length),
  );
  const matchCount = Math.max(1, ...meetingCounts) * (rows.length - 1);
  const completedOpponents = indexOpponents(matches.filter(match => match.status === 'completed'));
  const undecidedCount = matches.filter(match => isPending(match) && listTeamIds([match]).length < 2).length;
  return rows.map(
    row => row.wins + matchCount - (completedOpponents.get(row.teamId)?.length ?? 0) + undecidedCount,
  );
}

/** Compares wins alone, and gives every tie to the rival, since leagues break ties in different ways. */
function markByWins(row: Standing, rows: Standing[], phase: Phase, cutoff: Cutoff): Qualification {
  const maxWins = computeMaxWins(rows, phase.matches.filter(isTableMatch));
  const ownIndex = rows.indexOf(row);
  const rivalCount = maxWins.filter((wins, index) => index !== ownIndex && wins >= row.wins).length;
  if (rivalCount < cutoff.teamCount) return 'qualified';

  const unreachableCount = rows.filter(other => other.wins > (maxWins[ownIndex] ?? Infinity)).length;
  return cutoff.isEliminating && unreachableCount >= cutoff.teamCount ? 'eliminated' : null;
}

function markBySwissRecord(row: Standing, rows: Standing[], phase: Phase, cutoff: Cutoff): Qualification {
  const resultCount = findDecisiveResultCount(phase.matches);
  if (resultCount === null || cutoff.teamCount * 2 !== rows.length) return null;
  if (row.wins >= resultCount) return 'qualified';
  return cutoff.isEliminating && row.losses >= resultCount ? 'eliminated' : null;
}

function namesEveryEntrant(later: LaterSchedule): boolean {
  const matches = later.phases.flatMap(phase => phase.matches);
  const hasOpenSlot = (match: SplitMatch): boolean =>
    isPending(match) && listTeamIds([match]).length + match.sources.filter(isUnplayed).length < 2;
  const isUnplayed = ({ matchId }: { matchId: string }): boolean =>
    matches.some(match => match.id === matchId && isPending(match));
  return later.isComplete && findFinal(matches) !== undefined && !matches.some(hasOpenSlot);
}

function markByLaterMatches(
  row: Standing,
  rows: Standing[],
  phase: Phase,
  later: LaterSchedule,
): Qualification {
  const namedIds = listTeamIds(later.phases.flatMap(laterPhase => laterPhase.matches));
  if (namedIds.includes(row.teamId)) return 'qualified';
  if (namesEveryEntrant(later)) return 'eliminated';

  // A play-in names its teams before the playoffs name those that finished above them.
  const isRankingFinal = !phase.matches.some(match => isPending(match) || isKnockoutRound(match));
  const isAboveNamedTeam = rows.some(other => namedIds.includes(other.teamId) && other.wins < row.wins);
  return isRankingFinal && isAboveNamedTeam ? 'qualified' : null;
}

/** The mark of `row`, one of its group's `rows`. Null while any result or tiebreaker can change it. */
export function deriveQualification(
  row: Standing,
  rows: Standing[],
  phase: Phase,
  later: LaterSchedule,
  cutoff: Cutoff | null,
): Qualification {
  const mark = markByLaterMatches(row, rows, phase, later);
  if (mark !== null || cutoff === null) return mark;
  return phase.kind === 'swiss'
    ? markBySwissRecord(row, rows, phase, cutoff)
    : markByWins(row, rows, phase, cutoff);
}
