import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Match } from '@domain/types';

import { LogoTile } from '../artwork/LogoTile';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { spacing } from '../theme/tokens';
import { getStageText } from './matchText';

/** The first row of a card of matches: their league and stage. It opens the league. */
export function MatchGroupHeader({ match }: { match: Match }): ReactElement {
  const openScreen = useOpenScreen();
  const stage = getStageText(match);
  return (
    <Touchable
      role="link"
      label={`${match.league.code}, ${stage}`}
      onPress={() => openScreen('League', { leagueId: match.leagueId })}
      style={styles.header}
    >
      <LogoTile owner={match.league} size={24} />
      <Text variant="smallStrong">{match.league.code}</Text>
      <Text variant="small" color="textMuted" numberOfLines={1} style={styles.stage}>
        {stage}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  stage: { flex: 1 },
});
