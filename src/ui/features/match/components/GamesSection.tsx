import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listSeriesGames, type SeriesGame } from '@domain/matchContext';
import type { Match } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { CardList } from '@ui/shared/components/Card';
import { Pulse } from '@ui/shared/components/Pulse';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';

/** Renders nothing before the first game and for a forfeit. */
export function GamesSection({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const games = listSeriesGames(match);
  if (games.length === 0) return null;
  return (
    <Section title={t('match.games')}>
      <CardList>
        {games.map(game => (
          <GameRow key={game.number} game={game} />
        ))}
      </CardList>
    </Section>
  );
}

function GameRow({ game: { number, winner, isInProgress } }: { game: SeriesGame }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const name = t('common.match.game', { number });
  const nameText = (
    <Text color="textMuted" style={styles.name}>
      {name}
    </Text>
  );

  if (winner === null) {
    return (
      <View accessible style={styles.row}>
        {nameText}
        {isInProgress && <Pulse style={styles.dot} />}
        <Text
          variant="bodyStrong"
          color={isInProgress ? 'live' : 'textMuted'}
          align="right"
          style={styles.result}
        >
          {t(isInProgress ? 'match.inProgress' : 'match.winnerUnknown')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      label={t('match.gameWinner', { game: name, team: winner.name })}
      onPress={() => openScreen('Team', { teamId: winner.id })}
      style={styles.row}
    >
      {nameText}
      <Text variant="bodyStrong" align="right" style={styles.result}>
        {winner.name}
      </Text>
      <LogoTile owner={winner} size={26} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 0 },
  result: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.live },
}));
