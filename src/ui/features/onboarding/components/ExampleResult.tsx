import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { MatchRowAction, MatchRowColumns } from '@ui/shared/match/MatchRowLayout';
import { MatchRowSideLayout, ROW_LOGO_SIZE } from '@ui/shared/match/MatchRowSide';
import { HiddenScore } from '@ui/shared/spoilers/HiddenScore';
import { RevealIconButton } from '@ui/shared/spoilers/RevealIconButton';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';

const EXAMPLE_TEAMS = {
  A: { nameKey: 'blueTeam', icon: 'shield-sword', color: 'neutralAccent', score: 2 },
  B: { nameKey: 'redTeam', icon: 'shield-crown', color: 'liveFill', score: 1 },
} as const;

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
      <View>
        <MatchRowColumns
          renderTeam={(side, width) => (
            <ExampleTeam side={side} width={width} isMuted={side === 'B' && !isScoreHidden} />
          )}
        >
          {isScoreHidden ? <HiddenScore /> : <ExampleScore />}
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
            {t('common.phase.completed')}
          </Text>
        </MatchRowColumns>
        {isScoreHidden && (
          <MatchRowAction>
            <RevealIconButton subject={t('onboarding.example.title')} onPress={() => setIsRevealed(true)} />
          </MatchRowAction>
        )}
      </View>
    </CardList>
  );
}

function ExampleScore(): ReactElement {
  return (
    <Text variant="score" color="textMuted">
      <Text variant="score">{EXAMPLE_TEAMS.A.score}</Text>
      {' – '}
      {EXAMPLE_TEAMS.B.score}
    </Text>
  );
}

type TeamProps = { side: 'A' | 'B'; width: number; isMuted: boolean };

function ExampleTeam({ side, width, isMuted }: TeamProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nameKey, icon, color } = EXAMPLE_TEAMS[side];
  return (
    <MatchRowSideLayout
      side={side}
      width={width}
      logo={
        <View style={styles.tile}>
          <Icon name={icon} size={20} color={color} />
        </View>
      }
      renderLabel={({ align }) => (
        <Text
          variant="caption"
          color={isMuted ? 'textMuted' : 'text'}
          align={align}
          maxFontSizeMultiplier={maxFontScales.dense}
        >
          {t(`onboarding.example.${nameKey}`)}
        </Text>
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  header: { padding: spacing.md },
  tile: {
    width: ROW_LOGO_SIZE,
    height: ROW_LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tileDark,
  },
}));
