import { createElement } from 'react';
import { Linking } from 'react-native';

import { createApp } from '@ui/app/createApp';

import type { DeviceOptions } from './fakeDevice';
import { advanceTime, launchElement } from './launchElement';

/** Launches the real app at the deep link `path`, such as `teams/wolves`. */
export async function renderApp(path = '', options: DeviceOptions = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`laneside://${path}`);
  const app = await launchElement(services => createElement(createApp(services).App), options);
  await advanceTime(0);
  return app;
}
