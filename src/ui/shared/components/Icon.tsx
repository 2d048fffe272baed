import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { ICON_GLYPHS } from './iconGlyphs';

// Autolinking copies the font from @react-native-vector-icons/material-design-icons into both builds.
const MaterialDesignIcon = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof ICON_GLYPHS;

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcon name={name} size={size} color={colors[color]} aria-hidden />;
}
