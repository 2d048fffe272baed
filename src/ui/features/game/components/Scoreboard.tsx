import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pairRosters } from '@domain/matchContext';
import type { Game, GamePlayer, Team } from '@domain/types';
import { ChampionTile } from '@ui/shared/artwork/ChampionTile';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { describeKda, formatKda } from '@ui/shared/statistics/statisticsText';
import { createStylesHook } from '@ui/shared/theme/theme';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

type Props = { game: Game; teamA: Team; teamB: Team };

/** Each player beside the opponent of the same role. It renders nothing without players. */
export function Scoreboard({ game, teamA, teamB }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const pairs = pairRosters(game.teamA.players, game.teamB.players);
  if (pairs.length === 0) return null;
  return (
    <Section title={t('games.players')} caption={t('games.kdaLegend')}>
      <CardList>
        {pairs.map(({ playerA, playerB }) => (
          <View key={`${playerA?.player.id}:${playerB?.player.id}`} style={styles.row}>
            <View style={styles.half}>{playerA && <PlayerLine line={playerA} team={teamA} />}</View>
            <View style={styles.divider} />
            <View style={styles.half}>
              {playerB && <PlayerLine line={playerB} team={teamB} isMirrored />}
            </View>
          </View>
        ))}
      </CardList>
    </Section>
  );
}

const TEXT_STYLES = {
  handle: { variant: 'smallStrong' },
  kda: { variant: 'smallStrong' },
  // The tile shows the champion too, so a long name shrinks rather than moving the creep score.
  champion: {
    variant: 'caption',
    color: 'textMuted',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    style: { flex: 1 },
  },
  creepScore: { variant: 'caption', color: 'textMuted' },
} as const;

type TextRow = (keyof typeof TEXT_STYLES)[];

const REGULAR_ROWS: TextRow[] = [
  ['handle', 'kda'],
  ['champion', 'creepScore'],
];
const COMPACT_ROWS: TextRow[] = [['handle'], ['champion'], ['kda', 'creepScore']];

type LineProps = { line: GamePlayer; team: Team; isMirrored?: boolean };

const PlayerLine = memo(function PlayerLine({ line, team, isMirrored = false }: LineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const { player, champion } = line;
  const creepScore = line.creepScore === null ? null : t('games.creepScore', { value: line.creepScore });
  const values = { handle: player.handle, champion: champion?.name, kda: formatKda(line), creepScore };
  const textRows = isCompact ? COMPACT_ROWS : REGULAR_ROWS;
  const direction = isMirrored ? styles.mirrored : styles.unmirrored;
  return (
    <Touchable
      role="link"
      label={[player.handle, team.name, champion?.name, describeKda(t, line), creepScore]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openScreen('Player', { playerId: player.id })}
      style={[styles.line, direction]}
    >
      <ChampionTile champion={champion} size={isCompact ? 28 : 34} />
      <View style={styles.text}>
        {textRows.map((texts, index) => (
          <View key={index} style={[styles.textRow, direction]}>
            {texts.map(key => (
              <Text
                key={key}
                {...TEXT_STYLES[key]}
                align={isMirrored ? 'right' : 'left'}
                maxFontSizeMultiplier={maxFontScales.dense}
              >
                {values[key]}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.xs + 2, paddingHorizontal: spacing.sm },
  half: { flex: 1 },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.border },
  line: {
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.sm,
  },
  unmirrored: { flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  text: { flex: 1 },
  // A number moves under a long handle, which would otherwise break within the word.
  textRow: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: 2 },
}));
