import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';

type Props = { icon: IconName; title: string; hint: string; isSelected: boolean; onPress: () => void };

export function ChoiceCard({ icon, title, hint, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="radio"
      label={`${title}, ${hint}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon name={icon} size={28} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      </View>
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  text: { flex: 1, gap: 2 },
}));
