import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match, Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useMatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

/** It appears only inside a revealed table, so it names the teams. It never shows a score. */
export function SwissPairing({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatDay, formatTime, formatDayAndTime } = useTimeFormatter();
  const { phase } = useMatchView(match);
  const title = t('common.match.versus', { teamA: match.teamA?.name, teamB: match.teamB?.name });
  const phaseText = t(`common.phase.${phase}`);
  const isScheduled = phase === 'scheduled';
  return (
    <Touchable
      label={`${title}, ${isScheduled ? formatDayAndTime(match.startTime) : phaseText}`}
      onPress={() => openScreen('Match', { matchId: match.id })}
      style={styles.row}
    >
      <PairedTeam team={match.teamA} isMirrored />
      <View style={styles.centre}>
        {isScheduled && <Text variant="score">{formatTime(match.startTime)}</Text>}
        <Text
          variant="caption"
          color={phase === 'live' ? 'live' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={maxFontScales.dense}
        >
          {isScheduled ? formatDay(match.startTime) : phaseText}
        </Text>
      </View>
      <PairedTeam team={match.teamB} />
    </Touchable>
  );
}

function PairedTeam({ team, isMirrored }: { team: Team | null; isMirrored?: boolean }): ReactElement {
  return (
    <View style={[styles.team, isMirrored && styles.mirrored]}>
      <LogoTile owner={team} size={28} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.dense}>
        {team?.code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  centre: { width: 96, alignItems: 'center' },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mirrored: { flexDirection: 'row-reverse' },
});
