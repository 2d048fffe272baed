import type { Translation } from '../translation';

export const time: Translation<'time'> = {
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  justNow: 'Ahora mismo',
  minutesAgo: 'hace {{minutes}} min',
  hoursAgo: 'hace {{hours}} h',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  shortDay: 'EEE d MMM',
  longDay: "EEEE d 'de' MMMM",
  longDayWithYear: "EEEE d 'de' MMMM 'de' yyyy",
  monthYear: "MMMM 'de' yyyy",
};
