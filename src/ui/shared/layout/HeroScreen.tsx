import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { Resource } from '@data/queries/resource';

import { AccentGlow } from '../artwork/AccentGlow';
import { Text } from '../components/Text';
import { QueryBoundary } from '../states/QueryBoundary';
import { spacing } from '../theme/tokens';
import { BackHeader } from './BackHeader';
import { Screen } from './Screen';
import { useContentPadding } from './useContentPadding';
import { usePullToRefresh } from './usePullToRefresh';

const GLOW_HEIGHT = 340;
const TITLE_FADE_OFFSETS = [50, 90];

type Props<T> = {
  resource: Resource<T>;
  /** Fades into the header once the hero has scrolled away. */
  title: string | undefined;
  accentColors: (string | null)[];
  actions?: ReactNode;
  skeleton: ReactNode;
  children: (data: T) => ReactNode;
};

/** A scrolling detail screen that opens with a hero on its teams' colours. */
export function HeroScreen<T>({
  resource,
  title,
  accentColors,
  actions,
  skeleton,
  children,
}: Props<T>): ReactElement {
  const padding = useContentPadding();
  const refreshControl = usePullToRefresh(resource.refresh);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const glowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(scrollOffset.get(), 0) }],
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <Screen>
      <Animated.View style={[styles.glow, glowStyle]}>
        <AccentGlow accentColors={accentColors} shape="hero" />
      </Animated.View>
      <BackHeader actions={actions}>
        <Animated.View aria-hidden style={titleStyle}>
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
      </BackHeader>
      <QueryBoundary resource={resource} skeleton={skeleton}>
        {data => (
          <Animated.ScrollView
            onScroll={handleScroll}
            scrollEventThrottle={16}
            refreshControl={refreshControl}
            contentContainerStyle={[padding, styles.content]}
          >
            {children(data)}
          </Animated.ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: GLOW_HEIGHT, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xs },
});
