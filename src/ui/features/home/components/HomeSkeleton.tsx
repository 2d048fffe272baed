import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii, spacing } from '@ui/shared/theme/tokens';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width={90} height={22} />
      <View style={styles.strip}>
        <SkeletonBlock width="86%" height={140} radius={radii.card} />
        <SkeletonBlock width="86%" height={140} radius={radii.card} />
      </View>
      <SkeletonBlock width={160} height={22} />
      <SkeletonRows shape="match" count={5} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
});
