import type { ComponentType } from 'react';

import { loadDataLayer } from '@data/dataLayer';
import { syncNotificationsOnce } from '@data/notifications/notificationSync';
import type { Services } from '@platform/services';
import { createDeviceComposer } from '@ui/features/notifications/deviceComposer';

import { LanesideApp } from './LanesideApp';

interface AppEntryPoints {
  App: ComponentType;
  syncInBackground(): Promise<void>;
}

/** The root component and the background task share one data layer, so they agree on the session and the alerts. */
export function createApp(services: Services): AppEntryPoints {
  const dataLayerPromise = loadDataLayer(services, createDeviceComposer);
  return {
    App: () => <LanesideApp dataLayerPromise={dataLayerPromise} />,
    syncInBackground: () => dataLayerPromise.then(syncNotificationsOnce),
  };
}
