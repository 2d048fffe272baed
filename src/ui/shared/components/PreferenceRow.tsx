import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useIsExtraCompact } from '../theme/useIsCompact';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
  isDisabled?: boolean;
} & (
  { kind: 'link'; value?: string } | { kind: 'switch'; isOn: boolean } | { kind: 'action' | 'destructive' }
);

export function PreferenceRow(props: Props): ReactElement {
  const { icon, title, subtitle, onPress, isDisabled } = props;
  const isDestructive = props.kind === 'destructive';
  const value = props.kind === 'link' ? props.value : undefined;
  const isIconOmitted = useIsExtraCompact();
  const isValueBelow = useIsTextLarge() && subtitle === undefined;
  const secondLine = isValueBelow ? value : subtitle;
  return (
    <Touchable
      role={props.kind === 'switch' ? 'switch' : 'button'}
      label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={subtitle}
      aria-checked={props.kind === 'switch' ? props.isOn : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {!isIconOmitted && <Icon name={icon} size={22} color={isDestructive ? 'loss' : 'textMuted'} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'loss' : 'text'}>
          {title}
        </Text>
        {secondLine !== undefined && (
          <Text variant="small" color="textMuted">
            {secondLine}
          </Text>
        )}
      </View>
      {props.kind === 'switch' && <Toggle isOn={props.isOn} />}
      {props.kind === 'link' && (
        <View style={styles.value}>
          <Text variant="small" color="textMuted" align="right" style={styles.valueText}>
            {!isValueBelow && value}
          </Text>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  valueText: { flexShrink: 1 },
});
