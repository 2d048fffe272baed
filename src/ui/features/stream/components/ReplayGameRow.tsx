import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isGameUnplayed } from '@domain/replays';
import type { Match } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { useGameConcealment } from '@ui/shared/spoilers/useSpoilers';
import { createStylesHook } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsExtraCompact } from '@ui/shared/theme/useIsCompact';

type Props = {
  match: Match;
  gameNumber: number;
  isPlayable: boolean;
  isOpen: boolean;
  isWatched: boolean;
  onOpen: (gameNumber: number) => void;
};

/** A hidden winner can be shown once its game was opened, so that an accidental tap cannot reveal a later game. */
export const ReplayGameRow = memo(function ReplayGameRow({
  match,
  gameNumber,
  isPlayable,
  isOpen,
  isWatched,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsExtraCompact();
  const { isHidden, reveal } = useGameConcealment(match, gameNumber);
  const name = t('common.match.game', { number: gameNumber });
  const winnerId = match.games.find(game => game.number === gameNumber)?.winnerTeamId;
  const isUnplayed = (isOpen || !isHidden) && isGameUnplayed(match, gameNumber);
  const winner =
    !isHidden && !isUnplayed && [match.teamA, match.teamB].find(team => team && team.id === winnerId);
  const label = [
    winner ? t('match.gameWinner', { game: name, team: winner.name }) : name,
    isUnplayed && t('stream.replay.unplayed'),
    isWatched && t('stream.replay.watched'),
  ];

  function getIconName(): IconName {
    if (isUnplayed) return 'minus-circle-outline';
    if (isOpen) return 'equalizer';
    return isWatched ? 'check-circle-outline' : 'play-circle-outline';
  }

  return (
    <View style={[isStacked ? styles.stackedRow : styles.row, isOpen && styles.openRow]}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        aria-current={isOpen}
        onPress={() => onOpen(gameNumber)}
        style={[styles.main, !isStacked && styles.fill]}
      >
        {isPlayable && (
          <Icon name={getIconName()} size={22} color={isOpen && !isUnplayed ? 'primary' : 'textMuted'} />
        )}
        <View style={[styles.fill, !isStacked && styles.line]}>
          <Text
            variant="bodyStrong"
            color={isUnplayed ? 'textMuted' : 'text'}
            style={!isStacked && styles.fill}
          >
            {name}
          </Text>
          {winner && (
            <View style={styles.winner}>
              <LogoTile owner={winner} size={24} />
              <Text variant="smallStrong">{t('games.teamWin', { team: winner.code })}</Text>
            </View>
          )}
          {isUnplayed && (
            <Text variant="small" color="textMuted">
              {t('stream.replay.unplayed')}
            </Text>
          )}
        </View>
      </Touchable>
      {isHidden && !isUnplayed && (isOpen || isWatched) && (
        <RevealButton
          text={t('stream.replay.showWinner')}
          subject={t('stream.replay.winnerOfGame', { number: gameNumber })}
          onPress={reveal}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  stackedRow: { paddingRight: spacing.md },
  openRow: { backgroundColor: colors.primarySoft },
  main: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  winner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
