import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { spacing } from '@ui/shared/theme/tokens';

/** A titled paragraph in a card. */
export function TopicRow({
  icon,
  title,
  body,
}: {
  icon: IconName;
  title: string;
  body: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.text}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
