import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { HiddenScore } from '@ui/shared/spoilers/HiddenScore';
import { RevealIconButton } from '@ui/shared/spoilers/RevealIconButton';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing, TOUCH_SIZE } from '@ui/shared/theme/tokens';

const EXAMPLE_SCORE = '2 – 1';

/** A finished match as the lists would show it. Its teams are fictional, since a real score would be a spoiler. */
export function ExampleResult({ isHidden }: { isHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const isScoreHidden = isHidden && !isRevealed;
  return (
    <CardList>
      <Text variant="small" color="textMuted" style={styles.header}>
        {t('onboarding.example.title')}
      </Text>
      <View style={styles.row}>
        <ExampleTeam side="blue" />
        <View style={styles.centre}>
          <View style={styles.score}>
            {isScoreHidden ? <HiddenScore /> : <Text variant="score">{EXAMPLE_SCORE}</Text>}
          </View>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
            {t('common.phase.completed')}
          </Text>
        </View>
        <ExampleTeam side="red" />
        {isScoreHidden && (
          <View style={styles.reveal}>
            <RevealIconButton subject={t('onboarding.example.title')} onPress={() => setIsRevealed(true)} />
          </View>
        )}
      </View>
    </CardList>
  );
}

function ExampleTeam({ side }: { side: 'blue' | 'red' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.team}>
      <View style={styles.tile}>
        {side === 'blue' ? (
          <Icon name="shield-sword" size={24} color="neutralAccent" />
        ) : (
          <Icon name="shield-crown" size={24} color="liveFill" />
        )}
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={maxFontScales.dense}>
        {t(`onboarding.example.${side}Team`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  reveal: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  centre: { minWidth: 104, alignItems: 'center' },
  score: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginTop: spacing.xs },
  team: { flex: 1, maxWidth: 88, alignItems: 'center', gap: spacing.xs },
  tile: {
    padding: spacing.xs,
    borderRadius: radii.field - 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tileDark,
  },
}));
