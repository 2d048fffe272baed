import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Game, GameTeam, Team } from '@domain/types';
import { Card } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { formatTenths, formatGameLength } from '@ui/shared/statistics/statisticsText';
import { useTheme } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing } from '@ui/shared/theme/tokens';

import { TeamHeading } from './TeamHeading';

const OBJECTIVE_ICONS = {
  towers: 'chess-rook',
  dragons: 'fire',
  barons: 'snake',
  inhibitors: 'diamond-stone',
} satisfies Record<string, IconName>;

type Objective = keyof typeof OBJECTIVE_ICONS;
type Total = Objective | 'kills' | 'gold';
type Comparison<Key> = {
  key: Key;
  name: string;
  label: string;
  countA: number;
  countB: number;
  valueA: string;
  valueB: string;
};
type Props = { game: Game; teamA: Team; teamB: Team };

/** The teams' sides, totals and objectives. A total that either team lacks is left out. */
export function TotalsCard({ game, teamA, teamB }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();

  function formatTotal(key: Total, count: number): string {
    return key === 'gold'
      ? t('games.thousands', { value: formatTenths(language, count / 1000) })
      : String(count);
  }

  function listComparisons<Key extends Total>(keys: Key[]): Comparison<Key>[] {
    return keys.flatMap(key => {
      const countA: number | null = game.teamA[key];
      const countB: number | null = game.teamB[key];
      if (countA === null || countB === null) return [];
      const valueA = formatTotal(key, countA);
      const valueB = formatTotal(key, countB);
      const name = t(`games.totals.${key as Total}`);
      const label = t('games.spokenComparison', {
        name,
        teamA: teamA.name,
        valueA,
        teamB: teamB.name,
        valueB,
      });
      return [{ key, name, label, countA, countB, valueA, valueB }];
    });
  }

  function getBarStyle({ side }: GameTeam, count: number): StyleProp<ViewStyle> {
    return [
      styles.bar,
      { flexGrow: count, backgroundColor: colors[side ? (`${side}Side` as const) : 'track'] },
    ];
  }

  const objectives = listComparisons(['towers', 'dragons', 'barons', 'inhibitors']);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TeamHeading team={teamA} side={game.teamA.side} isWinner={game.winnerTeamId === teamA.id} />
        {game.lengthSeconds !== null && <Text variant="score">{formatGameLength(game.lengthSeconds)}</Text>}
        <TeamHeading
          team={teamB}
          side={game.teamB.side}
          isWinner={game.winnerTeamId === teamB.id}
          isMirrored
        />
      </View>
      {listComparisons(['kills', 'gold']).map(({ key, name, label, countA, countB, valueA, valueB }) => (
        <View key={key} accessible role="group" aria-label={label} style={styles.total}>
          <View style={styles.row}>
            <Text variant="smallStrong" style={styles.value}>
              {valueA}
            </Text>
            <Text variant="caption" color="textMuted">
              {name}
            </Text>
            <Text variant="smallStrong" align="right" style={styles.value}>
              {valueB}
            </Text>
          </View>
          <View style={styles.row}>
            <View style={getBarStyle(game.teamA, countA)} />
            <View style={getBarStyle(game.teamB, countB)} />
          </View>
        </View>
      ))}
      {objectives.length > 0 && (
        <View style={styles.objectives}>
          {objectives.map(({ key, name, label, valueA, valueB }) => (
            <View key={key} accessible role="group" aria-label={label} style={styles.objective}>
              <Icon name={OBJECTIVE_ICONS[key]} size={22} color="textMuted" />
              <Text variant="smallStrong">{`${valueA} – ${valueB}`}</Text>
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  total: { gap: spacing.xs },
  value: { flex: 1 },
  bar: { minWidth: 5, height: 5, borderRadius: radii.pill },
  objectives: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  objective: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: 2 },
});
