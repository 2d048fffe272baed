import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { darkPalette } from '@ui/shared/theme/palettes';

/** The app's icon, which is the same in both themes. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="10 10 88 88">
      <Rect
        x={11}
        y={11}
        width={86}
        height={86}
        rx={22}
        fill={darkPalette.background}
        stroke={darkPalette.border}
      />
      <Path d="M32 58L62 28M46 80L76 50" stroke={darkPalette.primary} strokeWidth={8} strokeLinecap="round" />
      <Circle cx={54} cy={54} r={6} fill={darkPalette.text} />
    </Svg>
  );
}
