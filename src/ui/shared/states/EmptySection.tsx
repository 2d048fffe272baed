import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Icon, type IconName } from '../components/Icon';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';

type Props = { title: string; icon: IconName; message: string };

/** A section that has nothing to list, on a screen whose other sections may have. */
export function EmptySection({ title, icon, message }: Props): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        <Icon name={icon} size={22} color="textMuted" />
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  message: { flex: 1 },
});
