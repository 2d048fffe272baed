import { getDayKey, type DayKey } from './days';
import type { Match } from './types';

/** One row of the calendar's list. A `stage` row heads a card, and describes it by its first match. */
export type CalendarEntry =
  | { type: 'day'; key: string; day: DayKey }
  | { type: 'stage'; key: string; match: Match }
  | { type: 'match'; key: string; match: Match; isLast: boolean };

function groupMatches(matches: Match[], getKey: (match: Match) => string): [string, Match[]][] {
  const groups = new Map<string, Match[]>();
  for (const match of matches) {
    const key = getKey(match);
    groups.set(key, [...(groups.get(key) ?? []), match]);
  }
  return [...groups];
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
  return groupMatches(sorted, match => getDayKey(match.startTime, timeZone)).flatMap(([day, dayMatches]) => [
    { type: 'day', key: day, day },
    ...groupMatches(dayMatches, match => `${match.leagueId}:${match.stageId}:${match.round}`).flatMap(
      ([, cardMatches]) => listCardEntries(cardMatches),
    ),
  ]);
}
