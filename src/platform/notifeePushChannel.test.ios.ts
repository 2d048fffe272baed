import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';

import { resetNotifee, setNotifeeSettings, START_ALERT } from '@testing/notifee';

import { createNotifeePushChannel } from './notifeePushChannel';

beforeEach(resetNotifee);

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reports authorization status %d as %s', async (authorizationStatus, expected) => {
  setNotifeeSettings({ authorizationStatus });

  expect(await createNotifeePushChannel().permissionStatus()).toBe(expected);
});

it("opens the app's page in Settings", async () => {
  await createNotifeePushChannel().openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('displays text unchanged', async () => {
  await createNotifeePushChannel().display({ ...START_ALERT, title: 'Q&A <live>' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe('Q&A <live>');
});
