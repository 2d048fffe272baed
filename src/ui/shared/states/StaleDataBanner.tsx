import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayKey } from '@domain/days';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTimeFormatter } from '../time/useTimeFormatter';

type Props = {
  updatedAt: number;
  /** Given when a request failed on a connected device, where trying again can help. */
  onRetry?: () => void;
};

export function StaleDataBanner({ updatedAt, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone, today, formatDay, formatTime } = useTimeFormatter();
  const isFromToday = getDayKey(updatedAt, timeZone) === today;
  const time = isFromToday ? formatTime(updatedAt) : `${formatDay(updatedAt)}, ${formatTime(updatedAt)}`;
  return (
    <View aria-live="polite" style={styles.banner}>
      <View style={styles.offline}>
        <Icon name="cloud-off-outline" size={18} color="warning" />
        <Text variant="smallStrong" color="warning" style={styles.offlineText}>
          {t('common.states.offlineSince', { time })}
        </Text>
      </View>
      {onRetry && (
        <View style={styles.failure}>
          <Text variant="smallStrong">{t('common.states.loadFailed')}</Text>
          <Touchable label={t('common.states.retry')} onPress={onRetry} style={styles.retry}>
            <Text variant="smallStrong" color="primary" align="right">
              {t('common.states.retry')}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: { backgroundColor: colors.background },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningSoft,
  },
  offlineText: { flexShrink: 1 },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  retry: { justifyContent: 'center' },
}));
