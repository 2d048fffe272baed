import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** Both bounds are minutes after local midnight. An end before the start is on the next day. */
export interface QuietHours {
  isEnabled: boolean;
  startMinute: number;
  endMinute: number;
}

export type QuietHoursBound = 'startMinute' | 'endMinute';

const MINUTES_PER_DAY = 24 * 60;
const STEP_MINUTES = 30;

export const DEFAULT_QUIET_HOURS: QuietHours = { isEnabled: true, startMinute: 23 * 60, endMinute: 8 * 60 };

export function isQuietTime(
  { isEnabled, startMinute, endMinute }: QuietHours,
  instant: number,
  timeZone: string,
): boolean {
  if (!isEnabled) return false;
  const localTime = toZonedTime(instant, timeZone);
  const minute = localTime.getHours() * 60 + localTime.getMinutes();
  return startMinute < endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

/** Moves one bound by a step. It skips the other bound, since equal bounds could mean always or never. */
export function shiftQuietHours(
  quietHours: QuietHours,
  bound: QuietHoursBound,
  direction: -1 | 1,
): QuietHours {
  const minute = (quietHours[bound] + direction * STEP_MINUTES + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const shifted = { ...quietHours, [bound]: minute };
  return shifted.startMinute === shifted.endMinute ? shiftQuietHours(shifted, bound, direction) : shifted;
}
