import '@expo/metro-runtime';
import './emulatePhone';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { parseApiBaseUrl } from '@platform/apiBaseUrl';
import type { Services } from '@platform/services';
import { createApp } from '@ui/app/createApp';

import { createFakePushChannel } from './fakePushChannel';
import { IframeStreamView } from './IframeStreamView';
import { drawSystemBars, listBannerIds, removeBanner, showBanner, showSettings } from './systemInterface';

declare global {
  interface Window {
    /** Set before the page loads by tests that run one export against several servers. */
    lanesidePreview?: { apiBaseUrl: string };
  }
}

const FONTS = {
  'BarlowCondensed-Bold': require('../../assets/fonts/BarlowCondensed-Bold.ttf'),
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

const services: Services = {
  apiBaseUrl: parseApiBaseUrl(window.lanesidePreview?.apiBaseUrl ?? process.env.EXPO_PUBLIC_API_BASE_URL),
  linkPrefixes: [window.location.origin],
  pushChannel: createFakePushChannel({ listBannerIds, removeBanner, showBanner, showSettings }),
  StreamView: IframeStreamView,
  fetchStream: (url, options) => fetch(url, options),
};

const { App } = createApp(services);

function Preview(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return areFontsLoaded || fontError ? <App /> : null;
}

drawSystemBars();
registerRootComponent(Preview);
