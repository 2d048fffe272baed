import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 } as const;

export const radii = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_SIZE = 44;

export const MOTION_DURATION_MS = 200;

/** Reading text follows the system's text size up to 200%. Titles, scores and text in columns grow less. */
export const maxFontScales = { reading: 2, dense: 1.4 } as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  condensed: 'BarlowCondensed-Bold',
} as const;

export const textStyles = {
  scoreHero: { fontFamily: fonts.condensed, fontSize: 56, lineHeight: 60, fontVariant: ['tabular-nums'] },
  scoreLarge: { fontFamily: fonts.condensed, fontSize: 40, lineHeight: 44, fontVariant: ['tabular-nums'] },
  display: { fontFamily: fonts.condensed, fontSize: 32, lineHeight: 36 },
  title: { fontFamily: fonts.condensed, fontSize: 22, lineHeight: 26 },
  score: { fontFamily: fonts.condensed, fontSize: 22, lineHeight: 26, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  article: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
