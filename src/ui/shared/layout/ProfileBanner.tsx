import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { SkeletonBlock } from '../states/Skeleton';
import { spacing } from '../theme/tokens';

type Props = { artwork: ReactNode; title: string; children: ReactNode };

/** The artwork and name that open a league, team or player screen, with `children` under the name. */
export function ProfileBanner({ artwork, title, children }: Props): ReactElement {
  return (
    <View style={styles.banner}>
      {artwork}
      <View style={styles.text}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function ProfileBannerSkeleton({ size, radius }: { size: number; radius: number }): ReactElement {
  return (
    <View style={styles.banner}>
      <SkeletonBlock width={size} height={size} radius={radius} />
      <View style={[styles.text, styles.placeholderLines]}>
        <SkeletonBlock width="60%" height={26} />
        <SkeletonBlock width="40%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md + 2 },
  text: { flex: 1, gap: 2 },
  placeholderLines: { gap: spacing.sm },
});
