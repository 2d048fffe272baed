import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { createStylesHook } from '@ui/shared/theme/theme';
import { MOTION_DURATION_MS, spacing } from '@ui/shared/theme/tokens';

type Props = ComponentProps<typeof ListRow> & { onRemove: () => void };

/** A row with a Remove action, behind a swipe and as an accessibility action. It collapses before `onRemove`. */
export function RemovableRow({ onPress, onRemove, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  const height = useSharedValue(0);
  const expansion = useSharedValue(1);
  const collapseStyle = useAnimatedStyle(() =>
    expansion.get() === 1 ? {} : { height: height.get() * expansion.get(), opacity: expansion.get() },
  );

  function removeRow(): void {
    expansion.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    // A timer outlives the row, so leaving the screen during the animation still removes it.
    setTimeout(onRemove, MOTION_DURATION_MS);
  }

  function renderRemoveButton(): ReactElement {
    return (
      <Touchable
        label={t('favourites.remove')}
        aria-hidden={!isSwiped}
        onPress={removeRow}
        style={styles.remove}
      >
        <Icon name="star-off-outline" size={20} color="onFill" />
        <Text variant="caption" color="onFill">
          {t('favourites.remove')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Animated.View style={[styles.clip, collapseStyle]}>
      <ReanimatedSwipeable
        overshootRight={false}
        renderRightActions={renderRemoveButton}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <View onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)} style={styles.row}>
          <ListRow
            {...rowProps}
            // Releasing a swipe also ends a press, and a tap on an open row only closes it.
            onPress={() => !isSwiped && onPress()}
            accessibilityActions={[{ name: 'remove', label: t('favourites.remove') }]}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'remove' && removeRow()}
          />
        </View>
      </ReanimatedSwipeable>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  clip: { overflow: 'hidden' },
  row: { backgroundColor: colors.surface },
  remove: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.destructive,
  },
}));
