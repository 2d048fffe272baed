import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  text: string;
  onPress: () => void;
  /** Replaces `text` for screen readers. */
  label?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
};

export function Chip({
  text,
  onPress,
  label = text,
  role = 'button',
  isSelected = false,
  leading,
  trailingIcon,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, leading !== undefined && styles.withLeading]}>
        {leading}
        <Text variant="smallStrong" color={color} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { justifyContent: 'center', flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  withLeading: { paddingLeft: spacing.sm },
  text: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
