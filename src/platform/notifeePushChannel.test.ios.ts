import notifee, { AuthorizationStatus } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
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

it('displays a quiet notification at the passive level, without sound or banner', async () => {
  await createNotifeePushChannel().display({ ...START_ALERT, category: 'quiet' });

  const { ios } = validateNotification(notifee.displayNotification.mock.lastCall[0]);
  expect(ios).toMatchObject({
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, sound: false, list: true },
  });
  expect(ios.sound).toBeUndefined();
});
