import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import type { TabRoutes } from '@ui/shared/navigation/routes';
import { createStylesHook } from '@ui/shared/theme/theme';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; idle: IconName }> = {
  Home: { selected: 'home-variant', idle: 'home-variant-outline' },
  Calendar: { selected: 'calendar-month', idle: 'calendar-month-outline' },
  Leagues: { selected: 'trophy', idle: 'trophy-outline' },
  News: { selected: 'newspaper-variant', idle: 'newspaper-variant-outline' },
  Favourites: { selected: 'star', idle: 'star-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const label = t(`common.tabs.${name}`);

        function handlePress(): void {
          // Lists scroll to their top on this event when their tab is already selected.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} color={color} />
            <Text variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
