import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxFontScales, spacing } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';

const CENTRE_WIDTH = 106;
const EDGE_INSET = spacing.sm;
const ACTION_CLEARANCE = 38;
const MIN_TEAM_WIDTH = 50;
const MAX_TEAM_WIDTH = 150;

/** The teams get the width that the centre, which grows with the text size, leaves beside the action. */
function useColumnWidths(rightInset: number): { centreWidth: number; teamWidth: number } {
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter - EDGE_INSET - rightInset;
  const centreWidth = Math.min(
    CENTRE_WIDTH * useFontScale(maxFontScales.dense),
    availableWidth - 2 * MIN_TEAM_WIDTH,
  );
  return { centreWidth, teamWidth: Math.min((availableWidth - centreWidth) / 2, MAX_TEAM_WIDTH) };
}

type Props = {
  renderTeam: (side: 'A' | 'B', width: number) => ReactElement;
  /** False centres the row, which then has no space for a `MatchRowAction`. */
  hasActionColumn?: boolean;
  /** The centre column's content. */
  children: ReactNode;
};

export function MatchRowColumns({ renderTeam, hasActionColumn = true, children }: Props): ReactElement {
  const rightInset = hasActionColumn ? ACTION_CLEARANCE : EDGE_INSET;
  const { centreWidth, teamWidth } = useColumnWidths(rightInset);
  return (
    <View style={[styles.row, { paddingRight: rightInset }]}>
      {renderTeam('A', teamWidth)}
      <View style={[styles.centre, { width: centreWidth }]}>{children}</View>
      {renderTeam('B', teamWidth)}
    </View>
  );
}

/** Overlays the end of the row, because a screen reader cannot reach nested controls. */
export function MatchRowAction({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.action}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: EDGE_INSET,
  },
  centre: { alignItems: 'center', paddingTop: 3 },
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
