import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { ThemeContext, themes } from '@ui/shared/theme/theme';

/** The player's area, which is dark in both themes. */
export function PlayerFrame({
  isFullScreen,
  children,
}: {
  isFullScreen: boolean;
  children: ReactNode;
}): ReactElement {
  // The stack keeps a covered screen mounted, and its player would keep playing.
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      {isFullScreen && <StatusBar hidden />}
      <View style={[styles.frame, isFullScreen ? styles.fullScreen : styles.inline]}>
        {isFocused && children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: themes.dark.colors.video },
  // Twitch requires a player of at least 400 by 300.
  inline: { aspectRatio: 4 / 3 },
  fullScreen: { flex: 1 },
});
