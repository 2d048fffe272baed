import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { selectIsFirstLaunchPending } from '@data/store/firstLaunch';
import { useStoreSelector } from '@data/store/hooks';
import { useServices } from '@platform/services';
import { SignOutSheet } from '@ui/features/account/SignOutSheet';
import { SignInSheet } from '@ui/features/auth/SignInSheet';
import { NotificationLinks } from '@ui/features/notifications/NotificationLinks';
import { SheetHost } from '@ui/shared/components/SheetHost';
import { SyncNotices } from '@ui/shared/follow/SyncNotices';
import { useTheme, type Theme } from '@ui/shared/theme/theme';

import { deepLinkConfig, getLinkAction } from './deepLinks';
import { ScreenStack } from './ScreenStack';

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.liveFill,
    },
  };
}

export function NavigationRoot({ ignoresLaunchLink }: { ignoresLaunchLink: boolean }): ReactElement {
  const theme = useTheme();
  const { linkPrefixes } = useServices();
  const navigationRef = useNavigationContainerRef();
  const isFirstLaunch = useStoreSelector(selectIsFirstLaunchPending);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(theme)}
      linking={{
        prefixes: linkPrefixes,
        config: deepLinkConfig,
        // A link without a path names no screen, so it does not bypass the first launch's question.
        getStateFromPath: (path, config) =>
          isFirstLaunch && ['', '/'].includes(path) ? undefined : getStateFromPath(path, config),
        getActionFromState: state => getLinkAction(state, navigationRef.getCurrentRoute()),
        // The default discards the launch link after 150 ms, which a slow cold start exceeds.
        getInitialURL: () => (ignoresLaunchLink ? null : Linking.getInitialURL()),
      }}
    >
      <SheetHost>
        <ScreenStack initialRouteName={isFirstLaunch ? 'Welcome' : 'Tabs'} />
        <SignInSheet />
        <SignOutSheet />
        <SyncNotices />
        <NotificationLinks />
      </SheetHost>
    </NavigationContainer>
  );
}
