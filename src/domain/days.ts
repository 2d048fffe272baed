import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day without a time zone, as `yyyy-MM-dd`. Keys sort chronologically. */
export type DayKey = string;

const DAY_MS = 86_400_000;

export function getDayKey(instant: string | number, timeZone: string): DayKey {
  return lightFormat(toZonedTime(new Date(instant), timeZone), 'yyyy-MM-dd');
}

// A date-only string parses as UTC, where every day has 24 hours.
export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: DayKey, to: DayKey): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns the first instant of `day` in `timeZone` as an ISO string. */
export function getDayStart(day: DayKey, timeZone: string): string {
  const midnight = fromZonedTime(`${day}T00:00:00`, timeZone);
  // Where daylight saving time skips midnight (Santiago, Havana), the day starts at 01:00.
  const isMidnightSkipped = getDayKey(midnight.getTime(), timeZone) !== day;
  return (isMidnightSkipped ? fromZonedTime(`${day}T01:00:00`, timeZone) : midnight).toISOString();
}
