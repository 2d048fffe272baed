import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
