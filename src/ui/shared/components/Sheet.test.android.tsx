import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '@testing/renderApp';
import { pressControl } from '@testing/userActions';

it('closes on the back button, which does not leave the screen behind it', async () => {
  await renderApp('favourites');
  await pressControl(/Sign in/);

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));

  expect(await screen.findByRole('tab', { name: 'Favourites', selected: true })).toBeOnTheScreen();
});
