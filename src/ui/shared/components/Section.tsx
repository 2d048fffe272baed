import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../theme/tokens';
import { useIsExtraCompact } from '../theme/useIsCompact';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** `overline` suits settings and search results. */
  variant?: 'title' | 'overline';
  action?: { label: string; onPress: () => void };
  /** Muted text opposite the title. */
  caption?: string | null;
  /** A control opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
};

export function Section({
  title,
  variant = 'title',
  action,
  caption,
  accessory,
  children,
}: Props): ReactElement {
  const isAccessoryBelow = useIsExtraCompact();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant={variant}
          color={variant === 'title' ? 'text' : 'textMuted'}
          style={[styles.title, variant === 'overline' && styles.overline]}
        >
          {title}
        </Text>
        {caption && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
        {accessory && !isAccessoryBelow && <View style={styles.accessory}>{accessory}</View>}
        {action && (
          <Touchable
            role="link"
            label={`${action.label}, ${title}`}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text
              variant="smallStrong"
              color="primary"
              align="right"
              maxFontSizeMultiplier={maxFontScales.dense}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {accessory && isAccessoryBelow && <View style={styles.accessoryBelow}>{accessory}</View>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  overline: { paddingHorizontal: spacing.xs },
  accessory: { maxWidth: '60%', marginVertical: -spacing.xs },
  accessoryBelow: { flexDirection: 'row' },
  // The touch target extends past the heading without making the row taller.
  action: { justifyContent: 'center', marginVertical: -9 },
});
