import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@ui/shared/components/Text';
import { useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';

export function LinkProgress({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="textMuted">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
