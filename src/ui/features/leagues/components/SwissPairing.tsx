import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTeamLabel } from '@domain/teamLabel';
import type { Match, Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { formatStartTime } from '@ui/shared/match/matchText';
import { useMatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { maxFontScales, spacing, textStyles } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

const CENTRE_WIDTH = 88;
const LOGO_SIZE = 28;

/** It appears only inside a revealed table, so it names the teams. It never shows a score. */
export function SwissPairing({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const formatter = useTimeFormatter();
  const { phase } = useMatchView(match);
  const title = t('common.match.versus', { teamA: match.teamA?.name, teamB: match.teamB?.name });
  const phaseText = t(`common.phase.${phase}`);
  const isScheduled = phase === 'scheduled';
  return (
    <Touchable
      label={`${title}, ${isScheduled ? formatter.formatDayAndTime(match.startTime) : phaseText}`}
      onPress={() => openScreen('Match', { matchId: match.id })}
      style={styles.row}
    >
      <PairedTeam team={match.teamA} isMirrored />
      <View style={styles.centre}>
        {match.status === 'scheduled' && (
          <Text variant="score">{formatStartTime(formatter, match, phase)}</Text>
        )}
        <Text
          variant="caption"
          color={phase === 'live' ? 'live' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={maxFontScales.dense}
        >
          {isScheduled ? formatter.formatDay(match.startTime) : phaseText}
        </Text>
      </View>
      <PairedTeam team={match.teamB} />
    </Touchable>
  );
}

function PairedTeam({ team, isMirrored }: { team: Team | null; isMirrored?: boolean }): ReactElement {
  const nameWidth =
    (useWindowDimensions().width - CENTRE_WIDTH) / 2 - spacing.gutter - LOGO_SIZE - 2 * spacing.sm;
  const fontSize = textStyles.caption.fontSize * useFontScale(maxFontScales.dense);
  return (
    <View style={[styles.team, isMirrored && styles.mirrored]}>
      <LogoTile owner={team} size={LOGO_SIZE} />
      <Text
        variant="caption"
        align={isMirrored ? 'right' : 'left'}
        maxFontSizeMultiplier={maxFontScales.dense}
        style={styles.name}
      >
        {team && getTeamLabel(team, nameWidth / fontSize)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  centre: { width: CENTRE_WIDTH, alignItems: 'center' },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  mirrored: { flexDirection: 'row-reverse' },
});
