import type { DayKey } from '@domain/days';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

/** Names a day for screen readers: "Tomorrow, Sunday 24 January" or "Monday 25 January". */
export function useDayLabel(day: DayKey): string {
  const { getRelativeDayName, formatLongDay } = useTimeFormatter();
  return [getRelativeDayName(day), formatLongDay(day)].filter(Boolean).join(', ');
}
