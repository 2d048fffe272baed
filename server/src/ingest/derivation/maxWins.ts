import { median, sum } from 'es-toolkit';
import { DAY_MS } from '../../time.js';
import { indexOpponents } from './groups.js';
import { isPending, listTeamIds, omitCancelled } from './matches.js';
import type { Standing } from './standings.js';
import type { SplitMatch } from './types.js';

/** A longer interval before the next bracket can hold rounds that are not listed yet. */
const MAX_FULL_SCHEDULE_INTERVAL_MS = 2 * DAY_MS;

/** How often each pair of teams will meet at least: as often as any pair does or, without time for that, as most do. */
function estimateMeetingCount(meetingCounts: number[], matches: SplitMatch[], deadline: Date): number {
  const isScheduleFull = matches.some(
    match => deadline.getTime() - match.startTime.getTime() <= MAX_FULL_SCHEDULE_INTERVAL_MS,
  );
  return Math.max(1, isScheduleFull ? Math.ceil(median(meetingCounts)) : Math.max(...meetingCounts));
}

/**
 * The most wins that each team can have at `deadline`, by team id. A match that is cancelled or not listed yet
 * still counts as winnable, and so does each match that lacks a team.
 */
export function computeMaxWins(rows: Standing[], matches: SplitMatch[], deadline: Date): Map<string, number> {
  const listedOpponents = indexOpponents(omitCancelled(matches));
  const completedOpponents = indexOpponents(matches.filter(match => match.status === 'completed'));
  const undecidedCount = matches.filter(match => isPending(match) && listTeamIds([match]).length < 2).length;
  const listMeetingCounts = ({ teamId }: Standing): number[] =>
    rows
      .filter(rival => rival.teamId !== teamId)
      .map(rival => listedOpponents.get(teamId)?.filter(id => id === rival.teamId).length ?? 0);
  const minMeetingCount = estimateMeetingCount(rows.flatMap(listMeetingCounts), matches, deadline);

  return new Map(
    rows.map(row => {
      const matchCount = sum(listMeetingCounts(row).map(count => Math.max(count, minMeetingCount)));
      const completedCount = completedOpponents.get(row.teamId)?.length ?? 0;
      return [row.teamId, row.wins + matchCount - completedCount + undecidedCount];
    }),
  );
}
