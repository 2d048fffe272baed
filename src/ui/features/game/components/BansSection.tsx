import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Champion, Game, Team } from '@domain/types';
import { Card } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { ChampionStrip } from '@ui/shared/statistics/ChampionStrip';
import { joinChampionNames } from '@ui/shared/statistics/statisticsText';
import { spacing } from '@ui/shared/theme/tokens';

type Props = { game: Game; teamA: Team; teamB: Team };

/** Renders nothing when the feed gives no bans. */
export function BansSection({ game, teamA, teamB }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (game.teamA.bans.length + game.teamB.bans.length === 0) return null;
  return (
    <Section title={t('games.bans')}>
      <Card style={styles.card}>
        <TeamBans team={teamA} bans={game.teamA.bans} align="left" />
        <TeamBans team={teamB} bans={game.teamB.bans} align="right" />
      </Card>
    </Section>
  );
}

type TeamProps = { team: Team; bans: Champion[]; align: 'left' | 'right' };

function TeamBans({ team, bans, align }: TeamProps): ReactElement {
  const { t } = useTranslation();
  const champions = joinChampionNames(bans);
  if (bans.length === 0) return <View style={styles.team} />;
  return (
    <View
      accessible
      role="group"
      aria-label={t('games.spokenBans', { team: team.name, champions })}
      style={[styles.team, align === 'right' && styles.right]}
    >
      <ChampionStrip champions={bans} />
      <Text variant="caption" color="textMuted" align={align}>
        {champions}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, padding: spacing.md },
  team: { flex: 1, gap: spacing.sm },
  right: { alignItems: 'flex-end' },
});
