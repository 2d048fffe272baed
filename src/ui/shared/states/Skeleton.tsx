import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { CardList } from '../components/Card';
import { Pulse } from '../components/Pulse';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** Lays placeholder blocks out like a screen's content. A screen reader hears only "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Pulse style={styles.content}>{children}</Pulse>
    </View>
  );
}

type BlockProps = { width?: DimensionValue; height: number; radius?: number };

export function SkeletonBlock({ width = '100%', height, radius = spacing.sm }: BlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

type RowShape = 'match' | 'news' | 'list';

export function SkeletonRows({ shape, count }: { shape: RowShape; count: number }): ReactElement {
  return (
    <CardList>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonRow key={index} shape={shape} />
      ))}
    </CardList>
  );
}

function SkeletonRow({ shape }: { shape: RowShape }): ReactElement {
  const styles = useStyles();
  if (shape === 'match') {
    return (
      <View style={styles.row}>
        <SkeletonBlock width={36} height={14} />
        <SkeletonBlock width={32} height={32} />
        <View style={styles.matchCentre}>
          <SkeletonBlock width={48} height={18} />
          <SkeletonBlock width={64} height={10} />
        </View>
        <SkeletonBlock width={32} height={32} />
        <SkeletonBlock width={36} height={14} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {shape === 'list' && <SkeletonBlock width={40} height={40} radius={spacing.md} />}
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="40%" height={10} />
      </View>
      {shape === 'news' && <SkeletonBlock width={88} height={66} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  skeleton: { flex: 1, overflow: 'hidden' },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  block: { backgroundColor: colors.border },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  matchCentre: { alignItems: 'center', gap: spacing.xs + 2, paddingHorizontal: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
}));
