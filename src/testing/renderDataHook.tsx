import { NavigationContainer } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useDataLayer, type DataLayer } from '@data/dataContext';
import { DataProvider } from '@data/DataProvider';
import { loadDataLayer } from '@data/dataLayer';
import { createDeviceComposer } from '@ui/features/notifications/deviceComposer';

import type { DeviceOptions } from './fakeDevice';
import { advanceTime, launchElement } from './launchElement';

/** Long enough for every request and notification that needs no timeout, backoff or debounce. */
const SETTLE_TIME_MS = 50;

/** Runs `useValue` under the real data layer, without the app's screens. */
export async function renderDataHook<Value>(useValue: () => Value, options: DeviceOptions = {}) {
  const onRender = jest.fn<void, [{ value: Value; dataLayer: DataLayer }]>();

  function HookHost() {
    const value = useValue();
    const dataLayer = useDataLayer();
    useEffect(() => {
      onRender({ value, dataLayer });
    });
    return null;
  }

  const app = await launchElement(
    services => (
      <DataProvider dataLayerPromise={loadDataLayer(services, createDeviceComposer)}>
        <NavigationContainer>
          <HookHost />
        </NavigationContainer>
      </DataProvider>
    ),
    options,
  );
  await advanceTime(SETTLE_TIME_MS);

  return {
    ...app,
    dataLayer: onRender.mock.lastCall[0].dataLayer,
    getValue: () => onRender.mock.lastCall[0].value,
    getRenderCount: () => onRender.mock.calls.length,
    /** Runs `action` and what follows from it. */
    async runAction(action: () => unknown) {
      await act(async () => void action());
      await advanceTime(SETTLE_TIME_MS);
    },
  };
}
