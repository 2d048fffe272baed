import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

export function DelayedScoresNotice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name="clock-alert-outline" size={20} color="warning" />
      <Text variant="small" color="warning" style={styles.text}>
        {t('match.notice.scoreDelayed')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1 },
}));
