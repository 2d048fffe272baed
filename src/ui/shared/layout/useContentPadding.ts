import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

type ContentPadding = { paddingTop: number; paddingHorizontal: number; paddingBottom: number };

/** The padding of a screen's scrolling content: the gutter, and the bottom safe-area inset. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: insets.bottom + spacing.xxl,
  };
}
