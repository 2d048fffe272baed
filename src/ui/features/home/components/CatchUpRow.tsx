import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatchUpSeries } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { getMatchTitle, getTeamText } from '@ui/shared/match/matchText';
import { SeriesScore } from '@ui/shared/match/SeriesScore';
import { useMatchView, type MatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { useIsLeagueProtected } from '@ui/shared/spoilers/useSpoilers';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { CatchUpActions } from './CatchUpActions';

// About one line beside the logos and the buttons.
const MAX_LINE_LENGTH = 22;

/** The names on one line or on a line each, so that neither wraps, or else the codes. */
function formatTeams(t: TFunction, { match, title }: MatchView): string {
  if (title.length <= MAX_LINE_LENGTH) return title;
  const nameA = getTeamText(t, match, match.teamA, 'name');
  const nameB = getTeamText(t, match, match.teamB, 'name');
  const lines = [`${nameA} ${t('common.match.vs')}`, nameB];
  return lines.every(line => line.length <= MAX_LINE_LENGTH)
    ? lines.join('\n')
    : getMatchTitle(t, match, 'code');
}

/** Ranks follow from every earlier result of the table, so a protected league gets the round instead. */
function describeStakes(t: TFunction, series: CatchUpSeries, isProtected: boolean): string {
  const { match, rankA, rankB, isElimination } = series;
  if (isElimination) return t('home.catchUp.elimination');
  if (isProtected || rankA === null || rankB === null)
    return translateStageName(t, match.round ?? match.stage);
  return t('home.catchUp.ranks', {
    rankA: t('common.rank', { count: rankA, ordinal: true }),
    rankB: t('common.rank', { count: rankB, ordinal: true }),
  });
}

export const CatchUpRow = memo(function CatchUpRow({ series }: { series: CatchUpSeries }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const { formatDayAndTime } = useTimeFormatter();
  const view = useMatchView(series.match);
  const { match, description } = view;
  const stakes = describeStakes(t, series, useIsLeagueProtected(match.leagueId));
  const logoSize = isCompact ? 24 : 32;
  const teamsText = isCompact ? getMatchTitle(t, match, 'code') : formatTeams(t, view);
  const hasTeam = match.teamA !== null || match.teamB !== null;
  return (
    <View style={styles.row}>
      <Touchable
        label={`${description}, ${stakes}`}
        onPress={() => openScreen('Match', { matchId: match.id })}
        style={styles.summary}
      >
        <View style={[styles.logos, !isCompact && styles.sideBySide]}>
          <LogoTile owner={match.teamA} size={logoSize} isHidden={match.areTeamsHidden} />
          <LogoTile owner={match.teamB} size={logoSize} isHidden={match.areTeamsHidden} />
        </View>
        <View style={styles.text}>
          <Text variant="smallStrong">{hasTeam ? teamsText : formatDayAndTime(match.startTime)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(match.league.code, stakes, match.isForfeit && t('common.phase.forfeit'))}
          </Text>
        </View>
        {!match.isScoreHidden && <SeriesScore match={match} variant="score" />}
      </Touchable>
      {match.isScoreHidden && <CatchUpActions match={series.match} view={view} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  summary: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  logos: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  text: { flex: 1 },
});
