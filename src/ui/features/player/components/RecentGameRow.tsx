import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecentGame } from '@domain/types';
import { ChampionTile } from '@ui/shared/artwork/ChampionTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { ResultBadge } from '@ui/shared/match/ResultBadge';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { describeKda, formatKda } from '@ui/shared/statistics/statisticsText';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

export const RecentGameRow = memo(function RecentGameRow({ game }: { game: RecentGame }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormatter();
  const openScreen = useOpenScreen();
  const { match, number, champion, isWin } = game;
  const opponent = match.teamAId === game.teamId ? match.teamB : match.teamA;
  const title = t('statistics.opponent', { team: opponent?.name ?? t('common.match.tbd') });
  const subtitle = joinDetails(formatDay(match.startTime), t('common.match.game', { number }));
  const result = t(isWin ? 'common.form.spokenWin' : 'common.form.spokenLoss');
  return (
    <Touchable
      role="link"
      label={[title, subtitle, result, champion?.name, describeKda(t, game)].filter(Boolean).join(', ')}
      onPress={() => openScreen('Game', { matchId: match.id, gameNumber: number })}
      style={styles.row}
    >
      <ResultBadge result={isWin ? 'win' : 'loss'} />
      <ChampionTile champion={champion} size={32} />
      <View style={styles.text}>
        <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.dense}>
          {formatKda(game)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
          {champion?.name}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  line: { alignItems: 'flex-end' },
});
