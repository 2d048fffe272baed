import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';

type Props = {
  /** One colour for the left edge, and optionally one for the right. Null is the neutral colour. */
  accentColors: (string | null)[];
  /** `hero` fades downwards too; `card` keeps its strength over the full height. */
  shape: 'hero' | 'card';
};

/** Fills its parent with the colours of one or two teams, fading towards the centre. */
export function AccentGlow({ accentColors, shape }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const idPrefix = useId().replace(/\W/g, '');
  const opacity = (scheme === 'dark' ? 0.34 : 0.28) * (shape === 'card' ? 0.75 : 1);
  const fadeEndOffset = accentColors.length === 1 ? 0.95 : 0.6;
  return (
    <View aria-hidden style={styles.glow}>
      {accentColors.map((accentColor, side) => {
        const id = `${idPrefix}${side}`;
        const color = accentColor ?? colors.neutralAccent;
        const stops = [
          <Stop key="edge" offset={0} stopColor={color} stopOpacity={opacity} />,
          <Stop key="centre" offset={fadeEndOffset} stopColor={color} stopOpacity={0} />,
        ];
        return (
          <Svg
            key={id}
            width="100%"
            height="100%"
            viewBox="0 0 1 1"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            <Defs>
              {shape === 'card' ? (
                <LinearGradient id={id} x1={side} y1={0} x2={1 - side} y2={0} gradientUnits="userSpaceOnUse">
                  {stops}
                </LinearGradient>
              ) : (
                <RadialGradient
                  id={id}
                  cx={0}
                  cy={0}
                  r={1}
                  gradientTransform={`translate(${side} 0.1) scale(1.1 ${0.9 / fadeEndOffset})`}
                  gradientUnits="userSpaceOnUse"
                >
                  {stops}
                </RadialGradient>
              )}
            </Defs>
            <Rect width={1} height={1} fill={`url(#${id})`} />
          </Svg>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
