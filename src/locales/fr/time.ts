import type { Translation } from '../translation';

export const time: Translation<'time'> = {
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  yesterday: 'Hier',
  justNow: 'À l’instant',
  minutesAgo: 'il y a {{minutes}} min',
  hoursAgo: 'il y a {{hours}} h',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  shortDay: 'EEE d MMM',
  longDay: 'EEEE d MMMM',
  longDayWithYear: 'EEEE d MMMM yyyy',
  monthYear: 'MMMM yyyy',
};
