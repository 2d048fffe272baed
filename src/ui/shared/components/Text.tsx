import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { fonts, textStyles, type TextVariant } from '../theme/tokens';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  // Titles and scores start large, so they grow less than reading text.
  const maxScale = textStyle.fontFamily === fonts.condensed ? 1.4 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
