import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Leader, SplitStatistics } from '@domain/types';
import { PlayerPortrait } from '@ui/shared/artwork/PlayerPortrait';
import { CardList } from '@ui/shared/components/Card';
import { Footnote } from '@ui/shared/components/Footnote';
import { Section } from '@ui/shared/components/Section';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { formatTenths, formatPercent } from '@ui/shared/statistics/statisticsText';
import { spacing } from '@ui/shared/theme/tokens';

const METRICS = ['kda', 'killsPerGame', 'creepScorePerMinute', 'killParticipation'] as const;
type Metric = (typeof METRICS)[number];

/** Offers the metrics that have leaders, and renders nothing without one. */
export function LeadersSection({ statistics }: { statistics: SplitStatistics }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedMetric, selectMetric] = useState<Metric>();
  const metrics = METRICS.filter(option => statistics.leaders[option].length > 0);
  const metric = metrics.find(option => option === selectedMetric) ?? metrics[0];
  if (metric === undefined) return null;

  const formatValue = metric === 'killParticipation' ? formatPercent : formatTenths;
  return (
    <Section title={t('statistics.leaders')}>
      <CardList>
        <View style={styles.picker}>
          <SegmentedControl
            label={t('statistics.leaders')}
            options={metrics.map(value => ({ value, label: t(`statistics.figures.${value}`) }))}
            value={metric}
            onChange={selectMetric}
          />
        </View>
        {statistics.leaders[metric].map(leader => (
          <LeaderRow
            key={leader.player.id}
            leader={leader}
            metric={metric}
            value={formatValue(language, leader.value)}
          />
        ))}
      </CardList>
      <Footnote
        icon="information-outline"
        text={t('statistics.minimumGames', { count: statistics.minimumGameCount })}
      />
    </Section>
  );
}

type RowProps = { leader: Leader; metric: Metric; value: string };

const LeaderRow = memo(function LeaderRow({ leader, metric, value }: RowProps): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { player, team, gameCount } = leader;
  const subtitle = joinDetails(team.name, t('statistics.gameCount', { count: gameCount }));
  return (
    <Touchable
      role="link"
      label={`${player.handle}, ${subtitle}, ${t(`statistics.figures.${metric}`)} ${value}`}
      onPress={() => openScreen('Player', { playerId: player.id })}
      style={styles.row}
    >
      <PlayerPortrait photoUrl={player.photoUrl} accentColor={team.accentColor} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{player.handle}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Text variant="score">{value}</Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  picker: { padding: spacing.sm },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
