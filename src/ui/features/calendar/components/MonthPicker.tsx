import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { getCountry } from 'react-native-localize';

import { shiftDay, type DayKey } from '@domain/days';
import { getFirstWeekday } from '@domain/firstWeekday';
import { Button } from '@ui/shared/components/Button';
import { IconButton } from '@ui/shared/components/IconButton';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { useDayLabel } from '../hooks/useDayLabel';

const SAMPLE_SUNDAY = '2024-01-07';
const MAX_WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 28;

function getMonthStart(day: DayKey): DayKey {
  return `${day.slice(0, 7)}-01`;
}

type Props = { selectedDay: DayKey; onSelectDay: (day: DayKey) => void };

// The library's own header and day cells take their language and "today" from global state, so both are replaced.
export function MonthPicker({ selectedDay, onSelectDay }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { today, formatDayKey } = useTimeFormatter();
  const [month, setMonth] = useState(getMonthStart(selectedDay));
  return (
    <>
      <View style={styles.header}>
        <Text variant="title" role="heading" aria-live="polite" style={styles.title}>
          {capitalizeFirstLetter(formatDayKey(month, t('time.monthYear')))}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(getMonthStart(shiftDay(month, -1)))}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => setMonth(getMonthStart(shiftDay(month, 31)))}
        />
      </View>
      <Calendar
        key={month}
        current={month}
        firstDay={getFirstWeekday(getCountry())}
        hideExtraDays
        markedDates={{ [selectedDay]: { selected: true } }}
        onDayPress={date => onSelectDay(date.dateString)}
        customHeader={WeekdayRow}
        dayComponent={MonthDay}
        theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
        style={styles.grid}
      />
      <Button variant="secondary" label={t('calendar.backToToday')} onPress={() => onSelectDay(today)} />
    </>
  );
}

function WeekdayRow({ firstDay }: { firstDay: number }): ReactElement {
  const styles = useStyles();
  const { formatDayKey } = useTimeFormatter();
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={styles.weekday}
        >
          {capitalizeFirstLetter(formatDayKey(shiftDay(SAMPLE_SUNDAY, firstDay + index), 'EEE'))}
        </Text>
      ))}
    </View>
  );
}

type DayProps = ComponentProps<NonNullable<ComponentProps<typeof Calendar>['dayComponent']>>;

function MonthDay({ date, marking, onPress }: DayProps): ReactElement {
  const styles = useStyles();
  const { today } = useTimeFormatter();
  const day = date?.dateString ?? today;
  const isSelected = marking?.selected === true;
  const unselectedColor = day === today ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      label={useDayLabel(day)}
      aria-checked={isSelected}
      onPress={() => onPress?.(date)}
      style={[styles.day, day === today && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={maxFontScales.dense}
      >
        {date?.day}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  // Seven touch targets need more than the sheet's padding leaves on a narrow phone.
  // The height fits the longest month, so the arrows stay still between months.
  grid: {
    height: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * TOUCH_SIZE,
    marginHorizontal: -spacing.md - 2,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdays: { height: WEEKDAY_ROW_HEIGHT, flexDirection: 'row' },
  weekday: { flex: 1 },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
