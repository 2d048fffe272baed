import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useStoreSelector } from '@data/store/hooks';
import { selectThemePreference } from '@data/store/preferences';
import { ThemeContext, themes } from '@ui/shared/theme/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useStoreSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
