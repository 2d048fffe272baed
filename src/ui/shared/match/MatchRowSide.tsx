import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLosingSide } from '@domain/matchPhase';
import type { ShownMatch } from '@domain/spoilers';

import { LogoTile } from '../artwork/LogoTile';
import { useIsCompact } from '../theme/useIsCompact';
import { TeamLabel } from './TeamLabel';

const LOGO_SIZE = 28;
const LOGO_GAP = 6;

type Props = { match: ShownMatch; side: 'A' | 'B'; width: number };

/** A team of a match row: its name beside its logo, or under it on a narrow phone. */
export function MatchRowSide({ match, side, width }: Props): ReactElement {
  const isCompact = useIsCompact();
  const team = side === 'A' ? match.teamA : match.teamB;
  const logo = <LogoTile owner={team} size={LOGO_SIZE} isHidden={match.areTeamsHidden} />;
  const labelProps = { match, team, variant: 'caption', isMuted: getLosingSide(match) === side } as const;

  if (isCompact) {
    return (
      <View style={[styles.stacked, { width }]}>
        {logo}
        <TeamLabel {...labelProps} width={width} />
      </View>
    );
  }
  return (
    <View style={[styles.inline, side === 'A' && styles.mirrored, { width }]}>
      {logo}
      <View style={styles.label}>
        <TeamLabel
          {...labelProps}
          width={width - LOGO_SIZE - LOGO_GAP}
          maxLineCount={3}
          align={side === 'A' ? 'right' : 'left'}
        />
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
