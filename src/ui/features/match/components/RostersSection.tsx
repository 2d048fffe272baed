import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pairRosters } from '@domain/matchContext';
import type { ShownMatch } from '@domain/spoilers';
import type { MatchDetail, Player, Team } from '@domain/types';
import { PlayerPortrait } from '@ui/shared/artwork/PlayerPortrait';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

/** Who played, or else the teams' rosters. It renders nothing when neither team has a known player. */
export function RostersSection({ match }: { match: ShownMatch<MatchDetail> }): ReactElement | null {
  const { t } = useTranslation();
  // A substitute in a line-up hints at the length of the series.
  const hasLineUps = !match.isScoreHidden && [match.sideA, match.sideB].every(side => side?.lineUp.length);
  const field = hasLineUps ? 'lineUp' : 'roster';
  const pairs = pairRosters(match.sideA?.[field] ?? [], match.sideB?.[field] ?? []);
  if (pairs.length === 0) return null;
  const rosterTitle = t(match.status === 'completed' ? 'match.currentRosters' : 'match.rosters');
  return (
    <Section title={hasLineUps ? t('games.lineUps') : rosterTitle}>
      <CardList>
        {pairs.map(({ role, playerA, playerB }) => {
          const roleName = t(role === null ? 'match.unknownRole' : `common.role.${role}`);
          return (
            <View key={`${playerA?.id}:${playerB?.id}`} style={styles.row}>
              <RosterPlayer player={playerA} team={match.teamA} roleName={roleName} />
              <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1.2} aria-hidden>
                {roleName}
              </Text>
              <RosterPlayer player={playerB} team={match.teamB} roleName={roleName} isMirrored />
            </View>
          );
        })}
      </CardList>
    </Section>
  );
}

type PlayerProps = { player: Player | null; team: Team | null; roleName: string; isMirrored?: boolean };

const RosterPlayer = memo(function RosterPlayer({
  player,
  team,
  roleName,
  isMirrored = false,
}: PlayerProps): ReactElement {
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const style = [styles.player, isMirrored && styles.mirrored];
  if (player === null || team === null) {
    return (
      <View aria-hidden style={style}>
        <Text color="textMuted">–</Text>
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      label={`${player.handle}, ${roleName}, ${team.name}`}
      onPress={() => openScreen('Player', { playerId: player.id })}
      style={style}
    >
      {!isCompact && <PlayerPortrait photoUrl={player.photoUrl} accentColor={team.accentColor} size={30} />}
      <Text
        variant="bodyStrong"
        align={isMirrored ? 'right' : 'left'}
        maxFontSizeMultiplier={maxFontScales.dense}
        style={styles.handle}
      >
        {player.handle}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  player: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mirrored: { flexDirection: 'row-reverse' },
  handle: { flexShrink: 1 },
});
