import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@ui/features/account/screens/AboutScreen';
import { AccountScreen } from '@ui/features/account/screens/AccountScreen';
import { PrivacyScreen } from '@ui/features/account/screens/PrivacyScreen';
import { SpoilersScreen } from '@ui/features/account/screens/SpoilersScreen';
import { MagicLinkScreen } from '@ui/features/auth/screens/MagicLinkScreen';
import { GameScreen } from '@ui/features/game/screens/GameScreen';
import { LeagueScreen } from '@ui/features/leagues/screens/LeagueScreen';
import { MatchScreen } from '@ui/features/match/screens/MatchScreen';
import { NewsDetailScreen } from '@ui/features/news/screens/NewsDetailScreen';
import { NotificationSettingsScreen } from '@ui/features/notifications/screens/NotificationSettingsScreen';
import { TeamPickerScreen } from '@ui/features/onboarding/screens/TeamPickerScreen';
import { WelcomeScreen } from '@ui/features/onboarding/screens/WelcomeScreen';
import { PlayerScreen } from '@ui/features/player/screens/PlayerScreen';
import { BrowseScreen } from '@ui/features/search/screens/BrowseScreen';
import { ReplayScreen } from '@ui/features/stream/screens/ReplayScreen';
import { StreamScreen } from '@ui/features/stream/screens/StreamScreen';
import { TeamMatchesScreen } from '@ui/features/team/screens/TeamMatchesScreen';
import { TeamScreen } from '@ui/features/team/screens/TeamScreen';
import type { StackRoutes } from '@ui/shared/navigation/routes';

import { BottomTabs } from './BottomTabs';
import { KeyboardLayout } from './KeyboardLayout';
import { NotFoundScreen } from './NotFoundScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

function renderKeyboardLayout({ children }: { children: ReactElement }): ReactElement {
  return <KeyboardLayout>{children}</KeyboardLayout>;
}

export function ScreenStack({ initialRouteName }: { initialRouteName: 'Welcome' | 'Tabs' }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
    >
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="Match" component={MatchScreen} />
      <Stack.Screen name="Game" component={GameScreen} />
      <Stack.Screen name="Stream" component={StreamScreen} options={{ orientation: 'default' }} />
      <Stack.Screen name="Replay" component={ReplayScreen} options={{ orientation: 'default' }} />
      <Stack.Screen name="League" component={LeagueScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="TeamMatches" component={TeamMatchesScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      <Stack.Screen name="Search" component={BrowseScreen} layout={renderKeyboardLayout} />
      <Stack.Screen name="Account" component={AccountScreen} layout={renderKeyboardLayout} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Spoilers" component={SpoilersScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Onboarding" component={TeamPickerScreen} />
      <Stack.Screen name="MagicLink" component={MagicLinkScreen} layout={renderKeyboardLayout} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
