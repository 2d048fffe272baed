import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../theme/theme';
import { MOTION_DURATION_MS, radii, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T extends string> = {
  tabs: { value: T; label: string; count?: number }[];
  value: T;
  onChange: (value: T) => void;
};

export function TabStrip<T extends string>({ tabs, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  const [layouts, setLayouts] = useState<Partial<Record<T, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (selectedLayout === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedLayout.x + (selectedLayout.width - width) / 2),
      animated: !isMotionReduced,
    });
  }, [selectedLayout, width, isMotionReduced]);

  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => (
          <Touchable
            key={tab.value}
            role="tab"
            label={tab.count === undefined ? tab.label : `${tab.label}, ${tab.count}`}
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(current => ({ ...current, [tab.value]: layout }))
            }
            style={styles.tab}
          >
            <Text variant="bodyStrong" color={tab.value === value ? 'text' : 'textMuted'}>
              {tab.label}
            </Text>
            {tab.count !== undefined && (
              <View style={styles.count}>
                <Text variant="caption" color="textMuted" align="center">
                  {tab.count}
                </Text>
              </View>
            )}
          </Touchable>
        ))}
        {selectedLayout && <TabIndicator left={selectedLayout.x} width={selectedLayout.width} />}
      </View>
    </ScrollView>
  );
}

function TabIndicator({ left, width }: { left: number; width: number }): ReactElement {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: MOTION_DURATION_MS }),
    width: withTiming(width, { duration: MOTION_DURATION_MS }),
  }));
  return <Animated.View style={[styles.indicator, position]} />;
}

const useStyles = createStylesHook(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexDirection: 'row', gap: spacing.xl, paddingHorizontal: spacing.gutter },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs + 2 },
  count: {
    minWidth: 22,
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
