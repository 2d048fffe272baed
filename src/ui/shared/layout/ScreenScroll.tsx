import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { useContentPadding } from './useContentPadding';
import { usePullToRefresh } from './usePullToRefresh';

type Props = { onRefresh?: () => Promise<void>; children: ReactNode };

/** A screen's scrolling column of sections. */
export function ScreenScroll({ onRefresh, children }: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const padding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      ref={scrollRef}
      // A hardware keyboard can then scroll a screen that has no control.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.xl } });
