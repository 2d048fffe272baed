import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsTextLarge } from '@ui/shared/theme/useIsTextLarge';

type Props = { icon: IconName; text: string; children?: ReactNode };

export function NoticeCard({ icon, text, children }: Props): ReactElement {
  const isStacked = useIsTextLarge();
  return (
    <Card style={[styles.card, isStacked ? styles.column : styles.row]}>
      <Icon name={icon} size={20} color="textMuted" />
      <Text variant="small" style={!isStacked && styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
