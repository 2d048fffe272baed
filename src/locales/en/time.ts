export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  shortDay: 'EEE d MMM',
  longDay: 'EEEE d MMMM',
  longDayWithYear: 'EEEE d MMMM yyyy',
  monthYear: 'MMMM yyyy',
};
