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
    <View aria-live="polite" style={styles.backdrop}>
      <View style={styles.banner}>
        {!onRetry && <Icon name="cloud-off-outline" size={18} color="warning" />}
        <View style={[styles.text, onRetry && styles.textBesideRetry]}>
          <Text variant="smallStrong" color="warning">
            {t('common.states.offlineSince', { time })}
          </Text>
          {onRetry && <Text variant="caption">{t('common.states.loadFailed')}</Text>}
        </View>
        {onRetry && (
          <Touchable label={t('common.states.retry')} onPress={onRetry} style={styles.retry}>
            <Text variant="smallStrong" align="right" style={styles.retryText}>
              {t('common.states.retry')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // The banner's colour is translucent, and a hero's gradient can lie behind it.
  backdrop: { backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.warningSoft,
  },
  text: { flexShrink: 1, paddingVertical: spacing.sm },
  textBesideRetry: { flexGrow: 1 },
  retry: { justifyContent: 'center' },
  retryText: { textDecorationLine: 'underline' },
}));
