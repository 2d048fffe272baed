import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../components/Text';
import { formatRecord } from '../match/standingText';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';

export const RECORD_ARTWORK_SIZE = 36;

type Props = { leading: ReactNode; title: string; subtitle: string; gameCount?: number; winCount?: number };

/** A champion or a side. With games, it has their wins and losses over a bar of the win rate. */
export function RecordRow({ leading, title, subtitle, gameCount = 0, winCount = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const record = gameCount > 0 && { wins: winCount, losses: gameCount - winCount };
  const label = [title, subtitle, record && t('statistics.spokenRecord', record)].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      {record && (
        <View style={styles.record}>
          <Text variant="smallStrong">{formatRecord(record)}</Text>
          <View style={[styles.track, isCompact && styles.compactTrack]}>
            <View style={[styles.wins, { width: `${(100 * winCount) / gameCount}%` }]} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  record: { alignItems: 'flex-end', gap: spacing.xs },
  track: { width: 84, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  compactTrack: { width: 52 },
  wins: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.win },
}));
