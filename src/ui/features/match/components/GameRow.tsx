import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SeriesGame } from '@domain/matchContext';
import type { GameSummary, Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon } from '@ui/shared/components/Icon';
import { Pulse } from '@ui/shared/components/Pulse';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { ChampionStrip } from '@ui/shared/statistics/ChampionStrip';
import { formatGameLength, joinChampionNames } from '@ui/shared/statistics/statisticsText';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, radii, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

type Props = SeriesGame & {
  matchId: string;
  teamA: Team | null;
  teamB: Team | null;
  /** Partial, because a game that a live event adds has only its number and winner. */
  summary: Partial<GameSummary> | undefined;
};

type Draft = Record<'teamA' | 'teamB', NonNullable<GameSummary['teamA']>>;

/** A decided game opens Game detail when it has statistics, and otherwise its winner. */
export const GameRow = memo(function GameRow(props: Props): ReactElement {
  const { matchId, number, winner, isInProgress, summary } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const name = t('common.match.game', { number });
  const length = summary?.lengthSeconds && !isInProgress ? formatGameLength(summary.lengthSeconds) : null;
  const heading = (
    <View style={styles.heading}>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="small" color="textMuted">
        {length}
      </Text>
    </View>
  );

  if (winner === null) {
    return (
      <View accessible style={[styles.row, styles.line]}>
        {heading}
        {isInProgress && <Pulse style={styles.dot} />}
        <Text
          variant="smallStrong"
          color={isInProgress ? 'live' : 'textMuted'}
          align="right"
          style={styles.result}
        >
          {t(isInProgress ? 'match.inProgress' : 'match.winnerUnknown')}
        </Text>
      </View>
    );
  }

  const draft = summary?.teamA && summary.teamB ? { teamA: summary.teamA, teamB: summary.teamB } : null;
  const kills = draft && formatKills(draft);
  const picks = (['teamA', 'teamB'] as const).map(
    side =>
      draft?.[side].picks.length &&
      t('games.spokenPicks', { team: props[side]?.name, champions: joinChampionNames(draft[side].picks) }),
  );
  const label = [
    t('match.gameWinner', { game: name, team: winner.name }),
    length,
    kills && `${kills} ${t('games.killCount')}`,
    ...picks,
  ];
  return (
    <Touchable
      role="link"
      label={label.filter(Boolean).join(', ')}
      onPress={() =>
        draft
          ? openScreen('Game', { matchId, gameNumber: number })
          : openScreen('Team', { teamId: winner.id })
      }
      style={styles.row}
    >
      <View style={styles.line}>
        {heading}
        <LogoTile owner={winner} size={22} />
        <Text variant="smallStrong" align="right" style={styles.result}>
          {t('games.teamWin', { team: winner.code })}
        </Text>
        {draft && <Icon name="chevron-right" size={20} color="textMuted" />}
      </View>
      {draft && <DraftLine draft={draft} />}
    </Touchable>
  );
});

function formatKills({ teamA, teamB }: Draft): string | null {
  return teamA.kills === null || teamB.kills === null ? null : `${teamA.kills} – ${teamB.kills}`;
}

function DraftLine({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const kills = formatKills(draft);
  const killsText = kills && (
    <View style={[styles.kills, isCompact && styles.compactKills]}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.dense}>
        {kills}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScales.dense}>
        {t('games.killCount')}
      </Text>
    </View>
  );
  return (
    <>
      <View style={styles.draft}>
        <View style={styles.picks}>
          <ChampionStrip champions={draft.teamA.picks} />
        </View>
        {!isCompact && killsText}
        <View style={[styles.picks, styles.mirrored]}>
          <ChampionStrip champions={draft.teamB.picks} />
        </View>
      </View>
      {isCompact && killsText}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { minHeight: 48, justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  result: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.live },
  draft: { flexDirection: 'row', alignItems: 'center' },
  picks: { flex: 1 },
  mirrored: { alignItems: 'flex-end' },
  kills: { alignItems: 'center' },
  compactKills: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.xs },
}));
