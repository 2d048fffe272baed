import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '@ui/features/calendar/screens/CalendarScreen';
import { FavouritesScreen } from '@ui/features/favourites/screens/FavouritesScreen';
import { HomeScreen } from '@ui/features/home/screens/HomeScreen';
import { LeaguesScreen } from '@ui/features/leagues/screens/LeaguesScreen';
import { NewsScreen } from '@ui/features/news/screens/NewsScreen';
import type { TabRoutes } from '@ui/shared/navigation/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function BottomTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Leagues" component={LeaguesScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
    </Tab.Navigator>
  );
}
