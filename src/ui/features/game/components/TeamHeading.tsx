import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameTeam, Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

type Props = { team: Team; side: GameTeam['side']; isWinner: boolean; isMirrored?: boolean };

export function TeamHeading({ team, side, isWinner, isMirrored = false }: Props): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const sideName = side && t(`games.side.${side}`);
  const textProps = {
    align: isMirrored ? 'right' : 'left',
    maxFontSizeMultiplier: maxFontScales.dense,
  } as const;
  return (
    <Touchable
      role="link"
      label={[team.name, sideName, isWinner && t('games.win')].filter(Boolean).join(', ')}
      onPress={() => openScreen('Team', { teamId: team.id })}
      style={[styles.team, isMirrored && styles.mirrored]}
    >
      {!isCompact && <LogoTile owner={team} size={36} />}
      <View style={styles.text}>
        <View style={[styles.name, isMirrored && styles.mirrored]}>
          <Text variant="bodyStrong" {...textProps}>
            {team.code}
          </Text>
          {isWinner && (
            <Text variant="smallStrong" color="win" {...textProps}>
              {t('games.win')}
            </Text>
          )}
        </View>
        {side && (
          <Text variant="caption" color={`${side}Side`} {...textProps}>
            {sideName}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mirrored: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs + 2 },
});
