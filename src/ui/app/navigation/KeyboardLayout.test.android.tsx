import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { KeyboardLayout } from './KeyboardLayout';

it('pads the screen by the part that the keyboard covers', async () => {
  render(<KeyboardLayout />);
  const layout = { x: 0, y: 0, width: 400, height: 800 };
  await act(async () => fireEvent(screen.root, 'layout', { persist: jest.fn(), nativeEvent: { layout } }));

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
