import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../theme/theme';
import { MOTION_DURATION_MS, radii, spacing, TOUCH_SIZE } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T extends string> = {
  tabs: { value: T; label: string; count?: number }[];
  value: T;
  onChange: (value: T) => void;
};

/** The smallest offset that shows the whole `selected` tab and cuts no tab at the left edge. */
function getScrollOffset(
  layouts: LayoutRectangle[],
  selected: LayoutRectangle | undefined,
  width: number,
): number {
  if (!selected) return 0;
  const leadingTabs = layouts.filter(({ x }) => selected.x + selected.width - x <= width - spacing.gutter);
  return Math.min(selected.x, ...leadingTabs.map(({ x }) => x)) - spacing.gutter;
}

export function TabStrip<T extends string>({ tabs, value, onChange }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tabsWidth, setTabsWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout: LayoutRectangle | undefined = layouts[value];
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  // The trailing padding may be cut off.
  const isOverflowing = tabsWidth - spacing.gutter > windowWidth;
  const width = isOverflowing ? windowWidth - TOUCH_SIZE : windowWidth;
  const scrollOffset = getScrollOffset(Object.values(layouts), selectedLayout, width);
  const lastTab = tabs.at(-1);
  const endOffset = getScrollOffset(Object.values(layouts), lastTab && layouts[lastTab.value], width);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [value, scrollOffset, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        // Shorter content would clamp the offset and cut a tab at the left edge.
        contentContainerStyle={isOverflowing && { minWidth: endOffset + width }}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(nativeEvent.contentOffset.x + width >= tabsWidth - spacing.gutter)
        }
      >
        <View
          role="tablist"
          onLayout={({ nativeEvent }) => setTabsWidth(nativeEvent.layout.width)}
          style={styles.tabs}
        >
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
              {Boolean(tab.count) && (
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
      {isOverflowing && (
        <Touchable
          label={t('leagues.moreTabs')}
          onPress={() =>
            scrollRef.current?.scrollTo({ x: isAtEnd ? 0 : endOffset, animated: !isMotionReduced })
          }
          style={styles.more}
        >
          <View style={styles.moreIcon}>
            <Icon name={isAtEnd ? 'chevron-left' : 'chevron-right'} size={20} />
          </View>
        </Touchable>
      )}
    </View>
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
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  more: { alignItems: 'center', justifyContent: 'center' },
  moreIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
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
