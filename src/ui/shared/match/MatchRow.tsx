import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Match } from '@domain/types';

import { Touchable } from '../components/Touchable';
import { ReminderBell } from '../follow/ReminderBell';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { RevealIconButton } from '../spoilers/RevealIconButton';
import { maxFontScales, spacing } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';
import { MatchRowCentre, type MatchRowDetail } from './MatchRowCentre';
import { MatchRowSide } from './MatchRowSide';
import { useMatchView } from './useMatchView';

const CENTRE_WIDTH = 108;
const LEFT_INSET = 6;
const ACTION_CLEARANCE = 34;
const MIN_TEAM_WIDTH = 50;
const MAX_TEAM_WIDTH = 150;

type Props = {
  match: Match;
  detail?: MatchRowDetail;
  /** Replaces the default, which opens Match detail. */
  onPress?: () => void;
};

/** The teams get the width that the centre, which grows with the text size, leaves beside the action. */
function useColumnWidths(): { centreWidth: number; teamWidth: number } {
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter - LEFT_INSET - ACTION_CLEARANCE;
  const centreWidth = Math.min(
    CENTRE_WIDTH * useFontScale(maxFontScales.dense),
    availableWidth - 2 * MIN_TEAM_WIDTH,
  );
  return { centreWidth, teamWidth: Math.min((availableWidth - centreWidth) / 2, MAX_TEAM_WIDTH) };
}

// React Compiler caches a mapped list as a whole, so without memo one changed match renders every row.
export const MatchRow = memo(function MatchRow({
  match: fullMatch,
  detail = 'none',
  onPress,
}: Props): ReactElement {
  const openScreen = useOpenScreen();
  const view = useMatchView(fullMatch);
  const { centreWidth, teamWidth } = useColumnWidths();
  const { match } = view;
  const hasBell = match.status === 'scheduled' || match.status === 'postponed';
  return (
    <View>
      <Touchable
        label={view.description}
        onPress={onPress ?? (() => openScreen('Match', { matchId: match.id }))}
        style={styles.row}
      >
        <MatchRowSide match={match} side="A" width={teamWidth} />
        <View style={[styles.centre, { width: centreWidth }]}>
          <MatchRowCentre view={view} detail={detail} />
        </View>
        <MatchRowSide match={match} side="B" width={teamWidth} />
      </Touchable>
      {match.isScoreHidden && (
        <View style={styles.action}>
          <RevealIconButton subject={view.title} onPress={view.reveal} />
        </View>
      )}
      {hasBell && (
        <View style={styles.action}>
          <ReminderBell match={fullMatch} label={view.title} />
        </View>
      )}
    </View>
  );
});

// The reveal button and the bell overlay the row, because a screen reader cannot reach nested controls.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: LEFT_INSET,
    paddingRight: ACTION_CLEARANCE,
  },
  centre: { alignItems: 'center', paddingTop: 3 },
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
