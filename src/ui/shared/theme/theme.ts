import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palettes';

export type Theme = { scheme: 'light' | 'dark'; colors: Palette };

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightPalette },
  dark: { scheme: 'dark', colors: darkPalette },
};

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Palette) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightPalette)),
    dark: StyleSheet.create(buildStyles(darkPalette)),
  };
  return function useStyles(): T {
    return sheets[useTheme().scheme];
  };
}
