import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayKey } from '@domain/days';
import { Text } from '@ui/shared/components/Text';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { createStylesHook } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

type Props = {
  day: DayKey;
  /** The list draws a second copy of the current heading, which screen readers skip. */
  isStickyCopy: boolean;
};

export function DayHeading({ day, isStickyCopy }: Props): ReactElement {
  const styles = useStyles();
  const { getRelativeDayName, formatLongDay } = useTimeFormatter();
  const relativeName = getRelativeDayName(day);
  return (
    <View accessible role="heading" aria-hidden={isStickyCopy} style={styles.heading}>
      <Text variant="title">{relativeName ?? capitalizeFirstLetter(formatLongDay(day))}</Text>
      {relativeName !== null && (
        <Text variant="small" color="textMuted">
          {formatLongDay(day)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
