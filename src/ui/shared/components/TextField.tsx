import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '../theme/theme';
import { maxFontScales, radii, spacing, textStyles, TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

type Props = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  /** Set inside a card, whose colour the field would otherwise share. */
  isOnSurface?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  isOnSurface,
  error,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = use(IsInSheetContext);
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          (isInSheet || isOnSurface) && styles.onSurface,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          // Android draws this colour opaque behind selected text, so it keeps its theme's accent.
          selectionColor={Platform.OS === 'android' ? undefined : colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScales.reading}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <InlineError message={error} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.loss },
  // A line height on a single-line input misplaces its text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + 2,
    padding: 0,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
}));
