import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@ui/shared/components/Card';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { spacing } from '@ui/shared/theme/tokens';

type Props = { icon: IconName; text: string; children?: ReactNode };

export function NoticeCard({ icon, text, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={20} color="textMuted" />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
  text: { flex: 1 },
});
