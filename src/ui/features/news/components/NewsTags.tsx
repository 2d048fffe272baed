import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NewsDetail } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { PlayerPortrait } from '@ui/shared/artwork/PlayerPortrait';
import { Chip } from '@ui/shared/components/Chip';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { spacing } from '@ui/shared/theme/tokens';

export function NewsTags({ teams, players }: Pick<NewsDetail, 'teams' | 'players'>): ReactElement | null {
  const openScreen = useOpenScreen();
  if (teams.length + players.length === 0) return null;
  return (
    <View style={styles.tags}>
      {teams.map(team => (
        <Chip
          key={team.id}
          text={team.name}
          leading={<LogoTile owner={team} size={24} />}
          onPress={() => openScreen('Team', { teamId: team.id })}
        />
      ))}
      {players.map(player => (
        <Chip
          key={player.id}
          text={player.handle}
          leading={
            <PlayerPortrait photoUrl={player.photoUrl} accentColor={player.team?.accentColor} size={24} />
          }
          onPress={() => openScreen('Player', { playerId: player.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
