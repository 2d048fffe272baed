import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { fonts, maxFontScales, textStyles, type TextVariant } from '../theme/tokens';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];

  const maxScale = textStyle.fontFamily === fonts.condensed ? maxFontScales.dense : maxFontScales.reading;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
