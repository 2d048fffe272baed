import { getDayStart, shiftDay, type DayKey } from './days';
import type { Team } from './types';

export type CalendarFilter = {
  /** Null follows the current day across midnight. */
  day: DayKey | null;
  includesFollowingDays: boolean;
  /** Empty selects every league. */
  leagueIds: string[];
  team: Team | null;
  favouritesOnly: boolean;
};

export const DEFAULT_CALENDAR_FILTER: CalendarFilter = {
  day: null,
  includesFollowingDays: false,
  leagueIds: [],
  team: null,
  favouritesOnly: false,
};

/** `from` is inclusive and `to` exclusive. A range without `to` has no end. */
type CalendarRange = { from: string; to?: string };

/** Today lists the following days too; any other day ends at the next local midnight unless it is extended. */
export function getCalendarRange(filter: CalendarFilter, today: DayKey, timeZone: string): CalendarRange {
  const day = filter.day ?? today;
  const from = getDayStart(day, timeZone);
  if (day === today || filter.includesFollowingDays) return { from };
  return { from, to: getDayStart(shiftDay(day, 1), timeZone) };
}
