import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoundName } from '@domain/matchGroups';
import type { Match } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { describeStage } from '@ui/shared/match/matchText';
import { useMatchView } from '@ui/shared/match/useMatchView';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

const LOGO_SIZE = 22;

/** The live or next match on a league's card. */
export function FeaturedMatchRow({ match: fullMatch }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const openScreen = useOpenScreen();
  const { match, phase, title, description } = useMatchView(fullMatch);
  const hasTeam = match.teamA !== null || match.teamB !== null;

  function getTimeText(): string {
    if (phase === 'scheduled') return formatDayAndTime(match.startTime);
    return phase === 'live' ? t('leagues.now') : t(`common.phase.${phase}`);
  }

  return (
    <Touchable
      label={description}
      onPress={() => openScreen('Match', { matchId: match.id })}
      style={styles.row}
    >
      <Text variant="small" color="textMuted">
        {getTimeText()}
      </Text>
      <View style={styles.teams}>
        <LogoTile owner={match.teamA} size={LOGO_SIZE} isHidden={match.areTeamsHidden} />
        <LogoTile owner={match.teamB} size={LOGO_SIZE} isHidden={match.areTeamsHidden} />
        <Text variant="smallStrong" style={styles.title}>
          {hasTeam ? title : describeStage(t, match.stage, getRoundName(match))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  teams: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
