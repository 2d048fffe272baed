import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { maxFontScales, radii, spacing } from '../theme/tokens';
import { useIsExtraCompact } from '../theme/useIsCompact';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T> = {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<T>({ label, options, value, onChange, isDisabled }: Props<T>): ReactElement {
  const styles = useStyles();
  // Side by side, three or more labels would break within a word.
  const isStacked = useIsExtraCompact(maxFontScales.dense) && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.row]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isStacked && styles.fill]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={maxFontScales.dense}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  track: { borderRadius: radii.field, backgroundColor: colors.background },
  target: { padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field - 3,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.selectedSegment, borderColor: colors.track },
}));
