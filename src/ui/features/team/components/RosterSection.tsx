import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Player } from '@domain/types';
import { PlayerPortrait } from '@ui/shared/artwork/PlayerPortrait';
import { Card } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { EmptySection } from '@ui/shared/states/EmptySection';
import { spacing } from '@ui/shared/theme/tokens';

type Props = { players: Player[]; accentColor: string | null };

export function RosterSection({ players, accentColor }: Props): ReactElement {
  const { t } = useTranslation();
  if (players.length === 0) {
    return (
      <EmptySection title={t('team.roster')} icon="account-group-outline" message={t('team.noRoster')} />
    );
  }
  return (
    <Section title={t('team.roster')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.cards}
      >
        {players.map(player => (
          <RosterCard key={player.id} player={player} accentColor={accentColor} />
        ))}
      </ScrollView>
    </Section>
  );
}

function RosterCard({ player, accentColor }: { player: Player; accentColor: string | null }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const role = player.role && t(`common.role.${player.role}`);
  return (
    <Card>
      <Touchable
        label={role ? `${player.handle}, ${role}` : player.handle}
        onPress={() => openScreen('Player', { playerId: player.id })}
        style={styles.player}
      >
        <PlayerPortrait photoUrl={player.photoUrl} accentColor={accentColor} size={56} />
        <Text variant="bodyStrong" style={styles.handle}>
          {player.handle}
        </Text>
        <Text variant="caption" color="textMuted">
          {role}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  player: { flexGrow: 1, minWidth: 98, alignItems: 'center', padding: spacing.md },
  handle: { marginTop: spacing.sm },
});
