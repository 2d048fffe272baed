import { createElement } from 'react';
import { Linking } from 'react-native';

import { getSliceStorageKey } from '@data/storage/keys';
import { createApp } from '@ui/app/createApp';

import type { DeviceOptions } from './fakeDevice';
import { advanceTime, launchElement } from './launchElement';

const USED_STORAGE = { [getSliceStorageKey('firstLaunch')]: '{"version":1,"state":{"isPending":false}}' };

/**
 * Launches the real app at the deep link `path`, such as `teams/wolves`, or without a link for null.
 * The app is past its first launch, unless `options.storage` is empty.
 */
export async function renderApp(path: string | null = '', options: DeviceOptions = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === null ? null : `laneside://${path}`);
  const deviceOptions = { storage: USED_STORAGE, ...options };
  const app = await launchElement(services => createElement(createApp(services).App), deviceOptions);
  await advanceTime(0);
  return app;
}
