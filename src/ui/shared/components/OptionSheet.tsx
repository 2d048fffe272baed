import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T extends string> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

/** A sheet that picks one value and closes. */
export function OptionSheet<T extends string>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
            style={styles.option}
          >
            <Text
              variant="bodyStrong"
              color={option.value === value ? 'primary' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
            {option.value === value && <Icon name="check" color="primary" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
