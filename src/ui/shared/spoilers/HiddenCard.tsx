import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { RevealButton } from './RevealButton';

type Props = { text: string; subject: string; onReveal: () => void };

/** Replaces a card that would reveal a result. */
export function HiddenCard({ text, subject, onReveal }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Text color="textMuted" style={styles.text}>
        {text}
      </Text>
      <RevealButton subject={subject} onPress={onReveal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
