import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { countDaysBetween, shiftDay, type DayKey } from '@domain/days';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { useDayLabel } from '../hooks/useDayLabel';

const DAYS_EACH_SIDE = 14;
const CELL_WIDTH = 48;
const CELL_GAP = 6;

type Props = { selectedDay: DayKey; onSelectDay: (day: DayKey) => void; onOpenPicker: () => void };

/** Two weeks either side of today, or of a selected day beyond them. */
export function DayStrip({ selectedDay, onSelectDay, onOpenPicker }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today } = useTimeFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const isMeasuredRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const cellWidth = CELL_WIDTH * useFontScale(maxFontScales.dense);

  const centreDay = Math.abs(countDaysBetween(today, selectedDay)) < DAYS_EACH_SIDE ? today : selectedDay;
  const days = Array.from({ length: 2 * DAYS_EACH_SIDE + 1 }, (_, index) =>
    shiftDay(centreDay, index - DAYS_EACH_SIDE),
  );
  // The day before the selected one stays visible.
  const scrollOffset = (days.indexOf(selectedDay) - 1) * (cellWidth + CELL_GAP);

  useEffect(() => {
    if (isMeasuredRef.current) scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, centreDay, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <Touchable label={t('calendar.pickDate')} onPress={onOpenPicker} style={[styles.cell, styles.picker]}>
        <Icon name="calendar-month-outline" size={22} />
      </Touchable>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => {
          isMeasuredRef.current = true;
          scrollRef.current?.scrollTo({ x: scrollOffset, animated: false });
        }}
      >
        <View role="tablist" style={styles.days}>
          {days.map(day => (
            <DayCell
              key={day}
              day={day}
              width={cellWidth}
              isSelected={day === selectedDay}
              onSelect={onSelectDay}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type CellProps = { day: DayKey; width: number; isSelected: boolean; onSelect: (day: DayKey) => void };

function DayCell({ day, width, isSelected, onSelect }: CellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDayKey } = useTimeFormatter();
  const nameColor = day === today ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={useDayLabel(day)}
      aria-selected={isSelected}
      onPress={() => onSelect(day)}
      style={[styles.cell, isSelected && styles.selected, { width }]}
    >
      <Text
        variant="tabLabel"
        color={isSelected ? 'onPrimary' : nameColor}
        maxFontSizeMultiplier={maxFontScales.dense}
      >
        {day === today ? t('calendar.todayShort') : capitalizeFirstLetter(formatDayKey(day, 'EEE'))}
      </Text>
      <Text variant="score" color={isSelected ? 'onPrimary' : 'text'}>
        {formatDayKey(day, 'd')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexDirection: 'row', gap: CELL_GAP, paddingLeft: spacing.gutter, paddingVertical: spacing.xs },
  days: { flexDirection: 'row', gap: CELL_GAP, paddingRight: spacing.gutter },
  cell: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picker: { width: CELL_WIDTH },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
