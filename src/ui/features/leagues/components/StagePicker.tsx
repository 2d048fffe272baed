import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@ui/shared/components/Chip';
import { spacing } from '@ui/shared/theme/tokens';

type Props<Value> = {
  label: string;
  options: { value: Value; text: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Chooses one of a split's phases or brackets. It renders nothing for a single option. */
export function StagePicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement | null {
  if (options.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          text={option.text}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.sm },
});
