import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { spacing } from '@ui/shared/theme/tokens';

/** The champion on a league's card. */
export function ChampionRow({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Touchable
      label={`${t('leagues.champion.title')}, ${team.name}`}
      onPress={() => openScreen('Team', { teamId: team.id })}
      style={styles.row}
    >
      <Icon name="trophy" size={16} color="star" />
      <Text variant="small" color="textMuted">
        {t('leagues.champion.title')}
      </Text>
      <Text variant="smallStrong" align="right" style={styles.name}>
        {team.name}
      </Text>
      <LogoTile owner={team} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
