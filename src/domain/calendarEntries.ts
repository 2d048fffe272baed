import { getDayKey, getDayStart, shiftDay, type DayKey } from './days';
import { getRoundName } from './matchGroups';
import type { Match } from './types';

/** One row of the calendar's list. A `stage` row is the header of a card, and holds its first match. */
export type CalendarEntry =
  | { type: 'day'; key: string; day: DayKey }
  | { type: 'stage'; key: string; match: Match }
  | { type: 'match'; key: string; match: Match; isLast: boolean };

type MatchDay = { day: DayKey; endMs: number; matches: Match[] };

// Time zone conversion is slow, so it runs once per day and not once per match.
function groupByDay(sortedMatches: Match[], timeZone: string): MatchDay[] {
  const days: MatchDay[] = [];
  for (const match of sortedMatches) {
    const lastDay = days.at(-1);
    if (lastDay && Date.parse(match.startTime) < lastDay.endMs) {
      lastDay.matches.push(match);
    } else {
      const day = getDayKey(match.startTime, timeZone);
      days.push({ day, endMs: Date.parse(getDayStart(shiftDay(day, 1), timeZone)), matches: [match] });
    }
  }
  return days;
}

function groupByStage(matches: Match[]): Match[][] {
  const groups = new Map<string, Match[]>();
  for (const match of matches) {
    const key = `${match.leagueId}:${match.stageId}:${getRoundName(match)}`;
    groups.set(key, [...(groups.get(key) ?? []), match]);
  }
  return [...groups.values()];
}

function listCardEntries(matches: Match[]): CalendarEntry[] {
  return matches.flatMap((match, index): CalendarEntry[] => {
    const row: CalendarEntry = { type: 'match', key: match.id, match, isLast: index === matches.length - 1 };
    return index === 0 ? [{ type: 'stage', key: `stage:${match.id}`, match }, row] : [row];
  });
}

/** Groups `matches` by local day, then by stage and round. Cards are ordered by their first match. */
export function listCalendarEntries(matches: Match[], timeZone: string): CalendarEntry[] {
  // A live update can move a match before its list is fetched again.
  const sorted = [...matches].sort(
    (first, second) => Date.parse(first.startTime) - Date.parse(second.startTime),
  );
  return groupByDay(sorted, timeZone).flatMap(({ day, matches: dayMatches }) => [
    { type: 'day', key: day, day },
    ...groupByStage(dayMatches).flatMap(listCardEntries),
  ]);
}
