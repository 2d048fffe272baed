import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listTeamRevealKeys } from '@domain/reveals';
import type { CatchUpSeries } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { IconButton } from '@ui/shared/components/IconButton';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { getMatchTitle } from '@ui/shared/match/matchText';
import { SeriesScore } from '@ui/shared/match/SeriesScore';
import { useMatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { useReveal } from '@ui/shared/spoilers/useReveal';
import { useIsLeagueProtected } from '@ui/shared/spoilers/useSpoilers';
import { createStylesHook } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

// About two lines beside the logos and the buttons.
const MAX_NAMED_TITLE_LENGTH = 36;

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

export function CatchUpRow({ series }: { series: CatchUpSeries }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const { formatDayAndTime } = useTimeFormatter();
  const revealKeys = useReveal();
  const { match, title, description, reveal } = useMatchView(series.match);
  const stakes = describeStakes(t, series, useIsLeagueProtected(match.leagueId));
  const logoSize = isCompact ? 24 : 32;
  const teamsText = getMatchTitle(
    t,
    match,
    isCompact || title.length > MAX_NAMED_TITLE_LENGTH ? 'code' : 'name',
  );
  const hasTeam = match.teamA !== null || match.teamB !== null;
  // Hidden teams are revealed on their own, so that the user can still choose to watch.
  const revealButton = match.areTeamsHidden
    ? { subject: t('spoilers.teams'), onPress: () => revealKeys(listTeamRevealKeys(series.match)) }
    : { subject: title, onPress: reveal };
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
          <Text variant="bodyStrong">{hasTeam ? teamsText : formatDayAndTime(match.startTime)}</Text>
          <Text variant="small" color="textMuted">
            {joinDetails(match.league.code, stakes, match.isForfeit && t('common.phase.forfeit'))}
          </Text>
        </View>
        {!match.isScoreHidden && <SeriesScore match={match} variant="score" />}
      </Touchable>
      {match.isScoreHidden && (
        <IconButton
          icon="eye-outline"
          size={20}
          color="textMuted"
          label={t('common.spoilers.showLabel', { subject: revealButton.subject })}
          onPress={revealButton.onPress}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(() => ({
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
}));
