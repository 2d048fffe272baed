import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/theme';
import { maxFontScales, radii, spacing } from '../theme/tokens';

type Props = {
  /** Names what is revealed, for screen readers. */
  subject: string;
  /** Replaces "Show". */
  text?: string;
  onPress: () => void;
};

export function RevealButton({ subject, text, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable label={t('common.spoilers.showLabel', { subject })} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="eye-outline" size={15} />
        <Text variant="caption" maxFontSizeMultiplier={maxFontScales.dense}>
          {text ?? t('common.spoilers.show')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
  },
}));
