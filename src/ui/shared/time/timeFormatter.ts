import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { countDaysBetween, getDayKey, type DayKey } from '@domain/days';
import { LOCALES, type Language } from '@locales/registry';

type Instant = string | number;

type TimeSettings = {
  t: TFunction;
  language: Language;
  timeZone: string;
  is24HourClock: boolean;
  today: DayKey;
};

export type TimeFormatter = {
  timeZone: string;
  today: DayKey;
  /** "20:30" or "8:30 PM". */
  formatTime: (instant: Instant) => string;
  /** Like `formatTime`, for minutes after midnight. */
  formatMinuteOfDay: (minute: number) => string;
  /** "Today", "Tomorrow", "Yesterday", "Sun 17 Jan", or "17 Jan 2025" for a distant day. */
  formatDay: (instant: Instant) => string;
  /** "Tomorrow 20:30". */
  formatDayAndTime: (instant: Instant) => string;
  /** "Today", "Tomorrow", "Yesterday", or null for any other day. */
  getRelativeDayName: (day: DayKey) => string | null;
  /** "Saturday 23 January", with the year for a distant day. */
  formatLongDay: (day: DayKey) => string;
  /** Formats `day` with a date-fns pattern in the current language. */
  formatDayKey: (day: DayKey, pattern: string) => string;
  /** "5 min ago", "2 h ago", "Yesterday" or "20 Jan". */
  formatAge: (instant: Instant, now: number) => string;
};

const MINUTE_MS = 60_000;
const MAX_DAYS_WITHOUT_YEAR = 180;

export function createTimeFormatter({
  t,
  language,
  timeZone,
  is24HourClock,
  today,
}: TimeSettings): TimeFormatter {
  const locale = LOCALES[language].dateLocale;
  const timePattern = is24HourClock ? 'HH:mm' : 'h:mm a';

  function formatTime(instant: Instant): string {
    return format(toZonedTime(new Date(instant), timeZone), timePattern, { locale });
  }

  function formatMinuteOfDay(minute: number): string {
    return format(new Date(2000, 0, 1, 0, minute), timePattern, { locale });
  }

  function formatDayKey(day: DayKey, pattern: string): string {
    return format(new Date(`${day}T12:00:00`), pattern, { locale });
  }

  function getRelativeDayName(day: DayKey): string | null {
    const dayCount = countDaysBetween(today, day);
    if (dayCount === 0) return t('time.today');
    if (dayCount === 1) return t('time.tomorrow');
    return dayCount === -1 ? t('time.yesterday') : null;
  }

  function isDistant(day: DayKey): boolean {
    return Math.abs(countDaysBetween(today, day)) > MAX_DAYS_WITHOUT_YEAR;
  }

  function formatDayWithPattern(instant: Instant, nearPattern: string): string {
    const day = getDayKey(instant, timeZone);
    return (
      getRelativeDayName(day) ?? formatDayKey(day, isDistant(day) ? t('time.dayMonthYear') : nearPattern)
    );
  }

  function formatDay(instant: Instant): string {
    return formatDayWithPattern(instant, t('time.shortDay'));
  }

  function formatAge(instant: Instant, now: number): string {
    const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
    if (minutes < 1) return t('time.justNow');
    if (minutes < 60) return t('time.minutesAgo', { minutes });
    if (minutes < 24 * 60) return t('time.hoursAgo', { hours: Math.floor(minutes / 60) });
    return formatDayWithPattern(instant, t('time.dayMonth'));
  }

  return {
    timeZone,
    today,
    formatTime,
    formatMinuteOfDay,
    formatDay,
    formatDayAndTime: instant => `${formatDay(instant)} ${formatTime(instant)}`,
    getRelativeDayName,
    formatLongDay: day => formatDayKey(day, t(isDistant(day) ? 'time.longDayWithYear' : 'time.longDay')),
    formatDayKey,
    formatAge,
  };
}
