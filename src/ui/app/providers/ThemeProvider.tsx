import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { useStoreSelector } from '@data/store/hooks';
import { selectThemePreference } from '@data/store/preferences';
import { ThemeContext, themes } from '@ui/shared/theme/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useStoreSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The share sheet, text selection menus and Android's navigation bar follow the native appearance.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
