import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { AppStateStatus } from 'react-native';

import type { Services } from '@platform/services';

import { readStorage, setUpDevice, type DeviceOptions } from './fakeDevice';

// Longer than the cache persister's throttle.
const CACHE_WRITE_DELAY_MS = 1_100;

afterEach(() => {
  jest.useRealTimers();
});

/** Runs timers, and the requests and renders that they start, for `durationMs` of fake time. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders on a fake device, under fake timers that start at the current `Date.now()`. */
export async function launchElement(
  createElement: (services: Services) => ReactElement,
  options: DeviceOptions,
) {
  jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'queueMicrotask'] });
  const { api, services, setOnline, setAppState } = await setUpDevice(options);
  const { unmount } = render(createElement(services));
  await advanceTime(0);

  return {
    api,
    services,
    setOnline: (isOnline: boolean) => act(async () => setOnline(isOnline)),
    setAppState: (state: AppStateStatus) => act(async () => setAppState(state)),
    sendEvent: (event: string, data: object) => act(async () => api.stream.sendEvent(event, data)),
    /** Kills the app once the cache is written. Pass the result to the next launch. */
    async kill(): Promise<Pick<DeviceOptions, 'api' | 'storage'>> {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      const storage = await readStorage();
      unmount();
      return { api, storage };
    },
  };
}
