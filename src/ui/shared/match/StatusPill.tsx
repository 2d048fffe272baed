import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from '../components/Pulse';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { maxFontScales, radii, spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';

export function StatusPill({ status }: { status: 'live' | 'postponed' | 'cancelled' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const label = t(`common.phase.${status === 'live' && isCompact ? 'liveShort' : status}`);
  return (
    <View style={[styles.pill, styles[status]]}>
      {status === 'live' ? (
        <>
          <Pulse style={styles.dot} />
          <Text variant="overline" color="onFill" maxFontSizeMultiplier={maxFontScales.dense}>
            {label}
          </Text>
        </>
      ) : (
        <Text
          variant="caption"
          color={status === 'postponed' ? 'warning' : 'textMuted'}
          maxFontSizeMultiplier={maxFontScales.dense}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pill: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.pill,
  },
  live: { backgroundColor: colors.liveFill },
  postponed: { backgroundColor: colors.warningSoft },
  cancelled: { backgroundColor: colors.surfaceRaised },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
