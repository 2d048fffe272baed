import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii, spacing } from '@ui/shared/theme/tokens';

export function MatchSkeleton(): ReactElement {
  const team = (
    <View style={styles.column}>
      <SkeletonBlock width={76} height={76} radius={spacing.xl} />
      <SkeletonBlock width={88} height={16} />
    </View>
  );
  return (
    <>
      <View style={styles.column}>
        <SkeletonBlock width={200} height={18} />
      </View>
      <View style={styles.teams}>
        {team}
        <SkeletonBlock width={72} height={44} />
        {team}
      </View>
      <SkeletonBlock width={120} height={22} />
      <SkeletonBlock height={104} radius={radii.card} />
      <SkeletonRows shape="list" count={4} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.md },
  teams: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    marginBottom: spacing.xxxl,
  },
});
