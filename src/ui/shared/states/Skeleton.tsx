import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { CardList } from '../components/Card';
import { Pulse } from '../components/Pulse';
import { MatchRowColumns } from '../match/MatchRowLayout';
import { MatchRowSideLayout, ROW_LOGO_SIZE } from '../match/MatchRowSide';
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

type RowShape = 'match' | 'news' | 'list' | 'table';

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
  if (shape === 'match') return <SkeletonMatchRow />;
  if (shape === 'table') {
    return (
      <View style={[styles.row, styles.tableRow]}>
        <SkeletonBlock width={12} height={12} />
        <SkeletonBlock width={26} height={26} />
        <View style={styles.lines}>
          <SkeletonBlock width="70%" height={12} />
        </View>
        <SkeletonBlock width={32} height={12} />
        <SkeletonBlock width={20} height={12} />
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

function SkeletonMatchRow(): ReactElement {
  const styles = useStyles();
  return (
    <MatchRowColumns
      renderTeam={(side, width) => (
        <MatchRowSideLayout
          side={side}
          width={width}
          logo={<SkeletonBlock width={ROW_LOGO_SIZE} height={ROW_LOGO_SIZE} />}
          renderLabel={({ align }) => (
            <View style={align === 'right' && styles.endAligned}>
              <SkeletonBlock width={44} height={12} />
            </View>
          )}
        />
      )}
    >
      <View style={styles.matchCentre}>
        <SkeletonBlock width={48} height={18} />
        <SkeletonBlock width={64} height={10} />
      </View>
    </MatchRowColumns>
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
  endAligned: { alignItems: 'flex-end' },
  tableRow: { minHeight: 46, paddingVertical: 0 },
  matchCentre: { alignItems: 'center', gap: spacing.xs + 2, paddingTop: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
}));
