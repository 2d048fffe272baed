import { createContext, use } from 'react';

import type { TimeFormatter } from './timeFormatter';

export const TimeFormatterContext = createContext<TimeFormatter | null>(null);

/** The formatter is replaced at local midnight, and when the language, time zone or clock setting changes. */
export function useTimeFormatter(): TimeFormatter {
  const formatter = use(TimeFormatterContext);
  if (formatter === null) throw new Error('useTimeFormatter requires a LocaleProvider ancestor');
  return formatter;
}
