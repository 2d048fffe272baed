import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLosingSide } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';

import { LogoTile } from '../artwork/LogoTile';
import { useIsCompact } from '../theme/useIsCompact';
import { TeamLabel } from './TeamLabel';

export const ROW_LOGO_SIZE = 28;
const LOGO_GAP = 6;

type Props = { match: ShownMatch; side: 'A' | 'B'; width: number };

export function MatchRowSide({ match, side, width }: Props): ReactElement {
  const team = side === 'A' ? match.teamA : match.teamB;
  const isMuted = getLosingSide(match) === side;
  return (
    <MatchRowSideLayout
      side={side}
      width={width}
      logo={<LogoTile owner={team} size={ROW_LOGO_SIZE} isHidden={match.areTeamsHidden} />}
      renderLabel={box => (
        <TeamLabel match={match} team={team} variant="caption" isMuted={isMuted} {...box} />
      )}
    />
  );
}

type LabelBox = { width: number; maxLineCount: number; align: 'left' | 'center' | 'right' };
type LayoutProps = Omit<Props, 'match'> & {
  logo: ReactElement;
  renderLabel: (box: LabelBox) => ReactElement;
};

/** A team's name beside its logo, or under it on a narrow phone. */
export function MatchRowSideLayout({ side, width, logo, renderLabel }: LayoutProps): ReactElement {
  const isCompact = useIsCompact();
  if (isCompact) {
    return (
      <View style={[styles.stacked, { width }]}>
        {logo}
        {renderLabel({ width, maxLineCount: 2, align: 'center' })}
      </View>
    );
  }
  return (
    <View style={[styles.inline, side === 'A' && styles.mirrored, { width }]}>
      {logo}
      <View style={styles.label}>
        {renderLabel({
          width: width - ROW_LOGO_SIZE - LOGO_GAP,
          maxLineCount: 3,
          align: side === 'A' ? 'right' : 'left',
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: LOGO_GAP },
  mirrored: { flexDirection: 'row-reverse' },
  label: { flex: 1 },
});
