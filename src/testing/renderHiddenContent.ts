import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceOptions } from './fakeDevice';
import { advanceTime } from './launchElement';
import { renderApp } from './renderApp';
import { getScreenContent } from './screenContent';

/** Launches the app at `path` with spoilers hidden, and returns its content (under `tabName`, if given) once `readyText` shows. */
export async function renderHiddenContent(
  path: string,
  routes: DeviceOptions['routes'],
  readyText: string,
  tabName?: string,
): Promise<string> {
  const app = await renderApp(path, { routes, preferences: { spoilers: { isEnabled: true } } });
  await screen.findAllByText(readyText);
  if (tabName) fireEvent.press(screen.getByRole('tab', { name: tabName }));
  await advanceTime(0);
  const content = getScreenContent();
  await app.kill();
  return content;
}
