import { findFinal } from './brackets.js';
import type { Cutoff, LaterSchedule } from './cutoff.js';
import { isKnockoutRound, isPending, isTableMatch, listTeamIds, omitCancelled } from './matches.js';
import { computeMaxWins } from './maxWins.js';
import type { Standing } from './standings.js';
import { findDecisiveResultCount } from './swiss.js';
import type { Phase, Qualification, SplitMatch } from './types.js';

/** Compares wins alone, and resolves every tie against the team, since leagues break ties in different ways. */
function markByWins(row: Standing, rows: Standing[], phase: Phase, cutoff: Cutoff): Qualification {
  const maxWinsByTeamId = computeMaxWins(rows, phase.matches.filter(isTableMatch), cutoff.startTime);
  const canReachWins = (trailingRow: Standing, leader: Standing): boolean =>
    (maxWinsByTeamId.get(trailingRow.teamId) ?? Infinity) >= leader.wins;
  const rivals = rows.filter(other => other !== row);
  if (rivals.filter(rival => canReachWins(rival, row)).length < cutoff.teamCount) return 'qualified';

  const unreachableCount = rivals.filter(rival => !canReachWins(row, rival)).length;
  return cutoff.isEliminating && unreachableCount >= cutoff.teamCount ? 'eliminated' : null;
}

function markBySwissRecord(row: Standing, rows: Standing[], phase: Phase, cutoff: Cutoff): Qualification {
  const resultCount = findDecisiveResultCount(phase.matches);
  if (resultCount === null || cutoff.teamCount * 2 !== rows.length) return null;
  if (row.wins >= resultCount) return 'qualified';
  return cutoff.isEliminating && row.losses >= resultCount ? 'eliminated' : null;
}

/** True when a slot of `match` has no team and waits for none of `pendingMatches`. */
function hasOpenEntrySlot(match: SplitMatch, pendingMatches: SplitMatch[]): boolean {
  const pendingSources = match.sources.filter(source =>
    pendingMatches.some(({ id }) => id === source.matchId),
  );
  return listTeamIds([match]).length + pendingSources.length < 2;
}

function namesEveryEntrant(laterMatches: SplitMatch[]): boolean {
  const pendingMatches = laterMatches.filter(isPending);
  return (
    findFinal(laterMatches) !== undefined &&
    !pendingMatches.some(match => hasOpenEntrySlot(match, pendingMatches))
  );
}

function markByLaterMatches(
  row: Standing,
  rows: Standing[],
  phase: Phase,
  later: LaterSchedule,
): Qualification {
  const laterMatches = omitCancelled(later.phases.flatMap(laterPhase => laterPhase.matches));
  const namedIds = listTeamIds(laterMatches);
  if (namedIds.includes(row.teamId)) return 'qualified';
  if (later.isComplete && namesEveryEntrant(laterMatches)) return 'eliminated';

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
