import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  leading: ReactNode;
  title: string;
  /** Replaces the plain title on screen, for example to highlight a part of it. */
  styledTitle?: ReactNode;
  subtitle?: string;
  styledSubtitle?: ReactNode;
  subtitleColor?: ColorName;
  onPress: () => void;
  /** A control beside the row, instead of the chevron. */
  accessory?: ReactNode;
};

/** A row that opens a team, league or player. */
export function ListRow({
  leading,
  title,
  styledTitle,
  subtitle,
  styledSubtitle,
  subtitleColor = 'textMuted',
  onPress,
  accessory,
  ...accessibilityProps
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        label={subtitle ? `${title}, ${subtitle}` : title}
        onPress={onPress}
        style={styles.main}
        {...accessibilityProps}
      >
        {leading}
        <View style={styles.text}>
          <Text variant="bodyStrong">{styledTitle ?? title}</Text>
          {Boolean(subtitle) && (
            <Text variant="small" color={subtitleColor}>
              {styledSubtitle ?? subtitle}
            </Text>
          )}
        </View>
        {accessory === undefined && <Icon name="chevron-right" size={22} color="textMuted" />}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
