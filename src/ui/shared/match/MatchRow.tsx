import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLosingSide } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';
import type { Match } from '@domain/types';

import { LogoTile } from '../artwork/LogoTile';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { ReminderBell } from '../follow/ReminderBell';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { RevealButton } from '../spoilers/RevealButton';
import { maxFontScales, spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';
import { MatchRowCentre, type MatchRowDetail } from './MatchRowCentre';
import { getTeamText } from './matchText';
import { useMatchView } from './useMatchView';

type Props = {
  match: Match;
  detail?: MatchRowDetail;
  /** Replaces the default, which opens Match detail. */
  onPress?: () => void;
};

// React Compiler caches a mapped list as a whole, so without memo one changed match renders every row.
export const MatchRow = memo(function MatchRow({
  match: fullMatch,
  detail = 'none',
  onPress,
}: Props): ReactElement {
  const openScreen = useOpenScreen();
  const view = useMatchView(fullMatch);
  const isCompact = useIsCompact();
  const { match } = view;
  const hasBell = match.status === 'scheduled' || match.status === 'postponed';
  return (
    <View>
      <Touchable
        label={view.description}
        onPress={onPress ?? (() => openScreen('Match', { matchId: match.id }))}
        style={styles.row}
      >
        <MatchRowSide match={match} side="A" />
        <View style={isCompact ? styles.flexibleCentre : styles.centre}>
          <MatchRowCentre view={view} detail={detail} />
        </View>
        <MatchRowSide match={match} side="B" />
      </Touchable>
      {match.isScoreHidden && (
        <View style={styles.reveal}>
          <RevealButton subject={view.title} onPress={view.reveal} />
        </View>
      )}
      {hasBell && (
        <View style={styles.bell}>
          <ReminderBell match={fullMatch} label={view.title} />
        </View>
      )}
    </View>
  );
});

function MatchRowSide({ match, side }: { match: ShownMatch; side: 'A' | 'B' }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const team = side === 'A' ? match.teamA : match.teamB;
  const code = getTeamText(t, match, team, 'code');
  const isMuted = team === null || getLosingSide(match) === side;
  return (
    <View style={[isCompact ? styles.fixedSide : styles.side, side === 'A' && styles.mirrored]}>
      <View style={isCompact ? styles.stackedTeam : [styles.team, side === 'A' && styles.mirrored]}>
        <LogoTile owner={team} size={32} isHidden={match.areTeamsHidden} />
        <Text
          variant={isCompact || code.length > 4 ? 'caption' : 'bodyStrong'}
          color={isMuted ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={maxFontScales.dense}
        >
          {code}
        </Text>
      </View>
    </View>
  );
}

// The reveal button and the bell overlay the row, because a screen reader cannot reach nested controls.
const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  centre: { width: 116, alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row' },
  // A compact side fits a stacked team and the bell, which leaves the remaining width to large text.
  fixedSide: { width: 84, flexDirection: 'row' },
  flexibleCentre: { flex: 1, alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 1 },
  stackedTeam: { minWidth: 44, alignItems: 'center', gap: 2 },
  reveal: { position: 'absolute', top: 0, alignSelf: 'center' },
  bell: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
